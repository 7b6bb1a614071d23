import { MS_PER_DAY } from '../../domain/durations';
import type { HealthSample, SampleType } from '../../domain/health/samples';
import { isWithin, type TimeSpan } from '../../domain/health/time-spans';
import { toSamples } from './convert';
import type { HealthConnect } from './library';
import { ALL_TIME, readAllRecords, readOldestRecord, readVisiblePart } from './read-records';
import { recordTypeOf, spanOf, type SampleRecord } from './record-types';

/** One record of these holds many samples, and a read finds it only by its own start. */
const SERIES_TYPES: SampleType[] = ['sleep', 'heart_rate', 'skin_temp_delta'];
const LONGEST_SERIES_MS = MS_PER_DAY;

export async function readEarliestMs(
  healthConnect: HealthConnect,
  type: SampleType,
  nowMs: number,
): Promise<number | null> {
  const [oldest] = await readVisiblePart(ALL_TIME, nowMs, (part) =>
    readOldestRecord(healthConnect, recordTypeOf(type), part),
  );
  return oldest ? spanOf(oldest as SampleRecord).startMs : null;
}

export async function readSamples(
  healthConnect: HealthConnect,
  type: SampleType,
  span: TimeSpan,
  nowMs: number,
): Promise<HealthSample[]> {
  const startMs = SERIES_TYPES.includes(type) ? span.startMs - LONGEST_SERIES_MS : span.startMs;
  const records = await readVisiblePart({ ...span, startMs }, nowMs, (part) =>
    readAllRecords(healthConnect, recordTypeOf(type), part),
  );
  return records
    .flatMap((record) => toSamples(type, record as SampleRecord))
    .filter((sample) => isWithin(sample.startMs, span));
}
