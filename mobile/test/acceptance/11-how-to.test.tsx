import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { startWorkout } from '../../src/actions/workouts/start-workout';
import { openApp, tap } from '../support/screens';
import { onboardedApp } from '../support/services';
import { BENCH_PRESS } from '../support/workouts';

const LOOP = { uri: 'loop.webp' };
const STILL = { uri: 'still.webp' };
const WITH_FILES = { findLoop: () => LOOP, findStill: () => STILL };
const WITHOUT_FILES = { findLoop: () => null, findStill: () => null };

async function openHowTo(exerciseMedia) {
  const services = await onboardedApp({ exerciseMedia });
  services.network.goOffline();
  await startWorkout(services, { exercises: [{ exerciseId: BENCH_PRESS }] });
  await openApp(services, '/workout/active');
  await tap('Barbell Bench Press options');
  await tap('How to');
}

function shownPicture() {
  return screen.getByLabelText(/of Barbell Bench Press, with the working muscles in red/).props
    .source;
}

test('Check 11: How to in the workout’s exercise menu plays the loop, with no network', async () => {
  await openHowTo(WITH_FILES);

  expect(shownPicture()).toEqual([LOOP]);
  expect(screen.getByLabelText('Primary muscles: Chest')).toBeOnTheScreen();
});

test('Check 11: without the file, a placeholder says that the animation is unavailable', async () => {
  await openHowTo(WITHOUT_FILES);

  expect(screen.getByText('Animation unavailable offline')).toBeOnTheScreen();
});

test('with Reduce Motion on, the loop plays only when asked to', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
  await openHowTo(WITH_FILES);
  expect(shownPicture()).toEqual([STILL]);

  await tap('Play animation');
  expect(shownPicture()).toEqual([LOOP]);
});
