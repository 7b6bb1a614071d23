import type { Workout } from '../workouts/workout';

/** What this phone's log knew of a workout's copy in the health store before the restore. */
export type KnownCopy = Pick<Workout, 'startedAtMs' | 'endedAtMs' | 'version' | 'healthStoreId'>;

/**
 * The backup's word that the health store has a copy may be about another phone, or about a copy
 * that has since been changed or deleted. So only this phone's own word counts.
 */
export function toRestoredWorkout(workout: Workout, copy: KnownCopy | undefined): Workout {
  if (!copy) return { ...workout, healthStoreId: null };

  const isAlike = copy.startedAtMs === workout.startedAtMs && copy.endedAtMs === workout.endedAtMs;
  // A store ignores a version that is lower than the one it has.
  return isAlike
    ? { ...workout, version: copy.version, healthStoreId: copy.healthStoreId }
    : { ...workout, version: copy.version + 1, healthStoreId: null };
}
