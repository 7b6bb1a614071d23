import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { startWorkout } from '../../src/actions/workouts/start-workout';
import { openApp, tap, typeInto } from './screens';
import { aSet, BENCH_PRESS } from './workouts';

export const BENCH_NAME = 'Barbell Bench Press';

/** Under Jest, text starts at twice its usual size. */
export function setTextSize(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

export function benchField(setNumber, field) {
  return screen.getByLabelText(`${BENCH_NAME} set ${setNumber} ${field}`);
}

export function typeIntoBench(setNumber, field, text) {
  return typeInto(`${BENCH_NAME} set ${setNumber} ${field}`, text);
}

export function tickBench(setNumber) {
  return tap(`${BENCH_NAME} set ${setNumber} done`, 'checkbox');
}

export async function logBenchSet(setNumber, weight, reps) {
  await typeIntoBench(setNumber, 'weight', weight);
  await typeIntoBench(setNumber, 'reps', reps);
  await tickBench(setNumber);
}

/** From the Workouts tab. */
export async function startEmptyWithBench() {
  await tap('Start empty workout');
  await tap('Add exercise');
  await tap(BENCH_NAME);
}

/** Opens a running workout that plans three sets of 100 × 5 of each exercise. */
export async function openPlannedWorkout(services, exerciseIds = [BENCH_PRESS]) {
  const sets = [aSet(100, 5), aSet(100, 5), aSet(100, 5)];
  await startWorkout(services, {
    title: 'Push day',
    exercises: exerciseIds.map((exerciseId) => ({ exerciseId, sets })),
  });
  await openApp(services, '/workout/active');
}
