import { screen } from '@testing-library/react-native';

import { enterInvite } from '../support/coach-screens';
import { signedInApp } from '../support/coaching';
import { openApp } from '../support/screens';

test('Check 8: the invite code "ABC" shows a validation error, and nothing is sent', async () => {
  const services = await signedInApp();
  await openApp(services, '/coach');
  const requestsBefore = services.network.requests.length;

  await enterInvite('ABC');

  expect(screen.getByRole('alert')).toHaveTextContent('An invite code is 8 letters or digits.');
  expect(services.network.requests).toHaveLength(requestsBefore);
});
