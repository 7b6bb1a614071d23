import { maxBy, median } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../durations';

function minutesForward(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The shorter way round: 23:50 and 00:10 are 20 minutes apart. */
export function minutesApart(firstMinute: number, secondMinute: number): number {
  const forward = minutesForward(firstMinute, secondMinute);
  return Math.min(forward, MINUTES_PER_DAY - forward);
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
