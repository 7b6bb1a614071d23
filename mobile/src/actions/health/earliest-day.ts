import { toDayNumber } from '../../domain/calendar';
import type { SampleType } from '../../domain/health/samples';
import { utcDayOf } from '../../domain/health/utc-days';
import { hasSampleEarlierThatDay } from '../../storage/cache/earlier-samples';
import type { Services } from '../services';

/** A device whose clock was never set dates its samples to 2001, 1970 or even the year 1. */
const FIRST_BELIEVABLE_DAY = toDayNumber('2002-01-01');

/**
 * The first UTC day that the store shows whole, or null if it shows none. Health Connect can hide
 * or clear out older samples from the middle of a day, and the cache then knows that day better.
 */
export async function findEarliestDay(
  { healthStore, cache }: Services,
  type: SampleType,
): Promise<number | null> {
  const earliestMs = await healthStore.readEarliestMs(type);
  if (earliestMs === null) return null;
  const day = Math.max(utcDayOf(earliestMs), FIRST_BELIEVABLE_DAY);
  return (await hasSampleEarlierThatDay(cache, type, earliestMs)) ? day + 1 : day;
}
