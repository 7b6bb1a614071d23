import type { BaseSample, QuantitySample } from '@kingstinct/react-native-healthkit';

import type { Reading, ReadingType, SleepSample } from '../../domain/health/samples';

/** Each of Apple's devices is a source of its own, with an id of this plus a dot and a UUID. */
export const APPLE_FAMILY_ID = 'com.apple.health';

/** HealthKit's unit `%` is a fraction from 0 to 1. */
export const PERCENT_PER_FRACTION = 100;

/** In the order of HKCategoryValueSleepAnalysis. */
const STAGE_BY_VALUE: SleepSample['stage'][] = [
  'in_bed',
  'asleep',
  'awake',
  'light',
  'deep',
  'rem',
];

type AnySample = Pick<BaseSample, 'startDate' | 'endDate' | 'sourceRevision'> & {
  metadata: { HKTimeZone?: string };
};

function sharedFields(sample: AnySample): Omit<Reading, 'type' | 'value'> {
  const { bundleIdentifier: id, name } = sample.sourceRevision.source;
  const familyId = id.startsWith(`${APPLE_FAMILY_ID}.`) ? APPLE_FAMILY_ID : id;
  return {
    startMs: sample.startDate.getTime(),
    endMs: sample.endDate.getTime(),
    source: { id, familyId, name },
    zone: sample.metadata.HKTimeZone ?? null,
  };
}

/** Null for a stage that a later iOS has added. */
export function toSleepSample(sample: AnySample & { value: number }): SleepSample | null {
  const stage = STAGE_BY_VALUE[sample.value];
  return stage ? { type: 'sleep', stage, ...sharedFields(sample) } : null;
}

export function toReading(
  type: ReadingType,
  sample: AnySample & Pick<QuantitySample, 'quantity' | 'unit'>,
): Reading {
  const value = sample.unit === '%' ? sample.quantity * PERCENT_PER_FRACTION : sample.quantity;
  return { type, value, ...sharedFields(sample) };
}
