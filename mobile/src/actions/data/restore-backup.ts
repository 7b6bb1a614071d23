import type { Backup } from '../../domain/backup/backup-schema';
import { emptyCache } from '../../storage/cache/empty-cache';
import { replaceBelongings, restoreZoneChanges } from '../../storage/log/belongings';
import { BEFORE_ALL_DATES, requestRescore } from '../../storage/rescore-requests';
import { TOPICS } from '../changes';
import { withoutSyncOrScoring } from '../health/sync-turn';
import type { Services } from '../services';
import { replaceWorkouts } from './replace-workouts';

/** Replaces what the user made, all or nothing. The next refresh works out the scores afresh. */
export async function restoreBackup(
  { log, cache, clock, settings, changes, inTurn }: Services,
  backup: Backup,
  onProgress: (fraction: number) => void,
): Promise<void> {
  async function replaceAll(): Promise<void> {
    await log.transaction().execute(async (transaction) => {
      await replaceBelongings(transaction, backup);
      await replaceWorkouts(transaction, clock, backup.workouts, onProgress);
      await requestRescore(transaction, BEFORE_ALL_DATES);
      // The cache's days are cut by the zones. It goes before the commit, as a sync can rebuild it.
      const { haveChanged } = await restoreZoneChanges(transaction, backup);
      if (haveChanged) await emptyCache(cache);
    });
    settings.setState(backup.settings);
  }

  // No sync or scoring may start from the old log and end in the new one.
  await withoutSyncOrScoring(inTurn, replaceAll);
  changes.announce(...TOPICS);
}
