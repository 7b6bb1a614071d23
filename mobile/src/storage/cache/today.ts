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
  const scores = await readDayScores(cache, shownDate);
  return {
    scores,
    progress: await readSyncProgress(cache, today),
    recoveryAwaitsGoogle: awaitsReconnection(scores.recovery, await readSecondServiceStates(cache)),
  };
}
