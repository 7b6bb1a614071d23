import { range } from 'es-toolkit';

import type { HealthSample } from '../../src/domain/health/samples';
import { isWithin, type TimeSpan } from '../../src/domain/health/time-spans';
import { utcDayOf } from '../../src/domain/health/utc-days';

/** The samples of one type, filed by day so that reading two weeks of ten years stays quick. */
export interface SampleShelf {
  /** One entry for each change: when the added sample starts, or null for a deletion. */
  journal: (number | null)[];
  add(sample: HealthSample): void;
  remove(isGone: (sample: HealthSample) => boolean): void;
  read(span: TimeSpan): HealthSample[];
  /** Infinity when there is no sample. */
  earliestMs(): number;
}

export function createSampleShelf(): SampleShelf {
  const journal: SampleShelf['journal'] = [];
  const byDay = new Map<number, HealthSample[]>();
  const samplesOn = (day: number): HealthSample[] => byDay.get(day) ?? [];
  return {
    journal,
    add(sample) {
      const day = utcDayOf(sample.startMs);
      if (!byDay.has(day)) byDay.set(day, []);
      samplesOn(day).push(sample);
      journal.push(sample.startMs);
    },
    remove(isGone) {
      for (const [day, samples] of byDay) {
        const kept = samples.filter((sample) => !isGone(sample));
        if (kept.length < samples.length) journal.push(null);
        if (kept.length > 0) byDay.set(day, kept);
        else byDay.delete(day);
      }
    },
    read(span) {
      const found: HealthSample[] = [];
      for (const day of range(utcDayOf(span.startMs), utcDayOf(span.endMs - 1) + 1)) {
        for (const sample of samplesOn(day)) if (isWithin(sample.startMs, span)) found.push(sample);
      }
      return found;
    },
    earliestMs: () =>
      Math.min(...samplesOn(Math.min(...byDay.keys())).map((sample) => sample.startMs)),
  };
}
