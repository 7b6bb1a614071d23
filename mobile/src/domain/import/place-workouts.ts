import { sortBy } from 'es-toolkit';

import { MINUTES_PER_DAY, SECONDS_PER_MINUTE } from '../durations';
import { instantMsAt, type Zone } from '../zoned-time';
import type { FileWorkout } from './file-workout';

const NOON_MIN = MINUTES_PER_DAY / 2;

export interface PlacedWorkout extends FileWorkout {
  id: string;
  startedAtMs: number;
  zone: Zone;
}

function startOf({ date, secondOfDay }: FileWorkout, zone: Zone, nowMs: number): number {
  if (secondOfDay === null) return Math.min(nowMs, instantMsAt(date, NOON_MIN, zone));
  return instantMsAt(date, secondOfDay / SECONDS_PER_MINUTE, zone);
}

/** Seconds are left out, because spreadsheets drop them. */
function startKeyOf({ date, secondOfDay }: FileWorkout): string {
  return secondOfDay === null ? date : `${date}-${Math.floor(secondOfDay / SECONDS_PER_MINUTE)}`;
}

/**
 * Puts the workouts on the time line, oldest first. An id comes from the start that the file gives,
 * so a later export has the same id for a workout, even one that was since edited here.
 */
export function placeWorkouts(workouts: FileWorkout[], zone: Zone, nowMs: number): PlacedWorkout[] {
  const timed = workouts.map((workout) => ({
    ...workout,
    zone,
    startedAtMs: startOf(workout, zone, nowMs),
  }));
  const countsByStart = new Map<string, number>();
  return sortBy(timed, ['startedAtMs', 'title']).map((workout) => {
    const startKey = startKeyOf(workout);
    const count = (countsByStart.get(startKey) ?? 0) + 1;
    countsByStart.set(startKey, count);
    return { ...workout, id: `imported-${startKey}-${count}` };
  });
}
