import { deleteLocalData } from '../../../src/actions/data/delete-local-data';
import { refresh } from '../../../src/actions/refresh';
import { SECRET_NAMES } from '../../../src/ports/secrets';
import { allRows, exportedText } from '../../support/backup';
import { ordinaryNights, syncedApp } from '../../support/health';
import { TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

async function usedApp() {
  const services = await syncedApp(ordinaryNights(3));
  await storeWorkouts(services, [aWorkout(TODAY, undefined, { healthStoreId: null })]);
  await refresh(services);
  return services;
}

test('both databases are emptied, and a background refresh leaves them so', async () => {
  const services = await usedApp();

  await deleteLocalData(services);
  await refresh(services);

  expect([...(await allRows(services.log)), ...(await allRows(services.cache))]).toEqual([]);
});

test.each(SECRET_NAMES)('the secret %s is removed', async (name) => {
  const services = await usedApp();
  await services.secrets.write(name, '{}');

  await deleteLocalData(services);

  expect(await services.secrets.read(name)).toBeNull();
});

test('exported files are removed', async () => {
  const services = await usedApp();
  await exportedText(services);

  await deleteLocalData(services);

  expect(services.files.shared.size).toBe(0);
});

test('the widgets lose their scores', async () => {
  const services = await usedApp();
  const showsScore = () => JSON.stringify(services.widgets.showing()).includes('"ready"');
  expect(showsScore()).toBe(true);

  await deleteLocalData(services);

  expect(showsScore()).toBe(false);
});

test('a pending rest alert is cancelled', async () => {
  const services = await usedApp();
  await services.restAlerts.schedule(services.clock.nowMs() + 90_000, 'Squat');

  await deleteLocalData(services);

  expect(services.restAlerts.dueAtMs()).toBeNull();
});

test('the health store keeps the workouts that were written to it', async () => {
  const services = await usedApp();

  await deleteLocalData(services);

  expect(services.healthStore.workouts.size).toBe(1);
});
