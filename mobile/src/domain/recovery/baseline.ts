import { mean, sampleStandardDeviation } from 'simple-statistics';

import { addDays, type LocalDate } from '../calendar';
import type { DatedValue } from '../daily-series';

export const LONGEST_BASELINE_DAYS = 90;

const USUAL_BASELINE_DAYS = 30;
const FEWEST_VALUES = 7;

export interface Baseline {
  mean: number;
  standardDeviation: number;
}

function valuesBefore(date: LocalDate, dayCount: number, series: DatedValue[]): number[] {
  const from = addDays(date, -dayCount);
  return series.filter((day) => day.date >= from && day.date < date).map((day) => day.value);
}

/**
 * From the 30 days before the date or, where they hold fewer than 7 values, from the latest 7
 * within 90 days. Takes the values of one kind and source, oldest first.
 */
export function baselineBefore(date: LocalDate, series: DatedValue[]): Baseline | null {
  const recent = valuesBefore(date, USUAL_BASELINE_DAYS, series);
  const values =
    recent.length >= FEWEST_VALUES
      ? recent
      : valuesBefore(date, LONGEST_BASELINE_DAYS, series).slice(-FEWEST_VALUES);
  if (values.length < FEWEST_VALUES) return null;
  return { mean: mean(values), standardDeviation: sampleStandardDeviation(values) };
}
