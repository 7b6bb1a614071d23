import { fireEvent, screen } from '@testing-library/react-native';

import {
  heartRate,
  night,
  ordinaryNights,
  RING,
  sleepSample,
  syncedApp,
  YESTERDAY,
} from '../support/health';
import { openApp, tap } from '../support/screens';
import { TODAY } from '../support/services';
import { aBenchWorkout, aSet, storeWorkouts } from '../support/workouts';

describe('Sleep', () => {
  test('a factor shows its points, its value and what it is held against', async () => {
    await openApp(await syncedApp(night(TODAY, { to: '06:00' })), '/score/sleep');

    expect(
      screen.getByRole('listitem', { name: 'Duration +44 of 50, 7h, need 8h' }),
    ).toBeOnTheScreen();
  });

  test('each stage shows its time', async () => {
    const stages = [sleepSample('light', '23:00', '05:30'), sleepSample('rem', '05:30', '07:00')];
    await openApp(await syncedApp(stages), '/score/sleep');

    expect(screen.getByLabelText('REM: 1h 30m')).toBeOnTheScreen();
  });

  test('a nap is listed even when there was no night', async () => {
    await openApp(await syncedApp([sleepSample('asleep', '10:30', '11:00')]), '/score/sleep');

    expect(screen.getByText('30 min')).toBeOnTheScreen();
  });

  test('a missing score says why and links to the fix', async () => {
    await openApp(await syncedApp([]), '/score/sleep');

    expect(screen.getByText('No sleep has arrived for this night yet.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check access in Settings' })).toBeOnTheScreen();
  });
});

test('Recovery says how many of its inputs it had', async () => {
  await openApp(await syncedApp(ordinaryNights(20, { hrvMs: null })), '/score/recovery');

  expect(screen.getByText('3 of 4 inputs')).toBeOnTheScreen();
});

test('a new wearable without a baseline is not put down to missing access', async () => {
  const samples = [
    ...ordinaryNights(20, { lastDate: YESTERDAY }),
    ...night(TODAY, { source: RING }),
  ];
  await openApp(await syncedApp(samples), '/score/recovery');

  expect(screen.getByText(/need a week of earlier ones/)).toBeOnTheScreen();
  expect(screen.queryByText(/Data is missing/)).toBeNull();
});

describe('Strain', () => {
  test('each zone shows its minutes', async () => {
    await openApp(
      await syncedApp([...heartRate(150, '09:00', 30), ...heartRate(70, '09:30', 1)]),
      '/score/strain',
    );

    expect(screen.getByLabelText('Zone 3: 30 min')).toBeOnTheScreen();
  });

  test('the day’s lifting is listed with its load', async () => {
    const services = await syncedApp([]);
    await storeWorkouts(services, [aBenchWorkout(TODAY, aSet(100, 5))]);
    await openApp(services, '/score/strain');

    expect(screen.getByText('500 kg lifted · load 4')).toBeOnTheScreen();
  });
});

describe('Trends', () => {
  test('it opens on the score that led to it', async () => {
    await openApp(await syncedApp(ordinaryNights(20)), '/score/recovery');

    await tap('Recovery trends');

    expect(screen.getByText('7-day average 50')).toBeOnTheScreen();
  });

  test('a longer range takes in older days', async () => {
    await openApp(await syncedApp(ordinaryNights(40)), '/trends');

    await tap('3 months', 'radio');

    expect(screen.getByLabelText('Days: 40')).toBeOnTheScreen();
  });

  test('touching the chart shows the nearest day', async () => {
    await openApp(
      await syncedApp([...night(YESTERDAY, { to: '03:00' }), ...night(TODAY)]),
      '/trends',
    );

    fireEvent(screen.getByRole('adjustable'), 'responderGrant', { nativeEvent: { locationX: 0 } });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /: 75$/ });
  });

  test('a range without scores says what to do', async () => {
    await openApp(await syncedApp([]), '/trends');

    expect(screen.getByText('No Sleep scores in this range')).toBeOnTheScreen();
  });
});
