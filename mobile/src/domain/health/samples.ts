import type { Zone } from '../zoned-time';
import type { TimeSpan } from './time-spans';

/** Weight and lean mass are in kilograms, and body fat is in percent. */
export const BODY_TYPES = ['weight', 'body_fat', 'lean_mass'] as const;
export type BodyType = (typeof BODY_TYPES)[number];

/** HRV is in ms, rates are per minute, blood oxygen is in percent and temperature in °C. */
export const READING_TYPES = [
  'hrv_rmssd',
  'hrv_sdnn',
  'resting_hr',
  'resp_rate',
  'spo2',
  'skin_temp_delta',
  ...BODY_TYPES,
] as const;
export type ReadingType = (typeof READING_TYPES)[number];

export const SAMPLE_TYPES = ['sleep', 'heart_rate', ...READING_TYPES] as const;
export type SampleType = (typeof SAMPLE_TYPES)[number];

export function isBodyType(type: SampleType): type is BodyType {
  return BODY_TYPES.some((bodyType) => bodyType === type);
}

/** `asleep` is sleep of no stated stage, and `light` is what Apple calls core. */
export type SleepStage = 'awake' | 'asleep' | 'light' | 'deep' | 'rem';

/** The device or app that wrote a sample. */
export interface Source {
  id: string;
  /** Sources that measure alike share one, and so share baselines: Apple's own devices do. */
  familyId: string;
  name: string;
}

interface SourcedSample extends TimeSpan {
  source: Source;
  zone: Zone | null;
}

export interface SleepSample extends SourcedSample {
  type: 'sleep';
  stage: SleepStage | 'in_bed';
}

export interface Reading extends SourcedSample {
  type: ReadingType;
  value: number;
}

/** One reading, or the mean of the minute that starts then. */
export interface HeartRateSample {
  type: 'heart_rate';
  startMs: number;
  bpm: number;
}

export type HealthSample = SleepSample | Reading | HeartRateSample;
