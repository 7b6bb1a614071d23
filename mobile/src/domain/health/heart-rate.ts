import { dropRightWhile } from 'es-toolkit';

import { MS_PER_MINUTE } from '../durations';
import type { HeartRateSample } from './samples';
import { isWithin, minutesIn, type TimeSpan } from './time-spans';

const HIGHEST_BPM = 255;
const LONGEST_HOLD_MIN = 10;

/** One mean in whole bpm for each minute from `startMs` on, and 0 where nothing was measured. */
export interface HeartRateSeries {
  startMs: number;
  bpmByMinute: Uint8Array;
}

/**
 * The minutes spent at each rate, indexed by bpm up to the highest reached, and so empty when
 * nothing was measured. Zones for any maximum follow from it.
 */
export type MinutesByBpm = number[];

/** A reading that was stored twice counts once. */
export function toMinuteMeans(samples: HeartRateSample[], span: TimeSpan): HeartRateSeries {
  const inOrder = samples
    .filter(({ startMs, bpm }) => isWithin(startMs, span) && isMeasured(bpm) && bpm <= HIGHEST_BPM)
    .sort((first, second) => first.startMs - second.startMs || first.bpm - second.bpm);

  const bpmByMinute = new Uint8Array(minutesIn(span));
  let current = { minute: -1, totalBpm: 0, count: 0 };
  inOrder.forEach(({ startMs, bpm }, index) => {
    const next = inOrder[index + 1];
    if (startMs === next?.startMs && bpm === next.bpm) return;
    const minute = Math.floor((startMs - span.startMs) / MS_PER_MINUTE);
    if (minute !== current.minute) current = { minute, totalBpm: 0, count: 0 };
    current.totalBpm += bpm;
    current.count += 1;
    bpmByMinute[minute] = Math.round(current.totalBpm / current.count);
  });
  return { startMs: span.startMs, bpmByMinute };
}

export function isMeasured(bpm: number): boolean {
  return bpm > 0;
}

/** The minutes that start within the span. */
export function minutesWithin(series: HeartRateSeries, { startMs, endMs }: TimeSpan): Uint8Array {
  const indexAt = (instantMs: number): number =>
    Math.max(0, Math.ceil((instantMs - series.startMs) / MS_PER_MINUTE));
  return series.bpmByMinute.subarray(indexAt(startMs), indexAt(endMs));
}

export function measuredBpmWithin(series: HeartRateSeries, span: TimeSpan): number[] {
  return Array.from(minutesWithin(series, span).filter(isMeasured));
}

/** A reading holds until the next one, for ten minutes at most. */
export function holdReadings({ startMs, bpmByMinute }: HeartRateSeries): HeartRateSeries {
  const held = new Uint8Array(bpmByMinute.length);
  bpmByMinute.forEach((bpm, minute) => {
    if (isMeasured(bpm)) held.fill(bpm, minute, minute + LONGEST_HOLD_MIN);
  });
  return { startMs, bpmByMinute: held };
}

export function minutesByBpmWithin(series: HeartRateSeries, span: TimeSpan): MinutesByBpm {
  const minutesByBpm: MinutesByBpm = Array(HIGHEST_BPM + 1).fill(0);
  minutesWithin(series, span).forEach((bpm) => {
    if (isMeasured(bpm)) minutesByBpm[bpm] = (minutesByBpm[bpm] ?? 0) + 1;
  });
  return dropRightWhile(minutesByBpm, (minutes) => minutes === 0);
}
