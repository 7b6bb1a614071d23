import {
  bestsOfExercise,
  improvementsOn,
  mergeBests,
  NO_BESTS,
  type Bests,
  type Improvement,
} from './records';
import type { Workout } from './workout';

export interface BrokenRecord extends Improvement {
  exerciseId: string;
}

/** `earlierBests` are the records that stood when the workout began, by exercise id. */
export function recordsBrokenIn(
  workout: Workout,
  earlierBests: Record<string, Bests>,
): BrokenRecord[] {
  const bestsById = new Map<string, Bests>();
  for (const exercise of workout.exercises) {
    const soFar = bestsById.get(exercise.exerciseId) ?? NO_BESTS;
    bestsById.set(
      exercise.exerciseId,
      mergeBests(soFar, bestsOfExercise(exercise, workout.bodyWeightKg)),
    );
  }
  return [...bestsById].flatMap(([exerciseId, bests]) =>
    improvementsOn(earlierBests[exerciseId] ?? NO_BESTS, bests).map((record) => ({
      ...record,
      exerciseId,
    })),
  );
}
