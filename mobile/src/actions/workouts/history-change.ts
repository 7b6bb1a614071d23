import type { Workout } from '../../domain/workouts/workout';
import type { Log } from '../../storage/log/log';
import { queueCopyDeletion } from '../../storage/log/workouts/health-store-copies';
import { insertWorkouts } from '../../storage/log/workouts/insert-workouts';
import { removeWorkout } from '../../storage/log/workouts/workouts';
import { requestRescore } from '../../storage/rescore-requests';
import { startFlush } from '../coaching/flush-outbox';
import { queueWorkout } from '../coaching/queue-workout';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { copyWorkoutsToHealthStore } from './copy-to-health-store';

/** Finishing has no `before`, and deleting has no `after`. */
export interface HistoryChange {
  before: Workout | null;
  after: Workout | null;
}

/**
 * Every change to a finished workout passes through here, inside its transaction. An edit replaces
 * the workout's rows, so no other table should hold a foreign key to them.
 */
export async function writeHistoryChange(
  log: Log,
  { before, after }: HistoryChange,
): Promise<void> {
  if (before) {
    await removeWorkout(log, before.id);
    await requestRescore(log, before.date);
    if (!after && before.importId === null) await queueCopyDeletion(log, before.id);
  }
  if (after) {
    await insertWorkouts(log, [after]);
    await requestRescore(log, after.date);
  }
  await queueWorkout(log, { before, after });
}

/**
 * Runs once that transaction has committed. It never fails: the change is saved, and the log holds
 * whatever is still due for the next refresh.
 */
export async function followHistoryChange(services: Services): Promise<void> {
  services.changes.announce('workouts');
  await Promise.allSettled([rescore(services), copyWorkoutsToHealthStore(services)]);
  startFlush(services);
}
