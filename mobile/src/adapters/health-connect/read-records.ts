import type { ReadRecordsOptions, RecordResult, RecordType } from 'react-native-health-connect';

import { MS_PER_DAY } from '../../domain/durations';
import type { TimeSpan } from '../../domain/health/time-spans';
import { HealthStoreBusyError } from '../../ports/health-store';
import { isPermissionError, type HealthConnect } from './library';

/** Without the history permission, an app sees back to 30 days before it was first given access. */
const ALWAYS_VISIBLE_MS = 30 * MS_PER_DAY;

export const ALL_TIME: TimeSpan = { startMs: 0, endMs: Date.parse('2200-01-01T00:00:00Z') };

function during({ startMs, endMs }: TimeSpan): ReadRecordsOptions {
  const startTime = new Date(startMs).toISOString();
  const endTime = new Date(endMs).toISOString();
  return { timeRangeFilter: { operator: 'between', startTime, endTime } };
}

/** Gives one record or none. */
export async function readOldestRecord<Type extends RecordType>(
  healthConnect: HealthConnect,
  recordType: Type,
  span: TimeSpan,
): Promise<RecordResult<Type>[]> {
  const options = { ...during(span), ascendingOrder: true, pageSize: 1 };
  return (await healthConnect.readRecords(recordType, options)).records;
}

/** Gives every page or fails, because a part would be taken for all that those days hold. */
export async function readAllRecords<Type extends RecordType>(
  healthConnect: HealthConnect,
  recordType: Type,
  span: TimeSpan,
): Promise<RecordResult<Type>[]> {
  let page = await healthConnect.readRecords(recordType, during(span));
  const records = [...page.records];
  while (page.pageToken) {
    const { pageToken } = page;
    page = await healthConnect.readRecords(recordType, { ...during(span), pageToken });
    records.push(...page.records);
  }

  // An app that has left the front may be shown an empty store in place of an error.
  const mayBeCutShort = records.length > 0 && page.records.length === 0;
  if (mayBeCutShort && (await readOldestRecord(healthConnect, recordType, span)).length === 0) {
    throw new HealthStoreBusyError('Health Connect closed during a read.');
  }
  return records;
}

/** Hidden history is either left out or makes the read fail. Then only the last 30 days are read. */
export async function readVisiblePart<Item>(
  span: TimeSpan,
  nowMs: number,
  read: (part: TimeSpan) => Promise<Item[]>,
): Promise<Item[]> {
  try {
    return await read(span);
  } catch (error) {
    const visibleFromMs = nowMs - ALWAYS_VISIBLE_MS;
    const isPartlyHidden = span.startMs < visibleFromMs && visibleFromMs < span.endMs;
    if (!isPermissionError(error) || !isPartlyHidden) throw error;
    return read({ ...span, startMs: visibleFromMs });
  }
}
