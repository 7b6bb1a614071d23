import { act, screen } from '@testing-library/react-native';

import { refresh } from '../../../src/actions/refresh';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import {
  askForCode,
  enterCode,
  enterInvite,
  finishBenchWorkout,
} from '../../support/coach-screens';
import {
  coachedApp,
  EMAIL,
  linkOnServer,
  sharedWorkoutIds,
  signedInApp,
  signedOutApp,
  train,
} from '../../support/coaching';
import { ordinaryNights } from '../../support/health';
import { history } from '../../support/logging';
import { openApp, openTab, passTime, tap } from '../../support/screens';
import { onboardedApp } from '../../support/services';

async function deleteLocalDataAnd(services, choice) {
  await train(services);
  await openApp(services, '/settings');
  await tap('Delete all local data');
  await tap('Delete everything');
  await tap(choice);
}

test('a user who has neither signed in nor connected Google causes no request at all', async () => {
  const services = await signedOutApp();
  services.healthStore.add(ordinaryNights(20));
  await refresh(services);
  await openApp(services);
  await finishBenchWorkout();
  for (const title of ['Progress', 'Body', 'Today']) await openTab(title);
  await tap('Settings');
  act(() => services.network.reconnect());
  await passTime(services, MS_PER_HOUR);
  expect(services.network.requests).toEqual([]);
});

test('a build without a coaching server says so', async () => {
  await openApp(await onboardedApp(), '/coach');
  expect(screen.getByText('Coaching isn’t available')).toBeVisible();
});

test('an address typed with capitals and spaces signs in with its code', async () => {
  await openApp(await signedOutApp(), '/coach');
  await askForCode(' Athlete@Example.com ');
  await enterCode();
  expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeVisible();
});

test('a wrong sign-in code is refused beside its field', async () => {
  await openApp(await signedOutApp(), '/coach');
  await askForCode();
  await enterCode('00000000');
  expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
});

test('an unreachable server makes sign-in unavailable', async () => {
  const services = await signedOutApp();
  services.network.goOffline();
  await openApp(services, '/coach');
  await askForCode();
  expect(screen.getByRole('alert')).toHaveTextContent('Sign-in unavailable, try later');
});

test('an invite code in lower case joins its coach', async () => {
  await openApp(await signedInApp(), '/coach');
  await enterInvite('test1234');
  expect(screen.getByRole('heading', { name: 'Test Coach' })).toBeVisible();
});

test('an expired sign-in asks for a new one, and then sends what was waiting', async () => {
  const services = await coachedApp(['session']);
  services.server.expireTokens();
  const id = await train(services);
  await openApp(services, '/coach');
  await tap('Sign in again');
  await tap('Send code');
  await enterCode();
  expect(sharedWorkoutIds(services)).toEqual([id]);
});

test('signing out warns of a Leave that has not been sent', async () => {
  const services = await coachedApp();
  services.network.goOffline();
  await openApp(services, '/coach');
  await tap('Leave');
  await tap('Leave');
  await tap('Sign out');
  expect(screen.getByText(/request to leave Test Coach has not been sent/)).toBeVisible();
});

test('deleting the account asks first, and ends signed out', async () => {
  await openApp(await coachedApp(), '/coach');
  await tap('Delete account');
  await tap('Delete account');
  expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});

test.each([
  ['Leave and delete', undefined],
  ['Stay joined and delete', expect.any(Object)],
])('deleting local data while joined offers "%s"', async (choice, link) => {
  const services = await coachedApp(['session']);
  await deleteLocalDataAnd(services, choice);
  expect(await history(services)).toEqual([]);
  expect(linkOnServer(services)).toEqual(link);
});

test('local data is kept if the coaches could not be left first', async () => {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  await deleteLocalDataAnd(services, 'Leave and delete');
  expect(screen.getByText('Nothing was deleted')).toBeVisible();
  expect(await history(services)).toHaveLength(1);
});
