import { screen } from '@testing-library/react-native';

import { openApp } from '../support/screens';
import { onboardedApp } from '../support/services';
import { logBenchSet, startEmptyWithBench } from '../support/workout-screens';
import { aBenchWorkout, aSet, storeWorkouts } from '../support/workouts';

test('Check 4: after a best estimated 1RM of 110, 105 × 5 earns a PR badge of 122.5', async () => {
  const services = await onboardedApp();
  await storeWorkouts(services, [aBenchWorkout('2027-01-04', aSet(100, 3))]);
  await openApp(services, '/workouts');
  await startEmptyWithBench();

  await logBenchSet(1, '105', '5');

  expect(screen.getByText('PR')).toBeVisible();
  expect(screen.getByText('Est. 1RM 122.5 kg')).toBeVisible();
});
