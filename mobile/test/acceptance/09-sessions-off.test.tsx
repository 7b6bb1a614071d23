import { screen } from '@testing-library/react-native';

import { finishBenchWorkout, isSessionsSwitchOn } from '../support/coach-screens';
import { coachedApp, sentItems } from '../support/coaching';
import { openApp, tap } from '../support/screens';

test('Check 9: with the sessions switch off, a finished workout is neither queued nor sent', async () => {
  const services = await coachedApp();
  await openApp(services, '/coach');
  expect(isSessionsSwitchOn()).toBe(false);

  await finishBenchWorkout();

  await tap(/Waiting to be sent/);
  expect(screen.getByText('Nothing is waiting')).toBeVisible();
  expect(sentItems(services)).toEqual([]);
});
