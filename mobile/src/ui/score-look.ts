import type { RecoveryBand, ScoreKind } from '../domain/scores/daily-score';
import type { ColorRole } from './tokens';

export const SCORE_TITLES: Record<ScoreKind, string> = {
  sleep: 'Sleep',
  recovery: 'Recovery',
  strain: 'Strain',
};

export const BAND_LABELS: Record<RecoveryBand, string> = {
  low: 'Low',
  typical: 'Typical',
  high: 'High',
};

const BAND_COLORS: Record<RecoveryBand, ColorRole> = {
  low: 'recoveryLow',
  typical: 'recoveryTypical',
  high: 'recoveryHigh',
};

/** The same in rings, charts and widgets. */
export function scoreColor({
  kind,
  band = 'typical',
}: {
  kind: ScoreKind;
  band?: RecoveryBand;
}): ColorRole {
  return kind === 'recovery' ? BAND_COLORS[band] : kind;
}
