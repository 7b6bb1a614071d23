import {
  exerciseDraftSchema,
  toCustomExercise,
  type ExerciseDraft,
} from '../../domain/exercises/custom-exercise';
import type { Exercise } from '../../domain/exercises/exercise';
import { UserError } from '../../domain/user-error';
import {
  insertCustomExercises,
  updateCustomExercise,
  writeIsRemoved,
} from '../../storage/log/library/custom-exercises';
import { readAllExercises } from '../../storage/log/library/exercises';
import type { Log } from '../../storage/log/log';
import type { Services } from '../services';

async function refuseTakenName(log: Log, { id, name }: Exercise): Promise<void> {
  const wanted = name.toLowerCase();
  const namesake = (await readAllExercises(log)).find(
    (other) => other.id !== id && other.name.toLowerCase() === wanted,
  );
  if (namesake) {
    throw new UserError(`The library already has “${namesake.name}”. Choose another name.`);
  }
}

/** Creates the exercise or, given an id, changes that one. */
export async function saveCustomExercise(
  services: Services,
  draft: ExerciseDraft,
  id?: string,
): Promise<Exercise> {
  const exercise = toCustomExercise(id ?? services.newId(), exerciseDraftSchema.parse(draft));
  await services.log.transaction().execute(async (transaction) => {
    await refuseTakenName(transaction, exercise);
    if (id === undefined) await insertCustomExercises(transaction, [exercise]);
    else await updateCustomExercise(transaction, exercise);
  });
  services.changes.announce('exercises');
  return exercise;
}

/** It leaves the library. Workouts and templates that have it keep it. */
export async function removeCustomExercise(services: Services, exercise: Exercise): Promise<void> {
  await writeIsRemoved(services.log, exercise.id, true);
  services.changes.announce('exercises');
}

export async function restoreCustomExercise(services: Services, exercise: Exercise): Promise<void> {
  await refuseTakenName(services.log, exercise);
  await writeIsRemoved(services.log, exercise.id, false);
  services.changes.announce('exercises');
}
