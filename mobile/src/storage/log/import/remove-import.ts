import { requestRescore } from '../../rescore-requests';
import type { Log } from '../log';

/** Call it in a transaction. A custom exercise that other workouts have stays in the library. */
export async function removeImport(log: Log, importId: string): Promise<void> {
  const earliest = await log
    .selectFrom('workouts')
    .select('date')
    .where('importId', '=', importId)
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  if (earliest) await requestRescore(log, earliest.date);

  await log.deleteFrom('workouts').where('importId', '=', importId).execute();
  await log
    .updateTable('customExercises')
    .set({ isRemoved: 1 })
    .where('importId', '=', importId)
    .where('id', 'not in', log.selectFrom('workoutExercises').select('exerciseId'))
    .execute();
  await log.deleteFrom('imports').where('id', '=', importId).execute();
}
