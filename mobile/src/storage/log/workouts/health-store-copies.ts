import type { HealthWorkout } from '../../../ports/health-store';
import type { Log } from '../log';

/** The logged workouts whose latest version the health store does not have, newest first. */
export function readUnwrittenWorkouts(log: Log): Promise<HealthWorkout[]> {
  return log
    .selectFrom('workouts')
    .select(['id', 'startedAtMs as startMs', 'endedAtMs as endMs', 'version'])
    .where('healthStoreId', 'is', null)
    .where('importId', 'is', null)
    .orderBy('startedAtMs', 'desc')
    .execute();
}

/** A workout that was edited while it was being written stays unwritten. */
export async function markWritten(
  log: Log,
  written: HealthWorkout,
  healthStoreId: string,
): Promise<void> {
  await log
    .updateTable('workouts')
    .set({ healthStoreId })
    .where('id', '=', written.id)
    .where('version', '=', written.version)
    .execute();
}

export async function queueCopyDeletion(log: Log, workoutId: string): Promise<void> {
  await log.replaceInto('healthStoreDeletions').values({ workoutId }).execute();
}

export async function readCopyDeletions(log: Log): Promise<string[]> {
  const rows = await log.selectFrom('healthStoreDeletions').select('workoutId').execute();
  return rows.map((row) => row.workoutId);
}

export async function clearCopyDeletion(log: Log, workoutId: string): Promise<void> {
  await log.deleteFrom('healthStoreDeletions').where('workoutId', '=', workoutId).execute();
}
