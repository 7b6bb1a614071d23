import { groupBy, memoize } from 'es-toolkit';

import { addDays, datesIn, type DateRange, type LocalDate } from '../calendar';
import { chooseNight, type NightAndNaps } from '../sleep/night';
import { findSleeps } from '../sleep/sleeps';
import { minutesByBpmWithin, type HeartRateSeries, type MinutesByBpm } from './heart-rate';
import { cleanReadings, dateOfReading } from './readings';
import type { Reading, SleepSample } from './samples';
import { overnightVitals, restingRates, type Vital } from './vitals';
import { dayStartMs, type ZoneHistory } from './zone-history';

export interface Recordings {
  sleepSamples: SleepSample[];
  readings: Reading[];
  heartRate: HeartRateSeries;
}

/** All that scoring needs to know of a local date. No setting affects it. */
export interface HealthDay extends NightAndNaps {
  date: LocalDate;
  vitals: Vital[];
  minutesByBpm: MinutesByBpm;
}

export function emptyHealthDay(date: LocalDate): HealthDay {
  return { date, night: null, naps: [], vitals: [], minutesByBpm: [] };
}

export function hasHealthData({ night, naps, vitals, minutesByBpm }: HealthDay): boolean {
  return night !== null || naps.length > 0 || vitals.length > 0 || minutesByBpm.length > 0;
}

/** Gives those of the dates on which anything was recorded. */
export function summariseDays(
  dates: DateRange,
  recordings: Recordings,
  zones: ZoneHistory,
): HealthDay[] {
  const readings = cleanReadings(recordings.readings);
  const startMsOf = memoize((date: LocalDate) => dayStartMs(date, zones));
  const sleepsByDate = groupBy(findSleeps(recordings.sleepSamples, zones), (sleep) => sleep.date);
  const restingByDate = groupBy(
    readings.filter((reading) => reading.type === 'resting_hr'),
    (reading) => dateOfReading(reading, zones),
  );

  function summarise(date: LocalDate): HealthDay {
    const { night, naps } = chooseNight(sleepsByDate[date] ?? []);
    const vitals = [
      ...restingRates(restingByDate[date] ?? []),
      ...(night ? overnightVitals(night, readings, recordings.heartRate) : []),
    ];
    const day = { startMs: startMsOf(date), endMs: startMsOf(addDays(date, 1)) };
    const minutesByBpm = minutesByBpmWithin(recordings.heartRate, day);
    return { date, night, naps, vitals, minutesByBpm };
  }

  return datesIn(dates).map(summarise).filter(hasHealthData);
}
