import { z } from 'zod';

import { fromDayNumber, type LocalDate } from '../calendar';
import { MS_PER_DAY } from '../durations';
import type { GoogleKind } from './read-state';

export interface DataPoint {
  date: LocalDate;
  /** Null where Google has the day, but no usable number for it. */
  value: number | null;
}

interface GoogleDate {
  year: number;
  /** January is 1. */
  month: number;
  day: number;
}

export function toGoogleDate(date: LocalDate): GoogleDate {
  const inUtc = new Date(date);
  return { year: inUtc.getUTCFullYear(), month: inUtc.getUTCMonth() + 1, day: inUtc.getUTCDate() };
}

export function fromGoogleDate({ year, month, day }: GoogleDate): LocalDate {
  return fromDayNumber(Date.UTC(year, month - 1, day) / MS_PER_DAY);
}

const date = z
  .object({
    year: z.int().min(1970).max(9999),
    month: z.int().min(1).max(12),
    day: z.int().min(1).max(31),
  })
  .transform(fromGoogleDate);

/** A number can arrive as text, "NaN" included. A reading of zero is no reading. */
const reading = z.coerce.number().positive().nullable().default(null).catch(null);
/** A zone without minutes can be left out. */
const zoneMinutes = z.coerce.number().nonnegative().default(0);

const heartRateVariability = z
  .object({ date, averageHeartRateVariabilityMilliseconds: reading })
  .transform((day) => ({ date: day.date, value: day.averageHeartRateVariabilityMilliseconds }));

const oxygenSaturation = z
  .object({ date, averagePercentage: reading })
  .transform((day) => ({ date: day.date, value: day.averagePercentage }));

const skinTemperatureChange = z
  .object({ date, nightlyTemperatureCelsius: reading, baselineTemperatureCelsius: reading })
  .transform((day) => {
    const { nightlyTemperatureCelsius: nightly, baselineTemperatureCelsius: baseline } = day;
    const isComplete = nightly !== null && baseline !== null;
    return { date: day.date, value: isComplete ? nightly - baseline : null };
  });

/** Google has already doubled the minutes of the two upper zones. */
const totalZoneMinutes = z
  .object({
    sumInFatBurnHeartZone: zoneMinutes,
    sumInCardioHeartZone: zoneMinutes,
    sumInPeakHeartZone: zoneMinutes,
  })
  .transform((day) => day.sumInFatBurnHeartZone + day.sumInCardioHeartZone + day.sumInPeakHeartZone)
  .nullable()
  .default(null)
  .catch(null);

export const DATA_POINT_SCHEMAS: Record<GoogleKind, z.ZodType<DataPoint>> = {
  hrv_rmssd: z
    .object({ dailyHeartRateVariability: heartRateVariability })
    .transform((point) => point.dailyHeartRateVariability),
  spo2: z
    .object({ dailyOxygenSaturation: oxygenSaturation })
    .transform((point) => point.dailyOxygenSaturation),
  skin_temp_delta: z
    .object({ dailySleepTemperatureDerivations: skinTemperatureChange })
    .transform((point) => point.dailySleepTemperatureDerivations),
  azm: z
    .object({ civilStartTime: z.object({ date }), activeZoneMinutes: totalZoneMinutes })
    .transform((point) => ({ date: point.civilStartTime.date, value: point.activeZoneMinutes })),
};
