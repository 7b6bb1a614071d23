import { groupBy, range } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../../domain/durations';
import type { Recordings } from '../../domain/health/health-day';
import {
  isMeasured,
  minutesWithin,
  toMinuteMeans,
  type HeartRateSeries,
} from '../../domain/health/heart-rate';
import type { HealthSample, Reading, SleepSample } from '../../domain/health/samples';
import type { DaysToRead } from '../../domain/health/sync-plan';
import { isWithin, minutesIn } from '../../domain/health/time-spans';
import { spanOfDays, utcDayOf, type UtcDays } from '../../domain/health/utc-days';
import { insertRows } from '../insert-rows';
import type { Cache } from './cache';

/** All that the health store has of one type on those days. */
export interface DaysRead extends DaysToRead {
  samples: HealthSample[];
}

async function replaceHeartRate(transaction: Cache, read: DaysRead): Promise<void> {
  await transaction
    .deleteFrom('heartRateDays')
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
  const samples = read.samples.filter((sample) => sample.type === 'heart_rate');
  const series = toMinuteMeans(samples, spanOfDays(read));
  const rows = range(read.firstDay, read.lastDay + 1)
    .map((utcDay) => {
      const day = spanOfDays({ firstDay: utcDay, lastDay: utcDay });
      // A copy, so that SQLite is never handed the buffer behind the whole series.
      return { utcDay, bpmByMinute: minutesWithin(series, day).slice() };
    })
    .filter((row) => row.bpmByMinute.some(isMeasured));
  await insertRows(transaction, 'heartRateDays', rows);
}

export async function replaceSamples(transaction: Cache, read: DaysRead): Promise<void> {
  if (read.type === 'heart_rate') return replaceHeartRate(transaction, read);

  await transaction
    .deleteFrom('sampleDays')
    .where('type', '=', read.type)
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
  const samples = read.samples.filter((sample) => isWithin(sample.startMs, spanOfDays(read)));
  const byDay = groupBy(samples, (sample) => utcDayOf(sample.startMs));
  const rows = Object.entries(byDay).map(([utcDay, ofDay]) => ({
    utcDay: Number(utcDay),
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
