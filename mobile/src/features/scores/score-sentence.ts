import { maxBy, sumBy } from 'es-toolkit';

import type { LocalDate } from '../../domain/calendar';
import {
  CALIBRATION_NIGHTS,
  type DailyScore,
  type HeartRateZone,
  type MissingReason,
  type RecoveryFactor,
  type SleepFactor,
  type StrainFactor,
} from '../../domain/scores/daily-score';
import { minutesLater } from '../../domain/sleep/clock-times';
import { formatCount, formatNumber, formatPercent } from '../../ui/format-number';
import { formatDuration } from '../../ui/format-time';

const MISSING_SENTENCES: Record<MissingReason, string> = {
  no_sleep: 'No sleep was recorded for this night.',
  no_vitals: 'No HRV or resting heart rate was recorded for this day.',
  no_baseline: 'These readings need a week of earlier ones from the same wearable to compare with.',
  no_activity: 'No heart rate or workout was recorded on this day.',
  no_max_heart_rate: 'Heart-rate zones need your year of birth or your maximum heart rate.',
};

const STILL_TO_COME_SENTENCES: Record<MissingReason, string> = {
  ...MISSING_SENTENCES,
  no_sleep: 'No sleep has arrived for this night yet.',
  no_vitals: 'No HRV or resting heart rate has arrived for today yet.',
  no_activity: 'No heart rate or workout so far today.',
};

/** A smaller gap from the usual value can round to nothing. */
const FEWEST_POINTS_WORTH_NAMING = 2;

/** Duration nearly always earns the most points, so the factor that lost the most says more. */
function sleepSentence(factors: SleepFactor[]): string {
  const shortfalls = factors.filter((factor) => factor.deltaPoints < factor.maxPoints);
  const weakest = maxBy(shortfalls, (factor) => factor.maxPoints - factor.deltaPoints);
  if (!weakest || weakest.baseline === null) return 'You slept soundly and met your sleep need.';

  const { name, raw, baseline } = weakest;
  switch (name) {
    case 'duration':
      return `You slept ${formatDuration(baseline - raw)} less than you need.`;
    case 'efficiency':
      return `You were asleep for ${formatPercent(raw)} of your time in bed.`;
    case 'consistency': {
      const laterMin = minutesLater(raw, baseline);
      return `You fell asleep ${formatDuration(Math.abs(laterMin))} ${laterMin > 0 ? 'later' : 'earlier'} than usual.`;
    }
  }
}

function recoverySentence([largest]: RecoveryFactor[]): string {
  if (!largest || Math.abs(largest.deltaPoints) < FEWEST_POINTS_WORTH_NAMING) {
    return 'Everything measured is close to your usual.';
  }

  const gap = Math.abs(largest.raw - largest.baseline);
  const side = `${largest.raw > largest.baseline ? 'above' : 'below'} your usual.`;
  switch (largest.kind) {
    case 'hrv_rmssd':
    case 'hrv_sdnn':
      return `HRV is ${formatPercent(gap / largest.baseline)} ${side}`;
    case 'resting_hr':
      return `Resting heart rate is ${formatNumber(gap, 1)} bpm ${side}`;
    case 'sleeping_hr':
      return `Sleeping heart rate is ${formatNumber(gap, 1)} bpm ${side}`;
    case 'resp_rate':
      return `Breathing is ${formatCount(gap, 'breath')} a minute ${side}`;
    case 'sleep_score':
      return `Your Sleep score is ${formatCount(Math.round(gap), 'point')} ${side}`;
  }
}

export function minutesInZones(zones: HeartRateZone[]): number {
  return sumBy(zones, (zone) => zone.minutes);
}

function strainSentence(factors: StrainFactor[], zones: HeartRateZone[]): string {
  const [largest, other] = factors.filter((factor) => factor.deltaPoints > 0);
  if (!largest) return 'Little or no load from heart rate or lifting.';

  const cause =
    largest.name === 'lifting'
      ? 'lifting'
      : `${formatDuration(minutesInZones(zones))} in heart-rate zones`;
  return `${other ? 'Most' : 'All'} of it came from ${cause}.`;
}

/** Says why a score is what it is. It describes, and never diagnoses. */
export function scoreSentence(score: DailyScore, today: LocalDate): string {
  if (score.status === 'missing_data') {
    return (score.date === today ? STILL_TO_COME_SENTENCES : MISSING_SENTENCES)[score.reason];
  }
  if (score.status === 'calibrating') {
    return `Calibrating – ${score.nightCount} of ${CALIBRATION_NIGHTS} nights`;
  }
  switch (score.kind) {
    case 'sleep':
      return sleepSentence(score.factors);
    case 'recovery':
      return recoverySentence(score.factors);
    case 'strain':
      return strainSentence(score.factors, score.zones);
  }
}
