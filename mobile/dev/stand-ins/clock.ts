import type { Zone } from '../../src/domain/zoned-time';
import type { Clock } from '../../src/ports/clock';

export interface StandInClock extends Clock {
  setTo(isoInstant: string): void;
  advance(durationMs: number): void;
  travelTo(zone: Zone): void;
}

/** A clock that moves only when told to. */
export function createStandInClock(startIsoInstant: string, startZone: Zone): StandInClock {
  let nowMs = Date.parse(startIsoInstant);
  let currentZone = startZone;
  return {
    nowMs: () => nowMs,
    zone: () => currentZone,
    async pause(durationMs) {
      nowMs += durationMs;
    },
    setTo(isoInstant) {
      nowMs = Date.parse(isoInstant);
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
    travelTo(zone) {
      currentZone = zone;
    },
  };
}
