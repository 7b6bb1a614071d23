import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MS_PER_SECOND } from '../../../src/domain/durations';
import { isSessionsSwitchOn, setSessionsSwitch } from '../../support/coach-screens';
import { aPlan, coachedApp, EMAIL, onShare, sharedWorkoutIds, train } from '../../support/coaching';
import { refusal } from '../../support/fake-coach-server';
import { createFaultyDatabases } from '../../support/faulty-databases';
import { openApp, openTab, passTime, settle, tap } from '../../support/screens';
import { benchField, tickBench } from '../../support/workout-screens';

async function openWithPlan(plan = aPlan()) {
  const services = await coachedApp();
  services.server.sendPlan(EMAIL, plan);
  await openApp(services, '/coach');
}

test('a plan’s details show its notes and targets', async () => {
  await openWithPlan(aPlan({ notes: 'Go easy.' }));
  await tap('Details');
  expect(screen.getByText('Go easy.')).toBeVisible();
  expect(screen.getByText('2 sets of 5 reps · 80 kg · RPE 8')).toBeVisible();
});

test('Start opens a workout prefilled with the plan’s weight, reps and RPE', async () => {
  await openWithPlan();
  await tap('Start');
  const ghosts = ['weight', 'reps', 'RPE'].map((field) => benchField(2, field).props.placeholder);
  expect(ghosts).toEqual(['80', '5', '8']);
});

test('a plan with an exercise that the app does not know still opens', async () => {
  await openWithPlan(aPlan({ items: [{ exerciseId: 'theirs-17', name: 'Cheese Roll', sets: 1 }] }));
  await tap('Start');
  expect(screen.getByRole('checkbox', { name: 'Cheese Roll set 1 done' })).toBeVisible();
});

test('a plan is new, then started, then done', async () => {
  await openWithPlan();
  expect(screen.getByText('New')).toBeVisible();

  await tap('Start');
  act(() => router.back());
  await settle();
  expect(screen.getByText('Started')).toBeVisible();

  await tap('Continue');
  await tickBench(1);
  await tickBench(2);
  await tap('Finish');
  await tap('Done');
  await openTab('Coach');
  expect(screen.getByText('Done')).toBeVisible();
});

test('the user can see what each switch sends, on their own data', async () => {
  const services = await coachedApp();
  await train(services);
  await openApp(services, '/coach');
  await tap('What each switch sends');
  expect(screen.getByText('100 kg × 5')).toBeVisible();
  expect(screen.getByLabelText('Strain: 3')).toBeVisible();
});

test('an open app sends again when the backoff has run out, and not before', async () => {
  const services = await coachedApp(['session']);
  onShare(services, () => refusal('server_error'));
  const id = await train(services);
  services.server.intercept = null;
  await openApp(services);

  await passTime(services, 45 * MS_PER_SECOND);
  expect(sharedWorkoutIds(services)).toEqual([]);
  await passTime(services, 30 * MS_PER_SECOND);
  expect(sharedWorkoutIds(services)).toEqual([id]);
});

test('an item that the server refused for good is listed as such', async () => {
  const services = await coachedApp(['session']);
  onShare(services, () => refusal('too_large'));
  await train(services);
  await openApp(services, '/coach');
  await tap(/1 not accepted/);
  expect(screen.getByText('Not accepted')).toBeVisible();
});

test('a switch that could not be turned off says so, and shows as on', async () => {
  const databases = createFaultyDatabases();
  await openApp(await coachedApp(['session'], { databases }), '/coach');
  databases.failAfter(0);
  await setSessionsSwitch(false);
  expect(screen.getByText('Couldn’t change sharing')).toBeVisible();
  await tap('OK');
  expect(isSessionsSwitchOn()).toBe(true);
});
