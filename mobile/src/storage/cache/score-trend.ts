import { addDays, type DateRange } from '../../domain/calendar';
import { sevenDayAverage, type DatedValue } from '../../domain/daily-series';
import { DAYS_PER_WEEK } from '../../domain/durations';
import type { ScoreKind } from '../../domain/scores/daily-score';
import type { Cache } from './cache';
import { readScoreSeries } from './scores';

export interface ScoreTrend {
  kind: ScoreKind;
  range: DateRange;
  points: DatedValue[];
  sevenDayAverage: DatedValue[];
}

export async function readScoreTrend(
  cache: Cache,
  kind: ScoreKind,
  range: DateRange,
): Promise<ScoreTrend> {
  // The range's first averages need the week before it.
  const series = await readScoreSeries(cache, kind, {
    ...range,
    from: addDays(range.from, -DAYS_PER_WEEK),
  });
  const isInRange = ({ date }: DatedValue): boolean => date >= range.from;
  return {
    kind,
    range,
    points: series.filter(isInRange),
    sevenDayAverage: sevenDayAverage(series).filter(isInRange),
  };
}
