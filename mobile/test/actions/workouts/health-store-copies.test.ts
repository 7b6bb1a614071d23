import { copyWorkoutsToHealthStore } from '../../../src/actions/workouts/copy-to-health-store';
import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { markWritten } from '../../../src/storage/log/workouts/health-store-copies';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { correct, history, logWorkout } from '../../support/logging';
import { onboardedApp, restartApp } from '../../support/services';
import { aSet, aWorkout, storeWorkouts } from '../../support/workouts';

const copies = (services) => [...services.healthStore.workouts.values()];
const unwritten = (date, rest) => ({ ...aWorkout(date), healthStoreId: null, ...rest });

test('if the app dies between the write and noting it, the retry leaves one workout', async () => {
  const services = await onboardedApp({ databases: createFaultyDatabases() });
  const dyingStore = {
    saveWorkout(workout) {
      services.databases.failAfter(0);
      return services.healthStore.saveWorkout(workout);
    },
  };
  const { id, healthStoreId } = await logWorkout({ ...services, healthStore: dyingStore }, [
    aSet(100, 5),
  ]);
  expect(healthStoreId).toBeNull();

  services.databases.recover();
  await copyWorkoutsToHealthStore(await restartApp(services));
  expect(copies(services)).toHaveLength(1);
  expect(await history(services)).toMatchObject([{ healthStoreId: `stored-${id}` }]);
});

test('an edit replaces the copy with a higher version', async () => {
  const services = await onboardedApp();
  const { id } = await logWorkout(services, [aSet(100, 5)]);
  await correct(services, id, { date: '2027-01-05', durationMin: 50 });
  expect(copies(services)).toEqual([
    {
      id,
      startMs: Date.parse('2027-01-05T12:00Z'),
      endMs: Date.parse('2027-01-05T12:50Z'),
      version: 2,
    },
  ]);
});

test('the write of an older version does not count for a newer one', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [unwritten('2027-01-04', { id: 'edited', version: 2 })]);
  await markWritten(services.log, { id: 'edited', version: 1 }, 'stale');
  expect(await history(services)).toMatchObject([{ healthStoreId: null }]);
});

test('a failed deletion of the copy is retried', async () => {
  const services = await onboardedApp();
  const { id } = await logWorkout(services, [aSet(100, 5)]);
  services.healthStore.setWritesFailing(true);
  await deleteWorkout(services, id);
  expect(copies(services)).toHaveLength(1);

  services.healthStore.setWritesFailing(false);
  await copyWorkoutsToHealthStore(await restartApp(services));
  expect(copies(services)).toEqual([]);
});

test('an imported workout is not written, even after an edit', async () => {
  const services = await onboardedApp();
  const imported = unwritten('2027-01-04', { importId: 'strong' });
  await storeWorkouts(services, [imported]);
  await correct(services, imported.id, { title: 'Renamed' });
  expect(copies(services)).toEqual([]);
});

test('a workout that the store refuses does not hold up the others', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [
    unwritten('2027-01-04', { id: 'fine' }),
    unwritten('2027-01-05', { id: 'refused' }),
  ]);
  const saveWorkout = (workout) =>
    workout.id === 'refused'
      ? Promise.reject(new Error('Refused'))
      : services.healthStore.saveWorkout(workout);
  await copyWorkoutsToHealthStore({ ...services, healthStore: { saveWorkout } });
  expect(copies(services)).toMatchObject([{ id: 'fine' }]);
});
