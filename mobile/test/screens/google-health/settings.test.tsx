import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SCOPES } from '../../../dev/stand-ins/google/data-types';
import { connectedApp, fitbitApp } from '../../support/google';
import { openApp, tap } from '../../support/screens';
import { onboardedApp } from '../../support/services';

test('without a sign-in, an iPhone says that the build lacks it and Android says nothing', async () => {
  await openApp(await onboardedApp(), '/settings');

  const remarks = screen.queryAllByText('Not in this build of the app');
  expect(remarks).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.queryByRole('button', { name: /Google Health/ })).toBeNull();
});

test('the disclosure comes before any sign-in', async () => {
  const { services } = await fitbitApp();
  const authorize = jest.spyOn(services.googleSignIn, 'authorize');
  await openApp(services, '/settings');

  await tap(/Google Health/);

  expect(screen.getByText(/no health data is sent to Google/)).toBeOnTheScreen();
  expect(authorize).not.toHaveBeenCalled();
});

test('agreeing connects', async () => {
  const { services } = await fitbitApp();
  await openApp(services, '/google-health');

  await tap('Agree and connect');

  expect(await screen.findByText(/New readings arrive/)).toBeOnTheScreen();
});

test('an account with no health profile is told which account to use', async () => {
  const { services, google } = await fitbitApp();
  google.account.healthUserId = null;
  await openApp(services, '/google-health');

  await tap('Agree and connect');

  expect(await screen.findByText(/the account that your Fitbit/)).toBeOnTheScreen();
});

test('a reading that was left unticked is marked, with a way to add it', async () => {
  const { services, google } = await fitbitApp();
  google.account.untickedScopes = [SCOPES.activity];
  await openApp(services, '/google-health');

  await tap('Agree and connect');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('Settings says when it needs reconnecting', async () => {
  const { services, google } = await connectedApp();
  google.oauth.revoke();

  await openApp(services, '/settings');

  expect(await screen.findByText('Needs reconnecting')).toBeOnTheScreen();
});

describe('Disconnect', () => {
  test('it asks first', async () => {
    const { services } = await connectedApp();
    await openApp(services, '/google-health');

    await tap('Disconnect');
    await tap('Cancel');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('once confirmed, connecting is offered again', async () => {
    const { services } = await connectedApp();
    await openApp(services, '/google-health');

    await tap('Disconnect');
    await tap('Disconnect');

    expect(screen.getByRole('button', { name: 'Agree and connect' })).toBeOnTheScreen();
  });

  test('offline, it says that Google was not told', async () => {
    const { services } = await connectedApp();
    await openApp(services, '/google-health');
    services.network.goOffline();

    await tap('Disconnect');
    await tap('Disconnect');

    expect(screen.getByText(/may still list Baseline/)).toBeOnTheScreen();
  });
});
