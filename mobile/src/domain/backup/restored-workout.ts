import type { Workout } from '../workouts/workout';

/**
 * The backup's `healthStoreId` may be from another phone, or of a copy that has since been changed
 * or deleted. So only the workout that this phone had before says what its health store holds.
 */
export function toRestoredWorkout(workout: Workout, former: Workout | undefined): Workout {
  if (!former) return { ...workout, healthStoreId: null };

  const hasSameTimes =
    former.startedAtMs === workout.startedAtMs && former.endedAtMs === workout.endedAtMs;
  // A store ignores a version that is lower than the one it has.
  return hasSameTimes
    ? { ...workout, version: former.version, healthStoreId: former.healthStoreId }
    : { ...workout, version: former.version + 1, healthStoreId: null };
}
