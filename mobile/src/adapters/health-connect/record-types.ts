import type { RecordResult, RecordType } from 'react-native-health-connect';

import { SAMPLE_TYPES, type SampleType } from '../../domain/health/samples';
import type { TimeSpan } from '../../domain/health/time-spans';

const RECORD_TYPES = {
  sleep: 'SleepSession',
  heart_rate: 'HeartRate',
  hrv_rmssd: 'HeartRateVariabilityRmssd',
  hrv_sdnn: null,
  resting_hr: 'RestingHeartRate',
  resp_rate: 'RespiratoryRate',
  spo2: 'OxygenSaturation',
  skin_temp_delta: 'SkinTemperature',
  weight: 'Weight',
  body_fat: 'BodyFat',
  lean_mass: 'LeanBodyMass',
} as const satisfies Record<SampleType, RecordType | null>;

type SampleRecordType = NonNullable<(typeof RECORD_TYPES)[SampleType]>;

export type SampleRecord = { [Type in SampleRecordType]: RecordResult<Type> }[SampleRecordType];

export const WORKOUT = 'ExerciseSession';

export const HEALTH_CONNECT_TYPES = SAMPLE_TYPES.filter((type) => RECORD_TYPES[type] !== null);

export function recordTypeOf(type: SampleType): SampleRecordType {
  const recordType = RECORD_TYPES[type];
  if (!recordType) throw new Error(`Health Connect has no records of ${type}.`);
  return recordType;
}

export function spanOf(
  record: { time: string } | { startTime: string; endTime: string },
): TimeSpan {
  if ('time' in record) return { startMs: Date.parse(record.time), endMs: Date.parse(record.time) };
  return { startMs: Date.parse(record.startTime), endMs: Date.parse(record.endTime) };
}
