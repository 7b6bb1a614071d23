import { addDays } from '../../../src/domain/calendar';
import {
  night,
  ordinaryNights,
  PHONE,
  scoresFrom,
  sleepSample,
  YESTERDAY,
} from '../../support/health';
import { TODAY } from '../../support/services';

const factorOf = (score, name) => score.factors.find((factor) => factor.name === name);

test('only 03:00–04:30 is a 90 minute night with a low score, not missing data', async () => {
  const { sleep } = await scoresFrom([
    ...ordinaryNights(5, { lastDate: YESTERDAY }),
    sleepSample('asleep', '03:00', '04:30'),
  ]);
  expect(sleep).toMatchObject({ status: 'ready', value: 39, night: { asleepMin: 90 } });
});

test('stages that span 480 minutes with 30 awake have an efficiency of 450/480', async () => {
  const { sleep } = await scoresFrom([
    sleepSample('light', '23:00', '07:00'),
    sleepSample('awake', '03:00', '03:30'),
  ]);
  expect(factorOf(sleep, 'efficiency')).toMatchObject({ raw: 450 / 480, deltaPoints: 28 });
});

test('the phone’s in-bed sample alone is no sleep: never zero, never an older night', async () => {
  const { sleep } = await scoresFrom([
    ...night(YESTERDAY),
    sleepSample('in_bed', '23:00', '07:00', { source: PHONE }),
  ]);
  expect(sleep).toMatchObject({ status: 'missing_data', value: null, reason: 'no_sleep' });
});

test('a nap is listed and not scored', async () => {
  const { sleep } = await scoresFrom([sleepSample('asleep', '10:30', '11:00')]);
  expect(sleep).toMatchObject({ status: 'missing_data', naps: [{ asleepMin: 30 }] });
});

test('duration is measured against the user’s own need', async () => {
  const { sleep } = await scoresFrom(night(TODAY), { settings: { sleepNeedMin: 600 } });
  expect(factorOf(sleep, 'duration')).toMatchObject({
    baseline: 600,
    deltaPoints: 40,
    maxPoints: 50,
  });
});

test('sleeping longer than the need earns no more', async () => {
  const { sleep } = await scoresFrom(night(TODAY, { to: '10:00' }));
  expect(factorOf(sleep, 'duration').deltaPoints).toBe(50);
});

test('with no earlier night, consistency is full', async () => {
  const { sleep } = await scoresFrom(night(TODAY, { from: '03:00' }));
  expect(factorOf(sleep, 'consistency')).toMatchObject({ baseline: null, deltaPoints: 20 });
});

test('seven onsets at 23:50, seven at 00:10 and tonight at 00:00 are fully consistent', async () => {
  const { sleep } = await scoresFrom([
    ...ordinaryNights(7, { lastDate: addDays(TODAY, -8), from: '23:50' }),
    ...ordinaryNights(7, { lastDate: YESTERDAY, from: '00:10' }),
    ...night(TODAY, { from: '00:00' }),
  ]);
  expect(factorOf(sleep, 'consistency')).toMatchObject({ baseline: 0, deltaPoints: 20 });
});

test.each([
  [14, 10],
  [15, 20],
])('an onset an hour later than %d days ago earns %d for consistency', async (daysAgo, points) => {
  const earlier = night(addDays(TODAY, -daysAgo), { from: '22:00' });
  const { sleep } = await scoresFrom([...earlier, ...night(TODAY)]);
  expect(factorOf(sleep, 'consistency').deltaPoints).toBe(points);
});
