import { planHistoryStep } from '../../domain/health/sync-plan';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { replaceDays } from '../../storage/cache/replace-days';
import { noteHistoryRead, readSyncStates } from '../../storage/cache/sync-states';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { readStep } from './read-step';
import { inSyncTurn, type SyncOutcome } from './sync-turn';

async function takeStep(services: Services, zones: ZoneHistory): Promise<'done' | 'unfinished'> {
  const { healthStore, cache, changes } = services;
  let states = await readSyncStates(cache);

  // Types whose access was withdrawn are passed over, so that they do not hold up the others.
  for (let step = planHistoryStep(states); step.length > 0; step = planHistoryStep(states)) {
    const reads = await readStep(healthStore, step);
    if (reads.length > 0) {
      await cache.transaction().execute(async (transaction) => {
        await replaceDays(transaction, reads, zones);
        for (const read of reads) await noteHistoryRead(transaction, read);
      });
      changes.announce('healthSync');
      return 'unfinished';
    }
    const refusedTypes = step.map((days) => days.type);
    states = states.filter((state) => !refusedTypes.includes(state.type));
  }
  return 'done';
}

/**
 * Works back from where `syncRecent` stopped. Each step takes its own turn and starts from the
 * stored progress, so a refresh gets in between steps, and a second call shares the work.
 */
export async function syncHistory(services: Services): Promise<SyncOutcome> {
  let outcome: SyncOutcome | 'unfinished';
  do {
    outcome = await inSyncTurn(services, (zones) => takeStep(services, zones));
    await services.clock.pause(0);
  } while (outcome === 'unfinished');

  // Each step changes the baselines of the days after it, so scoring waits for the last.
  services.changes.announce('body');
  await rescore(services);
  return outcome;
}
