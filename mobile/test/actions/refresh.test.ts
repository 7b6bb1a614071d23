import { refresh } from '../../src/actions/refresh';
import { allRows } from '../support/backup';
import { night, scoresOn, syncedApp, YESTERDAY } from '../support/health';
import { TODAY } from '../support/services';
import { aWorkout, storeWorkouts } from '../support/workouts';

const failing = () => Promise.reject(new Error('It broke.'));

async function appWithNewNight() {
  const services = await syncedApp(night(YESTERDAY));
  services.healthStore.add(night(TODAY));
  return services;
}

test('a new night reaches the widgets without any screen', async () => {
  const services = await appWithNewNight();

  await refresh(services);

  expect(services.widgets.showing().scores).toContainEqual(
    expect.objectContaining({ kind: 'sleep', value: 100 }),
  );
});

test('failing widgets do not keep a night from being scored', async () => {
  const services = await appWithNewNight();
  services.widgets.show = failing;

  await refresh(services);

  expect((await scoresOn(services)).sleep.value).toBe(100);
});

test('a failing read does not keep a workout from being written', async () => {
  const services = await appWithNewNight();
  await storeWorkouts(services, [aWorkout(TODAY, undefined, { healthStoreId: null })]);
  services.healthStore.readChanges = failing;

  await expect(refresh(services)).rejects.toThrow('It broke.');

  expect(services.healthStore.workouts.size).toBe(1);
});

test('on a locked phone it changes nothing', async () => {
  const services = await appWithNewNight();
  const before = await allRows(services.cache);
  services.healthStore.setLocked(true);

  await refresh(services);

  expect(await allRows(services.cache)).toEqual(before);
});
