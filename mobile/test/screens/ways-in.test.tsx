import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { night, scoresOn } from '../support/health';
import { openApp, settle, tap } from '../support/screens';
import { installApp, onboardedApp, standInHealthStore, TODAY } from '../support/services';

test('an unknown link that starts the app leads on to Today', async () => {
  await openApp(await onboardedApp(), '/no/such/screen');
  await tap('Continue to the app');
  expect(screen.getByLabelText('Today tab')).toBeSelected();
});

test('an unknown link in the running app leads back to where the user was', async () => {
  await openApp(await onboardedApp(), '/body');
  act(() => router.navigate('/no/such/screen'));
  await settle();
  await tap('Continue to the app');
  expect(screen.getByLabelText('Body tab')).toBeSelected();
});

test('a privacy link that starts a new install leads on to onboarding', async () => {
  await openApp(await installApp(), '/privacy');
  await tap('Close');
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

describe('when the system starts the app in the background', () => {
  const LONG_AGO = '2026-09-01';
  const usualState = AppState.currentState;
  let services;
  beforeEach(async () => {
    AppState.currentState = 'background';
    AppState.addEventListener.mockClear();
    const healthStore = standInHealthStore({ samples: [...night(LONG_AGO), ...night(TODAY)] });
    services = await onboardedApp({ healthStore });
    await openApp(services);
  });
  afterEach(() => {
    AppState.currentState = usualState;
  });

  test('today is scored', async () => {
    expect((await scoresOn(services, TODAY)).sleep.status).toBe('ready');
  });

  test('no history is read', async () => {
    expect((await scoresOn(services, LONG_AGO)).sleep.status).toBe('missing_data');
  });

  test('the history is read once the app comes to the front', async () => {
    AppState.currentState = 'active';
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await settle();
    expect((await scoresOn(services, LONG_AGO)).sleep.status).toBe('ready');
  });
});
