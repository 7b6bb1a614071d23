import { groupBy, range } from 'es-toolkit';

import { MS_PER_DAY } from '../../domain/durations';
import { isMeasured, minutesWithin, toMinuteMeans } from '../../domain/health/heart-rate';
import type { HealthSample, Reading, SleepSample } from '../../domain/health/samples';
import type { DaysToRead } from '../../domain/health/sync-plan';
import { spanOfDays, utcDayOf } from '../../domain/health/utc-days';
import type { CacheTables } from './cache';

/** All that the health store has of one type on those days. */
export interface DaysRead extends DaysToRead {
  samples: HealthSample[];
}

type Sample = SleepSample | Reading;
type SampleDay = CacheTables['sampleDays'];

/** Samples that differ only in time and value. What they share is most of their size. */
interface Batch extends Pick<Sample, 'type' | 'source' | 'zone'> {
  /** Times count from the start of the UTC day: short numbers are quicker to write and to read. */
  rows: [startMs: number, endMs: number, value: SleepSample['stage'] | number][];
}

export function toHeartRateDays(read: DaysRead): CacheTables['heartRateDays'][] {
  const samples = read.samples.filter((sample) => sample.type === 'heart_rate');
  const series = toMinuteMeans(samples, spanOfDays(read));
  return range(read.firstDay, read.lastDay + 1)
    .map((utcDay) => {
      const day = spanOfDays({ firstDay: utcDay, lastDay: utcDay });
      // A copy, so that SQLite is never handed the buffer behind the whole series.
      return { utcDay, bpmByMinute: minutesWithin(series, day).slice() };
    })
    .filter((row) => row.bpmByMinute.some(isMeasured));
}

function toBatches(samples: Sample[], dayStartMs: number): Batch[] {
  const batches: Batch[] = [];
  for (const sample of samples) {
    const { type, source, zone, startMs, endMs } = sample;
    let batch = batches.find((other) => other.source.id === source.id && other.zone === zone);
    if (!batch) {
      batch = { type, source, zone, rows: [] };
      batches.push(batch);
    }
    const value = sample.type === 'sleep' ? sample.stage : sample.value;
    batch.rows.push([startMs - dayStartMs, endMs - dayStartMs, value]);
  }
  return batches;
}

export function toSampleDays({ type, firstDay, lastDay, samples }: DaysRead): SampleDay[] {
  const byDayIndex = groupBy(
    samples.filter((sample) => sample.type !== 'heart_rate'),
    (sample) => utcDayOf(sample.startMs) - firstDay,
  );
  return range(firstDay, lastDay + 1).flatMap((utcDay, dayIndex) => {
    const ofDay = byDayIndex[dayIndex];
    if (!ofDay) return [];
    return { utcDay, type, samplesJson: JSON.stringify(toBatches(ofDay, utcDay * MS_PER_DAY)) };
  });
}

export function fromSampleDays(days: SampleDay[]): {
  sleepSamples: SleepSample[];
  readings: Reading[];
} {
  const sleepSamples: SleepSample[] = [];
  const readings: Reading[] = [];
  for (const { utcDay, samplesJson } of days) {
    const dayStartMs = utcDay * MS_PER_DAY;
    for (const { type, source, zone, rows } of JSON.parse(samplesJson) as Batch[]) {
      for (const [startInDayMs, endInDayMs, value] of rows) {
        const startMs = dayStartMs + startInDayMs;
        const endMs = dayStartMs + endInDayMs;
        if (type === 'sleep') {
          const stage = value as SleepSample['stage'];
          sleepSamples.push({ type, source, zone, startMs, endMs, stage });
        } else {
          readings.push({ type, source, zone, startMs, endMs, value: value as number });
        }
      }
    }
  }
  return { sleepSamples, readings };
}
