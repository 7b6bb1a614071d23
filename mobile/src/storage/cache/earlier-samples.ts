import { MS_PER_MINUTE } from '../../domain/durations';
import { measuredBpmWithin } from '../../domain/health/heart-rate';
import type { SampleType } from '../../domain/health/samples';
import { utcDayOf } from '../../domain/health/utc-days';
import type { Cache } from './cache';
import { readRecordings } from './samples';

/** Whether the cache has a sample of the type from earlier on the instant's UTC day. */
export async function hasSampleEarlierThatDay(
  cache: Cache,
  type: SampleType,
  instantMs: number,
): Promise<boolean> {
  const day = utcDayOf(instantMs);
  const { sleepSamples, readings, heartRate } = await readRecordings(cache, {
    firstDay: day,
    lastDay: day,
  });
  if (type === 'heart_rate') {
    const minuteStartMs = instantMs - (instantMs % MS_PER_MINUTE);
    return measuredBpmWithin(heartRate, { startMs: 0, endMs: minuteStartMs }).length > 0;
  }
  return [...sleepSamples, ...readings].some(
    (sample) => sample.type === type && sample.startMs < instantMs,
  );
}
