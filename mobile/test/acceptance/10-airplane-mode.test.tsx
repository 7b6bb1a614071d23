import { act, screen } from '@testing-library/react-native';

import { finishBenchWorkout, setSessionsSwitch } from '../support/coach-screens';
import { coachedApp, sharedWorkoutIds } from '../support/coaching';
import { openApp, settle, tap } from '../support/screens';

test('Check 10: a workout finished in airplane mode is queued, and sent after reconnecting', async () => {
  const services = await coachedApp();
  await openApp(services, '/coach');
  await setSessionsSwitch(true);
  services.network.goOffline();

  await finishBenchWorkout();
  await tap(/Waiting to be sent/);
  expect(screen.getByText('100 kg × 5')).toBeVisible();
  expect(sharedWorkoutIds(services)).toHaveLength(0);

  act(() => services.network.reconnect());
  await settle();
  expect(screen.getByText('Nothing is waiting')).toBeVisible();
  expect(sharedWorkoutIds(services)).toHaveLength(1);
});
