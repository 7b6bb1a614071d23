import { clearHealthCache } from '../../../src/actions/health/clear-health-cache';
import { refresh } from '../../../src/actions/refresh';
import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { addDays } from '../../../src/domain/calendar';
import { MS_PER_DAY } from '../../../src/domain/durations';
import {
  coachedApp,
  coachHas,
  coachingRows,
  flushEnded,
  reconnect,
  sentItems,
  train,
  turn,
} from '../../support/coaching';
import { night, ordinaryNights, scoresOn, syncAll } from '../../support/health';
import { TODAY } from '../../support/services';

test('turning the switch on sends today’s date and three scores, and no earlier day', async () => {
  const services = await coachedApp();
  services.healthStore.add(ordinaryNights(20));
  await syncAll(services);
  await turn(services, 'summary', true);

  const { sleep, strain } = await scoresOn(services);
  expect(coachHas(services, 'summary')).toEqual({
    [TODAY]: { date: TODAY, sleep: sleep.value, recovery: 50, strain: strain.value },
  });
});

test('a night scored in a background wake leaves in that same wake', async () => {
  const services = await coachedApp(['summary']);
  services.healthStore.add(night(TODAY));
  await refresh(services);
  expect(Object.keys(coachHas(services, 'summary'))).toEqual([TODAY]);
});

test('a summary that has not changed is not sent again', async () => {
  const services = await coachedApp(['summary']);
  await train(services);
  await refresh(services);
  await turn(services, 'summary', false);
  await turn(services, 'summary', true);
  expect(sentItems(services)).toHaveLength(1);
});

test('a score that changes replaces the coach’s summary', async () => {
  const services = await coachedApp(['summary']);
  await train(services);
  await train(services, 300);
  expect(coachHas(services, 'summary')[TODAY].strain).toBe((await scoresOn(services)).strain.value);
});

test('a day that loses its only score is removed from the coach’s', async () => {
  const services = await coachedApp(['summary']);
  await deleteWorkout(services, await train(services));
  await flushEnded(services);
  expect(sentItems(services).map((item) => item.payload)).toEqual([expect.any(Object), null]);
});

test('the days on which the switch was off stay private when it goes on again', async () => {
  const services = await coachedApp(['summary']);
  await turn(services, 'summary', false);
  await train(services);
  services.clock.advance(MS_PER_DAY);
  await turn(services, 'summary', true);
  await refresh(services);
  expect(sentItems(services)).toEqual([]);
});

test('rebuilding the health cache sends the coach no half-made scores', async () => {
  const services = await coachedApp(['summary']);
  services.clock.advance(120 * MS_PER_DAY);
  services.healthStore.add(ordinaryNights(140, { lastDate: addDays(TODAY, 120) }));
  await syncAll(services);
  await refresh(services);
  expect(sentItems(services)).toHaveLength(121);

  await clearHealthCache(services);
  await refresh(services);
  await syncAll(services);
  await refresh(services);
  expect(sentItems(services)).toHaveLength(121);
});

test('once a summary is sent, the log holds none of its scores', async () => {
  const services = await coachedApp(['summary']);
  services.healthStore.add(night(TODAY));
  await refresh(services);
  expect(JSON.stringify(await coachingRows(services))).not.toContain('sleep');
});

test('a score that changes after the health cache was lost still reaches the coach', async () => {
  const services = await coachedApp(['summary']);
  await train(services);
  await clearHealthCache(services);
  await train(services, 300);
  expect(coachHas(services, 'summary')[TODAY].strain).toBe((await scoresOn(services)).strain.value);
});

test('today’s summary, dropped from the queue by Off, is sent when the switch goes on', async () => {
  const services = await coachedApp(['summary']);
  services.network.goOffline();
  await train(services);
  await turn(services, 'summary', false);
  await turn(services, 'summary', true);
  await reconnect(services);
  expect(Object.keys(coachHas(services, 'summary'))).toEqual([TODAY]);
});
