import { memoize } from 'es-toolkit';

import { fromDayNumber, toDayNumber, type LocalDate } from './calendar';
import { MS_PER_DAY, MS_PER_MINUTE } from './durations';
import { offsetMsAt } from './zone-offset';

/** An IANA name such as `Europe/London`, or an offset such as `-05:00`. */
export type Zone = string;

/** What a clock in that zone shows, counted as if it were UTC. */
function wallClockMsAt(instantMs: number, zone: Zone): number {
  return instantMs + offsetMsAt(instantMs, zone);
}

export const isKnownZone = memoize((zone: Zone): boolean => {
  try {
    offsetMsAt(0, zone);
    return true;
  } catch {
    return false;
  }
});

export function localDateAt(instantMs: number, zone: Zone): LocalDate {
  return fromDayNumber(Math.floor(wallClockMsAt(instantMs, zone) / MS_PER_DAY));
}

export function minuteOfDayAt(instantMs: number, zone: Zone): number {
  return (wallClockMsAt(instantMs, zone) % MS_PER_DAY) / MS_PER_MINUTE;
}

/** A time that a clock change repeats means its first occurrence; one that it skips moves on. */
export function instantMsAt(date: LocalDate, minuteOfDay: number, zone: Zone): number {
  const wallClockMs = toDayNumber(date) * MS_PER_DAY + Math.round(minuteOfDay * MS_PER_MINUTE);
  const byEarlierOffset = wallClockMs - offsetMsAt(wallClockMs - MS_PER_DAY, zone);
  if (wallClockMsAt(byEarlierOffset, zone) === wallClockMs) return byEarlierOffset;

  const byLaterOffset = wallClockMs - offsetMsAt(wallClockMs + MS_PER_DAY, zone);
  return wallClockMsAt(byLaterOffset, zone) === wallClockMs ? byLaterOffset : byEarlierOffset;
}
