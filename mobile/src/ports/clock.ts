import type { Zone } from '../domain/zoned-time';

export interface Clock {
  nowMs(): number;
  /** The phone's zone right now. `Date` misses a change of zone while the app runs. */
  zone(): Zone;
  /** Long work pauses for 0 ms between steps, so that touches and drawing get their turn. */
  pause(durationMs: number): Promise<void>;
}
