import { sumBy } from 'es-toolkit';

import { withoutWarmUps, type LoggedExercise, type SetValues, type Workout } from './workout';

const ASSUMED_BODY_WEIGHT_KG = 75;
const ASSUMED_RPE = 8;
export const MAX_RPE = 10;
const KG_PER_LOAD_POINT = 100;
const EPLEY_DIVISOR = 30;
const MAX_REPS_FOR_ESTIMATE = 12;

export type Lift = Pick<LoggedExercise, 'logging' | 'bodyWeightShare'>;
type Lifting = Pick<Workout, 'bodyWeightKg' | 'exercises'>;

/** The weight that one rep moves, the lifter's own included. Timed and distance sets move none. */
export function liftedKg(set: SetValues, lift: Lift, bodyWeightKg: number | null): number {
  const enteredKg = set.weightKg ?? 0;
  const ownKg = lift.bodyWeightShare * (bodyWeightKg ?? ASSUMED_BODY_WEIGHT_KG);
  switch (lift.logging) {
    case 'weight_reps':
      return enteredKg;
    case 'body_weight':
      return ownKg + enteredKg;
    case 'assisted':
      return Math.max(0, ownKg - enteredKg);
    case 'time':
    case 'distance':
      return 0;
  }
}

/** Epley's formula. A single is its own maximum, and a long set says too little about one. */
export function estimateOneRepMaxKg(weightKg: number, reps: number): number | null {
  if (reps < 1 || reps > MAX_REPS_FOR_ESTIMATE) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / EPLEY_DIVISOR);
}

function setVolumeKg(set: SetValues, lift: Lift, bodyWeightKg: number | null): number {
  return liftedKg(set, lift, bodyWeightKg) * (set.reps ?? 0);
}

export function volumeKgOf({ exercises, bodyWeightKg }: Lifting): number {
  return sumBy(exercises, (exercise) =>
    sumBy(withoutWarmUps(exercise.sets), (set) => setVolumeKg(set, exercise, bodyWeightKg)),
  );
}

/** What the workout adds to its day's Strain. */
export function liftLoadOf({ exercises, bodyWeightKg }: Lifting): number {
  const volumeTimesRpe = sumBy(exercises, (exercise) =>
    sumBy(
      exercise.sets,
      (set) => setVolumeKg(set, exercise, bodyWeightKg) * (set.rpe ?? ASSUMED_RPE),
    ),
  );
  return volumeTimesRpe / MAX_RPE / KG_PER_LOAD_POINT;
}

export function countSets(exercises: LoggedExercise[]): number {
  return sumBy(exercises, (exercise) => exercise.sets.length);
}
