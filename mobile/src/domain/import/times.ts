import { sumBy } from 'es-toolkit';

import { MINUTES_PER_HOUR, SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '../durations';
import { toHourOfDay } from '../twelve-hour-clock';
import { quote, RowProblem } from './row-problem';

const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?\s?m\.?)?$/;
const TWO_PART_TIME = /^\d+:\d+$/;

const AMOUNTS_WITH_UNITS = /^(\d+\s?[^\d\s.,]+\.?\s?)+$/;
const AMOUNT_WITH_UNIT = /(\d+)\s?([^\d\s.,]+)/g;

/** Strong writes the units in the phone's language. */
const SECONDS_PER_UNIT: [RegExp, number][] = [
  [/^[dj]/, SECONDS_PER_DAY],
  [/^([htuoч時]|std|godz|小时|시간)/, MINUTES_PER_HOUR * SECONDS_PER_MINUTE],
  [/^[mм分분]/, SECONDS_PER_MINUTE],
  [/^(s$|se|[с秒초])/, 1],
];

function notATime(text: string): RowProblem {
  return new RowProblem(`${quote(text)} is not a time that can be read.`);
}

/** "18:05" or "6:05:00 pm", as seconds since midnight. */
export function parseClock(text: string): number {
  const [, hours, minutes, seconds = 0, half] = CLOCK.exec(text.toLowerCase()) ?? [];
  if (!hours) throw notATime(text);

  const hour = half ? toHourOfDay(Number(hours), { isPm: half === 'p' }) : Number(hours);
  return (hour * MINUTES_PER_HOUR + Number(minutes)) * SECONDS_PER_MINUTE + Number(seconds);
}

/** For an app that leaves the hours off a short time. */
export function withHours(text: string): string {
  return TWO_PART_TIME.test(text) ? `0:${text}` : text;
}

/** "1h 5m" or "0:02:00", in seconds. */
export function parseDuration(text: string): number {
  if (TWO_PART_TIME.test(text)) {
    throw new RowProblem(`${quote(text)} could be hours and minutes, or minutes and seconds.`);
  }
  if (text.includes(':')) return parseClock(text);
  if (!AMOUNTS_WITH_UNITS.test(text)) throw notATime(text);

  return sumBy([...text.toLowerCase().matchAll(AMOUNT_WITH_UNIT)], ([, amount, unit = '']) => {
    const [, seconds] = SECONDS_PER_UNIT.find(([name]) => name.test(unit)) ?? [];
    if (!seconds) throw notATime(text);
    return Number(amount) * seconds;
  });
}
