import { planRecheck } from '../../domain/health/recheck-plan';
import { isBodyType } from '../../domain/health/samples';
import { withEarliestDay, type SyncState } from '../../domain/health/sync-plan';
import { spanOfDays } from '../../domain/health/utc-days';
import { findChangedDays } from '../../storage/cache/changed-days';
import type { Services } from '../services';
import type { Update } from './apply-updates';
import { findEarliestDay } from './earliest-day';

/**
 * What the cache has from before a type's earliest day may only be hidden. But a store that still
 * shows heart rate from then hides nothing, so a first weigh-in that is gone was deleted.
 */
async function findOldestDayToCheck(services: Services, state: SyncState): Promise<number> {
  if (!isBodyType(state.type)) return state.earliestDay;
  const heartRateFromDay = (await findEarliestDay(services, 'heart_rate')) ?? Infinity;
  return Math.min(state.earliestDay, heartRateFromDay + 1);
}

/**
 * The stores do not date a deletion, and may not report a change to an old day at all. Holding
 * their days against the cache's is the only way to find those.
 */
export async function recheck(
  services: Services,
  before: SyncState,
  today: number,
): Promise<Update> {
  const { healthStore, cache, clock } = services;
  const { type } = before;
  const earliestDay = await findEarliestDay(services, type);
  if (earliestDay === null) {
    return { type, days: [], nextState: { ...before, recheckedOnDay: today } };
  }

  const state = withEarliestDay(before, earliestDay);
  const { reads, nextState } = planRecheck(
    state,
    await findOldestDayToCheck(services, state),
    today,
  );
  const days: number[] = [];
  for (const read of reads) {
    const samples = await healthStore.readSamples(type, spanOfDays(read));
    days.push(...(await findChangedDays(cache, { ...read, samples })));
    await clock.pause(0);
  }
  return { type, days, nextState };
}
