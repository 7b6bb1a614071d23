import { screen } from '@testing-library/react-native';

import { readCustomExercises } from '../../../src/storage/log/library/exercises';
import { createExercise } from '../../support/exercises';
import { openApp, tap, typeInto } from '../../support/screens';
import { onboardedApp, TODAY } from '../../support/services';
import { aBenchWorkout, aSet, BENCH_PRESS, storeWorkouts } from '../../support/workouts';

const listedNames = () =>
  screen
    .getAllByLabelText(/^How to do/)
    .map(({ props }) => props.accessibilityLabel.replace('How to do ', ''));

let services;
beforeEach(async () => {
  services = await onboardedApp();
});

test('a search result opens its exercise', async () => {
  await openApp(services, '/exercises');
  await typeInto('Search exercises', 'rdl');
  await tap('Barbell Romanian Deadlift');

  expect(screen.getByLabelText(/^Primary muscles: Hamstrings/)).toBeOnTheScreen();
});

test('the muscle and equipment filters narrow the list', async () => {
  await openApp(services, '/exercises');
  await tap('Muscle');
  await tap('Shins');
  await tap('Equipment');
  await tap('Dumbbell');

  expect(listedNames()).toEqual(['Dumbbell Tibialis Raise']);
});

test('a row’s picture opens How to', async () => {
  await openApp(services, '/exercises');
  await tap('How to do Barbell Squat');

  expect(screen.getByLabelText(/^Animation of Barbell Squat/)).toBeOnTheScreen();
});

test('a search that finds nothing leads to a new exercise, which can borrow a loop', async () => {
  await openApp(services, '/exercises');
  await typeInto('Search exercises', 'Garage Press');
  await tap('Create your own');
  await tap(/^Primary muscles/);
  await tap('Chest');
  await tap('Choose animation');
  await tap('Barbell Bench Press');
  await tap('Save exercise');

  expect(screen.getByLabelText(/^Animation of Garage Press/)).toBeOnTheScreen();
  expect(await readCustomExercises(services.log)).toMatchObject([
    { primaryMuscles: ['chest'], animationKey: BENCH_PRESS },
  ]);
});

test('the editor says what is missing', async () => {
  await openApp(services, '/exercises');
  await tap('Create exercise');
  await tap('Save exercise');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one muscle.')).toBeOnTheScreen();
});

test('closing the editor asks before it loses what was typed', async () => {
  await openApp(services, '/exercises');
  await tap('Create exercise');
  await typeInto('Name', 'Sled Thing');
  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sled Thing');
});

test('a removed custom exercise leaves the list', async () => {
  await createExercise(services);
  await openApp(services, '/exercises');
  await tap('Garage Press');
  await tap('Remove from library');
  await tap('Remove');

  expect(listedNames()).not.toContain('Garage Press');
});

describe('with two weeks of bench press', () => {
  beforeEach(() =>
    storeWorkouts(services, [
      aBenchWorkout('2026-12-30', aSet(100, 3), aSet(90, 3)),
      aBenchWorkout(TODAY, aSet(105, 5)),
    ]),
  );

  test('Exercise Detail charts the estimated 1RM and keeps beaten records', async () => {
    await openApp(services, `/exercises/${BENCH_PRESS}`);
    await tap('Records', 'radio');

    expect(screen.getByLabelText(/1RM chart.*Lowest 110 kg, highest 122.5 kg/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '105 kg' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '100 kg' })).toBeOnTheScreen();
  });

  test('Exercise Detail lists past sets, newest first', async () => {
    await openApp(services, `/exercises/${BENCH_PRESS}`);
    await tap('History', 'radio');

    const sets = screen.getAllByText(/×/).map(({ props }) => props.children);
    expect(sets).toEqual(['105 kg × 5', '100 kg × 3', '90 kg × 3']);
  });

  test('Progress shows the streak and how far the next milestone is', async () => {
    await openApp(services, '/progress');

    expect(screen.getByText('2-week streak')).toBeOnTheScreen();
    expect(screen.getByText('2 of 10 workouts')).toBeOnTheScreen();
  });

  test('Progress steps back to an earlier week’s sets', async () => {
    await openApp(services, '/progress');
    expect(screen.getByLabelText('Chest: 1 set')).toBeOnTheScreen();

    await tap('Previous week');
    expect(screen.getByLabelText('Chest: 2 sets')).toBeOnTheScreen();
  });
});
