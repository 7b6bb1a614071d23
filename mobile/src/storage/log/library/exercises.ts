import { findInCatalogue, loadCatalogue } from '../../../domain/exercises/catalogue';
import type { Exercise } from '../../../domain/exercises/exercise';
import type { Log } from '../log';
import type { CustomExerciseRow } from './tables';

function toExercise(row: CustomExerciseRow): Exercise {
  return {
    id: row.id,
    name: row.name,
    aliases: [],
    primaryMuscles: JSON.parse(row.primaryMuscles),
    secondaryMuscles: JSON.parse(row.secondaryMuscles),
    equipment: row.equipment,
    logging: row.logging,
    bodyWeightShare: row.bodyWeightShare,
    steps: [],
    commonRank: null,
    animationKey: row.animationKey,
    isCustom: true,
  };
}

/** The user's own exercises, without the removed ones. */
export async function readCustomExercises(log: Log): Promise<Exercise[]> {
  const rows = await log
    .selectFrom('customExercises')
    .selectAll()
    .where('isRemoved', '=', 0)
    .orderBy('name')
    .execute();
  return rows.map(toExercise);
}

/** Every exercise that can be chosen. */
export async function readAllExercises(log: Log): Promise<Exercise[]> {
  return [...(await readCustomExercises(log)), ...loadCatalogue()];
}

/** Finds removed custom exercises too, so that history keeps its names. */
export async function readExercisesById(log: Log, ids: string[]): Promise<Map<string, Exercise>> {
  const exercises = new Map<string, Exercise>();
  const customIds: string[] = [];
  for (const id of new Set(ids)) {
    const builtIn = findInCatalogue(id);
    if (builtIn) exercises.set(id, builtIn);
    else customIds.push(id);
  }
  if (customIds.length === 0) return exercises;

  const rows = await log
    .selectFrom('customExercises')
    .selectAll()
    .where('id', 'in', customIds)
    .execute();
  for (const row of rows) exercises.set(row.id, toExercise(row));
  return exercises;
}

export async function readExercise(log: Log, id: string): Promise<Exercise | null> {
  return (await readExercisesById(log, [id])).get(id) ?? null;
}
