import { daysEndingOn, addDays, type DateRange, type LocalDate } from '../calendar';

export const GOOGLE_KINDS = ['hrv_rmssd', 'spo2', 'skin_temp_delta', 'azm'] as const;
export type GoogleKind = (typeof GOOGLE_KINDS)[number];

/** The most serious first. */
const GOOGLE_PROBLEMS = [
  /** Google no longer accepts the sign-in. */
  'refused',
  /** The account has never been set up for Google Health. */
  'no_profile',
  'timed_out',
  /** The user left this kind's scope unticked. */
  'not_granted',
  /** Offline, throttled or a fault at Google. Signing in again would not help. */
  'unavailable',
] as const;
export type GoogleProblem = (typeof GOOGLE_PROBLEMS)[number];

/** How the reading of one kind stands. */
export interface ReadState {
  kind: GoogleKind;
  /** The date of the last read that succeeded. Null until the history has been read. */
  readUntil: LocalDate | null;
  problem: GoogleProblem | null;
}

const HISTORY_DAYS = 3650;
/** Zone minutes cost a request for every 90 days, and change no score. */
const ZONE_MINUTES_HISTORY_DAYS = 360;
/** A tracker that has been away from its phone uploads its past days late. */
const READ_AGAIN_DAYS = 30;

export function rangeToRead({ kind, readUntil }: ReadState, today: LocalDate): DateRange {
  if (readUntil === null) {
    return daysEndingOn(today, kind === 'azm' ? ZONE_MINUTES_HISTORY_DAYS : HISTORY_DAYS);
  }
  const lastRead = readUntil < today ? readUntil : today;
  return { from: addDays(lastRead, -READ_AGAIN_DAYS), to: today };
}

/** Being offline says nothing about an earlier problem, so that one stands. */
export function afterFailure(state: ReadState, problem: GoogleProblem): ReadState {
  return problem === 'unavailable' && state.problem !== null ? state : { ...state, problem };
}

export function mostSeriousProblem(states: ReadState[]): GoogleProblem | null {
  const problems = states.map((state) => state.problem);
  return GOOGLE_PROBLEMS.find((problem) => problems.includes(problem)) ?? null;
}
