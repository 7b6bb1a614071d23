import { emptyCache } from '../../storage/cache/empty-cache';
import { SCORING_TURN } from '../scores/rescore';
import type { Services } from '../services';
import { HEALTH_SYNC_TURN } from './sync-turn';

/**
 * Waits for any syncing and scoring in flight, and then forgets every sample, token and score.
 * The next sync reads everything again. To keep the cache empty, reset the settings first.
 */
export async function clearHealthCache({ inTurn, cache, changes }: Services): Promise<void> {
  await inTurn(HEALTH_SYNC_TURN, () => inTurn(SCORING_TURN, () => emptyCache(cache)));
  changes.announce('scores', 'healthSync', 'body');
}
