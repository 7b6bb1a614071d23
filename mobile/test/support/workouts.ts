import { randomUUID } from 'node:crypto';

import { MS_PER_HOUR } from '../../src/domain/durations';
import { DEFAULT_REST_SECONDS, NO_VALUES } from '../../src/domain/workouts/workout';
import { insertWorkouts } from '../../src/storage/log/workouts/insert-workouts';
import { BEFORE_ALL_DATES, requestRescore } from '../../src/storage/rescore-requests';
import { HOME_ZONE } from './services';

export const BENCH_PRESS = 'barbell-bench-press';
export const SQUAT = 'barbell-squat';
export const PULL_UP = 'pull-up';
export const PLANK = 'plank';

export function aSet(weightKg, reps, rest = {}) {
  return { kind: 'working', ...NO_VALUES, weightKg, reps, ...rest };
}

export function anExercise(exerciseId, sets, rest = {}) {
  return {
    exerciseId,
    logging: 'weight_reps',
    bodyWeightShare: 0,
    notes: '',
    restSeconds: DEFAULT_REST_SECONDS,
    superset: null,
    sets,
    ...rest,
  };
}

/** An hour from 10:00 UTC on that date. The health store counts as having it already. */
export function aWorkout(date, exercises = [anExercise(BENCH_PRESS, [aSet(100, 5)])], rest = {}) {
  const startedAtMs = Date.parse(`${date}T10:00:00Z`);
  return {
    id: randomUUID(),
    title: 'Push day',
    notes: '',
    startedAtMs,
    endedAtMs: startedAtMs + MS_PER_HOUR,
    date,
    zone: HOME_ZONE,
    bodyWeightKg: 80,
    templateId: null,
    planId: null,
    importId: null,
    version: 1,
    healthStoreId: 'already-stored',
    exercises,
    ...rest,
  };
}

export function aBenchWorkout(date, ...sets) {
  return aWorkout(date, [anExercise(BENCH_PRESS, sets)]);
}

/** Puts them straight into the log. Strain follows at the next `rescore`. */
export async function storeWorkouts(services, workouts) {
  await insertWorkouts(services.log, workouts);
  await requestRescore(services.log, BEFORE_ALL_DATES);
  services.changes.announce('workouts');
}
