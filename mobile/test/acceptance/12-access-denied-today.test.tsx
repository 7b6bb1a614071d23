import { screen } from '@testing-library/react-native';

import { ordinaryNights } from '../support/health';
import { connectFreshInstall } from '../support/onboarding';
import { tap } from '../support/screens';

test('Check 12: with health access denied, Today shows missing data and links to Settings', async () => {
  const { healthStore } = await connectFreshInstall({
    samples: ordinaryNights(20),
    isAccessRefused: true,
  });
  healthStore.openSettings = jest.fn();
  await tap('Continue');
  await tap('See my scores');

  expect(screen.getAllByRole('button', { name: /score, no data$/ })).toHaveLength(3);
  await tap('Check access in Settings');
  expect(healthStore.openSettings).toHaveBeenCalledTimes(1);
});
