import type { ReactNode } from 'react';

import { CALIBRATION_NIGHTS, MAX_SCORE, type DailyScore } from '../../domain/scores/daily-score';
import { formatNumber } from '../../ui/format-number';
import { Icon } from '../../ui/icon';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { BAND_LABELS, SCORE_TITLES } from '../../ui/score-look';
import { colorOfScore } from './score-look';

/** How much of the ring's width the figure in its middle takes. */
const FIGURE_SHARE = 0.32;

export function spokenScore(score: DailyScore): string {
  const name = SCORE_TITLES[score.kind];
  if (score.status === 'missing_data') return `${name} score, no data`;
  if (score.status === 'calibrating') return `${name} score, calibrating`;
  const figure = `${name} score, ${score.value} of ${MAX_SCORE}`;
  return score.kind === 'recovery' ? `${figure}, ${BAND_LABELS[score.band]}` : figure;
}

export function ScoreRing({ score, size }: { score: DailyScore; size: number }): ReactNode {
  const figureSize = size * FIGURE_SHARE;
  if (score.status === 'calibrating') {
    return (
      <Ring size={size} color="textMuted" fraction={score.nightCount / CALIBRATION_NIGHTS}>
        <Icon name="hourglass-outline" size={figureSize} color="textMuted" />
      </Ring>
    );
  }
  return (
    <Ring
      size={size}
      color={colorOfScore(score.kind, score.value)}
      fraction={(score.value ?? 0) / MAX_SCORE}
    >
      <Text
        variant="display"
        color={score.value === null ? 'textMuted' : 'text'}
        allowFontScaling={false}
        style={{ fontSize: figureSize }}
      >
        {score.value === null ? '–' : formatNumber(score.value)}
      </Text>
    </Ring>
  );
}
