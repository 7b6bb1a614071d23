import type { KnownCopy } from '../../../domain/backup/restored-workout';
import type { Log } from '../log';

/** By the workout's id. */
export async function readKnownCopies(log: Log): Promise<Map<string, KnownCopy>> {
  const rows = await log
    .selectFrom('workouts')
    .select(['id', 'startedAtMs', 'endedAtMs', 'version', 'healthStoreId'])
    .where('importId', 'is', null)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/** A workout that is back in the log keeps its copy in the health store. */
export async function cancelDeletionsOfRestored(log: Log): Promise<void> {
  await log
    .deleteFrom('healthStoreDeletions')
    .where('workoutId', 'in', log.selectFrom('workouts').select('id'))
    .execute();
}
