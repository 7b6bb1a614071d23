import { range } from 'es-toolkit';

import { WATCH } from '../../dev/athlete/sources';
import { syncHistory } from '../../src/actions/health/sync-history';
import { syncRecent } from '../../src/actions/health/sync-recent';
import { addDays, datesIn, daysEndingOn } from '../../src/domain/calendar';
import { readDayScores, readScoreValues } from '../../src/storage/cache/scores';
import { onboardedApp, standInHealthStore, TODAY } from './services';

export const YESTERDAY = addDays(TODAY, -1);
export const RING = { id: 'ring', familyId: 'ring', name: 'Ring' };
export const PHONE = { id: 'phone', familyId: WATCH.familyId, name: 'iPhone' };

/** A time is a full ISO instant, or `HH:MM` in UTC on `date`; from 20:00 it is the evening before. */
export function instantOf(time, date = TODAY) {
  if (time.includes('T')) return Date.parse(time);
  return Date.parse(`${time >= '20:00' ? addDays(date, -1) : date}T${time}Z`);
}

export function sleepSample(stage, from, to, { date = TODAY, source = WATCH, zone = null } = {}) {
  const span = { startMs: instantOf(from, date), endMs: instantOf(to, date) };
  return { type: 'sleep', stage, ...span, source, zone };
}

export function reading(type, value, time, { date = TODAY, source = WATCH, zone = null } = {}) {
  const startMs = instantOf(time, date);
  return { type, value, startMs, endMs: startMs, source, zone };
}

export function heartRate(bpm, from, minutes, { date = TODAY, everySeconds = 60 } = {}) {
  const fromMs = instantOf(from, date);
  return range(0, minutes * 60, everySeconds).map((seconds) => ({
    type: 'heart_rate',
    startMs: fromMs + seconds * 1000,
    bpm,
  }));
}

/** The samples of the night that ends on that date. A vital given as null is left out. */
export function night(
  date,
  {
    from = '23:00',
    to = '07:00',
    hrvMs = 50,
    restingBpm = 55,
    breathsPerMinute = 14,
    source = WATCH,
  } = {},
) {
  const where = { date, source };
  const vitals = [
    reading('hrv_sdnn', hrvMs, '03:30', where),
    reading('resp_rate', breathsPerMinute, '03:30', where),
    reading('resting_hr', restingBpm, '08:00', where),
  ];
  return [sleepSample('light', from, to, where), ...vitals.filter(({ value }) => value !== null)];
}

/**
 * Identical nights that score 100 for Sleep and 50 for Recovery. Their baselines have the smallest
 * deviations, so an HRV of 52 ms is 2 SD up, and a resting rate of 55.5 is 1 SD up.
 */
export function ordinaryNights(count, { lastDate = TODAY, ...nightOptions } = {}) {
  return datesIn(daysEndingOn(lastDate, count)).flatMap((date) => night(date, nightOptions));
}

export async function syncAll(services) {
  await syncRecent(services);
  await syncHistory(services);
}

/** An onboarded app that has read and scored those samples. */
export async function syncedApp(samples, givenParts = {}) {
  const healthStore = standInHealthStore({ samples });
  const services = await onboardedApp({ healthStore, ...givenParts });
  await syncAll(services);
  return services;
}

export function scoresOn(services, date = TODAY) {
  return readDayScores(services.cache, date);
}

/** Today's scores in an app that has synced those samples. */
export async function scoresFrom(samples, givenParts = {}) {
  return scoresOn(await syncedApp(samples, givenParts));
}

export function allScoreValues(services) {
  return readScoreValues(services.cache, { from: '1970-01-01', to: '2100-01-01' });
}
