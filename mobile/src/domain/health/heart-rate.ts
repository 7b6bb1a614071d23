import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../durations';
import type { HeartRateSample } from './samples';
import type { TimeSpan } from './time-spans';

const NOT_MEASURED = 0;
const HIGHEST_BPM = 255;
const LONGEST_HOLD_MIN = 10;

/** One mean in whole bpm for each minute from `startMs` on, and 0 where nothing was measured. */
export interface HeartRateSeries {
  startMs: number;
  bpmByMinute: Uint8Array;
}

/** How long the heart spent at each rate. Zones for any maximum follow from it. */
export type MinutesByBpm = [bpm: number, minutes: number][];

function withoutRepeats(samples: HeartRateSample[]): HeartRateSample[] {
  return [...samples]
    .sort((first, second) => first.startMs - second.startMs || first.bpm - second.bpm)
    .filter((sample, index, sorted) => {
      const next = sorted[index + 1];
      return sample.startMs !== next?.startMs || sample.bpm !== next.bpm;
    });
}

/** Takes the samples of one UTC day. */
export function meanBpmByMinute(samples: HeartRateSample[]): Uint8Array {
  const bpmByMinute = new Uint8Array(MINUTES_PER_DAY);
  let current = { minute: -1, totalBpm: 0, count: 0 };
  for (const { startMs, bpm } of withoutRepeats(samples)) {
    if (!(bpm > 0 && bpm <= HIGHEST_BPM)) continue;
    const minute = Math.floor((startMs % MS_PER_DAY) / MS_PER_MINUTE);
    if (minute !== current.minute) current = { minute, totalBpm: 0, count: 0 };
    current.totalBpm += bpm;
    current.count += 1;
    bpmByMinute[minute] = Math.round(current.totalBpm / current.count);
  }
  return bpmByMinute;
}

/** The minutes that start within the span. */
function minutesWithin(series: HeartRateSeries, { startMs, endMs }: TimeSpan): Uint8Array {
  const indexAt = (instantMs: number): number =>
    Math.max(0, Math.ceil((instantMs - series.startMs) / MS_PER_MINUTE));
  return series.bpmByMinute.subarray(indexAt(startMs), indexAt(endMs));
}

export function measuredBpmWithin(series: HeartRateSeries, span: TimeSpan): number[] {
  return Array.from(minutesWithin(series, span).filter((bpm) => bpm !== NOT_MEASURED));
}

/** A reading holds until the next one, for ten minutes at most. */
export function holdReadings({ startMs, bpmByMinute }: HeartRateSeries): HeartRateSeries {
  const held = new Uint8Array(bpmByMinute.length);
  bpmByMinute.forEach((bpm, minute) => {
    if (bpm !== NOT_MEASURED) held.fill(bpm, minute, minute + LONGEST_HOLD_MIN);
  });
  return { startMs, bpmByMinute: held };
}

export function minutesByBpmWithin(series: HeartRateSeries, span: TimeSpan): MinutesByBpm {
  const minutesByBpm = new Map<number, number>();
  minutesWithin(series, span).forEach((bpm) => {
    if (bpm !== NOT_MEASURED) minutesByBpm.set(bpm, (minutesByBpm.get(bpm) ?? 0) + 1);
  });
  return [...minutesByBpm];
}
