import { compact, range, uniq } from 'es-toolkit';

import { MS_PER_DAY } from '../../domain/durations';
import type { SampleType } from '../../domain/health/samples';
import type { SyncState } from '../../domain/health/sync-plan';
import { utcDayOf } from '../../domain/health/utc-days';
import type { HealthChanges } from '../../ports/health-store';
import { readSyncStates } from '../../storage/cache/sync-states';
import type { Services } from '../services';

/** Today, its 30-day baseline and the 14 onsets before that, with room for any zone's evening. */
const FIRST_READ_DAYS = 47;

/** How long after a sample was taken a wearable is expected to send or delete it. */
const SETTLING_DAYS = 7;

/** The UTC days of a type that need reading, and its state once they have been saved. */
export interface Update {
  type: SampleType;
  days: number[];
  nextState: SyncState;
}

/** The token is taken before anything is read, so no change can fall between the two. */
async function startAfresh(services: Services, type: SampleType): Promise<Update | null> {
  const { healthStore, clock } = services;
  const earliestMs = await healthStore.readEarliestMs(type);
  if (earliestMs === null) return null;

  const sinceMs = clock.nowMs() - SETTLING_DAYS * MS_PER_DAY;
  const changeToken = await healthStore.takeChangeToken(type, sinceMs);
  const tomorrow = utcDayOf(clock.nowMs()) + 1;
  const readFromDay = tomorrow - FIRST_READ_DAYS;
  const nextState = { type, changeToken, earliestDay: utcDayOf(earliestMs), readFromDay };
  return { type, days: range(readFromDay, tomorrow), nextState };
}

async function followChanges(
  { healthStore, clock }: Services,
  state: SyncState,
  { nextToken, changedAtMs, hasDeletions }: HealthChanges,
): Promise<Update | null> {
  // The old token is kept: a new one, given while access is withdrawn, could skip hidden samples.
  if (changedAtMs.length === 0 && !hasDeletions) return null;
  const earliestMs = await healthStore.readEarliestMs(state.type);
  if (earliestMs === null) return null;

  const today = utcDayOf(clock.nowMs());
  const recentDays = range(hasDeletions ? today - SETTLING_DAYS : today, today + 1);
  return {
    type: state.type,
    days: uniq([...changedAtMs.map(utcDayOf), ...recentDays]),
    nextState: { ...state, changeToken: nextToken, earliestDay: utcDayOf(earliestMs) },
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
