import { WATCH } from '../../../dev/athlete/sources';
import { datesIn, daysEndingOn } from '../../../src/domain/calendar';
import {
  heartRate,
  night,
  ordinaryNights,
  reading,
  RING,
  scoresFrom,
  YESTERDAY,
} from '../../support/health';
import { TODAY } from '../../support/services';

const eachDay = (samplesOn) => datesIn(daysEndingOn(TODAY, 20)).flatMap(samplesOn);
const WITHOUT_HEART_VITALS = { hrvMs: null, restingBpm: null };

async function factorFrom(samples, name) {
  const { recovery } = await scoresFrom(samples);
  return recovery.factors.find((factor) => factor.name === name);
}

test('a first RMSSD of 80 after 30 nights of SDNN near 45 makes no jump', async () => {
  const samples = [...ordinaryNights(31, { hrvMs: 45 }), reading('hrv_rmssd', 80, '03:00')];
  expect((await scoresFrom(samples)).recovery).toMatchObject({ value: 50, inputCount: 4 });
});

test('RMSSD comes before SDNN once it has a baseline', async () => {
  const rmssd = eachDay((date) => reading('hrv_rmssd', 80, '03:00', { date, source: RING }));
  const factor = await factorFrom([...ordinaryNights(20), ...rmssd], 'hrv');
  expect(factor).toMatchObject({ kind: 'hrv_rmssd', sourceName: 'Ring', baseline: 80 });
});

test('of two sources of one kind, the night’s own comes first', async () => {
  const ofRing = eachDay((date) => reading('hrv_sdnn', 90, '03:00', { date, source: RING }));
  const factor = await factorFrom([...ofRing, ...ordinaryNights(20)], 'hrv');
  expect(factor).toMatchObject({ sourceName: 'Apple Watch', raw: 50 });
});

test('a new wearable does not read as illness: it waits for a baseline of its own', async () => {
  const { recovery } = await scoresFrom([
    ...ordinaryNights(30, { lastDate: YESTERDAY }),
    ...night(TODAY, { source: RING, hrvMs: 30, restingBpm: 62 }),
  ]);
  expect(recovery).toMatchObject({ status: 'missing_data', reason: 'no_baseline' });
});

test('a new Apple Watch carries on the old one’s baseline', async () => {
  const source = { ...WATCH, id: 'new watch', name: 'New watch' };
  const samples = [...ordinaryNights(30, { lastDate: YESTERDAY }), ...night(TODAY, { source })];
  expect(await factorFrom(samples, 'hrv')).toMatchObject({ sourceName: 'New watch', baseline: 50 });
});

test('heart rate during sleep stands in for a missing resting rate', async () => {
  const asleep = eachDay((date) => heartRate(52, '02:00', 10, { date }));
  const samples = [...ordinaryNights(20, WITHOUT_HEART_VITALS), ...asleep];
  const factor = await factorFrom([...samples, ...heartRate(120, '07:00', 30)], 'resting_hr');
  expect(factor).toMatchObject({ kind: 'sleeping_hr', sourceName: null, raw: 52 });
});

test('the sleeping rate needs 10 measured minutes', async () => {
  const asleep = eachDay((date) => heartRate(52, '02:00', 9, { date }));
  const { recovery } = await scoresFrom([...ordinaryNights(20, WITHOUT_HEART_VITALS), ...asleep]);
  expect(recovery.reason).toBe('no_vitals');
});
