import { addDays, type LocalDate } from '../../../src/domain/calendar';
import type { TrackerDay } from './account';

// Names and shapes are spelled out here from the API description, and not shared with the app's
// client, so that a slip in either shows up in the tests.

export const SCOPES = {
  metrics: 'https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.readonly',
  activity: 'https://www.googleapis.com/auth/googlehealth.activity_and_fitness.readonly',
};

function dateParts(date: LocalDate): object {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

interface DailyType {
  filterField: string;
  /** Null for a day that has nothing of this type. */
  pointOf(day: TrackerDay): object | null;
}

/** By the type's name in the path. */
export const DAILY_TYPES: Record<string, DailyType> = {
  'daily-heart-rate-variability': {
    filterField: 'daily_heart_rate_variability.date',
    pointOf({ date, hrvMs }) {
      const dailyHeartRateVariability = {
        date: dateParts(date),
        averageHeartRateVariabilityMilliseconds: hrvMs,
        nonRemHeartRateBeatsPerMinute: '54',
      };
      return { dailyHeartRateVariability };
    },
  },
  'daily-oxygen-saturation': {
    filterField: 'daily_oxygen_saturation.date',
    pointOf({ date, oxygenPercent }) {
      if (oxygenPercent === undefined) return null;
      const dailyOxygenSaturation = {
        date: dateParts(date),
        averagePercentage: oxygenPercent,
        lowerBoundPercentage: 90,
        upperBoundPercentage: 100,
      };
      return { dailyOxygenSaturation };
    },
  },
  'daily-sleep-temperature-derivations': {
    filterField: 'daily_sleep_temperature_derivations.date',
    pointOf({ date, skinCelsius }) {
      if (!skinCelsius) return null;
      const dailySleepTemperatureDerivations = {
        date: dateParts(date),
        nightlyTemperatureCelsius: skinCelsius.nightly,
        baselineTemperatureCelsius: skinCelsius.baseline,
        relativeNightlyStddev30dCelsius: 0.31,
      };
      return { dailySleepTemperatureDerivations };
    },
  },
};

export function zoneMinutesPointOf({ date, zoneMinutes }: TrackerDay): object {
  return {
    civilStartTime: { date: dateParts(date), time: {} },
    civilEndTime: { date: dateParts(addDays(date, 1)), time: {} },
    activeZoneMinutes: zoneMinutes && {
      sumInFatBurnHeartZone: zoneMinutes.fatBurn?.toString(),
      sumInCardioHeartZone: zoneMinutes.cardio?.toString(),
      sumInPeakHeartZone: zoneMinutes.peak?.toString(),
    },
  };
}
