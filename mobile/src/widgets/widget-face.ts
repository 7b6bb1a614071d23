import { CALIBRATION_NIGHTS, MAX_SCORE, type ScoreKind } from '../domain/scores/daily-score';
import type { WidgetScore } from '../domain/widget-snapshot';
import { formatNumber } from '../ui/format-number';
import { BAND_LABELS, SCORE_TITLES, scoreColor } from '../ui/score-look';
import { PALETTES, type Colors } from '../ui/tokens';
import { TODAY_URL } from './app-links';

const NO_FIGURE = '–';
const FIGURE_SHARES = { score: 0.34, nightCount: 0.22 };

export interface WidgetRing {
  title: string;
  figure: string;
  /** The figure's height as a share of the ring's. */
  figureShare: number;
  note: string;
  spoken: string;
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

/** All that a layout draws. It has no null, which the iPhone's widget storage cannot hold. */
export interface WidgetFace {
  rings: WidgetRing[];
  background: string;
  text: string;
  textMuted: string;
  url: string;
}

export type WidgetFaces = Record<'light' | 'dark', WidgetFace>;

function ringFor(score: WidgetScore, colors: Colors): WidgetRing {
  const title = SCORE_TITLES[score.kind];
  if (score.status === 'ready') {
    const figure = formatNumber(score.value);
    const note = score.band ? BAND_LABELS[score.band] : `of ${MAX_SCORE}`;
    const color = colors[scoreColor(score)];
    return {
      title,
      figure,
      figureShare: FIGURE_SHARES.score,
      note,
      spoken: `${title} ${figure} ${note}`,
      fraction: score.value / MAX_SCORE,
      color,
    };
  }

  const emptyRing = {
    title,
    figure: NO_FIGURE,
    figureShare: FIGURE_SHARES.score,
    fraction: 0,
    color: colors.textMuted,
  };
  if (score.status === 'calibrating') {
    return {
      ...emptyRing,
      figure: `${score.nightCount}/${CALIBRATION_NIGHTS}`,
      figureShare: FIGURE_SHARES.nightCount,
      note: 'Calibrating',
      spoken: `${title} calibrating, ${score.nightCount} of ${CALIBRATION_NIGHTS} nights`,
    };
  }
  return { ...emptyRing, note: 'No data yet', spoken: `${title} has no data yet` };
}

export function widgetFaces(scores: WidgetScore[], shownKinds: ScoreKind[]): WidgetFaces {
  const shown = scores.filter((score) => shownKinds.includes(score.kind));
  const faceIn = (colors: Colors): WidgetFace => ({
    rings: shown.map((score) => ringFor(score, colors)),
    background: colors.surface,
    text: colors.text,
    textMuted: colors.textMuted,
    url: TODAY_URL,
  });
  return { light: faceIn(PALETTES.light), dark: faceIn(PALETTES.dark) };
}
