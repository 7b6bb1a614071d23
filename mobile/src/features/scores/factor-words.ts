import { INPUT_COUNT } from '../../domain/recovery/recovery-inputs';
import type {
  DailyScore,
  RecoveryFactor,
  RecoveryInputKind,
  SleepFactor,
  StrainFactor,
} from '../../domain/scores/daily-score';
import { formatNumber, formatPercent, formatSigned } from '../../ui/format-number';
import { formatClockTime, formatDuration } from '../../ui/format-time';

export interface FactorWords {
  title: string;
  value: string;
  /** What the value is held against. */
  comparison: string | null;
  source: string | null;
  points: string;
}

const RECOVERY_INPUTS: Record<
  RecoveryInputKind,
  { title: string; unit: string; decimals: number; statistic?: string }
> = {
  hrv_rmssd: { title: 'HRV', unit: ' ms', decimals: 0, statistic: 'RMSSD' },
  hrv_sdnn: { title: 'HRV', unit: ' ms', decimals: 0, statistic: 'SDNN' },
  resting_hr: { title: 'Resting heart rate', unit: ' bpm', decimals: 1 },
  sleeping_hr: { title: 'Sleeping heart rate', unit: ' bpm', decimals: 1 },
  resp_rate: { title: 'Breathing', unit: '/min', decimals: 1 },
  sleep_score: { title: 'Sleep score', unit: '', decimals: 0 },
};

function sleepWords({ name, raw, baseline, deltaPoints, maxPoints }: SleepFactor): FactorWords {
  const common = {
    source: null,
    points: `${formatSigned(deltaPoints)} of ${maxPoints}`,
  };
  const against = (word: string, format: (value: number) => string): string | null =>
    baseline === null ? null : `${word} ${format(baseline)}`;
  switch (name) {
    case 'duration':
      return {
        ...common,
        title: 'Duration',
        value: formatDuration(raw),
        comparison: against('need', formatDuration),
      };
    case 'efficiency':
      return {
        ...common,
        title: 'Efficiency',
        value: `${formatPercent(raw)} of time in bed`,
        comparison: null,
      };
    case 'consistency':
      return {
        ...common,
        title: 'Consistency',
        value: `Asleep at ${formatClockTime(raw)}`,
        comparison: against('usual', formatClockTime),
      };
  }
}

export function recoveryWords({
  kind,
  raw,
  baseline,
  sourceName,
  deltaPoints,
}: RecoveryFactor): FactorWords {
  const { title, unit, decimals, statistic } = RECOVERY_INPUTS[kind];
  const from = statistic ? `${statistic} from` : 'From';
  return {
    title,
    value: `${formatNumber(raw, decimals)}${unit}`,
    comparison: `usual ${formatNumber(baseline, decimals)}${unit}`,
    source: sourceName && `${from} ${sourceName}`,
    points: formatSigned(deltaPoints),
  };
}

function strainWords({ name, raw, deltaPoints }: StrainFactor): FactorWords {
  return {
    title: name === 'lifting' ? 'Lifting' : 'Heart rate',
    value: `Load ${formatNumber(raw)}`,
    comparison: null,
    source: null,
    points: formatSigned(deltaPoints),
  };
}

export function factorWords(score: DailyScore): FactorWords[] {
  switch (score.kind) {
    case 'sleep':
      return score.factors.map(sleepWords);
    case 'recovery':
      return score.factors.map(recoveryWords);
    case 'strain':
      return score.factors.map(strainWords);
  }
}

export function inputsLabel(usedCount: number): string {
  return `${usedCount} of ${INPUT_COUNT} inputs`;
}
