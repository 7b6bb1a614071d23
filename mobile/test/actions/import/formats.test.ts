import { textFile } from '../../../dev/stand-ins/files';
import { openLogFile } from '../../../src/actions/import/open-log-file';
import { namesNoUnit } from '../../../src/domain/import/layout';
import { fixture, importIntoNewApp, strongCsv } from '../../support/import';

const WITH_CLOCK_TIMES = ['strong', 'strong-french', 'strong-semicolons', 'hevy'];
const kg = (weightKg) => expect.closeTo(weightKg, 2);

test.each([...WITH_CLOCK_TIMES, 'fitnotes'])('%s gives its exercises and sets', async (name) => {
  const { exercises, skippedRows } = await importIntoNewApp(fixture(name));

  expect(skippedRows).toEqual([]);
  expect(exercises).toMatchObject([
    { exerciseId: 'barbell-overhead-press', sets: [{ reps: 8 }, { weightKg: kg(52.5), reps: 6 }] },
    { exerciseId: 'assisted-chest-dip', sets: [{ weightKg: kg(15), reps: 10 }] },
    { exerciseId: 'side-plank', sets: [{ weightKg: null, reps: null, seconds: 75 }] },
    { exerciseId: 'barbell-deadlift', sets: [{ weightKg: kg(140), reps: 3 }] },
    { logging: 'weight_reps', sets: [{ weightKg: kg(25), reps: 15 }] },
  ]);
});

test.each(WITH_CLOCK_TIMES)('%s keeps times, notes, set kinds and RPE', async (name) => {
  const { workouts, exercises } = await importIntoNewApp(fixture(name));

  expect(workouts[0]).toMatchObject({
    title: 'Press, dips',
    notes: 'Slept well',
    startedAtMs: Date.parse('2026-11-16T17:30Z'),
    endedAtMs: Date.parse('2026-11-16T18:40Z'),
  });
  expect(exercises[0]).toMatchObject({
    notes: 'Elbows in',
    sets: [{ kind: 'warmup' }, { kind: 'working', rpe: 9.5 }],
  });
});

test.each([
  ['strong', true],
  ['strong-french', true],
  ['strong-semicolons', false],
  ['hevy', false],
  ['fitnotes', false],
])('whether %s needs the unit asked for is %s', async (name, isAsked) => {
  const { layout } = await openLogFile(textFile('log.csv', fixture(name)));
  expect(namesNoUnit(layout)).toBe(isAsked);
});

test('Hevy’s supersets are kept', async () => {
  const { workouts } = await importIntoNewApp(fixture('hevy'));
  expect(workouts[0].exercises.map(({ superset }) => superset)).toEqual([0, 0, null]);
});

test('Strong’s rest timer row becomes the exercise’s rest time', async () => {
  const { exercises } = await importIntoNewApp(fixture('strong-semicolons'));
  expect(exercises[0].restSeconds).toBe(150);
});

test('drop and failure sets keep their kind', async () => {
  const { sets } = await importIntoNewApp(strongCsv([{ 'Set Order': 'D' }, { 'Set Order': 'F' }]));
  expect(sets.map(({ kind }) => kind)).toEqual(['drop', 'failure']);
});

test('answering pounds makes distances miles', async () => {
  const { sets } = await importIntoNewApp(strongCsv([{ Weight: 225, Distance: 2 }]), 'lb');
  expect(sets).toMatchObject([{ weightKg: kg(102.06), distanceM: 3218.688 }]);
});

test('Hevy’s distance unit is independent of its weight unit', async () => {
  const { sets } = await importIntoNewApp(fixture('hevy').replace(',,,,75,', ',,,5.125,75,'));
  expect(sets[3].distanceM).toBe(5125);
});

test('a unit column is read row by row', async () => {
  const { sets } = await importIntoNewApp(
    strongCsv([{ 'Weight Unit': 'kg' }, { 'Weight Unit': 'lbs' }]),
  );
  expect(sets).toMatchObject([{ weightKg: 100 }, { weightKg: kg(45.36) }]);
});

test('a unit typed beside a weight holds for that weight', async () => {
  const { sets } = await importIntoNewApp(strongCsv([{ Weight: '100 kg' }, { Weight: '100lb' }]));
  expect(sets).toMatchObject([{ weightKg: 100 }, { weightKg: kg(45.36) }]);
});

test('a summer clock time is the phone’s local time', async () => {
  const { workouts } = await importIntoNewApp(strongCsv([{ Date: '2026-07-01 00:30:00' }]));
  expect(workouts).toMatchObject([
    { date: '2026-07-01', startedAtMs: Date.parse('2026-06-30T23:30Z') },
  ]);
});
