import type { LocalDate } from '../../domain/calendar';
import { awaitsReconnection } from '../../domain/google-health/affected-scores';
import type { DayScores } from '../../domain/scores/daily-score';
import type { Cache } from './cache';
import { readDayScores } from './scores';
import { readSecondServiceStates } from './second-service-reads';
import { readSyncProgress, type SyncProgress } from './sync-states';

export interface TodayData {
  scores: DayScores;
  progress: SyncProgress;
  recoveryAwaitsGoogle: boolean;
}

export async function readToday(
  cache: Cache,
  shownDate: LocalDate,
  today: LocalDate,
): Promise<TodayData> {
  // Asked for together: one after another, each would wait behind its own step of a long sync.
  const [scores, progress, googleStates] = await Promise.all([
    readDayScores(cache, shownDate),
    readSyncProgress(cache, today),
    readSecondServiceStates(cache),
  ]);
  return {
    scores,
    progress,
    recoveryAwaitsGoogle: awaitsReconnection(scores.recovery, googleStates),
  };
}
