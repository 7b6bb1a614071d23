import type { DailyScore, ScoreKind } from '../scores/daily-score';
import type { GoogleKind, GoogleProblem, ReadState } from './read-state';

/** What each score uses or shows beside it. */
export const KINDS_OF_SCORE: Record<ScoreKind, GoogleKind[]> = {
  sleep: [],
  recovery: ['hrv_rmssd', 'spo2', 'skin_temp_delta'],
  strain: ['azm'],
};

export function needsReconnection(problem: GoogleProblem | null): boolean {
  return problem === 'refused' || problem === 'no_profile' || problem === 'timed_out';
}

/** A scope that the user left out is their choice, so it is raised only beside a missing score. */
export function awaitsReconnection(score: DailyScore, states: ReadState[]): boolean {
  const isMissing = score.status === 'missing_data';
  return states
    .filter(({ kind }) => KINDS_OF_SCORE[score.kind].includes(kind))
    .filter(({ readUntil }) => readUntil === null || readUntil <= score.date)
    .some(
      ({ kind, problem }) =>
        needsReconnection(problem) ||
        (isMissing && kind === 'hrv_rmssd' && problem === 'not_granted'),
    );
}
