import { HealthStoreBusyError } from '../../src/ports/health-store';
import { createFakeHealthKitStore } from '../support/fake-healthkit';
import { heartRate, instantOf, reading, RING, sleepSample } from '../support/health';
import { toHealthKitSample } from '../support/healthkit-replies';

const MORNING = { startMs: instantOf('00:00'), endMs: instantOf('12:00') };
const IN_BED = sleepSample('in_bed', '00:00', '07:00', { source: RING, zone: 'Asia/Tokyo' });

async function allowedStore(libraryOverrides = {}) {
  const store = createFakeHealthKitStore(libraryOverrides);
  await store.requestAccess();
  return store;
}

const failingWith = (message) => () => Promise.reject(new Error(message));

test('a sample keeps its stage, source and zone', async () => {
  const store = await allowedStore();
  store.add([IN_BED]);
  expect(await store.readSamples('sleep', MORNING)).toEqual([IN_BED]);
});

test('Apple’s own devices are one family, and an entry typed in Health is not of it', async () => {
  const store = await allowedStore();
  const ids = ['com.apple.health.81A5C3', 'com.apple.health.0D47F9', 'com.apple.Health'];
  store.add(ids.map((id) => reading('hrv_sdnn', 50, '03:00', { source: { id, name: id } })));
  const samples = await store.readSamples('hrv_sdnn', MORNING);
  expect(samples.map(({ source }) => source.familyId)).toEqual([
    'com.apple.health',
    'com.apple.health',
    'com.apple.Health',
  ]);
});

test('a sleep stage that the app does not know is left out', async () => {
  const reply = [{ ...toHealthKitSample(IN_BED), value: 9 }];
  const store = await allowedStore({ queryCategorySamples: async () => reply });
  expect(await store.readSamples('sleep', MORNING)).toEqual([]);
});

test('heart rate comes as the mean of each minute', async () => {
  const store = await allowedStore();
  store.add([...heartRate(100, '09:00', 1), ...heartRate(110, '09:00:30', 1)]);
  expect(await store.readSamples('heart_rate', MORNING)).toEqual(heartRate(105, '09:00', 1));
});

test('nothing is queried before the user has been asked', async () => {
  const store = createFakeHealthKitStore();
  store.add([IN_BED]);
  expect(await store.readEarliestMs('sleep')).toBeNull();
  expect(store.requests).toEqual([]);
});

test('a type that this iOS lacks is not offered', async () => {
  const store = await allowedStore({ isObjectTypeAvailable: (name) => !name.endsWith('RMSSD') });
  expect(store.sampleTypes()).toContain('hrv_sdnn');
  expect(store.sampleTypes()).not.toContain('hrv_rmssd');
});

test('a device without HealthKit offers no types', async () => {
  const store = await allowedStore({ isHealthDataAvailable: () => false });
  expect(store.sampleTypes()).toEqual([]);
});

test('a store that is still closed just after unlocking is busy', async () => {
  const store = await allowedStore({ queryCategorySamples: failingWith('healthkit Code=6 "…"') });
  await expect(store.readEarliestMs('sleep')).rejects.toThrow(HealthStoreBusyError);
});

test('authorization that is not determined reads as empty', async () => {
  const store = await allowedStore({ queryCategorySamples: failingWith('healthkit Code=5 "…"') });
  expect(await store.readSamples('sleep', MORNING)).toEqual([]);
});

test('any other failure is passed on', async () => {
  const store = await allowedStore({ queryCategorySamples: failingWith('healthkit Code=3 "…"') });
  await expect(store.readSamples('sleep', MORNING)).rejects.toThrow('Code=3');
});

test('an anchor that cannot be decoded counts as expired', async () => {
  const store = await allowedStore();
  expect(await store.readChanges('sleep', JSON.stringify({ sinceMs: 0, anchor: '?' }))).toBeNull();
});

test('the year of birth comes from the Health profile', async () => {
  const store = await allowedStore({ getDateOfBirthAsync: async () => new Date(1990, 0, 1) });
  expect(await store.readBirthYear()).toBe(1990);
});

test('a refused date of birth gives no year', async () => {
  const store = await allowedStore({ getDateOfBirthAsync: failingWith('Not authorized') });
  expect(await store.readBirthYear()).toBeNull();
});

test('a workout is saved as strength training, with the sync keys that HealthKit knows', async () => {
  const store = await allowedStore();
  const uuid = await store.saveWorkout({ id: 'push', ...MORNING, version: 3 });
  expect(store.workouts.get(uuid)).toMatchObject({
    workoutActivityType: 50,
    startDate: new Date(MORNING.startMs),
    endDate: new Date(MORNING.endMs),
    metadata: { HKMetadataKeySyncIdentifier: 'push', HKMetadataKeySyncVersion: 3 },
  });
});
