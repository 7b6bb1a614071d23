import type { ActiveWorkout } from '../../domain/workouts/draft';

export interface ActiveWorkoutState {
  /** What the screens show. Null when no workout is running. */
  workout: ActiveWorkout | null;
  /** What the log holds. It is behind `workout` while a save is under way or has failed. */
  saved: ActiveWorkout | null;
  hasSaveFailed: boolean;
}

export function savedState(workout: ActiveWorkout | null): ActiveWorkoutState {
  return { workout, saved: workout, hasSaveFailed: false };
}
