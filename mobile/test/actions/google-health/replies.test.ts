import { syncGoogleHealth } from '../../../src/actions/google-health/sync-google-health';
import {
  ordinaryTrackerDays,
  problemOf,
  storedValues,
  trackerDay,
  valuesOn,
} from '../../support/google';
import { connectedAppOverHttp } from '../../support/google-server';
import { TODAY } from '../../support/services';

async function valuesFrom(recorded) {
  const { services } = await connectedAppOverHttp({ days: [trackerDay(TODAY, recorded)] });
  expect(await problemOf(services)).toBeNull();
  return valuesOn(services);
}

test('skin temperature is the night’s less the baseline', async () => {
  const values = await valuesFrom({ skinCelsius: { nightly: 32.5, baseline: 33 } });
  expect(values.skin_temp_delta).toBe(-0.5);
});

test('the three zones’ minutes are added with no further weighting', async () => {
  const values = await valuesFrom({ zoneMinutes: { fatBurn: 11, cardio: 20, peak: 4 } });
  expect(values.azm).toBe(35);
});

test('a zone that is left out has no minutes', async () => {
  expect((await valuesFrom({ zoneMinutes: { cardio: 20 } })).azm).toBe(20);
});

test('numbers may come as text', async () => {
  const values = await valuesFrom({ hrvMs: '41.5', oxygenPercent: '96.2' });
  expect(values).toMatchObject({ hrv_rmssd: 41.5, spo2: 96.2 });
});

test.each([
  ['an HRV that is absent', 'hrv_rmssd', { hrvMs: undefined }],
  ['an HRV of zero', 'hrv_rmssd', { hrvMs: 0 }],
  ['an HRV of "Infinity"', 'hrv_rmssd', { hrvMs: 'Infinity' }],
  ['blood oxygen of "NaN"', 'spo2', { oxygenPercent: 'NaN' }],
  ['a baseline of "NaN"', 'skin_temp_delta', { skinCelsius: { nightly: 33, baseline: 'NaN' } }],
  ['a baseline that is absent', 'skin_temp_delta', { skinCelsius: { nightly: 33 } }],
  ['a day without zone minutes', 'azm', { zoneMinutes: undefined }],
])('%s is no reading', async (_name, kind, recorded) => {
  const values = await valuesFrom(recorded);
  expect(Object.keys(values)).toHaveLength(3);
  expect(values).not.toHaveProperty(kind);
});

test('every page is read', async () => {
  const { services } = await connectedAppOverHttp({ days: ordinaryTrackerDays(100), pageSize: 7 });
  expect(await storedValues(services)).toHaveLength(4 * 100);
});

test('an empty reply is a success, and removes nothing', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.account.days = [];

  await syncGoogleHealth(services);

  expect(await storedValues(services)).toHaveLength(4 * 20);
  expect(await problemOf(services)).toBeNull();
});

test('"NaN" does not replace a stored value', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.account.days = ordinaryTrackerDays(20, { hrvMs: 'NaN' });

  await syncGoogleHealth(services);

  expect((await valuesOn(services)).hrv_rmssd).toBe(42);
});
