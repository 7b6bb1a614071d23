import { ANDROID_PERMISSIONS } from '../../../plugins/android-permissions';
import { HealthStoreBusyError } from '../../../src/ports/health-store';
import {
  allowedHealthConnect,
  createFakeHealthConnectStore,
} from '../../support/fake-health-connect';
import { heartRate, instantOf } from '../../support/health';
import { failure } from '../../support/health-connect-library';

const MORNING = { startMs: instantOf('00:00'), endMs: instantOf('12:00') };

const failingWith = (code, message) => () => Promise.reject(failure(code, message));

test.each([
  [1, 'needs Android 9 or later'],
  [2, 'Install or update Health Connect'],
])('with status %i, the user is told: %s', async (sdkStatus, advice) => {
  const store = createFakeHealthConnectStore({ sdkStatus });
  await expect(store.requestAccess()).rejects.toThrow(advice);
});

test('Health Connect is found once it is installed, without a restart', async () => {
  const store = createFakeHealthConnectStore({ sdkStatus: 2 });
  await expect(store.readEarliestMs('sleep')).rejects.toThrow();
  store.phone.sdkStatus = 3;
  expect(await store.readEarliestMs('sleep')).toBeNull();
});

test('the user is asked for as many health permissions as the manifest declares', async () => {
  const requestPermission = jest.fn();
  await allowedHealthConnect({}, { requestPermission });
  const declared = ANDROID_PERMISSIONS.filter((name) => name.includes('.health.'));
  expect(requestPermission.mock.lastCall[0]).toHaveLength(declared.length);
});

test.each(['ReadHealthDataHistory', 'BackgroundAccessPermission'])(
  'the user is asked for %s',
  async (recordType) => {
    const requestPermission = jest.fn();
    await allowedHealthConnect({}, { requestPermission });
    expect(requestPermission.mock.lastCall[0]).toContainEqual({ accessType: 'read', recordType });
  },
);

test('a type that this Health Connect lacks reads as empty', async () => {
  const store = await allowedHealthConnect(
    { refuses: (recordType) => recordType === 'SkinTemperature' },
    { readRecords: failingWith('SDK_VERSION_ERROR', 'The feature is not available') },
  );
  expect(await store.readEarliestMs('skin_temp_delta')).toBeNull();
});

test('a token that was taken while access was refused counts as expired', async () => {
  const store = await allowedHealthConnect({ refuses: () => true });
  const token = await store.takeChangeToken('sleep', 0);
  store.grantAccess();
  expect(await store.readChanges('sleep', token)).toBeNull();
});

test.each([
  ['SERVICE_UNAVAILABLE', 'API call quota exceeded'],
  ['UNDERLYING_ERROR', 'Rate limited request quota has been exceeded'],
])('a used-up quota is busy, also as %s', async (code, message) => {
  const store = await allowedHealthConnect({}, { readRecords: failingWith(code, message) });
  await expect(store.readSamples('sleep', MORNING)).rejects.toThrow(HealthStoreBusyError);
});

test('any other failure is passed on', async () => {
  const readRecords = failingWith('IO_EXCEPTION', 'Disk error');
  const store = await allowedHealthConnect({}, { readRecords });
  await expect(store.readSamples('sleep', MORNING)).rejects.toThrow('Disk error');
});

test.each([
  ['an error', { isClosedInBackground: true }],
  ['an empty store', { visibleFromMs: Infinity }],
])('a read that meets %s after its first page is busy, not short', async (_case, closing) => {
  const store = await allowedHealthConnect();
  store.add(heartRate(120, '06:00', 200, { everySeconds: 5 }));
  store.phone.beforeRequest = () =>
    store.requests.length > 1 && Object.assign(store.phone, closing);
  await expect(store.readSamples('heart_rate', MORNING)).rejects.toThrow(HealthStoreBusyError);
});

test('a deletion that fails and leaves the workout there says so', async () => {
  const store = await allowedHealthConnect();
  await store.saveWorkout({ id: 'push', ...MORNING, version: 1 });
  store.setWritesFailing(true);
  await expect(store.deleteWorkout('push')).rejects.toThrow();
});
