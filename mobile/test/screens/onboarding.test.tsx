import { screen } from '@testing-library/react-native';

import { ordinaryNights } from '../support/health';
import { connectFreshInstall } from '../support/onboarding';
import { openApp, tap, typeInto } from '../support/screens';
import { installApp, restartApp } from '../support/services';

const withNights = { samples: ordinaryNights(3) };

test('no link gets past the disclaimer', async () => {
  await openApp(await installApp(), '/settings');

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/onboarding');
});

test('the privacy page opens before onboarding', async () => {
  await openApp(await installApp(), '/privacy');

  expect(screen.getByText('Your health data stays on this phone')).toBeOnTheScreen();
});

test('refused access is explained, with the way to the switches', async () => {
  const { healthStore } = await connectFreshInstall({ ...withNights, isAccessRefused: true });

  expect(screen.getByText(healthStore.accessSteps)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check access in Settings' })).toBeOnTheScreen();
});

test('the year of birth is filled in from the health store', async () => {
  await connectFreshInstall({ ...withNights, birthYear: 1984 });

  expect(screen.getByLabelText('Year of birth')).toHaveDisplayValue('1984');
});

test('a missing year of birth is asked for beside its field', async () => {
  await connectFreshInstall({ ...withNights, birthYear: undefined });

  await tap('See my scores');

  expect(screen.getByText('Enter a year from 1917 to 2017.')).toBeOnTheScreen();
});

test('the choices are still there after a restart', async () => {
  const services = await connectFreshInstall(withNights);
  await tap('Decrease sleep need');
  await tap('lb', 'radio');
  await typeInto('Maximum heart rate', '201');
  await tap('See my scores');

  const { settings } = await restartApp(services);

  expect(settings.getState()).toMatchObject({
    sleepNeedMin: 465,
    unit: 'lb',
    maxHeartRateBpm: 201,
  });
});

test('a token that outlived an uninstall is removed', async () => {
  const { secrets } = await connectFreshInstall(withNights);
  await secrets.write('googleTokens', 'from an earlier install');

  await tap('See my scores');

  expect(await secrets.read('googleTokens')).toBeNull();
});
