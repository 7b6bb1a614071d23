import type { Exercise } from '../../../domain/exercises/exercise';
import { readCustomExercises, readExercisesById } from '../library/exercises';
import type { ImportRow } from '../library/tables';
import type { Log } from '../log';

export interface PastImport extends Omit<ImportRow, 'matches'> {
  /** How many of its workouts are still in the log. */
  workoutCount: number;
}

/** Newest first. */
export function readImports(log: Log): Promise<PastImport[]> {
  return log
    .selectFrom('imports')
    .leftJoin('workouts', 'workouts.importId', 'imports.id')
    .select(['imports.id', 'fileName', 'source', 'importedAtMs'])
    .select(({ fn }) => fn.count<number>('workouts.id').as('workoutCount'))
    .groupBy('imports.id')
    .orderBy('importedAtMs', 'desc')
    .execute();
}

export async function insertImport(
  log: Log,
  details: Omit<ImportRow, 'matches'>,
  exercisesByName: Map<string, Exercise>,
): Promise<void> {
  const matches = JSON.stringify(Array.from(exercisesByName, ([name, { id }]) => [name, id]));
  await log
    .insertInto('imports')
    .values({ ...details, matches })
    .execute();
}

/** By lower-case name: the user's custom exercises, and what earlier imports took each name for. */
export async function readSettledNames(log: Log): Promise<Map<string, Exercise>> {
  const imports = await log
    .selectFrom('imports')
    .select('matches')
    .orderBy('importedAtMs')
    .execute();
  const pairs = imports.flatMap((row): [string, string][] => JSON.parse(row.matches));
  const matchedIds = pairs.map(([, id]) => id);
  const matched = await readExercisesById(log, matchedIds);

  const settled = new Map<string, Exercise>();
  for (const custom of await readCustomExercises(log)) {
    settled.set(custom.name.toLowerCase(), custom);
  }
  for (const [name, id] of pairs) {
    const exercise = matched.get(id);
    if (exercise) settled.set(name.toLowerCase(), exercise);
  }
  return settled;
}
