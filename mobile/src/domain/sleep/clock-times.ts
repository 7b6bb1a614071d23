import { maxBy, median } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../durations';

function minutesForward(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The shorter way round, negative if earlier: 00:10 is 20 minutes later than 23:50. */
export function minutesLater(minute: number, thanMinute: number): number {
  const forward = minutesForward(thanMinute, minute);
  return forward > MINUTES_PER_DAY / 2 ? forward - MINUTES_PER_DAY : forward;
}

/** The clock face is cut open at the widest gap between the times, and not at midnight. */
export function medianClockTime(minutesOfDay: number[]): number | null {
  const sorted = [...minutesOfDay].sort((first, second) => first - second);
  const gaps = sorted.map((minute, index) => ({
    endMinute: minute,
    minutes: minutesForward(sorted.at(index - 1) ?? minute, minute),
  }));
  const widest = maxBy(gaps, (gap) => gap.minutes);
  if (!widest) return null;
  const minutesAfterGap = sorted.map((minute) => minutesForward(widest.endMinute, minute));
  return (widest.endMinute + median(minutesAfterGap)) % MINUTES_PER_DAY;
}
