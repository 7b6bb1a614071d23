import type { DateRange, LocalDate } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import type { BodyMean } from '../../domain/health/body-means';
import type { BodyType } from '../../domain/health/samples';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';

/** Each day's mean of the health store's readings, oldest first, in kilograms or percent. */
export function readBodyMeans(
  cache: Cache,
  type: BodyType,
  { from, to }: DateRange,
): Promise<DatedValue[]> {
  return cache
    .selectFrom('bodyMeans')
    .select(['date', 'value'])
    .where('type', '=', type)
    .where((row) => row.between('date', from, to))
    .orderBy('date')
    .execute();
}

export async function readLatestBodyMean(
  cache: Cache,
  type: BodyType,
  onOrBefore: LocalDate,
): Promise<DatedValue | null> {
  const latest = await cache
    .selectFrom('bodyMeans')
    .select(['date', 'value'])
    .where('type', '=', type)
    .where('date', '<=', onOrBefore)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? null;
}

export async function replaceBodyMeans(
  transaction: Cache,
  { from, to }: DateRange,
  means: BodyMean[],
): Promise<void> {
  await transaction
    .deleteFrom('bodyMeans')
    .where((row) => row.between('date', from, to))
    .execute();
  await insertRows(transaction, 'bodyMeans', means);
}
