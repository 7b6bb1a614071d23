import { range, snakeCase } from 'es-toolkit';
import { z } from 'zod';

import { addDays, fromDayNumber, toDayNumber, type DateRange } from '../../domain/calendar';
import {
  DATA_POINT_SCHEMAS,
  toGoogleDate,
  type DataPoint,
} from '../../domain/google-health/data-points';
import type { GoogleKind } from '../../domain/google-health/read-state';
import { GoogleError } from './google-error';
import type { Session } from './session';

export const GOOGLE_SCOPES = [
  'https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.readonly',
  'https://www.googleapis.com/auth/googlehealth.activity_and_fitness.readonly',
];

const DAILY_TYPES = {
  hrv_rmssd: 'daily-heart-rate-variability',
  spo2: 'daily-oxygen-saturation',
  skin_temp_delta: 'daily-sleep-temperature-derivations',
};
const ZONE_MINUTES_PATH = '/dataTypes/active-zone-minutes/dataPoints:dailyRollUp';

/** Leaves out what Google copied from the phone, which the health store already gives. */
const WEARABLES_ONLY = 'users/me/dataSourceFamilies/google-wearables';
const LONGEST_ROLL_UP_DAYS = 90;
/** Ten years fill three pages, so this only stops pages that never end. */
const MOST_PAGES = 100;

interface Page {
  dataPoints: DataPoint[];
  nextPageToken?: string;
}

const identitySchema = z.object({ healthUserId: z.string() });
const rollUpPageSchema = z
  .object({
    rollupDataPoints: z.array(DATA_POINT_SCHEMAS.azm).default([]),
    nextPageToken: z.string().optional(),
  })
  .transform((page) => ({ dataPoints: page.rollupDataPoints, nextPageToken: page.nextPageToken }));

async function readPages(readPage: (pageToken?: string) => Promise<Page>): Promise<DataPoint[]> {
  const points: DataPoint[] = [];
  let pageToken: string | undefined;
  for (let count = 0; count < MOST_PAGES; count++) {
    const page = await readPage(pageToken);
    points.push(...page.dataPoints);
    pageToken = page.nextPageToken;
    if (!pageToken) return points;
  }
  throw new GoogleError('unavailable');
}

/** Reconciling gives one point a date, even for someone who wears two trackers. */
function readDailyPoints(
  session: Session,
  kind: keyof typeof DAILY_TYPES,
  { from, to }: DateRange,
): Promise<DataPoint[]> {
  const type = DAILY_TYPES[kind];
  const dateField = `${snakeCase(type)}.date`;
  const filter = `${dateField} >= "${from}" AND ${dateField} < "${addDays(to, 1)}"`;
  const pageSchema = z.object({
    dataPoints: z.array(DATA_POINT_SCHEMAS[kind]).default([]),
    nextPageToken: z.string().optional(),
  });
  return readPages((pageToken) => {
    const query = new URLSearchParams({ filter, dataSourceFamily: WEARABLES_ONLY });
    if (pageToken) query.set('pageToken', pageToken);
    return session.ask(`/dataTypes/${type}/dataPoints:reconcile?${query}`, pageSchema);
  });
}

async function readZoneMinutes(session: Session, { from, to }: DateRange): Promise<DataPoint[]> {
  const dayAfter = toDayNumber(to) + 1;
  const points: DataPoint[] = [];
  for (const startDay of range(toDayNumber(from), dayAfter, LONGEST_ROLL_UP_DAYS)) {
    const endDay = Math.min(startDay + LONGEST_ROLL_UP_DAYS, dayAfter);
    const start = { date: toGoogleDate(fromDayNumber(startDay)) };
    const end = { date: toGoogleDate(fromDayNumber(endDay)) };
    // The window's size is documented as optional, but a request without it has been refused.
    const body = { range: { start, end }, windowSizeDays: 1, dataSourceFamily: WEARABLES_ONLY };
    const readPage = (pageToken?: string): Promise<Page> =>
      session.ask(ZONE_MINUTES_PATH, rollUpPageSchema, { ...body, pageToken });
    points.push(...(await readPages(readPage)));
  }
  return points;
}

export function readDataPoints(
  session: Session,
  kind: GoogleKind,
  dates: DateRange,
): Promise<DataPoint[]> {
  return kind === 'azm' ? readZoneMinutes(session, dates) : readDailyPoints(session, kind, dates);
}

/** Rejects for an account that has no health profile, which signing in does not reveal. */
export async function readHealthUserId(session: Session): Promise<string> {
  return (await session.ask('/identity', identitySchema)).healthUserId;
}
