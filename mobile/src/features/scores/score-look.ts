import { recoveryBand } from '../../domain/recovery/recovery-band';
import type { ScoreKind } from '../../domain/scores/daily-score';
import type { IconName } from '../../ui/icon';
import { scoreColor } from '../../ui/score-look';
import type { ColorRole } from '../../ui/tokens';

export const SCORE_ICONS: Record<ScoreKind, IconName> = {
  sleep: 'moon',
  recovery: 'heart',
  strain: 'flame',
};

export function colorOfScore(kind: ScoreKind, value: number | null): ColorRole {
  return value === null ? 'textMuted' : scoreColor({ kind, band: recoveryBand(value) });
}
