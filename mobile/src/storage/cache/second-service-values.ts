import type { DateRange, LocalDate } from '../../domain/calendar';
import type { DatedValue } from '../../domain/daily-series';
import type { Source } from '../../domain/health/samples';
import type { Vital, VitalKind } from '../../domain/health/vitals';
import { insertRows } from '../insert-rows';
import { BEFORE_ALL_DATES, requestRescore } from '../rescore-requests';
import type { Cache } from './cache';

const SECOND_SERVICE: Source = {
  id: 'second_service',
  familyId: 'second_service',
  name: 'Google Health',
};

export async function readSecondServiceVitals(
  cache: Cache,
  { from, to }: DateRange,
): Promise<(Vital & { date: LocalDate })[]> {
  const rows = await cache
    .selectFrom('secondServiceValues')
    .selectAll()
    .where((row) => row.between('date', from, to))
    .execute();
  return rows.map((row) => ({ ...row, source: SECOND_SERVICE }));
}

export function readSecondServiceValues(
  cache: Cache,
  kind: VitalKind,
  { from, to }: DateRange,
): Promise<DatedValue[]> {
  return cache
    .selectFrom('secondServiceValues')
    .select(['date', 'value'])
    .where('kind', '=', kind)
    .where((row) => row.between('date', from, to))
    .execute();
}

/** Takes at most one value for each date of the range. Of the kinds, only HRV changes a score. */
export async function replaceSecondServiceValues(
  transaction: Cache,
  kind: VitalKind,
  { from, to }: DateRange,
  values: DatedValue[],
): Promise<void> {
  await transaction
    .deleteFrom('secondServiceValues')
    .where('kind', '=', kind)
    .where((row) => row.between('date', from, to))
    .execute();
  const rows = values.map(({ date, value }) => ({ date, kind, value }));
  await insertRows(transaction, 'secondServiceValues', rows);
  if (kind === 'hrv_rmssd') await requestRescore(transaction, from);
}

export async function removeSecondServiceValues(transaction: Cache): Promise<void> {
  await transaction.deleteFrom('secondServiceValues').execute();
  await requestRescore(transaction, BEFORE_ALL_DATES);
}
