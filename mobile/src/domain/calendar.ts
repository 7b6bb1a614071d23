import { memoize, range } from 'es-toolkit';

import { DAYS_PER_WEEK, MS_PER_DAY } from './durations';

/** A day on the calendar as `YYYY-MM-DD`. It has no zone, and it sorts and compares as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Days since 1 January 1970. They are counted in UTC, where every day is equally long. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** Remembered, because scoring asks for the same few thousand dates again and again. */
export const fromDayNumber: (dayNumber: number) => LocalDate = memoize((dayNumber: number) =>
  new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length),
);

export function addDays(date: LocalDate, days: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function datesIn({ from, to }: DateRange): LocalDate[] {
  return range(toDayNumber(from), toDayNumber(to) + 1).map(fromDayNumber);
}

export function daysEndingOn(to: LocalDate, days: number): DateRange {
  return { from: addDays(to, 1 - days), to };
}

export function mondayOf(date: LocalDate): LocalDate {
  const daysSinceSunday = new Date(date).getUTCDay();
  const daysSinceMonday = (daysSinceSunday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

export function yearOf(date: LocalDate): number {
  return new Date(date).getUTCFullYear();
}
