import { createAthlete } from '../../../dev/athlete/athlete';
import { createStandInClock } from '../../../dev/stand-ins/clock';
import { readBodyValues } from '../../../src/actions/body/read-body-values';
import { addDays } from '../../../src/domain/calendar';
import { MS_PER_DAY } from '../../../src/domain/durations';
import {
  allScoreValues,
  heartRate,
  instantOf,
  night,
  ordinaryNights,
  reading,
  scoresOn,
  syncAll,
  syncedApp,
} from '../../support/health';
import { appSyncedThrough, HEALTH_STORES } from '../../support/health-stores';
import { HOME_ZONE, NOW, TODAY } from '../../support/services';

const daysAgo = (days) => addDays(TODAY, -days);
const weighIn = (weightKg, days) => reading('weight', weightKg, '07:30', { date: daysAgo(days) });
const nightOf = (days) => night(daysAgo(days), { hrvMs: null });

async function weights(services) {
  const days = await readBodyValues(services, 'weight', { from: daysAgo(1000), to: TODAY });
  return days.map((day) => day.value);
}

async function openDailyFor(dayCount, services) {
  for (let day = 0; day < dayCount; day++) {
    services.clock.advance(MS_PER_DAY);
    await syncAll(services);
  }
}

describe.each(HEALTH_STORES)('Through %s', (_name, createStore) => {
  test('a mistyped weight that is deleted a year later is gone by the next day', async () => {
    const typo = weighIn(800, 400);
    const services = await appSyncedThrough(createStore, [weighIn(81, 500), typo, weighIn(80, 1)]);
    services.healthStore.remove(({ startMs }) => startMs === typo.startMs);
    await openDailyFor(1, services);
    expect(await weights(services)).toEqual([81, 80]);
  });

  test('a lone night that is backdated three weeks arrives by the next day', async () => {
    const services = await appSyncedThrough(createStore, [...nightOf(60), ...nightOf(0)]);
    services.healthStore.add(nightOf(21));
    await openDailyFor(1, services);
    expect((await scoresOn(services, daysAgo(21))).sleep.value).toBe(100);
  });

  test('a weight that is backdated to before all others arrives by the next day', async () => {
    const services = await appSyncedThrough(createStore, [weighIn(80, 1)]);
    services.healthStore.add([weighIn(90, 300)]);
    await openDailyFor(1, services);
    expect(await weights(services)).toEqual([90, 80]);
  });
});

test('an old weight whose deletion the store reports is gone at once', async () => {
  const services = await syncedApp([weighIn(81, 40), weighIn(800, 20), weighIn(80, 1)]);
  services.healthStore.remove(({ value }) => value === 800);
  await syncAll(services);
  expect(await weights(services)).toEqual([81, 80]);
});

test('a deleted first weigh-in goes too, where older heart rate shows that it is not hidden', async () => {
  const olderHeartRate = heartRate(60, '09:00', 1, { date: daysAgo(30) });
  const services = await syncedApp([...olderHeartRate, weighIn(800, 20), weighIn(80, 1)]);
  services.healthStore.remove(({ value }) => value === 800);
  await syncAll(services);
  expect(await weights(services)).toEqual([80]);
});

test('heart rate that is deleted three weeks later stops counting for Strain', async () => {
  const when = { date: daysAgo(21) };
  const services = await syncedApp([
    ...heartRate(60, '08:00', 1, when),
    ...heartRate(180, '09:00', 30, when),
  ]);
  services.healthStore.remove(({ bpm }) => bpm === 180);
  await openDailyFor(1, services);
  expect((await scoresOn(services, when.date)).strain.value).toBe(0);
});

test('older history is checked six weeks a day, over and over', async () => {
  const services = await syncedApp([...nightOf(160), ...nightOf(100), ...nightOf(0)]);
  await openDailyFor(3, services);
  services.healthStore.remove(({ startMs }) => startMs === instantOf('23:00', daysAgo(100)));
  await openDailyFor(2, services);
  expect((await scoresOn(services, daysAgo(100))).sleep.status).toBe('missing_data');
});

test('a check while access is withdrawn deletes nothing', async () => {
  const services = await syncedApp(ordinaryNights(20));
  services.healthStore.refuseAccess();
  await openDailyFor(1, services);
  expect(await allScoreValues(services)).toHaveLength(20);
});

test('a check that finds no difference scores nothing again', async () => {
  const athlete = createAthlete({ seed: 1, days: 10, clock: createStandInClock(NOW, HOME_ZONE) });
  const services = await syncedApp(athlete.readAll());
  const announced = [];
  services.changes.subscribe((topics) => announced.push(...topics));
  await openDailyFor(1, services);
  expect(announced).toContain('healthSync');
  expect(announced).not.toContain('scores');
});
