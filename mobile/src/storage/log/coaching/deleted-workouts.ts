import type { ItemId } from '../../../domain/coaching/sharing';
import type { Log } from '../log';

export async function noteDeletedWorkout(log: Log, workoutId: string): Promise<void> {
  await log.insertInto('deletedWorkouts').orIgnore().values({ workoutId }).execute();
}

/**
 * The coach's copies of workouts that the user deleted and no restore has brought back. One that is
 * merely absent, as on a new phone, is not among them.
 */
export function readCopiesOfDeletedWorkouts(log: Log, coachId: string): Promise<ItemId[]> {
  return log
    .selectFrom('coachCopies')
    .select(['coachId', 'kind', 'key'])
    .where(({ and }) => and({ coachId, kind: 'session' }))
    .where('key', 'in', log.selectFrom('deletedWorkouts').select('workoutId'))
    .where('key', 'not in', log.selectFrom('workouts').select('id'))
    .execute();
}
