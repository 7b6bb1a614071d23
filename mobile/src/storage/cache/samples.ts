import { partition } from 'es-toolkit';

import { MINUTES_PER_DAY } from '../../domain/durations';
import type { Recordings } from '../../domain/health/health-day';
import type { HeartRateSeries } from '../../domain/health/heart-rate';
import { minutesIn } from '../../domain/health/time-spans';
import { spanOfDays, type UtcDays } from '../../domain/health/utc-days';
import { insertRows } from '../insert-rows';
import type { Cache, CacheTables } from './cache';
import { fromSampleDays, toHeartRateDays, toSampleDays, type DaysRead } from './sample-rows';

async function replaceHeartRate(transaction: Cache, read: DaysRead): Promise<void> {
  await transaction
    .deleteFrom('heartRateDays')
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
  await insertRows(transaction, 'heartRateDays', toHeartRateDays(read));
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

export function readHeartRateDays(
  cache: Cache,
  days: UtcDays,
): Promise<CacheTables['heartRateDays'][]> {
  return cache
    .selectFrom('heartRateDays')
    .selectAll()
    .where((row) => row.between('utcDay', days.firstDay, days.lastDay))
    .execute();
}

async function readHeartRate(cache: Cache, days: UtcDays): Promise<HeartRateSeries> {
  const span = spanOfDays(days);
  const bpmByMinute = new Uint8Array(minutesIn(span));
  for (const row of await readHeartRateDays(cache, days)) {
    bpmByMinute.set(row.bpmByMinute, (row.utcDay - days.firstDay) * MINUTES_PER_DAY);
  }
  return { startMs: span.startMs, bpmByMinute };
}

export async function readRecordings(cache: Cache, days: UtcDays): Promise<Recordings> {
  const sampleDays = await cache
    .selectFrom('sampleDays')
    .selectAll()
    .where((row) => row.between('utcDay', days.firstDay, days.lastDay))
    .execute();
  return { ...fromSampleDays(sampleDays), heartRate: await readHeartRate(cache, days) };
}
