import type {
  BaseSample,
  CategorySample,
  DateFilter,
  QuantitySample,
  QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit/types';
import { groupBy, meanBy, round } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { WATCH } from '../../dev/athlete/sources';
import { MS_PER_MINUTE } from '../../src/domain/durations';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';

const SLEEP_VALUES = { in_bed: 0, asleep: 1, awake: 2, light: 3, deep: 4, rem: 5 };

/** With the unit that a query gets if it names none, on a phone set to pounds. */
const QUANTITIES = {
  heart_rate: ['HKQuantityTypeIdentifierHeartRate', 'count/s'],
  hrv_rmssd: ['HKQuantityTypeIdentifierHeartRateVariabilityRMSSD', 'ms'],
  hrv_sdnn: ['HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms'],
  resting_hr: ['HKQuantityTypeIdentifierRestingHeartRate', 'count/min'],
  resp_rate: ['HKQuantityTypeIdentifierRespiratoryRate', 'count/s'],
  weight: ['HKQuantityTypeIdentifierBodyMass', 'lb'],
  body_fat: ['HKQuantityTypeIdentifierBodyFatPercentage', '%'],
  lean_mass: ['HKQuantityTypeIdentifierLeanBodyMass', 'lb'],
};

const APP_UNITS_PER = { 'count/s': 60, 'count/min': 1, ms: 1, lb: 0.45359237, kg: 1, '%': 100 };

function baseSample(
  identifier,
  { startMs, endMs = startMs, source = WATCH, zone = null },
): BaseSample {
  return {
    uuid: randomUUID(),
    sampleType: {
      identifier,
      allowsRecalibrationForEstimates: false,
      isMinimumDurationRestricted: false,
      isMaximumDurationRestricted: false,
    },
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    hasUndeterminedDuration: false,
    sourceRevision: {
      source: { name: source.name, bundleIdentifier: source.id },
      operatingSystemVersion: '26.2.0',
    },
    metadata: zone ? { HKTimeZone: zone } : {},
  };
}

export function toHealthKitSample(sample): CategorySample | QuantitySample {
  if (sample.type === 'sleep') {
    return { ...baseSample(SLEEP, sample), categoryType: SLEEP, value: SLEEP_VALUES[sample.stage] };
  }
  const [quantityType, unit] = QUANTITIES[sample.type];
  const quantity = (sample.bpm ?? sample.value) / APP_UNITS_PER[unit];
  return { ...baseSample(quantityType, sample), quantityType, quantity, unit };
}

export function inUnit(sample: QuantitySample, unit?: string): QuantitySample {
  if (!unit) return sample;
  const quantity = (sample.quantity * APP_UNITS_PER[sample.unit]) / APP_UNITS_PER[unit];
  return { ...sample, unit, quantity: round(quantity, 9) };
}

export function matchesDate(sample: BaseSample, filter: DateFilter = {}) {
  const { startDate = new Date(0), endDate, strictStartDate } = filter;
  const reachesStart = (strictStartDate ? sample.startDate : sample.endDate) >= startDate;
  return reachesStart && (!endDate || sample.startDate < endDate);
}

export function minuteStatistics(samples: QuantitySample[]): QueryStatisticsResponse[] {
  const byMinute = groupBy(samples, ({ startDate }) => Math.floor(+startDate / MS_PER_MINUTE));
  return Object.entries(byMinute).map(([minute, ofMinute]) => ({
    startDate: new Date(Number(minute) * MS_PER_MINUTE),
    endDate: new Date((Number(minute) + 1) * MS_PER_MINUTE),
    averageQuantity: {
      unit: ofMinute[0].unit,
      quantity: meanBy(ofMinute, (sample) => sample.quantity),
    },
    sources: ofMinute.map((sample) => sample.sourceRevision.source),
  }));
}
