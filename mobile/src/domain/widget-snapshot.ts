import { addDays, type LocalDate } from './calendar';
import {
  SCORE_KINDS,
  type DailyScore,
  type DayScores,
  type RecoveryBand,
  type ScoreKind,
} from './scores/daily-score';
import { instantMsAt, type Zone } from './zoned-time';

/** A score without the readings behind it, which are never handed to a widget. */
export type WidgetScore = { kind: ScoreKind } & (
  | { status: 'ready'; value: number; band?: RecoveryBand }
  | { status: 'calibrating'; nightCount: number }
  | { status: 'missing_data' }
);

export interface WidgetSnapshot {
  date: LocalDate;
  scores: WidgetScore[];
  takenAtMs: number;
  /** The midnight that ends the date. */
  expiresAtMs: number;
}

export const NO_WIDGET_SCORES: WidgetScore[] = SCORE_KINDS.map((kind) => ({
  kind,
  status: 'missing_data',
}));

function toWidgetScore(score: DailyScore): WidgetScore {
  const { kind } = score;
  switch (score.status) {
    case 'ready':
      return {
        kind,
        status: 'ready',
        value: score.value,
        ...('band' in score && { band: score.band }),
      };
    case 'calibrating':
      return { kind, status: 'calibrating', nightCount: score.nightCount };
    case 'missing_data':
      return { kind, status: 'missing_data' };
  }
}

export function widgetSnapshot(scores: DayScores, takenAtMs: number, zone: Zone): WidgetSnapshot {
  const { date } = scores.sleep;
  return {
    date,
    scores: SCORE_KINDS.map((kind) => toWidgetScore(scores[kind])),
    takenAtMs,
    expiresAtMs: instantMsAt(addDays(date, 1), 0, zone),
  };
}
