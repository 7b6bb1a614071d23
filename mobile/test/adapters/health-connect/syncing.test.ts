import { addDays, datesIn, daysEndingOn } from '../../../src/domain/calendar';
import { MS_PER_DAY } from '../../../src/domain/durations';
import { createFakeHealthConnectStore } from '../../support/fake-health-connect';
import {
  allScoreValues,
  heartRate,
  instantOf,
  scoresOn,
  sleepSample,
  syncAll,
  YESTERDAY,
} from '../../support/health';
import { toRecord } from '../../support/health-connect-records';
import { onboardedApp, TODAY } from '../../support/services';

const THIRTY_DAYS_AGO_MS = instantOf('12:00', addDays(TODAY, -30));

const session = (from, to, date) => toRecord(sleepSample('light', from, to, { date }));

/** Each night is one record, with a stage on either side of midnight. */
const nights = (count, lastDate = TODAY) =>
  datesIn(daysEndingOn(lastDate, count)).map((date) => ({
    ...session('23:00', '07:00', date),
    stages: [...session('23:00', '01:00', date).stages, ...session('01:00', '07:00', date).stages],
  }));

async function syncedApp(records, phoneChanges = {}) {
  const healthStore = createFakeHealthConnectStore(phoneChanges);
  const recordIds = records.map((record) => healthStore.write(record));
  const services = await onboardedApp({ healthStore });
  await syncAll(services);
  return { services, recordIds, phone: healthStore.phone, write: healthStore.write };
}

async function sleepScoresAfterSync(services) {
  await syncAll(services);
  return (await allScoreValues(services)).map(({ sleep }) => sleep);
}

const fullScores = (count) => Array(count).fill(100);

describe.each([
  ['is left out', false],
  ['makes a read fail', true],
])('where hidden history %s', (_case, failsOnHiddenHistory) => {
  const withoutHistory = { visibleFromMs: THIRTY_DAYS_AGO_MS, failsOnHiddenHistory };

  test('the last 30 nights arrive without the history permission', async () => {
    const { services } = await syncedApp(nights(70), withoutHistory);
    expect(await sleepScoresAfterSync(services)).toEqual(fullScores(30));
  });

  test('granting it later brings every night', async () => {
    const { services, phone } = await syncedApp(nights(70), withoutHistory);
    phone.visibleFromMs = 0;
    expect(await sleepScoresAfterSync(services)).toEqual(fullScores(70));
  });

  test('before Android 14, they come with the next new night', async () => {
    const older = { ...withoutHistory, isBeforeAndroid14: true };
    const { services, phone, write } = await syncedApp(nights(69, YESTERDAY), older);
    phone.visibleFromMs = 0;
    write(session('23:00', '07:00', TODAY));
    expect(await sleepScoresAfterSync(services)).toEqual(fullScores(70));
  });

  test('withdrawing it loses no night, not even the one at the edge', async () => {
    const { services, phone } = await syncedApp(nights(70));
    Object.assign(phone, withoutHistory);
    expect(await sleepScoresAfterSync(services)).toEqual(fullScores(70));
  });

  test('nor does the next day’s check of old days lose any', async () => {
    const { services, phone } = await syncedApp(nights(70));
    Object.assign(phone, withoutHistory);
    await syncAll(services);
    services.clock.advance(MS_PER_DAY);
    expect(await sleepScoresAfterSync(services)).toEqual(fullScores(70));
  });

  test('withdrawing it loses no heart rate from the day at the edge', async () => {
    const date = addDays(TODAY, -30);
    const day = [...heartRate(150, '09:00', 30, { date }), ...heartRate(70, '15:00', 1, { date })];
    const { services, phone } = await syncedApp(day.map(toRecord));
    const before = await allScoreValues(services);
    Object.assign(phone, withoutHistory);
    await syncAll(services);
    expect(await allScoreValues(services)).toEqual(before);
  });
});

test('one refused type does not hold up the others', async () => {
  const { services } = await syncedApp(nights(3), { refuses: (type) => type === 'HeartRate' });
  expect(await sleepScoresAfterSync(services)).toEqual(fullScores(3));
});

test('what was written while a token expired arrives all the same', async () => {
  const { services, phone, write } = await syncedApp(nights(3, YESTERDAY));
  write(session('23:00', '07:00', TODAY));
  phone.tokenGeneration += 1;
  phone.journal.length = 0;
  expect(await sleepScoresAfterSync(services)).toEqual(fullScores(4));
});

test('an old night whose start is edited to after midnight leaves no earlier copy', async () => {
  const date = addDays(TODAY, -20);
  const records = [session('23:00', '07:00', date), ...nights(1, addDays(date, -20))];
  const { services, write, recordIds } = await syncedApp(records);
  write(session('03:00', '07:00', date), recordIds[0]);
  expect(await sleepScoresAfterSync(services)).toEqual([100, 75]);
});

test('a recent night that is moved to another date leaves none behind', async () => {
  const { services, write, recordIds } = await syncedApp(nights(1, addDays(TODAY, -3)));
  write(session('23:00', '07:00', addDays(TODAY, -20)), recordIds[0]);
  await syncAll(services);
  expect(await allScoreValues(services)).toMatchObject([{ date: addDays(TODAY, -20) }]);
});

test('a late heart-rate record that runs past midnight reaches its second day too', async () => {
  const date = addDays(TODAY, -20);
  const [earlier, evening, morning] = [
    ...heartRate(60, '09:00', 1, { date: addDays(date, -5) }),
    ...heartRate(60, '23:00', 1, { date }),
    ...heartRate(150, '06:00', 1, { date }),
  ].map(toRecord);
  const { services, write } = await syncedApp([earlier]);
  write({ ...morning, startTime: evening.startTime });
  await syncAll(services);
  expect((await scoresOn(services, date)).strain.value).toBe(18);
});
