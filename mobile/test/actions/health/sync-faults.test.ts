import { createStandInHealthStore } from '../../../dev/stand-ins/health-store';
import { createFaultyDatabases } from '../../support/faulty-databases';
import {
  heartRate,
  instantOf,
  night,
  ordinaryNights,
  reading,
  syncAll,
  YESTERDAY,
} from '../../support/health';
import { onboardedApp, restartApp, TODAY } from '../../support/services';

const CACHE_TABLES = [
  'syncStates',
  'sampleDays',
  'heartRateDays',
  'healthDays',
  'bodyMeans',
  'scores',
  'rescoreRequests',
];

const HISTORY = [
  ...ordinaryNights(50, { lastDate: YESTERDAY, hrvMs: null, breathsPerMinute: null }),
  ...heartRate(140, '09:00', 30, { date: YESTERDAY }),
  reading('weight', 80, '07:30', { date: YESTERDAY }),
];

async function everythingStored({ cache, log }) {
  const stored = { zoneChanges: await log.selectFrom('zoneChanges').selectAll().execute() };
  for (const table of CACHE_TABLES) {
    const rows = await cache.selectFrom(table).selectAll().execute();
    stored[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return stored;
}

function beforeFirstSync(databases) {
  return onboardedApp({ databases, healthStore: createStandInHealthStore({ samples: HISTORY }) });
}

async function beforeRefresh(databases) {
  const services = await beforeFirstSync(databases);
  await syncAll(services);
  services.healthStore.remove(({ startMs }) => startMs === instantOf('08:00', YESTERDAY));
  services.healthStore.add(night(TODAY, { hrvMs: null, breathsPerMinute: null }));
  services.clock.travelTo('Europe/Paris');
  return services;
}

describe.each([
  ['a first sync', beforeFirstSync],
  ['a refresh', beforeRefresh],
])('After a restart, %s has lost and doubled nothing', (_name, prepare) => {
  let expected;

  beforeAll(async () => {
    const services = await prepare(createFaultyDatabases());
    await syncAll(services);
    expected = await everythingStored(services);
  });

  /** Gives false if the sync ended before it reached the fault. */
  async function syncWithFault(services, mend) {
    const hasFailed = await syncAll(services).then(
      () => false,
      () => true,
    );
    mend();
    const restarted = await restartApp(services);
    await syncAll(restarted);
    expect(await everythingStored(restarted)).toEqual(expected);
    return hasFailed;
  }

  test('whichever write fails', async () => {
    let goodWrites = 0;
    for (let hasFailed = true; hasFailed; goodWrites++) {
      const services = await prepare(createFaultyDatabases());
      services.databases.failAfter(goodWrites);
      hasFailed = await syncWithFault(services, services.databases.recover);
    }
    expect(goodWrites).toBeGreaterThan(10);
  });

  test('whichever read of the health store fails', async () => {
    let goodReads = 0;
    for (let hasFailed = true; hasFailed; goodReads++) {
      const services = await prepare(createFaultyDatabases());
      const { healthStore } = services;
      const { readSamples } = healthStore;
      let readsLeft = goodReads;
      healthStore.readSamples = (type, span) =>
        readsLeft-- > 0 ? readSamples(type, span) : Promise.reject(new Error('The query failed.'));
      hasFailed = await syncWithFault(services, () => (healthStore.readSamples = readSamples));
    }
    expect(goodReads).toBeGreaterThan(2);
  });
});
