import { groupBy, sortBy } from 'es-toolkit';

import type { SampleType } from './samples';
import type { UtcDays } from './utc-days';

/** Short enough for the screen to stay responsive while a step is worked on. */
const DAYS_PER_STEP = 14;

/** How far the reading of one type has got. A type that never had a sample has no state. */
export interface SyncState {
  type: SampleType;
  changeToken: string;
  /** The UTC day of its oldest sample. */
  earliestDay: number;
  /** Every UTC day from this one on has been read. */
  readFromDay: number;
}

export interface DaysToRead extends UtcDays {
  type: SampleType;
}

/** Shares out each type's days into steps of two weeks, the newest step first. */
export function planSteps(wanted: { type: SampleType; days: number[] }[]): DaysToRead[][] {
  const newestDay = Math.max(...wanted.map(({ days }) => Math.max(...days)));
  const stepOf = (day: number): number => Math.floor((newestDay - day) / DAYS_PER_STEP);
  const reads = wanted.flatMap(({ type, days }) =>
    Object.values(groupBy(days, stepOf)).map((ofStep) => ({
      type,
      firstDay: Math.min(...ofStep),
      lastDay: Math.max(...ofStep),
    })),
  );
  const newestFirst = sortBy(reads, [(read) => stepOf(read.lastDay)]);
  return Object.values(groupBy(newestFirst, (read) => stepOf(read.lastDay)));
}

export function hasUnreadHistory({ earliestDay, readFromDay }: SyncState): boolean {
  return earliestDay < readFromDay;
}

/** The newest two weeks of unread history. It is empty once everything has been read. */
export function planHistoryStep(states: SyncState[]): DaysToRead[] {
  const unfinished = states.filter(hasUnreadHistory);
  const stepFromDay = Math.max(...unfinished.map((state) => state.readFromDay)) - DAYS_PER_STEP;
  return unfinished
    .filter((state) => state.readFromDay > stepFromDay)
    .map(({ type, earliestDay, readFromDay }) => ({
      type,
      firstDay: Math.max(stepFromDay, earliestDay),
      lastDay: readFromDay - 1,
    }));
}

/** The new states of the types of which those days of history were read. */
export function statesAfterReading(states: SyncState[], reads: DaysToRead[]): SyncState[] {
  return states.flatMap((state) => {
    const read = reads.find(({ type }) => type === state.type);
    return read ? [{ ...state, readFromDay: read.firstDay }] : [];
  });
}
