import { screen } from '@testing-library/react-native';

import { openApp, tap } from '../support/screens';
import { onboardedApp } from '../support/services';
import { logBenchSet, startEmptyWithBench } from '../support/workout-screens';

test('Check 12: with health access denied, workout logging still works', async () => {
  const services = await onboardedApp();
  services.healthStore.refuseAccess();
  services.healthStore.setWritesFailing(true);
  await openApp(services, '/workouts');

  await startEmptyWithBench();
  await logBenchSet(1, '100', '5');
  await tap('Finish');
  await tap('Done');

  expect(screen.getByRole('link', { name: 'Afternoon workout' })).toBeVisible();
  expect(screen.getByLabelText('Duration: 1 min')).toBeVisible();
  expect(screen.getByLabelText('Volume: 500 kg')).toBeVisible();
});
