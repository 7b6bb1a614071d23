import type { LocalDate } from '../../domain/calendar';
import type { DayScores } from '../../domain/scores/daily-score';
import type { Cache } from './cache';
import { readDayScores } from './scores';
import { readSyncProgress, type SyncProgress } from './sync-states';

export interface TodayData {
  scores: DayScores;
  progress: SyncProgress;
}

export async function readToday(
  cache: Cache,
  shownDate: LocalDate,
  today: LocalDate,
): Promise<TodayData> {
  return {
    scores: await readDayScores(cache, shownDate),
    progress: await readSyncProgress(cache, today),
  };
}
