import { memoize, range } from 'es-toolkit';

import { todayOn } from '../../src/actions/today';
import { toDayNumber } from '../../src/domain/calendar';
import { MS_PER_DAY } from '../../src/domain/durations';
import { SAMPLE_TYPES, type HealthSample, type SampleType } from '../../src/domain/health/samples';
import { isWithin, type TimeSpan } from '../../src/domain/health/time-spans';
import { utcDayOf } from '../../src/domain/health/utc-days';
import type { Clock } from '../../src/ports/clock';
import { planDay, type DayPlan } from './day-plan';
import { heartRateSamples } from './heart-rate-samples';
import { createRandom, type Random } from './random';
import { breathingReadings, hrvReadings, restingRateReadings, scaleReadings } from './readings';
import { sleepSamples } from './sleep-samples';

const RECORDERS: { [Type in SampleType]?: (plan: DayPlan, random: Random) => HealthSample[] } = {
  sleep: sleepSamples,
  heart_rate: heartRateSamples,
  hrv_sdnn: hrvReadings,
  resting_hr: restingRateReadings,
  resp_rate: breathingReadings,
  weight: (plan) => scaleReadings(plan, 'weight'),
  body_fat: (plan) => scaleReadings(plan, 'body_fat'),
  lean_mass: (plan) => scaleReadings(plan, 'lean_mass'),
};

export interface AthleteOptions {
  seed: number;
  /** How many dates have samples at first, today included. */
  days: number;
  clock: Clock;
}

/** A made-up person with a watch and a scale. A sample exists once the clock has passed its end. */
export interface Athlete {
  read(type: SampleType, span: TimeSpan): HealthSample[];
  readAll(): HealthSample[];
  earliestMs(type: SampleType): number | null;
  recordedUntilMs(): number;
  recordedAfter(type: SampleType, instantMs: number): HealthSample[];
}

function endMsOf(sample: HealthSample): number {
  return sample.type === 'heart_rate' ? sample.startMs : sample.endMs;
}

/** A date's samples depend only on the seed, the date and the zone that the clock starts in. */
export function createAthlete({ seed, days, clock }: AthleteOptions): Athlete {
  const homeZone = clock.zone();
  const firstDay = toDayNumber(todayOn(clock)) + 1 - days;
  const planOf = memoize((day: number) => planDay(seed, day, homeZone));
  const allTime = { startMs: 0, endMs: Infinity };

  /** A local date's samples can fall on the UTC day before or after. */
  function daysNear({ startMs, endMs }: TimeSpan): number[] {
    const lastDay = utcDayOf(Math.min(endMs, clock.nowMs())) + 1;
    return range(Math.max(firstDay, utcDayOf(startMs) - 1), lastDay + 1);
  }

  function recordedOn(type: SampleType, day: number): HealthSample[] {
    const nowMs = clock.nowMs();
    const random = createRandom(seed, day, SAMPLE_TYPES.indexOf(type));
    const samples = RECORDERS[type]?.(planOf(day), random) ?? [];
    return samples.filter((sample) => endMsOf(sample) <= nowMs);
  }

  function read(type: SampleType, span: TimeSpan): HealthSample[] {
    return daysNear(span)
      .flatMap((day) => recordedOn(type, day))
      .filter((sample) => isWithin(sample.startMs, span));
  }

  return {
    read,
    readAll: () => SAMPLE_TYPES.flatMap((type) => read(type, allTime)),
    earliestMs(type) {
      if (!RECORDERS[type]) return null;
      const day = daysNear(allTime).find((candidate) => recordedOn(type, candidate).length > 0);
      if (day === undefined) return null;
      return Math.min(...recordedOn(type, day).map((sample) => sample.startMs));
    },
    recordedUntilMs: () => clock.nowMs(),
    recordedAfter: (type, instantMs) =>
      read(type, { startMs: instantMs - MS_PER_DAY, endMs: Infinity }).filter(
        (sample) => endMsOf(sample) > instantMs,
      ),
  };
}
