import { MS_PER_DAY } from '../durations';
import type { TimeSpan } from './time-spans';

/**
 * Days since 1 January 1970, with both ends included. Samples are read and kept by the UTC day on
 * which they start, which no journey or clock change moves.
 */
export interface UtcDays {
  firstDay: number;
  lastDay: number;
}

export function utcDayOf(instantMs: number): number {
  return Math.floor(instantMs / MS_PER_DAY);
}

export function spanOfDays({ firstDay, lastDay }: UtcDays): TimeSpan {
  return { startMs: firstDay * MS_PER_DAY, endMs: (lastDay + 1) * MS_PER_DAY };
}
