import { chunk } from 'es-toolkit';

import type { Backup } from '../../domain/backup/backup-schema';
import { toRestoredWorkout } from '../../domain/backup/restored-workout';
import type { Workout } from '../../domain/workouts/workout';
import { emptyCache } from '../../storage/cache/empty-cache';
import { replaceBelongings, restoreZoneChanges } from '../../storage/log/belongings';
import type { Log } from '../../storage/log/log';
import { insertWorkouts } from '../../storage/log/workouts/insert-workouts';
import {
  cancelDeletionsOfRestored,
  readKnownCopies,
} from '../../storage/log/workouts/known-copies';
import { BEFORE_ALL_DATES, requestRescore } from '../../storage/rescore-requests';
import { TOPICS } from '../changes';
import { HEALTH_SYNC_TURN } from '../health/sync-turn';
import { SCORING_TURN } from '../scores/rescore';
import type { Services } from '../services';
import { requeueSharedWorkouts } from './requeue-shared-workouts';

const WORKOUTS_PER_STEP = 100;

async function replaceWorkouts(
  log: Log,
  workouts: Workout[],
  afterStep: (fraction: number) => Promise<void>,
): Promise<void> {
  const copies = await readKnownCopies(log);
  const restored = workouts.map((workout) => toRestoredWorkout(workout, copies.get(workout.id)));
  await log.deleteFrom('workouts').execute();

  const steps = chunk(restored, WORKOUTS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    await insertWorkouts(log, step);
    await afterStep((index + 1) / steps.length);
  }
  await cancelDeletionsOfRestored(log);
  await requeueSharedWorkouts(log);
}

/** Replaces what the user made, all or nothing. The next refresh works out the scores afresh. */
export async function restoreBackup(
  { log, cache, clock, settings, changes, inTurn }: Services,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  async function replaceAll(): Promise<void> {
    await log.transaction().execute(async (transaction) => {
      await replaceBelongings(transaction, backup);
      await replaceWorkouts(transaction, backup.workouts, (fraction) => {
        onProgress(fraction);
        return clock.pause(0);
      });
      await requestRescore(transaction, BEFORE_ALL_DATES);
      // The cache's days are cut by the zones. It goes before the commit, as a sync can rebuild it.
      const { haveChanged } = await restoreZoneChanges(transaction, backup);
      if (haveChanged) await emptyCache(cache);
    });
    settings.setState(backup.settings);
  }

  // No sync or scoring may start from the old log and end in the new one.
  await inTurn(HEALTH_SYNC_TURN, () => inTurn(SCORING_TURN, replaceAll));
  changes.announce(...TOPICS);
}
