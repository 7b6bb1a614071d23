import { allowedHealthConnect } from '../../support/fake-health-connect';
import { heartRate, instantOf, reading, RING, sleepSample } from '../../support/health';
import { toRecord } from '../../support/health-connect-records';
import { findSleeps } from '../../../src/domain/sleep/sleeps';

const MORNING = { startMs: instantOf('00:00'), endMs: instantOf('12:00') };
const ALL_DAYS = { startMs: instantOf('2026-01-01T00:00Z'), endMs: MORNING.endMs };

const timeOf = (time) => new Date(instantOf(time)).toISOString();
const stage = (number, from, to) => ({
  stage: number,
  startTime: timeOf(from),
  endTime: timeOf(to),
});
const nightWith = (stages) => ({ ...toRecord(sleepSample('asleep', '23:00', '07:00')), stages });

async function samplesOf(type, record, span = MORNING) {
  const store = await allowedHealthConnect();
  store.write(record);
  return store.readSamples(type, span);
}

async function sleepOf(session) {
  const samples = await samplesOf('sleep', session, ALL_DAYS);
  return findSleeps(samples, [{ fromMs: 0, zone: 'Europe/London' }])[0];
}

test.each([
  [0, 'asleep'],
  [3, 'awake'],
  [7, 'awake'],
])('stage %i counts as %s', async (number, expected) => {
  const samples = await samplesOf('sleep', nightWith([stage(number, '01:00', '02:00')]));
  expect(samples).toMatchObject([{ stage: expected }]);
});

test('a sleep stage that the app does not know is left out', async () => {
  expect(await samplesOf('sleep', nightWith([stage(9, '01:00', '02:00')]))).toEqual([]);
});

test('a session is the time in bed around its stages', async () => {
  const sleep = await sleepOf(nightWith([stage(4, '23:30', '07:00')]));
  expect(sleep).toMatchObject({ asleepMin: 450, inBedMin: 480 });
});

test('a session without stages is all sleep', async () => {
  expect(await sleepOf(nightWith([]))).toMatchObject({ asleepMin: 480, inBedMin: 480 });
});

test('a session that marks only the time awake is sleep for the rest', async () => {
  const sleep = await sleepOf(nightWith([stage(1, '03:00', '03:30')]));
  expect(sleep).toMatchObject({ asleepMin: 450, inBedMin: 480 });
});

test('on the night that the clocks go back, onset and waking keep their own clock times', async () => {
  const from = '2026-10-31T23:00-04:00';
  const to = '2026-11-01T07:00-05:00';
  const session = toRecord(sleepSample('asleep', from, to, { zone: 'America/New_York' }));
  expect(await sleepOf(session)).toMatchObject({
    date: '2026-11-01',
    asleepMin: 540,
    onsetMinuteOfDay: 23 * 60,
    wakeMinuteOfDay: 7 * 60,
  });
});

test.each(['+05:30', '+00:00', null])('a reading keeps the offset %s', async (zone) => {
  const weight = reading('weight', 80, '07:00', { zone });
  expect(await samplesOf('weight', toRecord(weight))).toMatchObject([{ zone }]);
});

test.each([
  ['spo2', 97],
  ['skin_temp_delta', -0.4],
])('%s comes in the app’s unit', async (type, value) => {
  const record = toRecord(reading(type, value, '03:00', { source: RING }));
  expect(await samplesOf(type, record)).toMatchObject([{ value, source: { id: RING.id } }]);
});

test.each([
  ['a known app', { dataOrigin: 'com.fitbit.FitbitMobile', device: null }, 'Fitbit'],
  ['another app', { dataOrigin: 'com.example.ring', device: { manufacturer: 'Acme' } }, 'Acme'],
  ['an app with no device', { dataOrigin: 'com.example.ring', device: null }, 'com.example.ring'],
])('%s is named as well as it can be', async (_case, metadata, name) => {
  const record = { ...toRecord(reading('weight', 80, '07:00')), metadata };
  expect(await samplesOf('weight', record)).toMatchObject([{ source: { name } }]);
});

test('a heart-rate record that straddles midnight gives each day its own readings', async () => {
  const record = {
    recordType: 'HeartRate',
    startTime: timeOf('23:30'),
    endTime: timeOf('00:30'),
    samples: [
      { time: timeOf('23:45'), beatsPerMinute: 61 },
      { time: timeOf('00:15'), beatsPerMinute: 58 },
    ],
  };
  const evening = { startMs: instantOf('20:00'), endMs: instantOf('00:00') };
  expect(await samplesOf('heart_rate', record, evening)).toEqual(heartRate(61, '23:45', 1));
  expect(await samplesOf('heart_rate', record, MORNING)).toEqual(heartRate(58, '00:15', 1));
});

test.each([2000, 2400])(
  'all %i records of a read that fills several pages arrive',
  async (count) => {
    const store = await allowedHealthConnect();
    store.add(heartRate(120, '06:00', count / 10, { everySeconds: 6 }));
    expect(await store.readSamples('heart_rate', MORNING)).toHaveLength(count);
  },
);

test('a workout is saved as strength training, under the log’s id and version', async () => {
  const store = await allowedHealthConnect();
  const recordId = await store.saveWorkout({ id: 'push', ...MORNING, version: 3 });
  expect(store.workouts.get(recordId)).toMatchObject({
    exerciseType: 70,
    startTime: timeOf('00:00'),
    endTime: timeOf('12:00'),
    metadata: { clientRecordId: 'push', clientRecordVersion: 3 },
  });
});
