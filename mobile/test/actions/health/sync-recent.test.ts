import { createStandInHealthStore } from '../../../dev/stand-ins/health-store';
import { clearHealthCache } from '../../../src/actions/health/clear-health-cache';
import { syncRecent } from '../../../src/actions/health/sync-recent';
import { addDays } from '../../../src/domain/calendar';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import {
  allScoreValues,
  heartRate,
  instantOf,
  night,
  ordinaryNights,
  scoresOn,
  syncAll,
  syncedApp,
} from '../../support/health';
import { installApp, TODAY } from '../../support/services';

async function flyToLosAngeles(services) {
  services.clock.advance(11 * MS_PER_HOUR);
  services.clock.travelTo('America/Los_Angeles');
  await syncRecent(services);
}

test('nothing is read before onboarding is over', async () => {
  const healthStore = createStandInHealthStore({ samples: ordinaryNights(3) });
  expect(await syncRecent(await installApp({ healthStore }))).toBe('postponed');
  expect(healthStore.requests).toEqual([]);
});

test('a night from three days ago syncs late: it and the days that depend on it are scored again', async () => {
  const lateDate = addDays(TODAY, -3);
  const before = ordinaryNights(10, { lastDate: addDays(lateDate, -1) });
  const services = await syncedApp([...before, ...ordinaryNights(3)]);
  expect((await scoresOn(services)).recovery.status).toBe('calibrating');

  services.healthStore.add(night(lateDate));
  await syncRecent(services);
  expect((await scoresOn(services, lateDate)).sleep.value).toBe(100);
  expect((await scoresOn(services)).recovery.value).toBe(50);
});

test('a night that is deleted loses its scores', async () => {
  const services = await syncedApp(ordinaryNights(3));
  services.healthStore.remove(({ startMs }) => startMs >= instantOf('23:00'));
  await syncRecent(services);
  expect((await scoresOn(services)).sleep.status).toBe('missing_data');
});

test('wake at 07:00 in London, open the app in Los Angeles: same date, times and score', async () => {
  const services = await syncedApp(ordinaryNights(3));
  const inLondon = (await scoresOn(services)).sleep;
  services.healthStore.add(heartRate(70, '13:00', 5));
  await flyToLosAngeles(services);
  expect((await scoresOn(services)).sleep).toEqual(inLondon);
});

test('rebuilding the cache after a journey changes no past night', async () => {
  const services = await syncedApp(ordinaryNights(3));
  const inLondon = await scoresOn(services);
  await flyToLosAngeles(services);
  await clearHealthCache(services);
  await syncAll(services);
  expect(await scoresOn(services)).toEqual(inLondon);
});

test('an evening run after a flight west counts for the date that the phone shows', async () => {
  const services = await syncedApp(ordinaryNights(3));
  await flyToLosAngeles(services);
  services.clock.setTo(`${TODAY}T21:00-08:00`);
  services.healthStore.add(heartRate(150, `${TODAY}T19:00-08:00`, 21));
  await syncRecent(services);
  expect((await scoresOn(services)).strain.value).toBe(45);
});

test('an expired token makes its type be read again from the start', async () => {
  const services = await syncedApp([...night(addDays(TODAY, -200)), ...night(TODAY)]);
  services.healthStore.add(night(addDays(TODAY, -100)));
  services.healthStore.expireTokens();
  await syncAll(services);
  expect(await allScoreValues(services)).toHaveLength(3);
});

test('access that is withdrawn in the middle of a sync deletes nothing', async () => {
  const services = await syncedApp(ordinaryNights(40));
  services.healthStore.expireTokens();
  services.clock.pause = async () => services.healthStore.refuseAccess();
  await syncRecent(services);
  expect(await allScoreValues(services)).toHaveLength(40);
});

test('withdrawing one type keeps its past values while the others go on', async () => {
  const services = await syncedApp(ordinaryNights(20));
  services.healthStore.refuseAccess(['hrv_sdnn']);
  services.healthStore.add(heartRate(150, '09:00', 21));
  await syncRecent(services);
  expect(await scoresOn(services)).toMatchObject({
    recovery: { inputCount: 4 },
    strain: { value: 45 },
  });
});
