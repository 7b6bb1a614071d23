import {
  removeCustomExercise,
  restoreCustomExercise,
  saveCustomExercise,
} from '../../../src/actions/exercises/custom-exercises';
import { startWorkout } from '../../../src/actions/workouts/start-workout';
import { findInCatalogue } from '../../../src/domain/exercises/catalogue';
import { readExerciseDetail } from '../../../src/storage/log/library/exercise-detail';
import { readOwnExercises } from '../../../src/storage/log/library/own-exercises';
import { readWeeklySets } from '../../../src/storage/log/progress/weekly-sets';
import { createExercise } from '../../support/exercises';
import { onboardedApp } from '../../support/services';
import { anExercise, aSet, aWorkout, SQUAT, storeWorkouts } from '../../support/workouts';

const MONDAY = '2027-01-04';
const workoutOf = (date, exerciseId) => aWorkout(date, [anExercise(exerciseId, [aSet(40, 8)])]);

let services;
beforeEach(async () => {
  services = await onboardedApp();
});

test('a removed exercise leaves the library and keeps its history', async () => {
  const exercise = await createExercise(services);
  await storeWorkouts(services, [workoutOf(MONDAY, exercise.id)]);
  await removeCustomExercise(services, exercise);

  expect(await readOwnExercises(services.log)).toEqual([]);
  expect(await readExerciseDetail(services.log, exercise.id)).toMatchObject({
    exercise,
    workoutCount: 1,
  });
  expect((await readWeeklySets(services.log, MONDAY)).muscles).toEqual([
    { muscle: 'chest', sets: 1 },
  ]);
});

test('a removed exercise can be restored', async () => {
  const exercise = await createExercise(services);
  await removeCustomExercise(services, exercise);
  await restoreCustomExercise(services, exercise);

  expect(await readOwnExercises(services.log)).toEqual([exercise]);
});

test('editing a removed exercise does not restore it', async () => {
  const exercise = await createExercise(services);
  await removeCustomExercise(services, exercise);
  await saveCustomExercise(services, { ...exercise, name: 'Old Press' }, exercise.id);

  expect(await readOwnExercises(services.log)).toEqual([]);
});

test('how it is logged cannot change while the running workout has it', async () => {
  const exercise = await createExercise(services);
  await startWorkout(services, { exercises: [{ exerciseId: exercise.id }] });

  await expect(
    saveCustomExercise(services, { ...exercise, logging: 'assisted' }, exercise.id),
  ).rejects.toThrow('remove it from the running workout');
});

test('a name that the library has is refused', async () => {
  await expect(createExercise(services, { name: ' barbell squat' })).rejects.toThrow(
    'The library already has “Barbell Squat”',
  );
});

test('a primary muscle is not a secondary one as well', async () => {
  const exercise = await createExercise(services, { secondaryMuscles: ['chest', 'triceps'] });
  expect(exercise.secondaryMuscles).toEqual(['triceps']);
});

test('a body-weight exercise lifts the same share as the one whose loop it borrows', async () => {
  const facts = { logging: 'body_weight', animationKey: 'knee-push-up' };
  const exercise = await createExercise(services, facts);
  expect(exercise.bodyWeightShare).toBe(findInCatalogue('knee-push-up').bodyWeightShare);
});

test('once it has history, an edit does not change how its sets are measured', async () => {
  const exercise = await createExercise(services, { logging: 'body_weight' });
  await storeWorkouts(services, [workoutOf(MONDAY, exercise.id)]);
  const edited = await saveCustomExercise(
    services,
    { ...exercise, animationKey: 'pull-up' },
    exercise.id,
  );

  expect(edited).toEqual({ ...exercise, animationKey: 'pull-up' });
});

test('the user’s own exercises are the most done first, and then unused custom ones', async () => {
  const custom = await createExercise(services);
  await storeWorkouts(services, [
    workoutOf('2027-01-01', SQUAT),
    workoutOf('2027-01-02', 'kroc-row'),
    workoutOf('2027-01-03', 'kroc-row'),
  ]);

  const own = await readOwnExercises(services.log);
  expect(own.map(({ id }) => id)).toEqual(['kroc-row', SQUAT, custom.id]);
});
