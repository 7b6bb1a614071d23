import { dropRightWhile } from 'es-toolkit';

import { MS_PER_MINUTE } from '../durations';
import type { HeartRateSample } from './samples';
import { minutesIn, type TimeSpan } from './time-spans';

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

/** A reading that was stored twice counts once. One outside the span has no minute to go in. */
export function toMinuteMeans(samples: HeartRateSample[], span: TimeSpan): HeartRateSeries {
  const inOrder = samples
    .filter(({ bpm }) => bpm > 0 && bpm <= HIGHEST_BPM)
    .sort((first, second) => first.startMs - second.startMs || first.bpm - second.bpm);

  const bpmByMinute = new Uint8Array(minutesIn(span));
  let previous: HeartRateSample | undefined;
  let [previousMinute, totalBpm, count] = [NaN, 0, 0];
  for (const sample of inOrder) {
    if (sample.startMs === previous?.startMs && sample.bpm === previous.bpm) continue;
    const minute = Math.floor((sample.startMs - span.startMs) / MS_PER_MINUTE);
    totalBpm = minute === previousMinute ? totalBpm + sample.bpm : sample.bpm;
    count = minute === previousMinute ? count + 1 : 1;
    bpmByMinute[minute] = Math.round(totalBpm / count);
    previous = sample;
    previousMinute = minute;
  }
  return { startMs: span.startMs, bpmByMinute };
}

export function isMeasured(bpm: number): boolean {
  return bpm > 0;
}

function firstMinuteFrom(instantMs: number, series: HeartRateSeries): number {
  return Math.max(0, Math.ceil((instantMs - series.startMs) / MS_PER_MINUTE));
}

/** The minutes that start within the span. */
export function minutesWithin(series: HeartRateSeries, { startMs, endMs }: TimeSpan): Uint8Array {
  return series.bpmByMinute.subarray(
    firstMinuteFrom(startMs, series),
    firstMinuteFrom(endMs, series),
  );
}

export function measuredBpmWithin(series: HeartRateSeries, span: TimeSpan): number[] {
  return Array.from(minutesWithin(series, span)).filter(isMeasured);
}

/**
 * A reading holds until the next one, for ten minutes at most. A span that has no reading of its
 * own is unmeasured, even if an earlier one holds into it.
 */
export function minutesByBpmWithin(series: HeartRateSeries, span: TimeSpan): MinutesByBpm {
  if (!minutesWithin(series, span).some(isMeasured)) return [];

  const startMinute = firstMinuteFrom(span.startMs, series);
  const endMinute = firstMinuteFrom(span.endMs, series);
  const minutesByBpm: MinutesByBpm = Array(HIGHEST_BPM + 1).fill(0);
  let heldBpm = 0;
  let heldUntilMinute = 0;
  for (let minute = startMinute - LONGEST_HOLD_MIN; minute < endMinute; minute++) {
    const bpm = series.bpmByMinute[minute];
    if (bpm) {
      heldBpm = bpm;
      heldUntilMinute = minute + LONGEST_HOLD_MIN;
    }
    if (minute >= startMinute && minute < heldUntilMinute) {
      minutesByBpm[heldBpm] = (minutesByBpm[heldBpm] ?? 0) + 1;
    }
  }
  return dropRightWhile(minutesByBpm, (minutes) => minutes === 0);
}
