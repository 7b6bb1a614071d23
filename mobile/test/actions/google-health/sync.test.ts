import { syncGoogleHealth } from '../../../src/actions/google-health/sync-google-health';
import { clearHealthCache } from '../../../src/actions/health/clear-health-cache';
import { refresh } from '../../../src/actions/refresh';
import { addDays, datesIn, daysEndingOn } from '../../../src/domain/calendar';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/durations';
import {
  ordinaryTrackerDays,
  requestsTo,
  storedValues,
  trackerDay,
  valuesOn,
} from '../../support/google';
import { connectedAppOverHttp } from '../../support/google-server';
import { scoresOn, YESTERDAY } from '../../support/health';
import { TODAY } from '../../support/services';

async function topicsOfSync(services) {
  const announced = [];
  services.changes.subscribe((topics) => announced.push(...topics));
  await syncGoogleHealth(services);
  return announced;
}

test('a later refresh makes one request a type', async () => {
  const { services } = await connectedAppOverHttp({ days: ordinaryTrackerDays(1500) });

  await refresh(services);

  expect(services.network.requests).toHaveLength(4);
});

test('a token past its time is renewed first, and costs no refused request', async () => {
  const { services } = await connectedAppOverHttp();
  services.clock.advance(2 * MS_PER_HOUR);

  await syncGoogleHealth(services);

  expect(requestsTo(services, '/token')).toHaveLength(1);
  expect(requestsTo(services, '/dataTypes/')).toHaveLength(4);
});

test('a renewed token is kept for the next sync', async () => {
  const { services } = await connectedAppOverHttp();
  services.clock.advance(2 * MS_PER_HOUR);

  await syncGoogleHealth(services);
  await syncGoogleHealth(services);

  expect(requestsTo(services, '/token')).toHaveLength(1);
});

test('unchanged values cause no scoring', async () => {
  const { services } = await connectedAppOverHttp();

  expect(await topicsOfSync(services)).toEqual(['googleHealth']);
});

test('more zone minutes are stored with no scoring', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.account.days.at(-1).zoneMinutes = { fatBurn: 75 };

  expect(await topicsOfSync(services)).toEqual(['googleHealth']);
  expect((await valuesOn(services)).azm).toBe(75);
});

test('a corrected HRV is scored again', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.account.days.at(-1).hrvMs = 38;

  await refresh(services);

  expect((await scoresOn(services)).recovery.value).toBe(38);
});

test('a day that is uploaded three weeks late arrives', async () => {
  const { services, google } = await connectedAppOverHttp();
  const lateDate = addDays(TODAY, -21);
  google.account.days.push(trackerDay(lateDate));

  await syncGoogleHealth(services);

  expect((await valuesOn(services, lateDate)).hrv_rmssd).toBe(40);
});

test('a day that was deleted at Google is removed', async () => {
  const { services, google } = await connectedAppOverHttp();
  google.account.days = google.account.days.filter(({ date }) => date !== YESTERDAY);

  await syncGoogleHealth(services);

  expect(await valuesOn(services, YESTERDAY)).toEqual({});
});

test('half a year without opening the app leaves no gap', async () => {
  const { services, google } = await connectedAppOverHttp();
  const laterDates = datesIn(daysEndingOn(addDays(TODAY, 180), 180));
  google.account.days.push(...laterDates.map((date) => trackerDay(date)));
  services.clock.advance(180 * MS_PER_DAY);

  await syncGoogleHealth(services);

  expect(await storedValues(services)).toHaveLength(4 * 200);
});

test('the history is read again when the cache was lost', async () => {
  const { services } = await connectedAppOverHttp({ days: ordinaryTrackerDays(200) });
  await clearHealthCache(services);

  await syncGoogleHealth(services);

  expect(await storedValues(services)).toHaveLength(4 * 200);
});
