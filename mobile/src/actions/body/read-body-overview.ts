import type { BodyEntry, BodyMetric } from '../../domain/body/body-metric';
import { bodyTrend, datesNeededForTrend, type BodyTrend } from '../../domain/body/body-trend';
import type { LocalDate } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import { readNewestBodyEntries } from '../../storage/log/body/entries';
import { readBodyGoalTarget } from '../../storage/log/body/goals';
import type { Services } from '../services';
import { readBodyValues, readLatestBodyValue } from './read-body-values';

const RECENT_ENTRY_COUNT = 5;

export interface BodyOverview {
  metric: BodyMetric;
  trend: BodyTrend;
  /** It may be from before the range. */
  latest: DatedValue | null;
  goal: number | null;
  /** Newest first. */
  recentEntries: BodyEntry[];
  hasOlderEntries: boolean;
}

export async function readBodyOverview(
  services: Services,
  metric: BodyMetric,
  today: LocalDate,
  rangeDays: number,
): Promise<BodyOverview> {
  const [series, latest, goal, entries] = await Promise.all([
    readBodyValues(services, metric, datesNeededForTrend(today, rangeDays)),
    readLatestBodyValue(services, metric, today),
    readBodyGoalTarget(services.log, metric),
    readNewestBodyEntries(services.log, metric, RECENT_ENTRY_COUNT + 1),
  ]);
  return {
    metric,
    trend: bodyTrend(series, today, rangeDays),
    latest,
    goal,
    recentEntries: entries.slice(0, RECENT_ENTRY_COUNT),
    hasOlderEntries: entries.length > RECENT_ENTRY_COUNT,
  };
}
