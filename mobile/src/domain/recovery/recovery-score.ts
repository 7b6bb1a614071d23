import { clamp, compact, intersection, sumBy } from 'es-toolkit';

import { hasHealthData, type HealthDay } from '../health/health-day';
import {
  CALIBRATION_NIGHTS,
  MAX_SCORE,
  missingBecause,
  type MissingReason,
  type RecoveryFactor,
  type RecoveryScore,
} from '../scores/daily-score';
import { toWholePoints } from '../scores/whole-points';
import type { MeasureHistory } from './measure-history';
import { recoveryBand } from './recovery-band';
import {
  compareWithBaseline,
  HEART_INPUTS,
  OTHER_INPUTS,
  type Comparison,
  type RecoveryInput,
} from './recovery-inputs';

/** The score of a day on which every input is at its baseline. */
const USUAL_RECOVERY = 50;

const POINTS_PER_DEVIATION = 15;

function weigh(comparisons: Comparison[]): { value: number; factors: RecoveryFactor[] } {
  const totalWeight = sumBy(comparisons, (comparison) => comparison.weight);
  const pointsOf = ({ weight, zScore }: Comparison): number =>
    (POINTS_PER_DEVIATION * zScore * weight) / totalWeight;

  const points = sumBy(comparisons, pointsOf);
  const clampedPoints = clamp(points, -USUAL_RECOVERY, MAX_SCORE - USUAL_RECOVERY);
  // A clamped score shrinks every factor alike, so that they still add up to it.
  const scale = clampedPoints === points ? 1 : clampedPoints / points;
  const exact = comparisons.map((comparison) => ({
    ...comparison.factor,
    deltaPoints: pointsOf(comparison) * scale,
  }));
  const value = Math.round(USUAL_RECOVERY + clampedPoints);
  return { value, factors: toWholePoints(exact, value - USUAL_RECOVERY) };
}

function whyNoHeartInput({ vitals }: HealthDay): MissingReason {
  const measuredKinds = vitals.map((vital) => vital.kind);
  const heartKinds = HEART_INPUTS.flatMap((input) => input.kinds);
  return intersection<string>(measuredKinds, heartKinds).length > 0 ? 'no_baseline' : 'no_vitals';
}

/** `nightCount` counts every night up to and including the day's own. */
export function scoreRecovery(
  day: HealthDay,
  nightCount: number,
  history: MeasureHistory,
): RecoveryScore {
  const score = { date: day.date, kind: 'recovery' } as const;
  if (hasHealthData(day) && nightCount < CALIBRATION_NIGHTS) {
    return { ...score, status: 'calibrating', value: null, factors: [], nightCount };
  }

  const compare = (inputs: RecoveryInput[]): Comparison[] =>
    compact(inputs.map((input) => compareWithBaseline(input, day, history)));
  const ofHeart = compare(HEART_INPUTS);
  if (ofHeart.length === 0) return { ...score, ...missingBecause(whyNoHeartInput(day)) };

  const { value, factors } = weigh([...ofHeart, ...compare(OTHER_INPUTS)]);
  const band = recoveryBand(value);
  return { ...score, status: 'ready', value, factors, band, inputCount: factors.length };
}
