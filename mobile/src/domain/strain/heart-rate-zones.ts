import { sum } from 'es-toolkit';

import { yearOf, type LocalDate } from '../calendar';
import type { MinutesByBpm } from '../health/heart-rate';
import type { HeartRateZone } from '../scores/daily-score';
import type { Settings } from '../settings';

const MAX_BPM_AT_BIRTH = 220;
const ZONE_STARTS_PERCENT = [55, 65, 75, 82, 89];

/** The age is the one reached in that date's year, so growing older changes no past score. */
export function maxHeartRateOn(
  date: LocalDate,
  { maxHeartRateBpm, birthYear }: Pick<Settings, 'maxHeartRateBpm' | 'birthYear'>,
): number | null {
  if (maxHeartRateBpm !== null) return maxHeartRateBpm;
  return birthYear === null ? null : MAX_BPM_AT_BIRTH - (yearOf(date) - birthYear);
}

export function heartRateZones(minutesByBpm: MinutesByBpm, maxBpm: number): HeartRateZone[] {
  const startsBpm = ZONE_STARTS_PERCENT.map((percent) => Math.ceil((maxBpm * percent) / 100));
  return startsBpm.map((fromBpm, index) => {
    const nextBpm = startsBpm[index + 1];
    const toBpm = nextBpm === undefined ? null : nextBpm - 1;
    return { zone: index + 1, fromBpm, toBpm, minutes: sum(minutesByBpm.slice(fromBpm, nextBpm)) };
  });
}
