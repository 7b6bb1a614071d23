import { groupBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import type { DatedValue } from '../daily-series';
import type { HealthDay } from '../health/health-day';
import type { Source } from '../health/samples';
import type { VitalKind } from '../health/vitals';
import type { SleepScore } from '../scores/daily-score';
import { baselineBefore, type Baseline } from './baseline';

/** A date's vital or Sleep score. */
export interface Measure extends DatedValue {
  kind: VitalKind | 'sleep_score';
  source: Source | null;
}

export interface MeasureHistory {
  measuresOn(date: LocalDate): Measure[];
  /** From earlier values of its own kind and source, so a new wearable does not read as illness. */
  baselineOf(measure: Measure): Baseline | null;
}

function seriesKeyOf({ kind, source }: Measure): string {
  return source ? `${kind} ${source.familyId}` : kind;
}

/** Takes both lists oldest first. */
export function createMeasureHistory(days: HealthDay[], sleepScores: SleepScore[]): MeasureHistory {
  const measures: Measure[] = [
    ...days.flatMap(({ date, vitals }) =>
      vitals.map(({ kind, source, value }) => ({ kind, source, value, date })),
    ),
    ...sleepScores.flatMap(({ date, value }): Measure[] =>
      value === null ? [] : [{ kind: 'sleep_score', source: null, value, date }],
    ),
  ];
  const byDate = groupBy(measures, (measure) => measure.date);
  const bySeries = groupBy(measures, seriesKeyOf);
  return {
    measuresOn: (date) => byDate[date] ?? [],
    baselineOf: (measure) => baselineBefore(measure.date, bySeries[seriesKeyOf(measure)] ?? []),
  };
}
