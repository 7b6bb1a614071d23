import { SCOPES } from '../../../dev/stand-ins/google/data-types';
import { errorReply } from '../../../dev/stand-ins/google/health-server';
import { REQUEST_TIMEOUT_MS } from '../../../src/actions/fetch-json';
import { syncGoogleHealth } from '../../../src/actions/google-health/sync-google-health';
import {
  connect,
  holdReplies,
  intercept,
  ordinaryTrackerDays,
  problemOf,
  requestsTo,
  storedValues,
  valuesOn,
} from '../../support/google';
import { connectedAppOverHttp, fitbitAppOverHttp } from '../../support/google-server';

async function syncUntilTimeout({ services, google }) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const hold = holdReplies(google, '/dataTypes/');
  const syncing = syncGoogleHealth(services);
  await hold.arrived;
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await syncing;
  hold.release();
  jest.useRealTimers();
}

describe('a 401', () => {
  test('it renews the tokens once for all types, and the read goes on', async () => {
    const { services, google } = await connectedAppOverHttp();
    google.oauth.dropAccessTokens();

    await syncGoogleHealth(services);

    expect(requestsTo(services, '/token')).toHaveLength(1);
    expect(await problemOf(services)).toBeNull();
  });

  test('a refused renewal needs reconnection', async () => {
    const { services, google } = await connectedAppOverHttp();
    google.oauth.revoke();

    await syncGoogleHealth(services);

    expect(await problemOf(services)).toBe('refused');
  });

  test('a second 401 does not renew again', async () => {
    const { services, google } = await connectedAppOverHttp();
    intercept(google, '/dataTypes/', () => errorReply(401, 'UNAUTHENTICATED'));

    await syncGoogleHealth(services);

    expect(requestsTo(services, '/token')).toHaveLength(1);
  });

  test('a fault at the token service is no refusal', async () => {
    const { services, google } = await connectedAppOverHttp();
    google.oauth.dropAccessTokens();
    intercept(google, '/token', () => Response.json({ error: 'server_error' }, { status: 503 }));

    await syncGoogleHealth(services);

    expect(await problemOf(services)).toBe('unavailable');
  });
});

test('a timeout needs reconnection', async () => {
  const app = await connectedAppOverHttp();

  await syncUntilTimeout(app);

  expect(await problemOf(app.services)).toBe('timed_out');
});

test('a later success clears a timeout', async () => {
  const app = await connectedAppOverHttp();
  await syncUntilTimeout(app);

  await syncGoogleHealth(app.services);

  expect(await problemOf(app.services)).toBeNull();
});

test('being offline does not hide a refusal', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.oauth.revoke();
  await syncGoogleHealth(services);
  services.network.goOffline();

  await syncGoogleHealth(services);

  expect(await problemOf(services)).toBe('refused');
});

test.each([429, 500, 503, 504])('a %i is tried again after a pause', async (code) => {
  const { services, google } = await connectedAppOverHttp();
  const startMs = services.clock.nowMs();
  const stop = intercept(google, 'oxygen', () => {
    stop();
    return errorReply(code, 'UNAVAILABLE');
  });

  await syncGoogleHealth(services);

  expect(services.clock.nowMs() - startMs).toBeGreaterThanOrEqual(500);
  expect(await problemOf(services)).toBeNull();
});

test.each([
  ['throttling', 3, () => errorReply(429, 'RESOURCE_EXHAUSTED')],
  ['a bad filter', 1, () => errorReply(400, 'INVALID_ARGUMENT', 'INVALID_DATA_POINT_FILTER')],
])('%s ends a type’s read after request %i', async (_name, count, reply) => {
  const { services, google } = await connectedAppOverHttp();
  intercept(google, 'oxygen', reply);

  await syncGoogleHealth(services);

  expect(requestsTo(services, 'oxygen')).toHaveLength(count);
});

test.each([
  ['a 401', 'refused', () => errorReply(401, 'UNAUTHENTICATED')],
  ['a 429', 'unavailable', () => errorReply(429, 'RESOURCE_EXHAUSTED')],
  ['a 503', 'unavailable', () => errorReply(503, 'UNAVAILABLE')],
  ['a 403 with no details', 'not_granted', () => errorReply(403, 'PERMISSION_DENIED')],
  ['no profile', 'no_profile', () => errorReply(400, 'FAILED_PRECONDITION', 'ACCOUNT_NOT_LINKED')],
  ['a proxy’s page', 'unavailable', () => new Response('<html>Welcome</html>')],
  ['a proxy’s 403', 'unavailable', () => new Response('Blocked', { status: 403 })],
  ['endless paging', 'unavailable', () => Response.json({ nextPageToken: 'more' })],
])('%s is noted as %s and loses nothing', async (_name, problem, reply) => {
  const { services, google } = await connectedAppOverHttp();
  intercept(google, '/dataTypes/', reply);

  await syncGoogleHealth(services);

  expect(await problemOf(services)).toBe(problem);
  expect(await storedValues(services)).toHaveLength(4 * 20);
});

test('a scope that was not granted skips its own types only', async () => {
  const { services, google } = await fitbitAppOverHttp();
  google.account.untickedScopes = [SCOPES.activity];

  await connect(services);

  expect(await valuesOn(services)).toEqual({ hrv_rmssd: 42, spo2: 97, skin_temp_delta: 0 });
});

test('a history that fails on a later page is read whole next time', async () => {
  const { services, google } = await fitbitAppOverHttp({
    days: ordinaryTrackerDays(60),
    pageSize: 7,
  });
  const stop = intercept(google, 'pageToken', () => errorReply(503, 'UNAVAILABLE'));
  await connect(services);
  stop();

  await syncGoogleHealth(services);

  expect(await storedValues(services)).toHaveLength(4 * 60);
});
