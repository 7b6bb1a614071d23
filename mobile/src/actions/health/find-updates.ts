import { compact, range, uniq } from 'es-toolkit';

import { MS_PER_DAY } from '../../domain/durations';
import { isBodyType, type SampleType } from '../../domain/health/samples';
import {
  DAYS_BEHIND_A_SCORE,
  withEarliestDay,
  type SyncState,
} from '../../domain/health/sync-plan';
import { utcDayOf } from '../../domain/health/utc-days';
import type { HealthChanges } from '../../ports/health-store';
import { readSyncStates } from '../../storage/cache/sync-states';
import type { Services } from '../services';
import type { Update } from './apply-updates';
import { findEarliestDay } from './earliest-day';

/** How long after a sample was taken a wearable is expected to send or delete it. */
const SETTLING_DAYS = 7;

/** Hidden days would read as empty, and be emptied in the cache. The last week is never hidden. */
function withoutHiddenDays(days: number[], earliestDay: number, today: number): number[] {
  return days.filter((day) => day >= earliestDay || day >= today - SETTLING_DAYS);
}

/** The token is taken before anything is read, so no change can fall between the two. */
async function startAfresh(services: Services, type: SampleType): Promise<Update | null> {
  const { healthStore, clock } = services;
  const earliestDay = await findEarliestDay(services, type);
  if (earliestDay === null) return null;

  const sinceMs = clock.nowMs() - SETTLING_DAYS * MS_PER_DAY;
  const changeToken = await healthStore.takeChangeToken(type, sinceMs);
  const today = utcDayOf(clock.nowMs());
  const readFromDay = today + 1 - DAYS_BEHIND_A_SCORE;
  return {
    type,
    days: withoutHiddenDays(range(readFromDay, today + 1), earliestDay, today),
    nextState: {
      type,
      changeToken,
      earliestDay,
      readFromDay,
      recheckedOnDay: today,
      recheckedFromDay: readFromDay,
    },
  };
}

async function followChanges(
  services: Services,
  state: SyncState,
  { nextToken, changedAtMs, hasDeletions }: HealthChanges,
): Promise<Update | null> {
  // The old token is kept: a new one, given while access is withdrawn, could skip hidden samples.
  if (changedAtMs.length === 0 && !hasDeletions) return null;
  const earliestDay = await findEarliestDay(services, state.type);
  if (earliestDay === null) return null;

  const today = utcDayOf(services.clock.nowMs());
  const recentDays = range(hasDeletions ? today - SETTLING_DAYS : today, today + 1);
  const days = uniq([...changedAtMs.map(utcDayOf), ...recentDays]);
  // Whoever deletes a mistyped weight, however old, looks for it to be gone straight away.
  const recheckedOnDay = hasDeletions && isBodyType(state.type) ? null : state.recheckedOnDay;
  return {
    type: state.type,
    days: withoutHiddenDays(days, earliestDay, today),
    nextState: { ...withEarliestDay(state, earliestDay), changeToken: nextToken, recheckedOnDay },
  };
}

/** Makes one request for each type that has nothing new. */
export async function findUpdates(services: Services): Promise<Update[]> {
  const { healthStore, cache } = services;
  const states = await readSyncStates(cache);

  async function findUpdate(type: SampleType): Promise<Update | null> {
    const state = states.find((candidate) => candidate.type === type);
    const changes = state && (await healthStore.readChanges(type, state.changeToken));
    return changes ? followChanges(services, state, changes) : startAfresh(services, type);
  }

  return compact(await Promise.all(healthStore.sampleTypes().map(findUpdate)));
}
