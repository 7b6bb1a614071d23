import type { Exercise } from '../../../domain/exercises/exercise';
import { insertRows } from '../../insert-rows';
import type { Log } from '../log';
import type { CustomExerciseRow } from './tables';

function toColumns(exercise: Exercise): Omit<CustomExerciseRow, 'importId' | 'isRemoved'> {
  return {
    id: exercise.id,
    name: exercise.name,
    primaryMuscles: JSON.stringify(exercise.primaryMuscles),
    secondaryMuscles: JSON.stringify(exercise.secondaryMuscles),
    equipment: exercise.equipment,
    logging: exercise.logging,
    bodyWeightShare: exercise.bodyWeightShare,
    animationKey: exercise.animationKey,
  };
}

export async function insertCustomExercises(
  log: Log,
  exercises: Exercise[],
  importId: string | null = null,
): Promise<void> {
  const rows = exercises.map((exercise): CustomExerciseRow => ({
    ...toColumns(exercise),
    isRemoved: 0,
    importId,
  }));
  await insertRows(log, 'customExercises', rows);
}

export async function updateCustomExercise(log: Log, exercise: Exercise): Promise<void> {
  await log
    .updateTable('customExercises')
    .set(toColumns(exercise))
    .where('id', '=', exercise.id)
    .execute();
}

export async function writeIsRemoved(log: Log, id: string, isRemoved: boolean): Promise<void> {
  await log
    .updateTable('customExercises')
    .set({ isRemoved: isRemoved ? 1 : 0 })
    .where('id', '=', id)
    .execute();
}

export async function readIsRemoved(log: Log, id: string): Promise<boolean> {
  const row = await log
    .selectFrom('customExercises')
    .select('isRemoved')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.isRemoved === 1;
}
