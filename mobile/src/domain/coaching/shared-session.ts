import {
  distanceMSchema,
  MAX_NAME_LENGTH,
  repsSchema,
  rpeSchema,
  secondsSchema,
  weightKgSchema,
} from '@baseline/contract/fields';
import type { SharedSession, SharedSet } from '@baseline/contract/shared-items';
import type { z } from 'zod';

import type { LoggedSet, NamedExercise, Workout } from '../workouts/workout';

/** A number copied from imported history can break any rule, and must not cost the whole workout. */
function allowedBy(schema: z.ZodNumber, value: number | null): number | null {
  return value !== null && schema.safeParse(value).success ? value : null;
}

function toSharedSet({ kind, weightKg, reps, seconds, distanceM, rpe }: LoggedSet): SharedSet {
  return {
    kind,
    weightKg: allowedBy(weightKgSchema, weightKg),
    reps: allowedBy(repsSchema, reps),
    seconds: allowedBy(secondsSchema, seconds),
    distanceM: allowedBy(distanceMSchema, distanceM),
    rpe: allowedBy(rpeSchema, rpe),
  };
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
    exercises: workout.exercises.map(({ name, logging, sets }) => ({
      name: name.slice(0, MAX_NAME_LENGTH),
      logging,
      sets: sets.map(toSharedSet),
    })),
  };
}
