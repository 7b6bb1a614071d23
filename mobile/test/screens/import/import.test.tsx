import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fixture, importText, storedWorkouts, strongCsv } from '../../support/import';
import { openApp, tap } from '../../support/screens';
import { onboardedApp } from '../../support/services';

let services;
beforeEach(async () => {
  services = await onboardedApp();
});

async function chooseFile(text) {
  services.files.offer('log.csv', text);
  await openApp(services, '/workouts');
  await tap('Import workouts');
  await tap('Choose a file');
}

test('an imported set is the ghost text of a new workout', async () => {
  await chooseFile(fixture('strong'));
  await tap('Kilograms and kilometres');
  await tap('Import 2 workouts');
  await tap('See workouts');
  await tap(/^Start empty/);
  await tap('Add exercise');
  await tap('Barbell Deadlift');

  expect(screen.getByLabelText('Barbell Deadlift set 1 weight')).toHaveProp('placeholder', '140');
  expect(screen.getByLabelText('Barbell Deadlift set 1 reps')).toHaveProp('placeholder', '3');
});

test('a file that names its unit goes straight to a preview, and nothing is stored yet', async () => {
  await chooseFile(fixture('hevy'));

  expect(screen.getByLabelText('Sets: 6')).toBeOnTheScreen();
  expect(screen.getByText('2 sets → Barbell Overhead Press')).toBeOnTheScreen();
  expect(await storedWorkouts(services)).toEqual([]);
});

test('the preview lists the rows that are left out, and why', async () => {
  await chooseFile(strongCsv([{}, { Reps: 0 }, { Reps: 0 }]));
  await tap('Pounds and miles');

  expect(screen.getByText('It has no reps, time or distance.')).toBeOnTheScreen();
  expect(screen.getByText('Lines 3, 4')).toBeOnTheScreen();
});

test('a match can be changed before the import', async () => {
  await chooseFile(fixture('hevy'));
  await tap(/^Garage Pulley Thing/);
  await tap('Lat Pulldown');
  await tap('Import 2 workouts');

  const [, pull] = await storedWorkouts(services);
  expect(pull.exercises[1].exerciseId).toBe('lat-pulldown');
});

test.each([
  ['Back', () => act(async () => router.back())],
  ['Cancel', () => tap('Cancel')],
])('%s asks before a changed match is lost', async (_way, leave) => {
  await chooseFile(fixture('hevy'));
  await tap(/^Garage Pulley Thing/);
  await tap('Lat Pulldown');

  await leave();
  await tap('Keep editing');

  expect(screen.getByText('1 set → Lat Pulldown')).toBeOnTheScreen();
});

test('a file of another kind is refused with the reason', async () => {
  await chooseFile('Date,Payee,Amount');

  expect(screen.getByText(/not a workout export/)).toBeOnTheScreen();
});

test('an earlier import can be undone', async () => {
  await importText(services, fixture('hevy'));
  await openApp(services, '/import');
  await tap('Undo the import of log.csv');
  await tap('Undo import');

  expect(await storedWorkouts(services)).toEqual([]);
  expect(screen.queryByText('Earlier imports')).toBeNull();
});
