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
import { readAllExercises, readExercise } from '../../storage/log/library/exercises';
import type { Log } from '../../storage/log/log';
import { readPastExercises } from '../../storage/log/workouts/exercise-history';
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

/** New sets must be measured like the logged ones, or they would set false records. */
async function inLineWithHistory(log: Log, exercise: Exercise): Promise<Exercise> {
  const [lastTime] = await readPastExercises(log, exercise.id, { offset: 0, limit: 1 });
  const stored = lastTime && (await readExercise(log, exercise.id));
  if (!stored) return exercise;
  return { ...exercise, logging: stored.logging, bodyWeightShare: stored.bodyWeightShare };
}

/** The running workout has its own copy of how the exercise is logged. */
function refuseChangeMidWorkout({ activeWorkout }: Services, { id, logging }: Exercise): void {
  const running = activeWorkout.getState().workout?.exercises ?? [];
  if (running.some((draft) => draft.exerciseId === id && draft.logging !== logging)) {
    throw new UserError('To change how it is logged, first remove it from the running workout.');
  }
}

/** Creates the exercise or, given an id, changes that one. */
export async function saveCustomExercise(
  services: Services,
  draft: ExerciseDraft,
  id?: string,
): Promise<Exercise> {
  const drafted = toCustomExercise(id ?? services.newId(), exerciseDraftSchema.parse(draft));
  const exercise = await inLineWithHistory(services.log, drafted);
  refuseChangeMidWorkout(services, exercise);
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
