import { undoImport } from '../../../src/actions/import/import-log';
import { copyWorkoutsToHealthStore } from '../../../src/actions/workouts/copy-to-health-store';
import { readImports } from '../../../src/storage/log/import/imports';
import { readExerciseDetail } from '../../../src/storage/log/library/exercise-detail';
import { readCustomExercises } from '../../../src/storage/log/library/exercises';
import { readProgress } from '../../../src/storage/log/progress/progress';
import { readWeeklySets } from '../../../src/storage/log/progress/weekly-sets';
import { enterWeights } from '../../support/body';
import { scoresOn } from '../../support/health';
import { fixture, importText, storedWorkouts, strongCsv } from '../../support/import';
import { onboardedApp } from '../../support/services';
import { anExercise, aSet, aWorkout, storeWorkouts } from '../../support/workouts';

let services;
beforeEach(async () => {
  services = await onboardedApp();
  await importText(services, fixture('strong'));
});

async function undoFirstImport() {
  await undoImport(services, (await readImports(services.log)).at(-1).id);
}

test('imported workouts set records', async () => {
  const { records } = await readExerciseDetail(services.log, 'barbell-deadlift');
  expect(records).toContainEqual(expect.objectContaining({ kind: 'heaviestKg', value: 140 }));
});

test('imported workouts count for the streak', async () => {
  expect((await readProgress(services.log, '2026-11-20')).streak.weeks).toBe(1);
});

test('Progress points out an imported exercise that has no muscles yet', async () => {
  const { withoutMuscles } = await readWeeklySets(services.log, '2026-11-16');
  expect(withoutMuscles).toMatchObject([{ name: 'Garage Pulley Thing' }]);
});

test('imported workouts have a Strain until the import is undone', async () => {
  expect((await scoresOn(services, '2026-11-19')).strain.value).toBeGreaterThan(0);
  await undoFirstImport();
  expect((await scoresOn(services, '2026-11-19')).strain.status).toBe('missing_data');
});

test('imported workouts are not written to the health store', async () => {
  await copyWorkoutsToHealthStore(services);
  expect(services.healthStore.workouts.size).toBe(0);
});

test('a workout gets the body weight known on its day', async () => {
  await enterWeights(services, [
    { date: '2026-12-01', value: 81 },
    { date: '2026-12-10', value: 83 },
  ]);
  await importText(
    services,
    strongCsv(['11-30', '12-01', '12-09'].map((day) => ({ Date: `2026-${day}` }))),
  );

  const weightsKg = (await storedWorkouts(services)).map((workout) => workout.bodyWeightKg);
  expect(weightsKg.slice(-3)).toEqual([null, 81, 81]);
});

test('an unmatched name becomes a custom exercise with the equipment that it names', async () => {
  await importText(
    services,
    strongCsv([{ Date: '2026-12-01', 'Exercise Name': 'Pause Squat (Barbell)' }]),
  );

  expect(await readCustomExercises(services.log)).toMatchObject([
    { name: 'Garage Pulley Thing', equipment: 'other' },
    { name: 'Pause Squat (Barbell)', equipment: 'barbell' },
  ]);
});

test('undoing removes that import’s workouts and custom exercises, and no others', async () => {
  services.clock.advance(1000);
  await importText(services, strongCsv([{ Date: '2026-12-01' }]));
  await storeWorkouts(services, [aWorkout('2026-12-05')]);
  await undoFirstImport();

  expect(await storedWorkouts(services)).toMatchObject([
    { date: '2026-12-01' },
    { date: '2026-12-05' },
  ]);
  expect(await readCustomExercises(services.log)).toEqual([]);
});

test('undoing keeps a custom exercise that was used since', async () => {
  const [custom] = await readCustomExercises(services.log);
  await storeWorkouts(services, [aWorkout('2026-12-05', [anExercise(custom.id, [aSet(30, 8)])])]);
  await undoFirstImport();

  expect(await readCustomExercises(services.log)).toEqual([custom]);
});

test('an undone file can be imported again', async () => {
  await undoFirstImport();
  await importText(services, fixture('strong'));

  expect(await storedWorkouts(services)).toHaveLength(2);
  expect(await readCustomExercises(services.log)).toHaveLength(1);
});
