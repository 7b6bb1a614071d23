import { chooseNight } from '../../../src/domain/sleep/night';
import { findSleeps } from '../../../src/domain/sleep/sleeps';
import { PHONE, RING, sleepSample } from '../../support/health';
import { HOME_ZONE, TODAY } from '../../support/services';

function sleepOn(samples, { date = TODAY, phoneZone = HOME_ZONE } = {}) {
  const sleeps = findSleeps(samples, [{ fromMs: 0, zone: phoneZone }]);
  return chooseNight(sleeps.filter((sleep) => sleep.date === date));
}

const nightOf = (...samples) => sleepOn(samples).night;
const asleep = (from, to, options = {}) => sleepSample('asleep', from, to, options);

test('two sources that both record 00:00–06:00 give 360 minutes', () => {
  const night = nightOf(asleep('00:00', '06:00'), asleep('00:00', '06:00', { source: RING }));
  expect(night.asleepMin).toBe(360);
});

test('REM inside core sleep is counted once', () => {
  const night = nightOf(
    sleepSample('light', '01:00', '04:00'),
    sleepSample('rem', '02:00', '02:30'),
  );
  expect(night.asleepMin).toBe(180);
  expect(night.stages.map(({ stage }) => stage)).toEqual(['light', 'rem', 'light']);
});

test('a source that rewrites a growing night gives its longest version', () => {
  const versions = ['01:00', '04:00', '06:00'].map((to) => asleep('23:00', to));
  expect(nightOf(...versions).asleepMin).toBe(420);
});

test('a broken night is one sleep, and an afternoon sleep is a nap', () => {
  const samples = [asleep('23:00', '02:00'), asleep('03:30', '07:00'), asleep('14:00', '14:30')];
  expect(sleepOn(samples)).toMatchObject({
    night: { asleepMin: 390, inBedMin: 480 },
    naps: [{ asleepMin: 30, onsetMinuteOfDay: 14 * 60 }],
  });
});

test.each([
  ['03:00', 360],
  ['03:01', 239],
])('stretches up to 120 minutes apart are one sleep: 01:00 to %s', (resumedAt, asleepMin) => {
  expect(nightOf(asleep('23:00', '01:00'), asleep(resumedAt, '07:00')).asleepMin).toBe(asleepMin);
});

test.each([
  ['09:59', '11:00', 0],
  ['10:00', '12:59', 1],
  ['10:00', '13:00', 0],
  [`${TODAY}T19:59Z`, `${TODAY}T21:00Z`, 1],
  [`${TODAY}T20:00Z`, `${TODAY}T21:00Z`, 0],
])('a nap is under 3 hours and starts from 10:00 to 19:59: %s to %s', (from, to, napCount) => {
  expect(sleepOn([asleep(from, to)]).naps).toHaveLength(napCount);
});

test('a nap that two sources record is listed once', () => {
  const samples = [asleep('14:00', '14:30'), asleep('14:05', '14:45', { source: RING })];
  expect(sleepOn(samples).naps).toMatchObject([{ asleepMin: 40 }]);
});

test('a watch whose stages stop at 01:00 loses to a ring’s whole night', () => {
  const ring = asleep('23:00', '07:00', { source: RING });
  const night = nightOf(sleepSample('deep', '23:00', '01:00'), ring);
  expect(night).toMatchObject({ asleepMin: 480, source: RING });
});

test('a sleep with stages wins if it has 75% of the longest', () => {
  const ring = asleep('23:00', '07:00', { source: RING });
  expect(nightOf(sleepSample('light', '23:00', '05:00'), ring).asleepMin).toBe(360);
});

test('time in bed is widened by its own source alone', () => {
  const night = nightOf(
    asleep('23:00', '07:00'),
    sleepSample('in_bed', '22:30', '06:00'),
    sleepSample('awake', '07:00', '07:10'),
    sleepSample('in_bed', '21:00', '09:00', { source: PHONE }),
  );
  expect(night.inBedMin).toBe(520);
});

test.each([
  ['does not end after it starts', asleep('07:00', '06:00')],
  ['lasts over 16 hours', asleep('2027-01-06T14:59Z', '07:00')],
])('a sample that %s is dropped', (_fault, sample) => {
  expect(nightOf(sample)).toBeNull();
});

test('the night on which New York’s clocks go back has 540 minutes, dated 1 November', () => {
  const samples = [asleep('2026-10-31T23:00-04:00', '2026-11-01T07:00-05:00')];
  const { night } = sleepOn(samples, { date: '2026-11-01', phoneZone: 'America/New_York' });
  expect(night).toMatchObject({
    asleepMin: 540,
    onsetMinuteOfDay: 23 * 60,
    wakeMinuteOfDay: 7 * 60,
  });
});

test('a sample’s own zone comes before the phone’s', () => {
  const inTokyo = asleep('2027-01-06T23:00+09:00', '2027-01-07T07:00+09:00', {
    zone: 'Asia/Tokyo',
  });
  expect(nightOf(inTokyo).wakeMinuteOfDay).toBe(7 * 60);
});

test('an unknown zone name means the phone’s zone', () => {
  expect(nightOf(asleep('23:00', '07:00', { zone: 'Mars/Olympus' })).wakeMinuteOfDay).toBe(7 * 60);
});
