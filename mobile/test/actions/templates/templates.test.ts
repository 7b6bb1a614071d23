import { removeCustomExercise } from '../../../src/actions/exercises/custom-exercises';
import { saveWorkoutAsTemplate } from '../../../src/actions/templates/save-workout-as-template';
import { saveTemplate } from '../../../src/actions/templates/templates';
import { startWorkout } from '../../../src/actions/workouts/start-workout';
import { findInCatalogue } from '../../../src/domain/exercises/catalogue';
import { BUILT_IN_TEMPLATES, PROGRAMS } from '../../../src/domain/templates/programs';
import { outlineOf } from '../../../src/domain/templates/template';
import { readTemplate } from '../../../src/storage/log/library/templates';
import { readActiveWorkout } from '../../../src/storage/log/workouts/active-workout';
import { createExercise } from '../../support/exercises';
import { onboardedApp, TODAY } from '../../support/services';
import { anExercise, aSet, aWorkout, PLANK, SQUAT, storeWorkouts } from '../../support/workouts';

async function startTemplate(services, id) {
  await startWorkout(services, outlineOf(await readTemplate(services.log, id)));
  return readActiveWorkout(services.log);
}

test('there are at least 12 built-in templates, each with an id of its own', () => {
  const ids = BUILT_IN_TEMPLATES.map(({ id }) => id);
  expect(ids.length).toBeGreaterThanOrEqual(12);
  expect(new Set(ids).size).toBe(ids.length);
});

test.each(BUILT_IN_TEMPLATES)(
  '$name asks for seconds of holds and reps of the rest',
  ({ items }) => {
    for (const { exerciseId, sets } of items) {
      const target = findInCatalogue(exerciseId).logging === 'time' ? 'seconds' : 'reps';
      expect(sets[0][target]).toBeGreaterThan(0);
    }
  },
);

test.each([
  ['Dumbbells only', 'dumbbell'],
  ['No equipment', 'body_weight'],
])('%s needs nothing else', (name, equipment) => {
  const items = PROGRAMS.find((program) => program.name === name).templates.flatMap(
    (template) => template.items,
  );
  const needed = items.map(({ exerciseId }) => findInCatalogue(exerciseId).equipment);
  expect(new Set(needed)).toEqual(new Set([equipment]));
});

test('a workout saved as a template keeps its warm-ups, superset, rest times and holds', async () => {
  const services = await onboardedApp();
  const workout = aWorkout(TODAY, [
    anExercise(SQUAT, [aSet(60, 8, { kind: 'warmup' }), aSet(120, 5)], {
      superset: 1,
      restSeconds: 180,
    }),
    anExercise(PLANK, [aSet(null, null, { seconds: 75 })], { superset: 1, logging: 'time' }),
  ]);
  await storeWorkouts(services, [workout]);
  const template = await saveWorkoutAsTemplate(services, workout.id);

  expect((await startTemplate(services, template.id)).exercises).toMatchObject([
    {
      superset: 1,
      restSeconds: 180,
      sets: [{ kind: 'warmup' }, { planned: { weightKg: 120, reps: 5 } }],
    },
    { superset: 1, sets: [{ planned: { seconds: 75 } }] },
  ]);
});

test('a template still starts after one of its custom exercises was removed', async () => {
  const services = await onboardedApp();
  const exercise = await createExercise(services);
  const items = [anExercise(exercise.id, [aSet(40, 8)])];
  const template = await saveTemplate(services, { name: 'Garage', items });
  await removeCustomExercise(services, exercise);

  expect((await startTemplate(services, template.id)).exercises).toMatchObject([
    { name: 'Garage Press' },
  ]);
});
