import { sumBy } from 'es-toolkit';

import { addDays, type LocalDate } from '../calendar';
import type { HealthDay } from '../health/health-day';
import { missingBecause, type SleepFactor, type SleepScore } from '../scores/daily-score';
import { toWholePoints } from '../scores/whole-points';
import { medianClockTime, minutesLater } from './clock-times';
import { efficiencyOf, type Night } from './night';

export const USUAL_ONSET_DAYS = 14;

const MAX_POINTS = { duration: 50, efficiency: 30, consistency: 20 };
const NO_CONSISTENCY_AT_MIN = 120;

function usualOnsetBefore(date: LocalDate, nights: Night[]): number | null {
  const from = addDays(date, -USUAL_ONSET_DAYS);
  const earlier = nights.filter((night) => night.date >= from && night.date < date);
  return medianClockTime(earlier.map((night) => night.onsetMinuteOfDay));
}

function earning(name: SleepFactor['name'], share: number): Omit<SleepFactor, 'raw' | 'baseline'> {
  return { name, maxPoints: MAX_POINTS[name], deltaPoints: MAX_POINTS[name] * share };
}

function factorsOf(night: Night, usualOnset: number | null, sleepNeedMin: number): SleepFactor[] {
  const { asleepMin, onsetMinuteOfDay } = night;
  const duration = Math.min(asleepMin / sleepNeedMin, 1);
  const efficiency = efficiencyOf(night);
  const driftMin = usualOnset === null ? 0 : Math.abs(minutesLater(onsetMinuteOfDay, usualOnset));
  const consistency = Math.max(0, 1 - driftMin / NO_CONSISTENCY_AT_MIN);
  return [
    { ...earning('duration', duration), raw: asleepMin, baseline: sleepNeedMin },
    { ...earning('efficiency', efficiency), raw: efficiency, baseline: 1 },
    { ...earning('consistency', consistency), raw: onsetMinuteOfDay, baseline: usualOnset },
  ];
}

/** Of `nights`, only those of the 14 days before count. */
export function scoreSleep(day: HealthDay, nights: Night[], sleepNeedMin: number): SleepScore {
  const { date, night, naps } = day;
  if (!night) return { date, kind: 'sleep', naps, ...missingBecause('no_sleep') };

  const exact = factorsOf(night, usualOnsetBefore(date, nights), sleepNeedMin);
  const value = Math.round(sumBy(exact, (factor) => factor.deltaPoints));
  const factors = toWholePoints(exact, value);
  return { date, kind: 'sleep', status: 'ready', value, factors, night, naps };
}
