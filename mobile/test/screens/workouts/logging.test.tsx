import { screen } from '@testing-library/react-native';

import { createFaultyDatabases } from '../../support/faulty-databases';
import { running } from '../../support/logging';
import { openApp, openTab, passTime, tap, typeInto } from '../../support/screens';
import { onboardedApp, restartApp } from '../../support/services';
import {
  BENCH_NAME,
  benchField,
  openPlannedWorkout,
  setTextSize,
  tickBench,
  typeIntoBench,
} from '../../support/workout-screens';
import { aSet, aWorkout, BENCH_PRESS, SQUAT, storeWorkouts } from '../../support/workouts';

const firstSet = (services) => running(services).exercises[0].sets[0];

/** A row that is drawn again hands its fields new props. */
async function rowsRedrawnBy(work) {
  const drawnRows = () => screen.getAllByLabelText(/ reps$/).map((field) => field.props);
  const before = drawnRows();
  await work();
  return drawnRows()
    .filter((props) => !before.includes(props))
    .map((props) => props['aria-label']);
}

test('from opening the app, a first set takes 7 taps', async () => {
  const services = await onboardedApp();
  await openApp(services);

  await openTab('Workouts');
  await tap('Start empty workout');
  await tap('Add exercise');
  await tap(BENCH_NAME);
  await typeIntoBench(1, 'weight', '60');
  await typeIntoBench(1, 'reps', '8');
  await tickBench(1);

  expect(firstSet(services)).toMatchObject({ ...aSet(60, 8), isDone: true });
});

test('a repeated set takes one tap', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [aWorkout('2027-01-04')]);
  await openApp(services, '/workouts');
  await tap('Repeat last Push day');
  await tickBench(1);
  expect(firstSet(services)).toMatchObject({ ...aSet(100, 5), isDone: true });
});

test('a planned set takes one tap', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await tickBench(1);
  expect(firstSet(services)).toMatchObject({ ...aSet(100, 5), isDone: true });
});

test('typing in a set redraws no other row', async () => {
  await openPlannedWorkout(await onboardedApp(), [BENCH_PRESS, SQUAT]);
  const redrawn = await rowsRedrawnBy(() => typeIntoBench(2, 'weight', '105'));
  expect(redrawn).toEqual([`${BENCH_NAME} set 2 reps`]);
});

test('the ticking of the timer redraws no row', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await tickBench(1);
  expect(await rowsRedrawnBy(() => passTime(services, 5000))).toEqual([]);
  expect(screen.getByRole('timer')).toHaveTextContent('1:25');
});

test('the number pad leads from weight to reps, and closes after reps', async () => {
  await openPlannedWorkout(await onboardedApp());
  expect(benchField(1, 'weight')).toHaveProp('enterKeyHint', 'next');
  expect(benchField(1, 'reps')).toHaveProp('enterKeyHint', 'done');
});

test('a tap on the name renames the workout', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await tap('Rename Push day');
  await typeInto('Workout name', 'Heavy day');
  expect(running(services).title).toBe('Heavy day');
});

test('a half-typed decimal stays as it was typed', async () => {
  await openPlannedWorkout(await onboardedApp());
  await typeIntoBench(1, 'weight', '82,');
  expect(benchField(1, 'weight')).toHaveDisplayValue('82,');
});

test('a value out of range gets a message, and nothing else is lost', async () => {
  await openPlannedWorkout(await onboardedApp());
  await typeIntoBench(1, 'reps', '8');
  await typeIntoBench(1, 'weight', '1005');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight from 0 to 1000 kg.');
  expect(benchField(1, 'weight')).toHaveDisplayValue('1005');
  expect(benchField(1, 'reps')).toHaveDisplayValue('8');
});

test('a failed save is shown, the typed value stays, and trying again saves it', async () => {
  const services = await onboardedApp({ databases: createFaultyDatabases() });
  await openPlannedWorkout(services);
  services.databases.failAfter(0);
  await typeIntoBench(1, 'weight', '105');
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
  expect(benchField(1, 'weight')).toHaveDisplayValue('105');

  services.databases.recover();
  await tap('Try again');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(firstSet(await restartApp(services)).weightKg).toBe(105);
});

test('with large text, last time moves under the row', async () => {
  setTextSize(2);
  const services = await onboardedApp();
  await storeWorkouts(services, [aWorkout('2027-01-04')]);
  await openPlannedWorkout(services);
  expect(screen.getByText('Last time: 100 × 5')).toBeVisible();
});
