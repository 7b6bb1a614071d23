import { saveCustomExercise } from '../../../src/actions/exercises/custom-exercises';
import { confirmImport } from '../../../src/actions/import/import-log';
import { findInCatalogue } from '../../../src/domain/exercises/catalogue';
import { readImports } from '../../../src/storage/log/import/imports';
import { readCustomExercises } from '../../../src/storage/log/library/exercises';
import { fixture, importText, previewText, storedWorkouts, strongCsv } from '../../support/import';
import { onboardedApp } from '../../support/services';

const LATER = '2026-12-01 08:00:00';
const UNKNOWN = { 'Exercise Name': 'Garage Pulley Thing' };

let services;
beforeEach(async () => {
  services = await onboardedApp();
});

test('the same file again adds nothing', async () => {
  await importText(services, fixture('strong'));
  const again = await importText(services, fixture('strong'));

  expect(again).toMatchObject({ workouts: [], knownWorkoutCount: 2 });
  expect(await readImports(services.log)).toMatchObject([{ workoutCount: 2 }]);
});

test('a later export adds only its new workouts', async () => {
  await importText(services, strongCsv([{}]));
  await importText(services, strongCsv([{}, { Date: LATER }]));

  expect(await storedWorkouts(services)).toMatchObject([
    { date: '2026-11-16' },
    { date: '2026-12-01' },
  ]);
});

test('a workout repeated later on the same day is a new one', async () => {
  await importText(services, strongCsv([{}]));
  await importText(services, strongCsv([{}, { Date: '2026-11-16 21:00:00' }]));

  expect(await storedWorkouts(services)).toHaveLength(2);
});

test('the same file adds nothing after the phone has changed zone', async () => {
  await importText(services, fixture('strong'));
  services.clock.travelTo('Asia/Tokyo');

  expect((await previewText(services, fixture('strong'))).workouts).toEqual([]);
});

test('an export made in another zone adds nothing', async () => {
  await importText(services, strongCsv([{}]));
  const shifted = await previewText(services, strongCsv([{ Date: '2026-11-17 02:30:00' }]));

  expect(shifted.workouts).toEqual([]);
});

test.each(['hevy', 'fitnotes'])('the same workouts from %s add nothing', async (name) => {
  await importText(services, fixture('strong'));
  expect((await previewText(services, fixture(name))).workouts).toEqual([]);
});

test('a workout that has gained sets since its import is pointed out', async () => {
  await importText(services, strongCsv([{}]));
  const { skippedRows } = await previewText(services, strongCsv([{}, {}]));

  expect(skippedRows).toEqual([{ line: 2, reason: expect.stringContaining('fewer sets') }]);
});

test('a double tap on Import makes one import', async () => {
  const preview = await previewText(services, fixture('strong'));
  await Promise.all([confirmImport(services, preview), confirmImport(services, preview)]);

  expect(await readImports(services.log)).toMatchObject([{ workoutCount: 2 }]);
});

test('a later import finds the custom exercise of an earlier one, even renamed', async () => {
  await importText(services, strongCsv([UNKNOWN]));
  const [custom] = await readCustomExercises(services.log);
  await saveCustomExercise(
    services,
    { ...custom, name: 'Pulley', primaryMuscles: ['lats'] },
    custom.id,
  );
  await importText(services, strongCsv([{ ...UNKNOWN, Date: LATER }]));

  expect(await readCustomExercises(services.log)).toMatchObject([{ name: 'Pulley' }]);
});

test('a match that the user changed is remembered', async () => {
  const preview = await previewText(services, strongCsv([UNKNOWN]));
  preview.matches.set('Garage Pulley Thing', findInCatalogue('lat-pulldown'));
  await confirmImport(services, preview);
  const later = await previewText(services, strongCsv([{ ...UNKNOWN, Date: LATER }]));

  expect(later.matches.get('Garage Pulley Thing').id).toBe('lat-pulldown');
});
