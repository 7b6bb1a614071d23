import { screen } from '@testing-library/react-native';

import { createFakeHealthConnectStore } from '../support/fake-health-connect';
import { openApp, tap } from '../support/screens';
import { installApp, onboardedApp } from '../support/services';

const ADVICE = /Install or update Health Connect/;

const withoutHealthConnect = () => ({
  healthStore: createFakeHealthConnectStore({ sdkStatus: 2 }),
});

test('onboarding says how to get Health Connect, and goes on without it', async () => {
  await openApp(await installApp(withoutHealthConnect()));
  await tap('I understand and accept');
  await tap('Sync with Health Connect');
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();

  await tap('OK');
  await tap('Not now');
  expect(screen).toHavePathname('/onboarding/profile');
});

test('Today says how to get Health Connect', async () => {
  await openApp({ ...(await onboardedApp()), ...withoutHealthConnect() });
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
});
