import { groupBy, sortBy } from 'es-toolkit';

import { TREND_DAYS } from '../scores/trend-ranges';
import type { SampleType } from './samples';
import type { UtcDays } from './utc-days';

/** Short enough for the screen to stay responsive while a step is worked on. */
export const DAYS_PER_STEP = 14;

/** A day, its 30-day baseline and the 14 onsets before that, with room for any zone's evening. */
export const DAYS_BEHIND_A_SCORE = 47;

/** How far the reading of one type has got. A type that never had a sample has no state. */
export interface SyncState {
  type: SampleType;
  changeToken: string;
  /** The UTC day of its oldest sample. */
  earliestDay: number;
  /** Every UTC day from this one on has been read. */
  readFromDay: number;
  /** The UTC day on which it was last held against the store. Null asks for that at once. */
  recheckedOnDay: number | null;
  /** How far back through the older history those checks have got. */
  recheckedFromDay: number;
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

/** When older samples come into view, the days that were passed over as hidden need reading. */
export function withEarliestDay(state: SyncState, earliestDay: number): SyncState {
  if (earliestDay >= state.earliestDay) return { ...state, earliestDay };
  return { ...state, earliestDay, readFromDay: Math.max(state.readFromDay, state.earliestDay + 1) };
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

/** Whether the step reads the oldest day that the scores of one of the trend ranges rest on. */
export function completesTrendRange(step: DaysToRead[], today: number): boolean {
  return Object.values(TREND_DAYS)
    .map((rangeDays) => today - rangeDays - DAYS_BEHIND_A_SCORE)
    .some((day) => step.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay));
}

/** The new states of the types of which those days of history were read. */
export function statesAfterReading(states: SyncState[], reads: DaysToRead[]): SyncState[] {
  return states.flatMap((state) => {
    const read = reads.find(({ type }) => type === state.type);
    return read ? [{ ...state, readFromDay: read.firstDay }] : [];
  });
}
