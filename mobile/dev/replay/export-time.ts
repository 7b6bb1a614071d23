import { toHourOfDay } from '../../src/domain/twelve-hour-clock';
import type { Zone } from '../../src/domain/zoned-time';

/** iOS can write a 12-hour time where the owner prefers that to their region's 24-hour clock. */
const EXPORT_TIME = /^(\d{4}-\d\d-\d\d) (\d\d?):(\d\d:\d\d)(?:\s([ap]m))? ([+-]\d\d)(\d\d)$/i;

/** The zone is the offset that is printed with the time. */
export function parseExportTime(text = ''): { instantMs: number; zone: Zone } {
  const [, date, hour, minuteAndSecond, halfOfDay, offsetHours, offsetMinutes] =
    EXPORT_TIME.exec(text) ?? [];
  const zone = `${offsetHours}:${offsetMinutes}`;
  const isPm = halfOfDay?.toLowerCase() === 'pm';
  const hourOfDay = halfOfDay ? toHourOfDay(Number(hour), { isPm }) : Number(hour);
  const fullHour = String(hourOfDay).padStart(2, '0');
  const instantMs = Date.parse(`${date}T${fullHour}:${minuteAndSecond}${zone}`);
  if (Number.isNaN(instantMs)) {
    throw new Error(`"${text}" is not a time such as 2027-01-07 06:30:00 +0100.`);
  }
  return { instantMs, zone };
}
