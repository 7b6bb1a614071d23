import { groupBy } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../../domain/durations';
import type { Recordings } from '../../domain/health/health-day';
import { meanBpmByMinute, type HeartRateSeries } from '../../domain/health/heart-rate';
import type { HealthSample, Reading, SleepSample } from '../../domain/health/samples';
import type { DaysToRead } from '../../domain/health/sync-plan';
import { minutesIn } from '../../domain/health/time-spans';
import { spanOfDays, utcDayOf, type UtcDays } from '../../domain/health/utc-days';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';

/** All that the health store has of one type on those days. */
export interface DaysRead extends DaysToRead {
  samples: HealthSample[];
}

function splitByDay<Sample extends HealthSample>(
  samples: Sample[],
  { firstDay, lastDay }: UtcDays,
): { utcDay: number; ofDay: Sample[] }[] {
  return Object.entries(groupBy(samples, (sample) => utcDayOf(sample.startMs)))
    .map(([utcDay, ofDay]) => ({ utcDay: Number(utcDay), ofDay }))
    .filter(({ utcDay }) => utcDay >= firstDay && utcDay <= lastDay);
}

async function replaceHeartRate(transaction: Cache, read: DaysRead): Promise<void> {
  await transaction
    .deleteFrom('heartRateDays')
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
  const samples = read.samples.filter((sample) => sample.type === 'heart_rate');
  const rows = splitByDay(samples, read).map(({ utcDay, ofDay }) => ({
    utcDay,
    bpmByMinute: meanBpmByMinute(ofDay),
  }));
  await insertRows(transaction, 'heartRateDays', rows);
}

export async function replaceSamples(transaction: Cache, read: DaysRead): Promise<void> {
  if (read.type === 'heart_rate') return replaceHeartRate(transaction, read);

  await transaction
    .deleteFrom('sampleDays')
    .where('type', '=', read.type)
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
  const rows = splitByDay(read.samples, read).map(({ utcDay, ofDay }) => ({
    utcDay,
    type: read.type,
    samplesJson: JSON.stringify(ofDay),
  }));
  await insertRows(transaction, 'sampleDays', rows);
}

async function readHeartRate(cache: Cache, days: UtcDays): Promise<HeartRateSeries> {
  const rows = await cache
    .selectFrom('heartRateDays')
    .selectAll()
    .where((row) => row.between('utcDay', days.firstDay, days.lastDay))
    .execute();
  const span = spanOfDays(days);
  const bpmByMinute = new Uint8Array(minutesIn(span));
  for (const row of rows) {
    bpmByMinute.set(row.bpmByMinute, (row.utcDay - days.firstDay) * MINUTES_PER_DAY);
  }
  return { startMs: span.startMs, bpmByMinute };
}

export async function readRecordings(cache: Cache, days: UtcDays): Promise<Recordings> {
  const rows = await cache
    .selectFrom('sampleDays')
    .select('samplesJson')
    .where((row) => row.between('utcDay', days.firstDay, days.lastDay))
    .execute();
  const samples = rows.flatMap((row) => JSON.parse(row.samplesJson) as (SleepSample | Reading)[]);
  return {
    sleepSamples: samples.filter((sample) => sample.type === 'sleep'),
    readings: samples.filter((sample) => sample.type !== 'sleep'),
    heartRate: await readHeartRate(cache, days),
  };
}
