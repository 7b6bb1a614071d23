import { screen } from '@testing-library/react-native';

import { running } from '../../support/logging';
import { tap, typeInto } from '../../support/screens';
import { onboardedApp } from '../../support/services';
import { BENCH_NAME, openPlannedWorkout, tickBench } from '../../support/workout-screens';
import {
  anExercise,
  aSet,
  aWorkout,
  BENCH_PRESS,
  SQUAT,
  storeWorkouts,
} from '../../support/workouts';

const exerciseIds = (services) => running(services).exercises.map(({ exerciseId }) => exerciseId);

async function chooseForBench(item) {
  await tap(`${BENCH_NAME} options`);
  await tap(item);
}

test('a set can be made a warm-up', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await tap(`${BENCH_NAME} set 1: Working set`);
  await tap('Warm-up');
  expect(running(services).exercises[0].sets[0].kind).toBe('warmup');
});

test('an added warm-up goes above the working sets', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await chooseForBench('Add warm-up set');
  const kinds = running(services).exercises[0].sets.map((set) => set.kind);
  expect(kinds).toEqual(['warmup', 'working', 'working', 'working']);
});

test('an exercise rests for its own time', async () => {
  await openPlannedWorkout(await onboardedApp());
  await tap('Rest 1:30');
  await tap('3:00', 'radio');
  await tap('Done');
  await tickBench(1);
  expect(screen.getByRole('timer')).toHaveTextContent('3:00');
});

test('the plate calculator opens on the next set', async () => {
  await openPlannedWorkout(await onboardedApp());
  await tap('Plates');
  expect(screen.getByText('25 + 15 a side')).toBeVisible();
});

test('the plate calculator starts from the exercise’s own bar', async () => {
  await openPlannedWorkout(await onboardedApp(), ['ez-bar-curl']);
  await tap('Plates');
  expect(screen.getByRole('radio', { name: '10 kg' })).toBeChecked();
});

test('an exercise can be moved down', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services, [BENCH_PRESS, SQUAT]);
  await chooseForBench('Move down');
  expect(exerciseIds(services)).toEqual([SQUAT, BENCH_PRESS]);
});

test('an exercise can be replaced', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await chooseForBench('Replace');
  await tap('Barbell Squat');
  expect(exerciseIds(services)).toEqual([SQUAT]);
});

test('removing an exercise with ticked sets asks first', async () => {
  await openPlannedWorkout(await onboardedApp());
  await tickBench(1);
  await chooseForBench('Remove');
  expect(screen.getByText('Its 1 ticked set will be lost.')).toBeVisible();
});

test('an exercise takes notes', async () => {
  const services = await onboardedApp();
  await openPlannedWorkout(services);
  await chooseForBench('Add notes');
  await typeInto(`${BENCH_NAME} notes`, 'Pause on the chest');
  expect(running(services).exercises[0].notes).toBe('Pause on the chest');
});

test('last time’s note shows above the sets', async () => {
  const services = await onboardedApp();
  const bench = anExercise(BENCH_PRESS, [aSet(100, 5)], { notes: 'Pins at 7' });
  await storeWorkouts(services, [aWorkout('2027-01-04', [bench])]);
  await openPlannedWorkout(services);
  expect(screen.getByText('Last note: Pins at 7')).toBeVisible();
});
