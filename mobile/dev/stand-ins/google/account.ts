import type { LocalDate } from '../../../src/domain/calendar';

/** What a tracker recorded on one date. A test can give a number as text, as Google may. */
export interface TrackerDay {
  date: LocalDate;
  hrvMs?: number | string;
  oxygenPercent?: number | string;
  skinCelsius?: { nightly: number; baseline?: number | string };
  zoneMinutes?: { fatBurn?: number; cardio?: number; peak?: number };
}

/** The person who signs in. A test changes these at any time. */
export interface GoogleAccount {
  /** Null for an account that has no health profile. */
  healthUserId: string | null;
  days: TrackerDay[];
  /** Whether they go through with the consent page. */
  consents: boolean;
  /** The scopes that they leave unticked there. */
  untickedScopes: string[];
}
