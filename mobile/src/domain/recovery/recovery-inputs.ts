import { sortBy } from 'es-toolkit';

import type { HealthDay } from '../health/health-day';
import type { RecoveryFactor, RecoveryInputKind } from '../scores/daily-score';
import type { MeasureHistory } from './measure-history';

export interface RecoveryInput {
  name: RecoveryFactor['name'];
  /** The preferred kind first. */
  kinds: RecoveryInputKind[];
  weight: number;
  /** 1 where a higher value means better recovery, and -1 where it means worse. */
  direction: 1 | -1;
  /** Keeps a very steady baseline from turning a tiny change into a large one. */
  smallestDeviation: number;
}

/** Recovery needs at least one of these two. */
export const HEART_INPUTS: RecoveryInput[] = [
  {
    name: 'hrv',
    kinds: ['hrv_rmssd', 'hrv_sdnn'],
    weight: 0.4,
    direction: 1,
    smallestDeviation: 1,
  },
  {
    name: 'resting_hr',
    kinds: ['resting_hr', 'sleeping_hr'],
    weight: 0.25,
    direction: -1,
    smallestDeviation: 0.5,
  },
];

export const OTHER_INPUTS: RecoveryInput[] = [
  { name: 'sleep', kinds: ['sleep_score'], weight: 0.25, direction: 1, smallestDeviation: 3 },
  { name: 'resp_rate', kinds: ['resp_rate'], weight: 0.1, direction: -1, smallestDeviation: 0.15 },
];

export const INPUT_COUNT = HEART_INPUTS.length + OTHER_INPUTS.length;

export interface Comparison {
  factor: Omit<RecoveryFactor, 'deltaPoints'>;
  weight: number;
  /** Standard deviations from the baseline, positive towards better recovery. */
  zScore: number;
}

/** Uses the first value that has a baseline: by kind, and then the night's own source first. */
export function compareWithBaseline(
  { name, kinds, weight, direction, smallestDeviation }: RecoveryInput,
  day: HealthDay,
  history: MeasureHistory,
): Comparison | null {
  for (const kind of kinds) {
    const ofKind = history.measuresOn(day.date).filter((measure) => measure.kind === kind);
    const preferredFirst = sortBy(ofKind, [
      ({ source }) => (source?.familyId === day.night?.source.familyId ? 0 : 1),
      ({ source }) => source?.familyId,
    ]);
    for (const measure of preferredFirst) {
      const baseline = history.baselineOf(measure);
      if (!baseline) continue;
      const deviation = Math.max(baseline.standardDeviation, smallestDeviation);
      const sourceName = measure.source?.name ?? null;
      return {
        factor: { name, kind, sourceName, raw: measure.value, baseline: baseline.mean },
        weight,
        zScore: (direction * (measure.value - baseline.mean)) / deviation,
      };
    }
  }
  return null;
}
