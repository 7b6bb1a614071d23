import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { history } from '../../support/logging';
import { openApp, pick, settle, tap, typeInto } from '../../support/screens';
import { onboardedApp, restartApp } from '../../support/services';
import { BENCH_NAME, typeIntoBench } from '../../support/workout-screens';
import { aSet, aWorkout, storeWorkouts } from '../../support/workouts';

async function chooseForStoredWorkout(item, workout = aWorkout('2027-01-04')) {
  const services = await onboardedApp();
  await storeWorkouts(services, [workout]);
  await openApp(services, '/workouts');
  await tap('Push day', 'link');
  await tap('Workout options');
  await tap(item);
  return services;
}

async function goBack() {
  act(() => router.back());
  await settle();
}

test('a corrected set shows in the workout and in the list', async () => {
  await chooseForStoredWorkout('Edit');
  await typeIntoBench(1, 'weight', '90');
  await tap('Save');
  expect(screen.getByText('90 kg × 5')).toBeVisible();

  await goBack();
  expect(screen.getByLabelText('Volume: 450 kg')).toBeVisible();
});

test('a workout can be back-dated', async () => {
  const services = await chooseForStoredWorkout('Edit');
  await tap(/^Date/);
  await pick('date', '2027-01-02T12:00');
  await tap(/^Start time/);
  await pick('time', '2027-01-02T18:30');
  await tap('Save');
  expect(await history(services)).toMatchObject([
    { date: '2027-01-02', startedAtMs: Date.parse('2027-01-02T18:30Z') },
  ]);
});

test('an edit that is killed half-way leaves the workout as it was', async () => {
  const services = await chooseForStoredWorkout('Edit');
  await typeIntoBench(1, 'weight', '9');
  const [workout] = await history(await restartApp(services));
  expect(workout).toMatchObject({ version: 1, exercises: [{ sets: [aSet(100, 5)] }] });
});

test('leaving an edit unsaved asks first', async () => {
  await chooseForStoredWorkout('Edit');
  await typeIntoBench(1, 'weight', '90');
  await goBack();
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('saving asks before it leaves out an added set that was not ticked', async () => {
  await chooseForStoredWorkout('Edit');
  await tap(`Add set to ${BENCH_NAME}`);
  await tap('Save');
  expect(screen.getByText('1 set without a tick will be left out.')).toBeVisible();
});

test('a duration of zero gets a message beside its field', async () => {
  await chooseForStoredWorkout('Edit');
  await typeInto('Duration', '0');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a duration from 1 to 1440 minutes.');
});

test('an imported workout with no duration can be corrected without giving it one', async () => {
  const workout = aWorkout('2027-01-04');
  const imported = { ...workout, importId: 'fitnotes', endedAtMs: workout.startedAtMs };
  await chooseForStoredWorkout('Edit', imported);
  await typeIntoBench(1, 'weight', '90');
  await tap('Save');
  expect(screen.getByLabelText('Duration: –')).toBeVisible();
});

test('a deleted workout leaves the list', async () => {
  await chooseForStoredWorkout('Delete');
  await tap('Delete');
  expect(screen.getByText('No workouts yet')).toBeVisible();
});

test('a workout can be saved as a template', async () => {
  await chooseForStoredWorkout('Save as template');
  expect(screen.getByText('You’ll find “Push day” among your templates.')).toBeVisible();
});
