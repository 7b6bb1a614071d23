import { MINUTES_PER_HOUR } from '../domain/durations';
import { isKnownZone, type Zone } from '../domain/zoned-time';

/** A phone may name a zone that Hermes refuses, such as `GMT+08:00`. Its offset then stands in. */
export function usableZone(name: string | null, aheadOfUtcMin: number): Zone {
  if (name !== null && isKnownZone(name)) return name;

  const sizeMin = Math.abs(aheadOfUtcMin);
  const hours = String(Math.floor(sizeMin / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(sizeMin % MINUTES_PER_HOUR).padStart(2, '0');
  return `${aheadOfUtcMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}
