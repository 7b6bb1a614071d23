import { groupBy, partition, range } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../../domain/durations';
import type { Recordings } from '../../domain/health/health-day';
import {
  isMeasured,
  minutesWithin,
  toMinuteMeans,
  type HeartRateSeries,
} from '../../domain/health/heart-rate';
import type { HealthSample } from '../../domain/health/samples';
import type { DaysToRead } from '../../domain/health/sync-plan';
import { isWithin, minutesIn } from '../../domain/health/time-spans';
import { spanOfDays, utcDayOf, type UtcDays } from '../../domain/health/utc-days';
import { insertRows } from '../insert-rows';
import type { Cache, CacheTables } from './cache';
import { samplesFromJson, samplesToJson } from './sample-json';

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

function toSampleDays(read: DaysRead): CacheTables['sampleDays'][] {
  const span = spanOfDays(read);
  const samples = read.samples
    .filter((sample) => sample.type !== 'heart_rate')
    .filter((sample) => isWithin(sample.startMs, span));
  const byDay = groupBy(samples, (sample) => utcDayOf(sample.startMs));
  return Object.entries(byDay).map(([utcDay, ofDay]) => ({
    utcDay: Number(utcDay),
    type: read.type,
    samplesJson: samplesToJson(ofDay),
  }));
}

/** All types share two statements, because on a phone each statement is several native calls. */
async function replaceSampleDays(transaction: Cache, reads: DaysRead[]): Promise<void> {
  await transaction
    .deleteFrom('sampleDays')
    .where((row) =>
      row.or(
        reads.map(({ type, firstDay, lastDay }) =>
          row.between('utcDay', firstDay, lastDay).and('type', '=', type),
        ),
      ),
    )
    .execute();
  await insertRows(transaction, 'sampleDays', reads.flatMap(toSampleDays));
}

export async function replaceSamples(transaction: Cache, reads: DaysRead[]): Promise<void> {
  const [[ofHeartRate], others] = partition(reads, (read) => read.type === 'heart_rate');
  if (ofHeartRate) await replaceHeartRate(transaction, ofHeartRate);
  if (others.length > 0) await replaceSampleDays(transaction, others);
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
  const samples = rows.flatMap((row) => samplesFromJson(row.samplesJson));
  return {
    sleepSamples: samples.filter((sample) => sample.type === 'sleep'),
    readings: samples.filter((sample) => sample.type !== 'sleep'),
    heartRate: await readHeartRate(cache, days),
  };
}
