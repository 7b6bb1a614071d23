import { compact, orderBy } from 'es-toolkit';
import { z } from 'zod';

import { daysBetween, type LocalDate } from '../../../src/domain/calendar';
import { fromGoogleDate } from '../../../src/domain/google-health/data-points';
import type { GoogleAccount, TrackerDay } from './account';
import { DAILY_TYPES, SCOPES, zoneMinutesPointOf } from './data-types';

const DEFAULT_PAGE_SIZE = 1440;
const LONGEST_ROLL_UP_DAYS = 90;
const WEARABLES = 'users/me/dataSourceFamilies/google-wearables';

const IDENTITY_ROUTE = 'GET /v4/users/me/identity';
const ROLL_UP_ROUTE = 'POST /v4/users/me/dataTypes/active-zone-minutes/dataPoints:dailyRollUp';
const RECONCILE_ROUTE = /^GET \/v4\/users\/me\/dataTypes\/([a-z-]+)\/dataPoints:reconcile$/;

const civilDate = z
  .strictObject({ date: z.strictObject({ year: z.int(), month: z.int(), day: z.int() }) })
  .transform(({ date }) => fromGoogleDate(date));
const commonFields = { dataSourceFamily: z.literal(WEARABLES), pageToken: z.string().optional() };
const reconcileSchema = z.strictObject({ ...commonFields, filter: z.string() });
const rollUpSchema = z.strictObject({
  ...commonFields,
  windowSizeDays: z.literal(1),
  range: z
    .strictObject({ start: civilDate, end: civilDate })
    .refine(({ start, end }) => start < end && daysBetween(start, end) <= LONGEST_ROLL_UP_DAYS),
});

export interface HealthRequest {
  /** The method and the path. */
  route: string;
  /** The query of a GET, or the JSON body of a POST. */
  fields: unknown;
  /** Null without a good token. */
  scopes: string[] | null;
}

export function errorReply(code: number, status: string, reason?: string): Response {
  const details = reason && [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
  return Response.json({ error: { code, message: status, status, details } }, { status: code });
}

function newestFirst(account: GoogleAccount, start: LocalDate, end: LocalDate): TrackerDay[] {
  const inRange = account.days.filter(({ date }) => date >= start && date < end);
  return orderBy(inRange, ['date'], ['desc']);
}

/** Google may give fewer points a page than its limit, so a test can choose a smaller size. */
export function createHealthServer(
  account: GoogleAccount,
  pageSize = DEFAULT_PAGE_SIZE,
): (request: HealthRequest) => Response {
  function pageReply(listName: string, points: object[], pageToken = '0'): Response {
    if (points.length === 0) return Response.json({});
    const end = Number(pageToken) + pageSize;
    const nextPageToken = end < points.length ? String(end) : undefined;
    return Response.json({ [listName]: points.slice(Number(pageToken), end), nextPageToken });
  }

  function reconcile(typeName: string, fields: unknown): Response {
    const type = DAILY_TYPES[typeName];
    const query = reconcileSchema.safeParse(fields).data;
    if (!type || !query) return errorReply(400, 'INVALID_ARGUMENT');

    const pattern = `^${type.filterField} >= "([\\d-]{10})" AND ${type.filterField} < "([\\d-]{10})"$`;
    const [, start, end] = query.filter.match(pattern) ?? [];
    if (!start || !end) return errorReply(400, 'INVALID_ARGUMENT', 'INVALID_DATA_POINT_FILTER');

    const points = compact(newestFirst(account, start, end).map(type.pointOf));
    return pageReply('dataPoints', points, query.pageToken);
  }

  function rollUp(fields: unknown): Response {
    const body = rollUpSchema.safeParse(fields).data;
    if (!body) return errorReply(400, 'INVALID_ARGUMENT');
    const points = newestFirst(account, body.range.start, body.range.end).map(zoneMinutesPointOf);
    return pageReply('rollupDataPoints', points, body.pageToken);
  }

  return ({ route, fields, scopes }) => {
    const { healthUserId } = account;
    if (!scopes) return errorReply(401, 'UNAUTHENTICATED');
    if (!healthUserId) return errorReply(400, 'FAILED_PRECONDITION', 'ACCOUNT_NOT_LINKED');

    const forbidden = errorReply(403, 'PERMISSION_DENIED', 'MISSING_OAUTH_SCOPE');
    const [, typeName] = route.match(RECONCILE_ROUTE) ?? [];
    if (typeName) return scopes.includes(SCOPES.metrics) ? reconcile(typeName, fields) : forbidden;
    if (route === ROLL_UP_ROUTE) {
      return scopes.includes(SCOPES.activity) ? rollUp(fields) : forbidden;
    }
    if (route !== IDENTITY_ROUTE) return errorReply(404, 'NOT_FOUND');
    const identity = { name: 'users/me/identity', healthUserId };
    return scopes.length > 0 ? Response.json(identity) : forbidden;
  };
}
