import type { LoggingKind } from '../domain/exercises/exercise';
import { fromKg, type WeightUnit } from '../domain/units';
import { LONG_DISTANCE_UNITS, METRES_PER_KILOMETRE } from '../domain/workouts/distance';
import type { RecordKind } from '../domain/workouts/records';
import type { SetKind, SetValues } from '../domain/workouts/workout';
import { formatCount, formatForTyping, formatNumber, formatWeight } from './format-number';
import { formatStopwatch } from './format-time';

export const SET_KIND_NAMES: Record<SetKind, string> = {
  warmup: 'Warm-up',
  working: 'Working set',
  drop: 'Drop set',
  failure: 'Failure set',
};

export const RECORD_NAMES: Record<RecordKind, string> = {
  oneRepMaxKg: 'Est. 1RM',
  heaviestKg: 'Heaviest',
  setVolumeKg: 'Best set volume',
  mostReps: 'Most reps',
  longestSeconds: 'Longest hold',
};

const WEIGHT_SIGNS: Partial<Record<LoggingKind, string>> = { body_weight: '+', assisted: '−' };

function formatDistance(distanceM: number, unit: WeightUnit): string {
  // Half a mile is no whole number of metres, and is shown in the miles it was typed in.
  const isInMetres =
    distanceM < METRES_PER_KILOMETRE && (unit === 'kg' || Number.isInteger(distanceM));
  if (isInMetres) return `${formatNumber(distanceM)} m`;
  const { symbol, metres } = LONG_DISTANCE_UNITS[unit];
  return `${formatNumber(distanceM / metres, 2)} ${symbol}`;
}

/** As in "100 × 5", "+20 × 5", "12 reps", "2:00" or "5 km · 25:00". RPE is left out. */
export function formatSet(set: SetValues, logging: LoggingKind, unit: WeightUnit): string {
  const { weightKg, reps, seconds, distanceM } = set;
  if (weightKg && reps) {
    return `${WEIGHT_SIGNS[logging] ?? ''}${formatForTyping(fromKg(weightKg, unit))} × ${reps}`;
  }
  const parts = [
    weightKg && formatWeight(weightKg, unit),
    reps && formatCount(reps, 'rep'),
    distanceM && formatDistance(distanceM, unit),
    seconds && formatStopwatch(seconds),
  ];
  return parts.filter(Boolean).join(' · ') || '–';
}

/** As in "100 kg × 5", for wherever no column heading names the unit. */
export function formatSetWithUnit(set: SetValues, logging: LoggingKind, unit: WeightUnit): string {
  const { weightKg, reps } = set;
  if (!weightKg || !reps) return formatSet(set, logging, unit);
  return `${WEIGHT_SIGNS[logging] ?? ''}${formatWeight(weightKg, unit)} × ${reps}`;
}

export function formatRecord(kind: RecordKind, value: number, unit: WeightUnit): string {
  if (kind === 'mostReps') return formatCount(value, 'rep');
  if (kind === 'longestSeconds') return formatStopwatch(value);
  return formatWeight(value, unit, kind === 'heaviestKg' ? 2 : 1);
}

export function formatRestTime(restSeconds: number): string {
  return restSeconds === 0 ? 'off' : formatStopwatch(restSeconds);
}
