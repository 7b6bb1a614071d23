import { MAX_NAME_LENGTH } from '@baseline/contract/fields';
import type { SharedSession, SharedSet } from '@baseline/contract/shared-items';

import type { LoggedSet, NamedExercise, Workout } from '../workouts/workout';

function toSharedSet({ kind, weightKg, reps, seconds, distanceM, rpe }: LoggedSet): SharedSet {
  return { kind, weightKg, reps: reps || null, seconds, distanceM, rpe };
}

/** It names every field that leaves the phone, so that one added to a workout later stays private. */
export function toSharedSession(
  workout: Omit<Workout, 'exercises'> & { exercises: NamedExercise[] },
): SharedSession {
  return {
    date: workout.date,
    startedAt: new Date(workout.startedAtMs).toISOString(),
    endedAt: new Date(workout.endedAtMs).toISOString(),
    title: workout.title.slice(0, MAX_NAME_LENGTH),
    exercises: workout.exercises.map(({ name, sets }) => ({
      name: name.slice(0, MAX_NAME_LENGTH),
      sets: sets.map(toSharedSet),
    })),
  };
}
