import type { LocalDate } from '../calendar';
import type { VitalKind } from '../health/vitals';
import type { Nap, Night } from '../sleep/night';

export const SCORE_KINDS = ['sleep', 'recovery', 'strain'] as const;
export type ScoreKind = (typeof SCORE_KINDS)[number];

export const MAX_SCORE = 100;

/** Recovery shows its first number on this night. */
export const CALIBRATION_NIGHTS = 14;

export type MissingReason =
  | 'no_sleep'
  /** Neither HRV nor any kind of resting heart rate. */
  | 'no_vitals'
  /** There are readings, but too few earlier ones of their kind and source to compare with. */
  | 'no_baseline'
  /** Neither heart rate nor a workout. */
  | 'no_activity'
  /** There is heart rate, but neither a year of birth nor a maximum to make zones from. */
  | 'no_max_heart_rate';

export interface Factor<Name extends string> {
  name: Name;
  raw: number;
  /** Whole points. They add up to the score: from 50 for Recovery, and from 0 for the others. */
  deltaPoints: number;
}

/**
 * Duration is minutes asleep against the need, and efficiency a share against 1. Consistency is
 * the onset's minute of the day against the usual one, which is null without an earlier night.
 */
export interface SleepFactor extends Factor<'duration' | 'efficiency' | 'consistency'> {
  baseline: number | null;
  maxPoints: number;
}

export type RecoveryInputKind =
  | Extract<VitalKind, 'hrv_rmssd' | 'hrv_sdnn' | 'resting_hr' | 'sleeping_hr' | 'resp_rate'>
  | 'sleep_score';

export interface RecoveryFactor extends Factor<'hrv' | 'resting_hr' | 'resp_rate' | 'sleep'> {
  baseline: number;
  kind: RecoveryInputKind;
  /** Null for the sleeping heart rate and the Sleep score. */
  sourceName: string | null;
}

/** `raw` is the load. */
export type StrainFactor = Factor<'heart_rate' | 'lifting'>;

export type RecoveryBand = 'low' | 'typical' | 'high';

export interface HeartRateZone {
  /** From 1 to 5, which is also the load of a minute in it. */
  zone: number;
  fromBpm: number;
  /** Included. Null for the top zone. */
  toBpm: number | null;
  minutes: number;
}

interface Ready<ItsFactor> {
  status: 'ready';
  value: number;
  /** The largest first, whatever its sign. */
  factors: ItsFactor[];
}

interface Calibrating {
  status: 'calibrating';
  value: null;
  factors: never[];
  nightCount: number;
}

interface Missing {
  status: 'missing_data';
  value: null;
  factors: never[];
  reason: MissingReason;
}

interface ReadySleep extends Ready<SleepFactor> {
  night: Night;
}

interface ReadyRecovery extends Ready<RecoveryFactor> {
  band: RecoveryBand;
  /** How many of the four inputs were used. */
  inputCount: number;
}

interface ReadyStrain extends Ready<StrainFactor> {
  /** Empty when heart rate was not counted. */
  zones: HeartRateZone[];
  heartRateLoad: number;
  liftLoad: number;
}

export type SleepScore = { date: LocalDate; kind: 'sleep'; naps: Nap[] } & (ReadySleep | Missing);
export type RecoveryScore = { date: LocalDate; kind: 'recovery' } & (
  ReadyRecovery | Calibrating | Missing
);
export type StrainScore = { date: LocalDate; kind: 'strain' } & (ReadyStrain | Missing);
export type DailyScore = SleepScore | RecoveryScore | StrainScore;

export interface DayScores {
  sleep: SleepScore;
  recovery: RecoveryScore;
  strain: StrainScore;
}

export type DayScoreValues = { date: LocalDate } & Record<ScoreKind, number | null>;

export function missingBecause(reason: MissingReason): Missing {
  return { status: 'missing_data', value: null, factors: [], reason };
}

/** The scores of a date about which nothing is known. */
export function missingScores(date: LocalDate): DayScores {
  return {
    sleep: { date, kind: 'sleep', naps: [], ...missingBecause('no_sleep') },
    recovery: { date, kind: 'recovery', ...missingBecause('no_vitals') },
    strain: { date, kind: 'strain', ...missingBecause('no_activity') },
  };
}
