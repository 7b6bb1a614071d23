import { exportedText, restoreText } from '../../support/backup';
import { fixture, importText, storedWorkouts, strongCsv } from '../../support/import';
import { correct, logWorkout } from '../../support/logging';
import { onboardedApp } from '../../support/services';
import { aSet } from '../../support/workouts';

async function workoutsOnNewPhone(oldPhone) {
  const newPhone = await onboardedApp();
  await restoreText(newPhone, await exportedText(oldPhone));
  return storedWorkouts(newPhone);
}

const besideOrdinaryRow = (cells) => strongCsv([{}, { 'Workout Name': 'Odd', ...cells }]);

test.each([
  ['half a rep', besideOrdinaryRow({ Reps: 7.5 })],
  ['a day number from 1930', besideOrdinaryRow({ Date: 11_000 })],
  ['an endless duration', besideOrdinaryRow({ Duration: '99999999999h' })],
  ['a very long name', besideOrdinaryRow({ 'Exercise Name': 'Lift '.repeat(100) })],
  ['a superset numbered 0.5', fixture('hevy').replaceAll(')",0,', ')",0.5,')],
])('after an import with %s, an export can be restored', async (_oddity, text) => {
  const services = await onboardedApp();
  await importText(services, text);
  expect(await workoutsOnNewPhone(services)).toEqual(await storedWorkouts(services));
});

test('after a workout was moved to before 1970, an export can be restored', async () => {
  const services = await onboardedApp();
  const { id } = await logWorkout(services, [aSet(100, 5)]);
  await correct(services, id, { date: '1927-01-07' });
  expect(await workoutsOnNewPhone(services)).toMatchObject([{ date: '1927-01-07' }]);
});
