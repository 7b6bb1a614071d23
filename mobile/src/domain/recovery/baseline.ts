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

/**
 * From the 30 days before the date or, where they hold fewer than 7 values, from the latest 7
 * within 90 days. Takes the values of one kind and source, oldest first.
 */
export function baselineBefore(date: LocalDate, series: DatedValue[]): Baseline | null {
  const longestFrom = addDays(date, -LONGEST_BASELINE_DAYS);
  const earlier = series.filter((day) => day.date < date && day.date >= longestFrom);
  if (earlier.length < FEWEST_VALUES) return null;

  const usualFrom = addDays(date, -USUAL_BASELINE_DAYS);
  const recent = earlier.filter((day) => day.date >= usualFrom);
  const chosen = recent.length >= FEWEST_VALUES ? recent : earlier.slice(-FEWEST_VALUES);
  const values = chosen.map((day) => day.value);
  return { mean: mean(values), standardDeviation: sampleStandardDeviation(values) };
}
