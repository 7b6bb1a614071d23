import { sortBy, unionBy } from 'es-toolkit';
import { linearRegression } from 'simple-statistics';

import { daysBetween, daysEndingOn, type DateRange, type LocalDate } from '../calendar';
import { sevenDayAverage, type DatedValue } from '../daily-series';
import { DAYS_PER_WEEK } from '../durations';

/** A fit over a long range hides a recent turn, so these days get a rate of their own. */
export const RECENT_DAYS = 30;
export const MIN_RATE_SPAN_DAYS = 7;

export interface BodyTrend {
  range: DateRange;
  rangeDays: number;
  /** Oldest first. */
  days: DatedValue[];
  sevenDayAverage: DatedValue[];
  weeklyRate: number | null;
  recentWeeklyRate: number | null;
}

/** A day's manual entry stands in place of the health store's value. Oldest first. */
export function dailyBodyValues(entries: DatedValue[], storeDays: DatedValue[]): DatedValue[] {
  return sortBy(
    unionBy(entries, storeDays, (day) => day.date),
    ['date'],
  );
}

/** The slope of a least-squares line through the days, which come oldest first. */
export function weeklyRate(days: DatedValue[]): number | null {
  const [first, last] = [days.at(0), days.at(-1)];
  if (!first || !last || daysBetween(first.date, last.date) < MIN_RATE_SPAN_DAYS) return null;

  const points = days.map((day) => [daysBetween(first.date, day.date), day.value]);
  return linearRegression(points).m * DAYS_PER_WEEK;
}

/** The range, and the six days before it that its first average covers. */
export function datesNeededForTrend(today: LocalDate, rangeDays: number): DateRange {
  return daysEndingOn(today, rangeDays + DAYS_PER_WEEK - 1);
}

function within({ from, to }: DateRange, series: DatedValue[]): DatedValue[] {
  return series.filter(({ date }) => date >= from && date <= to);
}

export function bodyTrend(series: DatedValue[], today: LocalDate, rangeDays: number): BodyTrend {
  const range = daysEndingOn(today, rangeDays);
  const days = within(range, series);
  return {
    range,
    rangeDays,
    days,
    sevenDayAverage: within(range, sevenDayAverage(series)),
    weeklyRate: weeklyRate(days),
    recentWeeklyRate: weeklyRate(within(daysEndingOn(today, RECENT_DAYS), days)),
  };
}
