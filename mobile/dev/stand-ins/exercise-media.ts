import type { ExerciseMedia } from '../../src/ports/exercise-media';

const ANY_PICTURE = 1;

/** Has a picture for every key, without loading the thousands of real ones. */
export function createStandInExerciseMedia(): ExerciseMedia {
  return { findLoop: () => ANY_PICTURE, findStill: () => ANY_PICTURE };
}
