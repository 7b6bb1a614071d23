import {
  completesTrendRange,
  planHistoryStep,
  statesAfterReading,
  type DaysToRead,
  type SyncState,
} from '../../domain/health/sync-plan';
import { utcDayOf } from '../../domain/health/utc-days';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { replaceDays } from '../../storage/cache/replace-days';
import { forgetSyncState, readSyncStates, saveSyncStates } from '../../storage/cache/sync-states';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';
import { applyUpdates } from './apply-updates';
import { readStep } from './read-step';
import { recheck } from './recheck';
import { inSyncTurn, type SyncOutcome } from './sync-turn';

/** Each step changes the baselines of the days after it, so few steps are worth scoring. */
type StepOutcome = SyncOutcome | 'unfinished' | 'worthScoring';

async function readHistoryStep(
  { healthStore, cache, changes }: Services,
  states: SyncState[],
  step: DaysToRead[],
  zones: ZoneHistory,
): Promise<void> {
  const { reads, refusedTypes } = await readStep(healthStore, step);
  await cache.transaction().execute(async (transaction) => {
    await replaceDays(transaction, reads, zones);
    await saveSyncStates(transaction, statesAfterReading(states, reads));
    // Their samples stay. If access comes back, they are read again from the start.
    for (const type of refusedTypes) await forgetSyncState(transaction, type);
  });
  changes.announce('healthSync');
}

async function takeStep(services: Services, zones: ZoneHistory): Promise<StepOutcome> {
  const states = await readSyncStates(services.cache);
  const today = utcDayOf(services.clock.nowMs());
  const step = planHistoryStep(states);
  if (step.length > 0) {
    await readHistoryStep(services, states, step, zones);
    return completesTrendRange(step, today) ? 'worthScoring' : 'unfinished';
  }

  const unchecked = states.find((state) => state.recheckedOnDay !== today);
  if (!unchecked) return 'done';
  await applyUpdates(services, [await recheck(services, unchecked, today)], zones);
  return 'unfinished';
}

async function showWhatWasRead(services: Services): Promise<void> {
  services.changes.announce('body');
  await rescore(services);
}

/**
 * Works back from where `syncRecent` stopped, and then checks each type again once a day. Each step
 * takes its own turn and starts from the stored progress, so a refresh gets in between steps, and a
 * second call shares the work.
 */
export async function syncHistory(services: Services): Promise<SyncOutcome> {
  const nextStep = (): Promise<StepOutcome> =>
    inSyncTurn(services, (zones) => takeStep(services, zones));

  let outcome = await nextStep();
  if (outcome === 'done' || outcome === 'postponed') return outcome;
  while (outcome === 'unfinished' || outcome === 'worthScoring') {
    if (outcome === 'worthScoring') {
      await services.clock.pause(0);
      await showWhatWasRead(services);
    }
    await services.clock.pause(0);
    outcome = await nextStep();
  }
  await showWhatWasRead(services);
  return outcome;
}
