import { uniq } from 'es-toolkit';

import { syncRecent } from '../../../src/actions/health/sync-recent';
import { addDays } from '../../../src/domain/calendar';
import { MS_PER_DAY } from '../../../src/domain/durations';
import { readSyncStates } from '../../../src/storage/cache/sync-states';
import {
  allScoreValues,
  heartRate,
  night,
  ordinaryNights,
  reading,
  scoresOn,
  syncAll,
  YESTERDAY,
} from '../../support/health';
import { appSyncedThrough, HEALTH_STORES } from '../../support/health-stores';
import { TODAY } from '../../support/services';

const TOMORROW = addDays(TODAY, 1);

// Not every store has SDNN, so these nights leave HRV out.
const nights = (count, lastDate = TODAY) => ordinaryNights(count, { lastDate, hrvMs: null });

describe.each(HEALTH_STORES)('Syncing through %s', (_name, createStore) => {
  const syncedApp = (samples) => appSyncedThrough(createStore, samples);

  test('the same nights give the same scores', async () => {
    const services = await syncedApp([
      ...nights(20, YESTERDAY),
      ...night(TODAY, { to: '05:00', hrvMs: null, restingBpm: 54 }),
      ...heartRate(150, '09:00', 30),
      ...heartRate(70, '09:30', 30),
    ]);
    const today = (await allScoreValues(services)).at(-1);
    expect(today).toEqual({ date: TODAY, sleep: 88, recovery: 38, strain: 45 });
  });

  test('a refresh with nothing new makes at most one request a type', async () => {
    const services = await syncedApp(nights(60));
    const { requests } = services.healthStore;
    requests.length = 0;
    await syncAll(services);
    expect(requests).toEqual(uniq(requests));
  });

  test('the watch deletes and replaces yesterday’s resting rate: yesterday is scored again', async () => {
    const services = await syncedApp(nights(20));
    const better = reading('resting_hr', 55.5, '08:00', { date: YESTERDAY });
    services.healthStore.remove(({ startMs }) => startMs === better.startMs);
    services.healthStore.add([better]);
    await syncRecent(services);
    expect((await scoresOn(services, YESTERDAY)).recovery.value).toBe(44);
  });

  test('the past weeks that a newly connected wearable writes all arrive', async () => {
    const services = await syncedApp(nights(1));
    services.healthStore.add(nights(30, YESTERDAY));
    await syncAll(services);
    expect(await allScoreValues(services)).toHaveLength(31);
  });

  test('a read fails because the phone is locked: scores and anchors stay as they were', async () => {
    const services = await syncedApp(nights(20, YESTERDAY));
    const stored = async () => [
      await allScoreValues(services),
      await readSyncStates(services.cache),
    ];
    const before = await stored();

    services.healthStore.add(nights(1));
    services.healthStore.setLocked(true);
    expect(await syncRecent(services)).toBe('postponed');
    expect(await stored()).toEqual(before);
  });

  test('access is refused at first and granted a week later: the whole history arrives', async () => {
    const services = await syncedApp([]);
    services.healthStore.refuseAccess();
    services.healthStore.add(nights(100));
    await syncAll(services);
    expect(await allScoreValues(services)).toEqual([]);

    services.clock.advance(7 * MS_PER_DAY);
    services.healthStore.grantAccess();
    await syncAll(services);
    expect(await allScoreValues(services)).toHaveLength(100);
  });

  describe('when access is withdrawn', () => {
    let services;

    beforeEach(async () => {
      services = await syncedApp(nights(20));
      services.healthStore.refuseAccess();
      services.clock.advance(MS_PER_DAY);
      services.healthStore.add(nights(1, TOMORROW));
      await syncAll(services);
    });

    test('new days show missing data, and past scores stay', async () => {
      expect((await scoresOn(services, TOMORROW)).recovery.status).toBe('missing_data');
      expect((await scoresOn(services, TODAY)).recovery.value).toBe(50);
    });

    test('the nights that were hidden arrive once it is given back', async () => {
      services.clock.advance(10 * MS_PER_DAY);
      services.healthStore.grantAccess();
      await syncAll(services);
      expect((await scoresOn(services, TOMORROW)).recovery.value).toBe(50);
    });
  });
});
