import { toSharedSession } from '../../domain/coaching/shared-session';
import { isShared } from '../../storage/log/coaching/copies';
import { noteDeletedWorkout } from '../../storage/log/coaching/deleted-workouts';
import { queueItem, queueRemoval } from '../../storage/log/coaching/outbox';
import { readSwitchesThatAreOn } from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import { readWorkoutReport } from '../../storage/log/workouts/workout-reports';
import type { HistoryChange } from '../workouts/history-change';

/**
 * Call it in the change's transaction, once the workout is written. An edit goes only to coaches
 * who were sent the workout, so that correcting an old one does not share the past.
 */
export async function queueWorkout(log: Log, { before, after }: HistoryChange): Promise<void> {
  const workout = after ?? before;
  if (!workout || workout.importId !== null) return;
  if (!after) await noteDeletedWorkout(log, workout.id);

  const switches = await readSwitchesThatAreOn(log, 'session');
  if (switches.length === 0) return;

  const saved = await readWorkoutReport(log, workout.id);
  const isNew = before === null;
  for (const shareSwitch of switches) {
    const item = { ...shareSwitch, key: workout.id };
    if (!saved) {
      await queueRemoval(log, item);
    } else if (isNew || (await isShared(log, item))) {
      await queueItem(log, item, JSON.stringify(toSharedSession(saved)));
    }
  }
}
