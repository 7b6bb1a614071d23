import { compact, range } from 'es-toolkit';

import { MS_PER_DAY } from '../../domain/durations';
import type { HealthSample, HeartRateSample, SampleType } from '../../domain/health/samples';
import { isWithin, type TimeSpan } from '../../domain/health/time-spans';
import { toReading, toSleepSample } from './convert';
import { quantityOf, SLEEP } from './identifiers';
import { NO_LIMIT, type HealthKit } from './library';

export async function readEarliestMs(
  healthKit: HealthKit,
  type: SampleType,
): Promise<number | null> {
  const oldestOnly = { limit: 1, ascending: true };
  if (type === 'sleep') {
    const [oldest] = await healthKit.queryCategorySamples(SLEEP, oldestOnly);
    return oldest?.startDate.getTime() ?? null;
  }
  const { identifier, unit } = quantityOf(type);
  const [oldest] = await healthKit.queryQuantitySamples(identifier, { ...oldestOnly, unit });
  return oldest?.startDate.getTime() ?? null;
}

/** HealthKit packs an old workout's readings into one sample. Only statistics see inside it. */
async function readMinuteMeans(healthKit: HealthKit, span: TimeSpan): Promise<HeartRateSample[]> {
  const { identifier, unit } = quantityOf('heart_rate');
  const date = { startDate: new Date(span.startMs), endDate: new Date(span.endMs) };
  const minutes = await healthKit.queryStatisticsCollectionForQuantity(
    identifier,
    ['discreteAverage'],
    date.startDate,
    { minute: 1 },
    { unit, filter: { date } },
  );
  return minutes
    .flatMap(({ startDate, averageQuantity }): HeartRateSample[] =>
      startDate && averageQuantity
        ? [{ type: 'heart_rate', startMs: startDate.getTime(), bpm: averageQuantity.quantity }]
        : [],
    )
    .filter((minute) => isWithin(minute.startMs, span));
}

/** A reply arrives as one array on the JavaScript thread, so each is kept to a day. */
async function readHeartRate(healthKit: HealthKit, span: TimeSpan): Promise<HeartRateSample[]> {
  const days: HeartRateSample[][] = [];
  for (const startMs of range(span.startMs, span.endMs, MS_PER_DAY)) {
    const endMs = Math.min(startMs + MS_PER_DAY, span.endMs);
    days.push(await readMinuteMeans(healthKit, { startMs, endMs }));
  }
  return days.flat();
}

export async function readSamples(
  healthKit: HealthKit,
  type: SampleType,
  span: TimeSpan,
): Promise<HealthSample[]> {
  if (type === 'heart_rate') return readHeartRate(healthKit, span);

  const date = {
    startDate: new Date(span.startMs),
    endDate: new Date(span.endMs),
    strictStartDate: true,
  };
  const startingInSpan = { limit: NO_LIMIT, filter: { date } };
  if (type === 'sleep') {
    const samples = await healthKit.queryCategorySamples(SLEEP, startingInSpan);
    return compact(samples.map(toSleepSample));
  }
  const { identifier, unit } = quantityOf(type);
  const samples = await healthKit.queryQuantitySamples(identifier, { ...startingInSpan, unit });
  return samples.map((sample) => toReading(type, sample));
}
