import { toSharedSession } from '../../domain/coaching/shared-session';
import { readSharedPayloads } from '../../storage/log/coaching/copies';
import { queueItem, queueRemoval } from '../../storage/log/coaching/outbox';
import { readSwitchesThatAreOn } from '../../storage/log/coaching/switches';
import type { Log } from '../../storage/log/log';
import { readWorkoutReport } from '../../storage/log/workouts/workout-reports';

const ALL_KEYS = { from: '', to: '\uffff' };

/**
 * Call it in the restore's transaction. A shared workout that the restore removed or changed counts
 * as deleted or edited. Nothing that a coach was not already given is queued.
 */
export async function requeueSharedWorkouts(log: Log): Promise<void> {
  for (const shareSwitch of await readSwitchesThatAreOn(log, 'session')) {
    for (const [key, sharedPayload] of await readSharedPayloads(log, shareSwitch, ALL_KEYS)) {
      const item = { ...shareSwitch, key };
      const workout = await readWorkoutReport(log, key);
      const payload = workout && JSON.stringify(toSharedSession(workout));
      if (payload === null) await queueRemoval(log, item);
      else if (payload !== sharedPayload) await queueItem(log, item, payload);
    }
  }
}
