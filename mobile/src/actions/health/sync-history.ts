import { planHistoryStep, statesAfterReading } from '../../domain/health/sync-plan';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { replaceDays } from '../../storage/cache/replace-days';
import { forgetSyncState, readSyncStates, saveSyncStates } from '../../storage/cache/sync-states';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { readStep } from './read-step';
import { inSyncTurn, type SyncOutcome } from './sync-turn';

async function takeStep(services: Services, zones: ZoneHistory): Promise<'done' | 'unfinished'> {
  const { healthStore, cache, changes } = services;
  const states = await readSyncStates(cache);
  const step = planHistoryStep(states);
  if (step.length === 0) return 'done';

  const { reads, refusedTypes } = await readStep(healthStore, step);
  await cache.transaction().execute(async (transaction) => {
    await replaceDays(transaction, reads, zones);
    await saveSyncStates(transaction, statesAfterReading(states, reads));
    // Their samples stay. If access comes back, they are read again from the start.
    for (const type of refusedTypes) await forgetSyncState(transaction, type);
  });
  changes.announce('healthSync');
  return 'unfinished';
}

/**
 * Works back from where `syncRecent` stopped. Each step takes its own turn and starts from the
 * stored progress, so a refresh gets in between steps, and a second call shares the work.
 */
export async function syncHistory(services: Services): Promise<SyncOutcome> {
  const nextStep = (): Promise<SyncOutcome | 'unfinished'> =>
    inSyncTurn(services, (zones) => takeStep(services, zones));

  let outcome = await nextStep();
  if (outcome !== 'unfinished') return outcome;
  while (outcome === 'unfinished') {
    await services.clock.pause(0);
    outcome = await nextStep();
  }

  services.changes.announce('body');
  // Each step changes the baselines of the days after it, so scoring waits for the last.
  await rescore(services);
  return outcome;
}
