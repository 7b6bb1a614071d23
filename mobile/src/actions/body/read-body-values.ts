import { compact } from 'es-toolkit';

import type { BodyMetric } from '../../domain/body/body-metric';
import { dailyBodyValues } from '../../domain/body/body-trend';
import type { DateRange, LocalDate } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import { readBodyMeans, readLatestBodyMean } from '../../storage/cache/body-means';
import { readBodyEntries, readLatestBodyEntry } from '../../storage/log/body/entries';
import type { Services } from '../services';

/** One value a day, from the user's entries and the health store together. Oldest first. */
export async function readBodyValues(
  { log, cache }: Services,
  metric: BodyMetric,
  range: DateRange,
): Promise<DatedValue[]> {
  const [entries, storeDays] = await Promise.all([
    readBodyEntries(log, metric, range),
    readBodyMeans(cache, metric, range),
  ]);
  return dailyBodyValues(entries, storeDays);
}

export async function readLatestBodyValue(
  { log, cache }: Services,
  metric: BodyMetric,
  onOrBefore: LocalDate,
): Promise<DatedValue | null> {
  const [entry, storeDay] = await Promise.all([
    readLatestBodyEntry(log, metric, onOrBefore),
    readLatestBodyMean(cache, metric, onOrBefore),
  ]);
  return dailyBodyValues(compact([entry]), compact([storeDay])).at(-1) ?? null;
}
