import { screen } from '@testing-library/react-native';

import { passTime } from '../support/screens';
import { onboardedApp } from '../support/services';
import { openPlannedWorkout, tickBench } from '../support/workout-screens';

test('Check 5: ticking a set counts down 90 s, and then the haptic fires', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);

  await tickBench(1);
  expect(screen.getByRole('timer')).toHaveTextContent('1:30');

  await passTime(services, 89_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:01');
  expect(services.haptics.felt).toEqual(['tap']);

  await passTime(services, 1000);
  expect(screen.queryByRole('timer')).toBeNull();
  expect(services.haptics.felt).toEqual(['tap', 'alert']);
});
