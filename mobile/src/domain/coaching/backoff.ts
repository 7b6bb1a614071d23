import { MS_PER_HOUR, MS_PER_MINUTE } from '../durations';

const FIRST_WAIT_MS = MS_PER_MINUTE;
const LONGEST_WAIT_MS = 6 * MS_PER_HOUR;

export function waitMsAfter(failuresInARow: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failuresInARow - 1), LONGEST_WAIT_MS);
}
