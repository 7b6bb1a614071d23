import type { SampleType } from '../../domain/health/samples';
import { planSteps } from '../../domain/health/sync-plan';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { replaceDays } from '../../storage/cache/replace-days';
import { saveSyncStates } from '../../storage/cache/sync-states';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { findUpdates } from './find-updates';
import { readStep } from './read-step';
import { inSyncTurn, type SyncOutcome } from './sync-turn';

async function takeUpdates(services: Services, zones: ZoneHistory): Promise<'done'> {
  const { healthStore, cache, clock, changes } = services;
  const updates = await findUpdates(services);
  if (updates.length === 0) return 'done';

  const unreadTypes: SampleType[] = [];
  for (const step of planSteps(updates)) {
    const { reads, refusedTypes } = await readStep(healthStore, step);
    unreadTypes.push(...refusedTypes);
    await cache.transaction().execute((transaction) => replaceDays(transaction, reads, zones));
    await clock.pause(0);
  }

  // A token is saved only once all its data is, so an interrupted sync meets the same changes again.
  const states = updates
    .filter(({ type }) => !unreadTypes.includes(type))
    .map((update) => update.nextState);
  await saveSyncStates(cache, states);
  changes.announce('healthSync', 'body');
  return 'done';
}

/** Reads the days that changed, or the last weeks of a type that is new, and scores them. */
export async function syncRecent(services: Services): Promise<SyncOutcome> {
  try {
    return await inSyncTurn(services, (zones) => takeUpdates(services, zones));
  } finally {
    // A failing health store must not keep a logged workout from being scored.
    await rescore(services);
  }
}
