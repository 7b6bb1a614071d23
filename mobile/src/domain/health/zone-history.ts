import { toDayNumber, type LocalDate } from '../calendar';
import { MS_PER_DAY } from '../durations';
import { instantMsAt, isKnownZone, type Zone } from '../zoned-time';

export interface ZoneChange {
  fromMs: number;
  zone: Zone;
}

/** The zones that the phone has been in, oldest first. The first also covers all earlier time. */
export type ZoneHistory = [ZoneChange, ...ZoneChange[]];

function changeInForceAt(instantMs: number, zones: ZoneHistory): ZoneChange {
  return zones.filter((change) => change.fromMs <= instantMs).at(-1) ?? zones[0];
}

/** A sample's own zone where it names a known one, else the zone that the phone was in. */
export function localZoneAt(instantMs: number, ownZone: Zone | null, zones: ZoneHistory): Zone {
  if (ownZone !== null && isKnownZone(ownZone)) return ownZone;
  return changeInForceAt(instantMs, zones).zone;
}

function lastStartMsBefore(date: LocalDate, beforeMs: number, zones: ZoneHistory): number {
  const change = changeInForceAt(beforeMs - 1, zones);
  const midnightMs = instantMsAt(date, 0, change.zone);
  const arrivedAfterMidnight = change !== zones[0] && change.fromMs > midnightMs;
  if (arrivedAfterMidnight) return lastStartMsBefore(date, change.fromMs, zones);
  return Math.min(midnightMs, beforeMs);
}

/**
 * When the phone's calendar last turned to that date. A day of travel is longer or shorter than
 * 24 hours, and every instant belongs to exactly one day.
 */
export function dayStartMs(date: LocalDate, zones: ZoneHistory): number {
  const begunEverywhereMs = (toDayNumber(date) + 1) * MS_PER_DAY;
  return lastStartMsBefore(date, begunEverywhereMs, zones);
}
