import type { RecordResult } from 'react-native-health-connect';

import type {
  HealthSample,
  HeartRateSample,
  Reading,
  ReadingType,
  SampleType,
} from '../../domain/health/samples';
import { toSleepSamples } from './convert-sleep';
import { sourceOf, zoneOf } from './origin';
import { spanOf, type SampleRecord } from './record-types';

type InstantRecord = Extract<SampleRecord, { time: string }>;

function toHeartRates({ samples }: RecordResult<'HeartRate'>): HeartRateSample[] {
  return samples.map(({ time, beatsPerMinute }) => ({
    type: 'heart_rate',
    startMs: Date.parse(time),
    bpm: beatsPerMinute,
  }));
}

function toSkinTemperatures(record: RecordResult<'SkinTemperature'>): Reading[] {
  return record.deltas.map((measurement) => ({
    type: 'skin_temp_delta',
    value: measurement.delta.inCelsius,
    ...spanOf(measurement),
    source: sourceOf(record.metadata),
    zone: zoneOf(record.endZoneOffset),
  }));
}

function valueOf(record: InstantRecord): number {
  if ('heartRateVariabilityMillis' in record) return record.heartRateVariabilityMillis;
  if ('beatsPerMinute' in record) return record.beatsPerMinute;
  if ('rate' in record) return record.rate;
  if ('weight' in record) return record.weight.inKilograms;
  if ('mass' in record) return record.mass.inKilograms;
  return record.percentage;
}

function toReading(type: ReadingType, record: InstantRecord): Reading {
  return {
    type,
    value: valueOf(record),
    ...spanOf(record),
    source: sourceOf(record.metadata),
    zone: zoneOf(record.zoneOffset),
  };
}

/** A record does not name its own type, so this takes the type that was asked for. */
export function toSamples(type: SampleType, record: SampleRecord): HealthSample[] {
  switch (type) {
    case 'sleep':
      return toSleepSamples(record as RecordResult<'SleepSession'>);
    case 'heart_rate':
      return toHeartRates(record as RecordResult<'HeartRate'>);
    case 'skin_temp_delta':
      return toSkinTemperatures(record as RecordResult<'SkinTemperature'>);
    default:
      return [toReading(type, record as InstantRecord)];
  }
}
