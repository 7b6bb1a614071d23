import { fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../../src/domain/durations';
import { history, logWorkout, running, tickSets } from '../../support/logging';
import { openApp, passTime, settle, tap } from '../../support/screens';
import { onboardedApp, restartApp } from '../../support/services';
import { benchField, openPlannedWorkout, tickBench } from '../../support/workout-screens';
import { aSet, aWorkout, storeWorkouts } from '../../support/workouts';

async function openWithOneSetTicked(url, { hoursLater = 0, earlier = [] } = {}) {
  const services = await onboardedApp();
  await storeWorkouts(services, earlier);
  await tickSets(services, [aSet(105, 5)]);
  services.clock.advance(hoursLater * MS_PER_HOUR);
  await openApp(services, url);
  return services;
}

test('a double tap on Finish makes one workout', async () => {
  const services = await openWithOneSetTicked('/workout/active');
  const finish = screen.getByRole('button', { name: 'Finish' });
  fireEvent.press(finish);
  fireEvent.press(finish);
  await settle();
  expect(await history(services)).toHaveLength(1);
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('finishing asks before it leaves out unticked sets', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await tickBench(1);
  await tap('Finish');
  expect(screen.getByText('2 sets without a tick will be left out.')).toBeVisible();

  await tap('Finish');
  expect((await history(services))[0].exercises[0].sets).toEqual([aSet(100, 5)]);
});

test('finishing with nothing ticked offers to discard', async () => {
  await openPlannedWorkout(await onboardedApp());
  await tap('Finish');
  await tap('Discard');
  expect(screen.getByText('No workouts yet')).toBeVisible();
});

test('the summary lists new records', async () => {
  await openWithOneSetTicked('/workout/active', { earlier: [aWorkout('2027-01-04')] });
  await tap('Finish');
  expect(screen.getByText('105 kg')).toBeVisible();
  expect(screen.getByText('Up from 100 kg')).toBeVisible();
});

test('the summary names a milestone that the workout earned', async () => {
  await openWithOneSetTicked('/workout/active');
  await tap('Finish');
  expect(screen.getByText(/^Milestone: /)).toBeVisible();
});

test('on another tab, a bar leads back to the workout', async () => {
  await openWithOneSetTicked('/progress');
  await tap('Resume Afternoon workout');
  expect(benchField(1, 'weight')).toHaveDisplayValue('105');
});

test('the end of a rest is felt on another tab too', async () => {
  const services = await openWithOneSetTicked('/progress');
  await passTime(services, 90_000);
  expect(services.haptics.felt).toEqual(['alert']);
});

test('starting a workout while one is running offers to resume it', async () => {
  await openWithOneSetTicked('/workouts');
  await tap('Start empty workout');
  await tap('Resume it');
  expect(benchField(1, 'weight')).toHaveDisplayValue('105');
});

test('the running workout can make way for a new one', async () => {
  const services = await openWithOneSetTicked('/workouts');
  await tap('Start empty workout');
  await tap('Discard it and start');
  expect(running(services).exercises).toEqual([]);
});

test('a workout of 12 hours is not asked about', async () => {
  await openWithOneSetTicked('/', { hoursLater: 12 });
  expect(screen.queryByText('Still working out?')).toBeNull();
});

test('a workout left for over 12 hours can be finished on opening the app', async () => {
  const services = await openWithOneSetTicked('/', { hoursLater: 13 });
  await tap('Finish workout');
  expect(await history(services)).toHaveLength(1);
  expect(screen.getByText('105 kg × 5')).toBeVisible();
});

test('a workout left for over 12 hours can be discarded on opening the app', async () => {
  const services = await openWithOneSetTicked('/', { hoursLater: 13 });
  await tap('Discard workout');
  expect(running(await restartApp(services))).toBeNull();
  expect(await history(services)).toEqual([]);
});

test('a failed health-store write is retried at the next launch', async () => {
  const services = await onboardedApp();
  services.healthStore.setWritesFailing(true);
  const workout = await logWorkout(services, [aSet(100, 5)]);
  expect(workout.healthStoreId).toBeNull();

  services.healthStore.setWritesFailing(false);
  await openApp(await restartApp(services));
  expect([...services.healthStore.workouts.keys()]).toEqual([workout.id]);
});
