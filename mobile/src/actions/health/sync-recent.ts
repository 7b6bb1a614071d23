import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { applyUpdates } from './apply-updates';
import { findUpdates } from './find-updates';
import { inSyncTurn, type SyncOutcome } from './sync-turn';

/** Reads the days that changed, or the last weeks of a type that is new, and scores them. */
export async function syncRecent(services: Services): Promise<SyncOutcome> {
  try {
    return await inSyncTurn<SyncOutcome>(services, async (zones) => {
      await applyUpdates(services, await findUpdates(services), zones);
      return 'done';
    });
  } finally {
    // A failing health store must not keep a logged workout from being scored.
    await rescore(services);
  }
}
