import { memoize } from 'es-toolkit';

import { addDays, yearOf, type LocalDate } from '../domain/calendar';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, SECONDS_PER_MINUTE } from '../domain/durations';

const STYLES = {
  day: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short', year: 'numeric' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type Style = keyof typeof STYLES;

// Dates and clock times arrive already local. Formatting them in UTC leaves them as they are.
const formatIn = memoize(
  (style: Style) => new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' }),
);

export function formatDate(date: LocalDate, style: Exclude<Style, 'clock'>): string {
  return formatIn(style).format(new Date(date));
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return formatDate(date, yearOf(date) === yearOf(today) ? 'weekday' : 'full');
}

export function formatClockTime(minuteOfDay: number): string {
  return formatIn('clock').format(minuteOfDay * MS_PER_MINUTE);
}

/** As in "7h 32m". */
export function formatDuration(durationMin: number): string {
  const wholeMin = Math.round(durationMin);
  const hours = Math.floor(wholeMin / MINUTES_PER_HOUR);
  const minutes = wholeMin % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** As in "1:30" and "1:05:00". */
export function formatStopwatch(totalSeconds: number): string {
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  const wholeSeconds = Math.round(totalSeconds);
  const wholeMin = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(wholeMin / MINUTES_PER_HOUR);
  const seconds = twoDigits(wholeSeconds % SECONDS_PER_MINUTE);
  if (hours === 0) return `${wholeMin}:${seconds}`;
  return `${hours}:${twoDigits(wholeMin % MINUTES_PER_HOUR)}:${seconds}`;
}
