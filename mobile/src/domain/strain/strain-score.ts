import { sumBy } from 'es-toolkit';

import type { HealthDay } from '../health/health-day';
import {
  MAX_SCORE,
  missingBecause,
  type StrainFactor,
  type StrainScore,
} from '../scores/daily-score';
import { toWholePoints } from '../scores/whole-points';
import { heartRateZones } from './heart-rate-zones';

/** The load that gives a Strain of 63. Each further unit of load adds less than the last. */
const LOAD_SCALE = 150;

/** `workoutLoad` is null on a day without a finished workout. */
export function scoreStrain(
  { date, minutesByBpm }: HealthDay,
  workoutLoad: number | null,
  maxBpm: number | null,
): StrainScore {
  const hasHeartRate = minutesByBpm.length > 0;
  const zones = hasHeartRate && maxBpm !== null ? heartRateZones(minutesByBpm, maxBpm) : [];
  if (zones.length === 0 && workoutLoad === null) {
    const reason = hasHeartRate ? 'no_max_heart_rate' : 'no_activity';
    return { date, kind: 'strain', ...missingBecause(reason) };
  }

  const heartRateLoad = sumBy(zones, ({ zone, minutes }) => zone * minutes);
  const liftLoad = workoutLoad ?? 0;
  const totalLoad = heartRateLoad + liftLoad;
  const value = Math.round(MAX_SCORE * (1 - Math.exp(-totalLoad / LOAD_SCALE)));

  const pointsPerLoad = totalLoad > 0 ? value / totalLoad : 0;
  const exact: StrainFactor[] = [
    { name: 'heart_rate', raw: heartRateLoad, deltaPoints: heartRateLoad * pointsPerLoad },
    { name: 'lifting', raw: liftLoad, deltaPoints: liftLoad * pointsPerLoad },
  ];
  const factors = toWholePoints(exact, value);
  return { date, kind: 'strain', status: 'ready', value, factors, zones, heartRateLoad, liftLoad };
}
