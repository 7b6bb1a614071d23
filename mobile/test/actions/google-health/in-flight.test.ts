import { deleteLocalData } from '../../../src/actions/data/delete-local-data';
import { disconnectGoogleHealth } from '../../../src/actions/google-health/disconnect-google-health';
import { syncGoogleHealth } from '../../../src/actions/google-health/sync-google-health';
import { clearHealthCache } from '../../../src/actions/health/clear-health-cache';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import { readSecondServiceStates } from '../../../src/storage/cache/second-service-reads';
import { holdReplies, ordinaryTrackerDays, storedValues } from '../../support/google';
import { connectedAppOverHttp } from '../../support/google-server';
import { night, scoresOn, syncAll } from '../../support/health';
import { TODAY } from '../../support/services';

/** Runs the work while a sync, which has just renewed its tokens, waits for Google's values. */
async function duringSync({ services, google }, work) {
  services.clock.advance(2 * MS_PER_HOUR);
  const hold = holdReplies(google, '/dataTypes/');
  const syncing = syncGoogleHealth(services);
  await hold.arrived;
  const result = await work(services);
  hold.release();
  await syncing;
  return result;
}

describe.each([
  ['disconnecting', disconnectGoogleHealth],
  ['deleting all local data', deleteLocalData],
])('after %s, a sync in flight', (_name, end) => {
  test('writes nothing to the cache', async () => {
    const app = await connectedAppOverHttp();
    await clearHealthCache(app.services);

    await duringSync(app, end);

    expect(await storedValues(app.services)).toEqual([]);
    expect(await readSecondServiceStates(app.services.cache)).toEqual([]);
  });

  test('writes no tokens', async () => {
    const app = await connectedAppOverHttp();

    await duringSync(app, end);

    expect(await app.services.secrets.read('googleTokens')).toBeNull();
  });
});

test('a cache that is emptied during a sync still gets the whole history', async () => {
  const app = await connectedAppOverHttp({ days: ordinaryTrackerDays(100) });
  await duringSync(app, clearHealthCache);

  await syncGoogleHealth(app.services);

  expect(await storedValues(app.services)).toHaveLength(4 * 100);
});

test('the health store is read and scored while Google keeps the app waiting', async () => {
  const app = await connectedAppOverHttp({ samples: [] });
  app.services.healthStore.add(night(TODAY));

  const scores = await duringSync(app, async (services) => {
    await syncAll(services);
    return scoresOn(services);
  });

  expect(scores.sleep.value).toBe(100);
});
