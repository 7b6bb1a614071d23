import { fromDayNumber } from '../../domain/calendar';
import { bodyMeans } from '../../domain/health/body-means';
import { summariseDays } from '../../domain/health/health-day';
import type { ZoneHistory } from '../../domain/health/zone-history';
import { requestRescore } from '../rescore-requests';
import { replaceBodyMeans } from './body-means';
import type { Cache } from './cache';
import { replaceHealthDays } from './health-days';
import type { DaysRead } from './sample-rows';
import { readRecordings, replaceSamples } from './samples';

// A sample counts for a local date near the UTC day on which it starts: the day before in the
// west, and up to two days later where a long sleep ends in the far east.
const REACH_BACK_DAYS = 1;
const REACH_AHEAD_DAYS = 2;

/**
 * The one way in for the health store's data. It replaces the days that were read, sums up again
 * the local dates that they reach, and asks for those to be scored.
 */
export async function replaceDays(
  transaction: Cache,
  reads: DaysRead[],
  zones: ZoneHistory,
): Promise<void> {
  if (reads.length === 0) return;
  await replaceSamples(transaction, reads);

  const firstReached = Math.min(...reads.map((read) => read.firstDay)) - REACH_BACK_DAYS;
  const lastReached = Math.max(...reads.map((read) => read.lastDay)) + REACH_AHEAD_DAYS;
  const recordings = await readRecordings(transaction, {
    firstDay: firstReached - REACH_AHEAD_DAYS,
    lastDay: lastReached + REACH_BACK_DAYS,
  });

  const dates = { from: fromDayNumber(firstReached), to: fromDayNumber(lastReached) };
  await replaceHealthDays(transaction, dates, summariseDays(dates, recordings, zones));
  await replaceBodyMeans(transaction, dates, bodyMeans(dates, recordings.readings, zones));
  await requestRescore(transaction, dates.from);
}
