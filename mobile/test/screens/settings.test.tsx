import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openOnce } from '../../src/actions/services';
import { StartUp } from '../../src/features/shell/start-up';
import { exportedText } from '../support/backup';
import { night, scoresOn, syncedApp } from '../support/health';
import { storedWorkouts } from '../support/import';
import { connectFreshInstall } from '../support/onboarding';
import { openApp, settle, tap, typeInto } from '../support/screens';
import { onboardedApp, TODAY } from '../support/services';
import { aWorkout, storeWorkouts } from '../support/workouts';

test('a new sleep need scores past nights again', async () => {
  const services = await syncedApp(night('2026-06-01', { to: '06:00' }));
  await openApp(services, '/settings');

  await tap(/Sleep need/);
  for (let quarter = 0; quarter < 4; quarter++) await tap('Decrease sleep need');
  await tap('Save');

  expect((await scoresOn(services, '2026-06-01')).sleep.value).toBe(100);
});

test('closing the form with a change asks before losing it', async () => {
  await openApp(await onboardedApp(), '/settings');
  await tap(/Max heart rate/);
  await typeInto('Maximum heart rate', '195');

  await tap('Close');
  await tap('Keep editing');

  expect(screen.getByLabelText('Maximum heart rate')).toHaveDisplayValue('195');
});

describe('restoring', () => {
  async function offerBackupOfOneWorkout() {
    const oldPhone = await onboardedApp();
    await storeWorkouts(oldPhone, [aWorkout(TODAY)]);
    const services = await onboardedApp();
    await storeWorkouts(services, [aWorkout('2026-06-01'), aWorkout('2026-06-03')]);
    services.files.offer('backup.json', await exportedText(oldPhone));
    await openApp(services, '/settings');
    await tap(/Restore a backup/);
    return services;
  }

  test('it first says what will replace what', async () => {
    await offerBackupOfOneWorkout();

    expect(
      screen.getByText(/holds 1 workout and.*replaces this phone’s 2 workouts/s),
    ).toBeOnTheScreen();
  });

  test('cancelling changes nothing', async () => {
    const services = await offerBackupOfOneWorkout();

    await tap('Cancel');

    expect(await storedWorkouts(services)).toHaveLength(2);
  });

  test('on a new phone, it takes the place of onboarding’s form', async () => {
    const backup = await exportedText(await onboardedApp({ settings: { unit: 'lb' } }));
    const services = await connectFreshInstall({ samples: night(TODAY) });
    services.files.offer('backup.json', backup);

    await tap(/Restore a backup/);
    await tap('Restore');

    expect(screen).toHavePathname('/');
    expect(services.settings.getState().unit).toBe('lb');
  });

  test('the restored workouts are scored', async () => {
    const services = await offerBackupOfOneWorkout();

    await tap('Replace');

    expect((await scoresOn(services)).strain.value).toBe(3);
  });
});

test('deleting all local data returns to onboarding', async () => {
  await openApp(await onboardedApp(), '/settings');

  await tap('Delete all local data');
  await tap('Delete everything');

  expect(screen.getByText('Welcome to Baseline')).toBeOnTheScreen();
});

test('when the log will not open, the app says so and can try again', async () => {
  const open = jest.fn(onboardedApp).mockRejectedValueOnce(new Error('file is not a database'));
  jest.useFakeTimers();
  render(
    <StartUp getServices={openOnce(open)}>
      <Text>The app</Text>
    </StartUp>,
  );
  await settle();
  expect(screen.getByText('Couldn’t open your log')).toBeOnTheScreen();

  await tap('Try again');

  expect(screen.getByText('The app')).toBeOnTheScreen();
});
