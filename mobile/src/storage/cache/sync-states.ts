import { fromDayNumber, toDayNumber, type LocalDate } from '../../domain/calendar';
import type { SampleType } from '../../domain/health/samples';
import { hasUnreadHistory, type SyncState } from '../../domain/health/sync-plan';
import type { Cache } from './cache';

export interface SyncProgress {
  /** False with an empty store and with refused access, which look the same. */
  hasSeenSamples: boolean;
  /** Null when no history is left to read. */
  history: { readBackTo: LocalDate; shareDone: number } | null;
}

export function readSyncStates(cache: Cache): Promise<SyncState[]> {
  return cache.selectFrom('syncStates').selectAll().orderBy('type').execute();
}

export async function saveSyncStates(cache: Cache, states: SyncState[]): Promise<void> {
  if (states.length > 0) await cache.replaceInto('syncStates').values(states).execute();
}

export async function forgetSyncState(cache: Cache, type: SampleType): Promise<void> {
  await cache.deleteFrom('syncStates').where('type', '=', type).execute();
}

export async function readSyncProgress(cache: Cache, today: LocalDate): Promise<SyncProgress> {
  const states = await readSyncStates(cache);
  const unfinished = states.filter(hasUnreadHistory);
  if (unfinished.length === 0) return { hasSeenSamples: states.length > 0, history: null };

  const readFromDay = Math.max(...unfinished.map((state) => state.readFromDay));
  const daysLeft = readFromDay - Math.min(...unfinished.map((state) => state.earliestDay));
  const daysRead = Math.max(0, toDayNumber(today) - readFromDay);
  const shareDone = daysRead / (daysRead + daysLeft);
  return { hasSeenSamples: true, history: { readBackTo: fromDayNumber(readFromDay), shareDone } };
}
