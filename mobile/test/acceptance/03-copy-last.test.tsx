import { screen } from '@testing-library/react-native';

import { openApp, passTime, tap } from '../support/screens';
import { onboardedApp } from '../support/services';
import {
  benchField,
  logBenchSet,
  setTextSize,
  startEmptyWithBench,
} from '../support/workout-screens';

test('Check 3: the next workout shows "100 × 5" as ghost text, and Copy last fills it in', async () => {
  setTextSize(1);
  const services = await onboardedApp();
  await openApp(services, '/workouts');
  await startEmptyWithBench();
  await logBenchSet(1, '100', '5');
  await tap('Finish');
  await tap('Done');
  await passTime(services, 5000);

  await startEmptyWithBench();
  expect(screen.getByText('100 × 5')).toBeVisible();
  expect(benchField(1, 'weight')).toHaveDisplayValue('');

  await tap('Copy last');
  expect(benchField(1, 'weight')).toHaveDisplayValue('100');
  expect(benchField(1, 'reps')).toHaveDisplayValue('5');
});
