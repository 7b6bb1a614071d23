// @date-fns/tz reads Intl's `longOffset` text, which Hermes gets wrong without large polyfills.
// Numeric fields are right on every engine, so the offset is worked out from those.
import { memoize } from 'es-toolkit';

import { MS_PER_MINUTE, MS_PER_WEEK } from './durations';

const FIXED_OFFSET = /^[+-]\d\d:\d\d$/;

const wallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

function lookUpOffsetMs(instantMs: number, zone: string): number {
  const fields = wallClockFormat(zone).format(instantMs).split(/\D+/).map(Number);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields;
  // Some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** A look-up is slow on a phone, so each zone's offset at the start of each week is remembered. */
const weeklyOffsetsIn = memoize((zone: string) =>
  memoize((week: number) => lookUpOffsetMs(week * MS_PER_WEEK, zone)),
);

/** How far that zone's clocks are ahead of UTC. Throws for a name that the phone does not know. */
export function offsetMsAt(instantMs: number, zone: string): number {
  if (FIXED_OFFSET.test(zone)) return -Date.parse(`1970-01-01T00:00:00${zone}`);

  const offsetMsInWeek = weeklyOffsetsIn(zone);
  const week = Math.floor(instantMs / MS_PER_WEEK);
  const clocksChange = offsetMsInWeek(week) !== offsetMsInWeek(week + 1);
  return clocksChange ? lookUpOffsetMs(instantMs, zone) : offsetMsInWeek(week);
}
