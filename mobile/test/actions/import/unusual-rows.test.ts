import fc from 'fast-check';

import { MS_PER_HOUR } from '../../../src/domain/durations';
import { importIntoNewApp, previewText, strongCsv } from '../../support/import';
import { onboardedApp } from '../../support/services';

test('history beyond the typing limits is kept as it is', async () => {
  const { sets, workouts } = await importIntoNewApp(
    strongCsv([{ Reps: 150, Weight: 1100, RPE: 4, Duration: '14h' }]),
  );
  expect(sets).toMatchObject([{ reps: 150, weightKg: 1100, rpe: 4 }]);
  expect(workouts[0].endedAtMs - workouts[0].startedAtMs).toBe(14 * MS_PER_HOUR);
});

test('a weight below zero is assistance', async () => {
  const { exercises } = await importIntoNewApp(
    strongCsv([{ 'Exercise Name': 'Pull Up', Weight: -20 }]),
  );
  expect(exercises).toMatchObject([{ exerciseId: 'assisted-pull-up', sets: [{ weightKg: 20 }] }]);
});

test('reps of an exercise that the library times stay reps', async () => {
  const { exercises } = await importIntoNewApp(
    strongCsv([{ 'Exercise Name': 'Plank', Weight: 0 }]),
  );
  expect(exercises).toMatchObject([
    { exerciseId: 'plank', logging: 'body_weight', sets: [{ reps: 5 }] },
  ]);
});

test('sets with distances are not matched to a lift of the same name', async () => {
  const rowing = strongCsv([{ 'Exercise Name': 'Row Machine', Weight: 0, Reps: 0, Distance: 2 }]);
  const { matches } = await previewText(await onboardedApp(), rowing);
  expect(matches.get('Row Machine')).toBeNull();
});

test.each(['Shoulder Press', 'bicep curls', 'Deadlift with Bands'])(
  '%s is not matched, as it does not settle the equipment',
  async (name) => {
    const { matches } = await previewText(
      await onboardedApp(),
      strongCsv([{ 'Exercise Name': name }]),
    );
    expect(matches.get(name)).toBeNull();
  },
);

test('two workouts that start in the same minute stay two', async () => {
  const { workouts } = await importIntoNewApp(strongCsv([{}, { 'Workout Name': 'Push' }]));
  expect(workouts.map(({ title }) => title)).toEqual(['Legs', 'Push']);
});

test.each([
  [{ Reps: 0 }, 'It has no reps, time or distance.'],
  [{ Reps: -5 }, 'Its reps, time or distance is below zero.'],
  [{ Weight: '#VALUE!' }, '“#VALUE!” is not a number.'],
  [{ Weight: '1e300' }, '“1e300” is too large.'],
  [{ RPE: 85 }, 'Its RPE is not from 1 to 10.'],
  [{ 'Exercise Name': '' }, 'It names no exercise.'],
  [{ 'Set Order': 'Q' }, '“Q” is not a known kind of set.'],
  [{ Date: '2026-02-30 10:00' }, '“2026-02-30 10:00” is not a date.'],
  [{ Date: '2062-11-16 10:00' }, 'Its date is in the future.'],
])('a row with %j is left out with its line and reason', async (cells, reason) => {
  const { sets, skippedRows } = await importIntoNewApp(strongCsv([{}, cells, {}]));
  expect(skippedRows).toEqual([{ line: 3, reason }]);
  expect(sets).toHaveLength(2);
});

test('a row that a stray separator has shifted is left out, not misread', async () => {
  const { skippedRows } = await importIntoNewApp(strongCsv([{}, {}]).replace('100', '82,5'));
  expect(skippedRows).toEqual([{ line: 2, reason: expect.stringContaining('stray separator') }]);
});

test('in a long file with notes over several lines, no row is lost and lines count right', async () => {
  const rows = Array(6000).fill({ Notes: 'Belt on,\n"slow" down' });
  const { sets, skippedRows } = await importIntoNewApp(strongCsv([...rows, { Reps: 0 }]));
  expect(sets).toHaveLength(6000);
  expect(skippedRows).toMatchObject([{ line: 12_002 }]);
});

test('whatever its cells hold, each row is either a set or listed as left out', async () => {
  const services = await onboardedApp();
  const cell = fc.oneof(fc.string(), fc.integer().map(String));
  const row = fc.record({ 'Exercise Name': cell, Weight: cell, Reps: cell, Notes: cell });
  await fc.assert(
    fc.asyncProperty(fc.array(row), async (rows) => {
      const { workouts, skippedRows } = await previewText(services, strongCsv([{}, ...rows]));
      const sets = workouts[0].exercises.flatMap((exercise) => exercise.sets);
      expect(sets.length + skippedRows.length).toBe(rows.length + 1);
    }),
  );
});
