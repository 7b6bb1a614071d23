import { screen } from '@testing-library/react-native';

import { ordinaryNights } from '../support/health';
import { connectFreshInstall } from '../support/onboarding';
import { tap } from '../support/screens';

test('Check 1: a fresh install with 3 nights shows Sleep, and Recovery calibrating', async () => {
  await connectFreshInstall({ samples: ordinaryNights(3) });
  await tap('See my scores');

  expect(screen.getByRole('button', { name: 'Sleep score, 100 of 100' })).toBeOnTheScreen();
  expect(screen.getByText('Calibrating – 3 of 14 nights')).toBeOnTheScreen();
});
