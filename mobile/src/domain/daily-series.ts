import { meanBy } from 'es-toolkit';

import { addDays, type LocalDate } from './calendar';
import { DAYS_PER_WEEK } from './durations';

export interface DatedValue {
  date: LocalDate;
  value: number;
}

/**
 * For each day that has a value, the mean of the values in the week ending on it.
 * Takes one value a day at most, oldest first.
 */
export function sevenDayAverage(series: DatedValue[]): DatedValue[] {
  return series.map(({ date }, index) => {
    const weekBefore = addDays(date, -DAYS_PER_WEEK);
    const candidates = series.slice(Math.max(0, index + 1 - DAYS_PER_WEEK), index + 1);
    const week = candidates.filter((day) => day.date > weekBefore);
    return { date, value: meanBy(week, (day) => day.value) };
  });
}
