import { uniq, xorBy } from 'es-toolkit';

import type { Cache, CacheTables } from './cache';
import { toHeartRateDays, toSampleDays, type DaysRead } from './sample-rows';
import { readHeartRateDays } from './samples';

function changedDays<Row extends { utcDay: number }>(
  stored: Row[],
  read: Row[],
  textOf: (row: Row) => string,
): number[] {
  return uniq(
    xorBy(stored, read, (row) => `${row.utcDay} ${textOf(row)}`).map((row) => row.utcDay),
  );
}

function readSampleDays(cache: Cache, read: DaysRead): Promise<CacheTables['sampleDays'][]> {
  return cache
    .selectFrom('sampleDays')
    .selectAll()
    .where('type', '=', read.type)
    .where((row) => row.between('utcDay', read.firstDay, read.lastDay))
    .execute();
}

/** The UTC days on which the cache holds something other than what was read. */
export async function findChangedDays(cache: Cache, read: DaysRead): Promise<number[]> {
  if (read.type === 'heart_rate') {
    const stored = await readHeartRateDays(cache, read);
    return changedDays(stored, toHeartRateDays(read), (row) => row.bpmByMinute.join());
  }
  const stored = await readSampleDays(cache, read);
  return changedDays(stored, toSampleDays(read), (row) => row.samplesJson);
}
