import type { SampleTypeIdentifier } from '@kingstinct/react-native-healthkit';

import { SAMPLE_TYPES, type SampleType } from '../../domain/health/samples';

export const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
export const WORKOUT = 'HKWorkoutTypeIdentifier';
export const DATE_OF_BIRTH = 'HKCharacteristicTypeIdentifierDateOfBirth';

/** Every query names its unit, or values would come in the one that the user prefers. */
export const QUANTITIES = [
  { type: 'heart_rate', identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  {
    type: 'hrv_rmssd',
    identifier: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
    unit: 'ms',
  },
  { type: 'hrv_sdnn', identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  { type: 'resting_hr', identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  { type: 'resp_rate', identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min' },
  { type: 'weight', identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  { type: 'body_fat', identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' },
  { type: 'lean_mass', identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg' },
] as const;

export type Quantity = (typeof QUANTITIES)[number];

export const HEALTHKIT_TYPES = SAMPLE_TYPES.filter(
  (type) => type === 'sleep' || QUANTITIES.some((quantity) => quantity.type === type),
);

export function quantityOf(type: SampleType): Quantity {
  const quantity = QUANTITIES.find((candidate) => candidate.type === type);
  if (!quantity) throw new Error(`${type} is not a quantity that is read from HealthKit.`);
  return quantity;
}

export function identifierOf(type: SampleType): SampleTypeIdentifier {
  return type === 'sleep' ? SLEEP : quantityOf(type).identifier;
}
