import { emptyCache } from '../../storage/cache/empty-cache';
import type { Services } from '../services';
import { withoutSyncOrScoring } from './sync-turn';

/**
 * Waits for any syncing and scoring in flight, and then forgets every sample, token and score.
 * The next sync reads everything again. To keep the cache empty, reset the settings first.
 */
export async function clearHealthCache({ inTurn, cache, changes }: Services): Promise<void> {
  await withoutSyncOrScoring(inTurn, () => emptyCache(cache));
  changes.announce('scores', 'healthSync', 'body');
}
