import { once } from 'es-toolkit';

import { createAthlete } from '../../../dev/athlete/athlete';
import { createStandInClock } from '../../../dev/stand-ins/clock';
import { createStandInHealthStore } from '../../../dev/stand-ins/health-store';
import { clearHealthCache } from '../../../src/actions/health/clear-health-cache';
import { syncHistory } from '../../../src/actions/health/sync-history';
import { syncRecent } from '../../../src/actions/health/sync-recent';
import { addDays, toDayNumber } from '../../../src/domain/calendar';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { readSyncProgress, readSyncStates } from '../../../src/storage/cache/sync-states';
import { allScoreValues, heartRate, ordinaryNights, scoresOn } from '../../support/health';
import { HOME_ZONE, NOW, onboardedApp, restartApp, TODAY } from '../../support/services';

const NIGHT_COUNT = 90;

const progressOf = (services) => readSyncProgress(services.cache, TODAY);

async function appWithUnreadHistory(storeOptions = { samples: ordinaryNights(NIGHT_COUNT) }) {
  const services = await onboardedApp({ healthStore: createStandInHealthStore(storeOptions) });
  await syncRecent(services);
  services.healthStore.requests.length = 0;
  return services;
}

test('today’s scores are already right before the history is read', async () => {
  const athlete = createAthlete({ seed: 1, days: 80, clock: createStandInClock(NOW, HOME_ZONE) });
  const services = await appWithUnreadHistory({ athlete });
  const atFirst = await scoresOn(services);
  await syncHistory(services);
  expect(atFirst.recovery.inputCount).toBe(4);
  expect(await scoresOn(services)).toEqual(atFirst);
});

test('progress rises with each step, and ends with the whole history scored', async () => {
  const services = await appWithUnreadHistory();
  const shares = [];
  services.clock.pause = async () =>
    shares.push((await progressOf(services)).history?.shareDone ?? 1);
  await syncHistory(services);

  expect(new Set(shares).size).toBeGreaterThan(2);
  expect(shares).toEqual([...shares].sort());
  expect(await progressOf(services)).toEqual({ hasSeenSamples: true, history: null });
  expect(await allScoreValues(services)).toHaveLength(NIGHT_COUNT);
});

test('three months of trends are scored while older history is still being read', async () => {
  const services = await appWithUnreadHistory({ samples: ordinaryNights(200) });
  let whileReading;
  services.clock.pause = async () => {
    if ((await progressOf(services)).history) {
      whileReading = await scoresOn(services, addDays(TODAY, -90));
    }
  };
  await syncHistory(services);
  expect(whileReading.recovery.value).toBe(50);
});

test('a sample from a device whose clock was never set is not read', async () => {
  const services = await appWithUnreadHistory({
    samples: [...heartRate(80, '1970-01-01T12:00Z', 1), ...heartRate(80, '09:00', 1)],
  });
  expect(await readSyncStates(services.cache)).toMatchObject([
    { earliestDay: toDayNumber('2002-01-01') },
  ]);
});

test('a sync that was stopped resumes where it was after a restart', async () => {
  const services = await appWithUnreadHistory();
  services.clock.pause = once(async () => services.healthStore.setLocked(true));
  expect(await syncHistory(services)).toBe('postponed');
  const { readBackTo } = (await progressOf(services)).history;

  services.healthStore.setLocked(false);
  const spans = [];
  const { readSamples } = services.healthStore;
  services.healthStore.readSamples = (type, span) => {
    spans.push(span);
    return readSamples(type, span);
  };
  const restarted = await restartApp(services);
  await syncHistory(restarted);
  expect(spans[0].endMs).toBe(Date.parse(readBackTo));
  expect(await allScoreValues(restarted)).toHaveLength(NIGHT_COUNT);
});

test('a refresh gets in between two steps', async () => {
  const services = await appWithUnreadHistory();
  await Promise.all([syncHistory(services), syncRecent(services)]);
  // Only the refresh asks about weight, which has no history here.
  const { requests } = services.healthStore;
  expect(requests.slice(requests.indexOf('weight'))).toContain('sleep');
});

test('two calls at once read nothing twice', async () => {
  const [alone, together] = [await appWithUnreadHistory(), await appWithUnreadHistory()];
  await syncHistory(alone);
  await Promise.all([syncHistory(together), syncHistory(together)]);
  expect(together.healthStore.requests).toEqual(alone.healthStore.requests);
});

test('a type whose access is withdrawn holds up neither the others nor the progress', async () => {
  const services = await appWithUnreadHistory();
  services.healthStore.refuseAccess(['hrv_sdnn']);
  await syncHistory(services);
  expect(await allScoreValues(services)).toHaveLength(NIGHT_COUNT);
  expect((await progressOf(services)).history).toBeNull();
});

test('its history arrives once access is given back', async () => {
  const services = await appWithUnreadHistory();
  services.healthStore.refuseAccess();
  await syncHistory(services);
  services.healthStore.grantAccess();
  await syncRecent(services);
  await syncHistory(services);
  expect(await allScoreValues(services)).toHaveLength(NIGHT_COUNT);
});

test.each([
  ['history', syncHistory],
  ['recent days', syncRecent],
])(
  'a sync of %s that is in flight writes nothing after all data is deleted',
  async (_name, sync) => {
    const services = await appWithUnreadHistory();
    services.healthStore.expireTokens();
    const deleteAll = once(() => {
      services.settings.setState(DEFAULT_SETTINGS);
      return clearHealthCache(services);
    });
    services.clock.pause = async () => void deleteAll();

    await sync(services);
    await deleteAll();
    expect(await allScoreValues(services)).toEqual([]);
    expect(await services.cache.selectFrom('sampleDays').selectAll().execute()).toEqual([]);
    expect((await progressOf(services)).hasSeenSamples).toBe(false);
  },
);
