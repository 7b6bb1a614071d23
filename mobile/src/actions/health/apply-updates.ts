import type { SampleType } from '../../domain/health/samples';
import { planSteps, type SyncState } from '../../domain/health/sync-plan';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { replaceDays } from '../../storage/cache/replace-days';
import { saveSyncStates } from '../../storage/cache/sync-states';
import type { Services } from '../services';
import { readStep } from './read-step';

/** The UTC days of a type that need reading, and its state once they have been saved. */
export interface Update {
  type: SampleType;
  days: number[];
  nextState: SyncState;
}

export async function applyUpdates(
  { healthStore, cache, clock, changes }: Services,
  updates: Update[],
  zones: ZoneHistory,
): Promise<void> {
  if (updates.length === 0) return;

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
}
