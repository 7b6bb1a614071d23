import { screen } from '@testing-library/react-native';

import { night, ordinaryNights, syncedApp, YESTERDAY } from '../support/health';
import { openApp, tap } from '../support/screens';
import { TODAY } from '../support/services';

test('Check 2: HRV 2 SD above baseline lifts Recovery over 50 and is listed first', async () => {
  const earlierNights = ordinaryNights(19, { lastDate: YESTERDAY });
  await openApp(await syncedApp([...earlierNights, ...night(TODAY, { hrvMs: 52 })]));

  await tap('Recovery score, 62 of 100, High');

  expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName(/^HRV \+12, 52 ms, usual 50 ms/);
});
