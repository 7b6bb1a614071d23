import type { GoogleProblem } from '../../domain/google-health/read-state';
import { UserError } from '../../domain/user-error';

export const PROBLEM_MESSAGES: Record<GoogleProblem, string> = {
  refused: 'Google no longer accepts this sign-in. Sign in again.',
  no_profile:
    'That Google account has no Google Health profile. Sign in with the account that your Fitbit or Pixel Watch uses.',
  timed_out: 'Google took too long to answer. Check your connection, then try again.',
  not_granted:
    'Baseline wasn’t allowed to read that data. Sign in again, and tick it on Google’s page.',
  unavailable: 'Google Health couldn’t be reached. Check your connection, or try again later.',
};

export class GoogleError extends UserError {
  readonly problem: GoogleProblem;

  constructor(problem: GoogleProblem) {
    super(PROBLEM_MESSAGES[problem]);
    this.problem = problem;
  }
}
