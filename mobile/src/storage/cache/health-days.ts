import { sortBy } from 'es-toolkit';

import type { DateRange, LocalDate } from '../../domain/calendar';
import { emptyHealthDay, type HealthDay } from '../../domain/health/health-day';
import { CALIBRATION_NIGHTS } from '../../domain/scores/daily-score';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';
import { readSecondServiceVitals } from './second-service-values';

/** The days that have data from the health store or the second service, oldest first. */
export async function readHealthDays(cache: Cache, range: DateRange): Promise<HealthDay[]> {
  const [rows, secondServiceVitals] = await Promise.all([
    cache
      .selectFrom('healthDays')
      .select(['date', 'dayJson'])
      .where((row) => row.between('date', range.from, range.to))
      .execute(),
    readSecondServiceVitals(cache, range),
  ]);
  const days = new Map(rows.map((row) => [row.date, JSON.parse(row.dayJson) as HealthDay]));

  for (const { date, ...vital } of secondServiceVitals) {
    const day = days.get(date) ?? emptyHealthDay(date);
    days.set(date, { ...day, vitals: [...day.vitals, vital] });
  }
  return sortBy([...days.values()], ['date']);
}

/** The dates of the first nights ever recorded, up to the one that ends calibration. */
export async function readCalibrationDates(cache: Cache): Promise<LocalDate[]> {
  const rows = await cache
    .selectFrom('healthDays')
    .select('date')
    .where('hasNight', '=', 1)
    .orderBy('date')
    .limit(CALIBRATION_NIGHTS)
    .execute();
  return rows.map((row) => row.date);
}

export async function replaceHealthDays(
  transaction: Cache,
  { from, to }: DateRange,
  days: HealthDay[],
): Promise<void> {
  await transaction
    .deleteFrom('healthDays')
    .where((row) => row.between('date', from, to))
    .execute();
  await insertRows(
    transaction,
    'healthDays',
    days.map((day) => ({
      date: day.date,
      hasNight: day.night ? 1 : 0,
      dayJson: JSON.stringify(day),
    })),
  );
}
