import type { LocalDate } from '../../domain/calendar';
import { awaitsReconnection, KINDS_OF_SCORE } from '../../domain/google-health/affected-scores';
import type { UnscoredVital } from '../../domain/recovery/unscored-vitals';
import type { DailyScore, ScoreKind } from '../../domain/scores/daily-score';
import type { Cache } from './cache';
import { readDayScores } from './scores';
import { readSecondServiceStates } from './second-service-reads';
import { readUnscoredVitals } from './unscored-vitals';

export interface ScoreDetail {
  score: DailyScore;
  unscoredVitals: UnscoredVital[];
  awaitsGoogle: boolean;
}

export async function readScoreDetail(
  cache: Cache,
  kind: ScoreKind,
  date: LocalDate,
): Promise<ScoreDetail> {
  const [{ [kind]: score }, vitals, googleStates] = await Promise.all([
    readDayScores(cache, date),
    readUnscoredVitals(cache, date),
    readSecondServiceStates(cache),
  ]);
  return {
    score,
    unscoredVitals: vitals.filter((vital) => KINDS_OF_SCORE[kind].includes(vital.kind)),
    awaitsGoogle: awaitsReconnection(score, googleStates),
  };
}
