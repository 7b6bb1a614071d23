import fc from 'fast-check';

import { deleteLocalData } from '../../../src/actions/data/delete-local-data';
import { finishOnboarding } from '../../../src/actions/settings/finish-onboarding';
import { BODY_METRICS } from '../../../src/domain/body/body-metric';
import { addDays } from '../../../src/domain/calendar';
import { EQUIPMENT, LOGGING_KINDS, MUSCLES } from '../../../src/domain/exercises/exercise';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { SET_KINDS } from '../../../src/domain/workouts/workout';
import { writeBodyEntry } from '../../../src/storage/log/body/entries';
import {
  insertCustomExercises,
  writeIsRemoved,
} from '../../../src/storage/log/library/custom-exercises';
import { writeTemplate } from '../../../src/storage/log/library/templates';
import { noteZone } from '../../../src/storage/log/settings/zone-changes';
import { templateFrom } from '../../../src/domain/templates/template';
import { allRows, exportedText, restoreText } from '../../support/backup';
import { onboardedApp, TODAY } from '../../support/services';
import { anExercise, aWorkout, BENCH_PRESS, storeWorkouts } from '../../support/workouts';

const text = fc.string({ unit: 'grapheme' });
const date = fc.nat(3000).map((daysAgo) => addDays(TODAY, -daysAgo));
const amount = fc.double({ min: 0.001, max: 1000, noNaN: true });

const set = fc.record({
  kind: fc.constantFrom(...SET_KINDS),
  weightKg: fc.option(amount),
  reps: fc.option(fc.nat(150)),
  seconds: fc.option(amount),
  distanceM: fc.option(amount),
  rpe: fc.option(fc.constantFrom(6, 8.5, 10)),
});

const exercise = fc
  .tuple(
    fc.constantFrom(BENCH_PRESS, 'own'),
    fc.array(set, { maxLength: 4 }),
    fc.record({
      notes: text,
      superset: fc.option(fc.nat(2)),
      logging: fc.constantFrom(...LOGGING_KINDS),
    }),
  )
  .map((parts) => anExercise(...parts));

const workout = fc
  .tuple(
    date,
    fc.array(exercise, { maxLength: 3 }),
    fc.record({
      title: text,
      notes: text,
      importId: fc.constantFrom(null, 'import'),
      healthStoreId: fc.constant(null),
    }),
  )
  .map((parts) => aWorkout(...parts));

const madeByUser = fc.record({
  settings: fc.record({
    unit: fc.constantFrom('kg', 'lb'),
    sleepNeedMin: fc.integer({ min: 300, max: 660 }),
  }),
  workouts: fc.array(workout, { minLength: 1, maxLength: 5 }),
  ownExercise: fc.record({
    id: fc.constant('own'),
    name: text,
    primaryMuscles: fc.subarray([...MUSCLES]),
    secondaryMuscles: fc.subarray([...MUSCLES]),
    equipment: fc.constantFrom(...EQUIPMENT),
    logging: fc.constantFrom(...LOGGING_KINDS),
    bodyWeightShare: fc.constantFrom(0, 0.65),
    animationKey: fc.option(fc.constant(BENCH_PRESS)),
  }),
  isOwnExerciseRemoved: fc.boolean(),
  bodyEntries: fc.array(
    fc.record({ metric: fc.constantFrom(...BODY_METRICS), date, value: amount }),
  ),
  goalKg: amount,
});

async function appHolding(made) {
  const services = await onboardedApp({ settings: made.settings });
  const { log } = services;
  await noteZone(log, { fromMs: 1, zone: 'Asia/Tokyo' });
  await log
    .insertInto('imports')
    .values({
      id: 'import',
      fileName: 'strong.csv',
      source: 'Strong',
      importedAtMs: 1,
      matches: '[["Blue machine","own"]]',
    })
    .execute();
  await insertCustomExercises(log, [made.ownExercise], 'import');
  await writeIsRemoved(log, 'own', made.isOwnExerciseRemoved);
  await storeWorkouts(services, made.workouts);
  await writeTemplate(log, { id: 'template', ...templateFrom(made.workouts[0]) });
  for (const entry of made.bodyEntries) await writeBodyEntry(log, entry);
  await log
    .insertInto('bodyGoals')
    .values({ metric: 'weight', target: made.goalKg, createdAtMs: 1 })
    .execute();
  return services;
}

test('export, delete and restore give back everything that the user made', async () => {
  await fc.assert(
    fc.asyncProperty(madeByUser, async (made) => {
      const services = await appHolding(made);
      const before = await allRows(services.log);

      const backup = await exportedText(services);
      await deleteLocalData(services);
      await finishOnboarding(services, DEFAULT_SETTINGS);
      await restoreText(services, backup);

      expect(await allRows(services.log)).toEqual(before);
    }),
    { numRuns: 25 },
  );
});
