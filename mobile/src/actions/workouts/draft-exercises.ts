import { UserError } from '../../domain/user-error';
import type { DraftExercise } from '../../domain/workouts/draft';
import { newDraftExercise } from '../../domain/workouts/new-draft';
import type { OutlineExercise } from '../../domain/workouts/outline';
import { readExercisesById } from '../../storage/log/library/exercises';
import { readLastTimes } from '../../storage/log/workouts/last-times';
import type { Services } from '../services';

/** Fills in what the outlines leave open from the library and from last time. */
export async function draftExercises(
  { log, clock, newId }: Services,
  outlines: OutlineExercise[],
): Promise<DraftExercise[]> {
  const exerciseIds = outlines.map((outline) => outline.exerciseId);
  const library = await readExercisesById(log, exerciseIds);
  const lastTimes = await readLastTimes(log, exerciseIds, clock.nowMs());
  return outlines.map((outline) => {
    const exercise = library.get(outline.exerciseId);
    if (!exercise) throw new UserError('One of its exercises is not in the library.');
    const lastTime = lastTimes.find(({ exerciseId }) => exerciseId === exercise.id);
    return newDraftExercise(exercise, outline, lastTime, newId);
  });
}
