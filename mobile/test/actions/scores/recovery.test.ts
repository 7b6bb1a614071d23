import { addDays } from '../../../src/domain/calendar';
import { night, ordinaryNights, reading, scoresFrom, YESTERDAY } from '../../support/health';
import { TODAY } from '../../support/services';

async function recoveryAfterUsualMonth(todaysSamples, usual = {}) {
  const month = ordinaryNights(30, { lastDate: YESTERDAY, ...usual });
  return (await scoresFrom([...month, ...todaysSamples])).recovery;
}

test('HRV 2 SD up and the rest at baseline gives 62, with HRV first at +12', async () => {
  const recovery = await recoveryAfterUsualMonth(night(TODAY, { hrvMs: 52 }));
  expect(recovery).toMatchObject({ value: 62, band: 'high', inputCount: 4 });
  expect(recovery.factors[0]).toEqual({
    name: 'hrv',
    kind: 'hrv_sdnn',
    sourceName: 'Apple Watch',
    raw: 52,
    baseline: 50,
    deltaPoints: 12,
  });
});

test('no HRV and a resting rate 1 SD up gives 44, from 3 of 4 inputs', async () => {
  const recovery = await recoveryAfterUsualMonth(night(TODAY, { hrvMs: null, restingBpm: 55.5 }));
  expect(recovery).toMatchObject({ value: 44, inputCount: 3 });
});

test('breathing 2 SD up costs 3 points', async () => {
  expect((await recoveryAfterUsualMonth(night(TODAY, { breathsPerMinute: 14.3 }))).value).toBe(47);
});

test('last night’s Sleep score is compared with the user’s own', async () => {
  const { factors } = await recoveryAfterUsualMonth(night(TODAY, { to: '05:00' }));
  expect(factors[0]).toMatchObject({ name: 'sleep', raw: 88, baseline: 100, deltaPoints: -15 });
});

test('30 identical nights give 50, with no division by zero', async () => {
  expect((await scoresFrom(ordinaryNights(30))).recovery.value).toBe(50);
});

test('the points of a clamped score still add up to it', async () => {
  const recovery = await recoveryAfterUsualMonth(night(TODAY, { hrvMs: 35, restingBpm: 59 }));
  expect(recovery.value).toBe(0);
  expect(recovery.factors.map((factor) => factor.deltaPoints)).toEqual([-37, -13, 0, 0]);
});

test('an HRV reading at 15:00 leaves Recovery unchanged', async () => {
  const afternoons = [YESTERDAY, TODAY].map((date) => reading('hrv_sdnn', 20, '15:00', { date }));
  expect((await recoveryAfterUsualMonth([...night(TODAY), ...afternoons])).value).toBe(50);
});

test.each([
  ['22:29', 50],
  ['22:30', 52],
  ['07:30', 52],
  ['07:31', 50],
])('HRV is the mean in bed, give or take 30 minutes: a reading at %s', async (time, meanMs) => {
  const samples = [...night(TODAY), reading('hrv_sdnn', 54, time)];
  expect((await recoveryAfterUsualMonth(samples)).factors[0].raw).toBe(meanMs);
});

test('a reading of zero is no reading', async () => {
  const samples = [...night(TODAY), reading('hrv_sdnn', 0, '04:00')];
  expect((await recoveryAfterUsualMonth(samples)).value).toBe(50);
});

test('the resting rate is the latest whose midpoint is on that date', async () => {
  const sinceEvening = {
    ...reading('resting_hr', 54, '22:00'),
    endMs: Date.parse(`${TODAY}T11:00Z`),
  };
  const { factors } = await recoveryAfterUsualMonth([...night(TODAY), sinceEvening]);
  expect(factors[0]).toMatchObject({ name: 'resting_hr', raw: 54, baseline: 55 });
});

test('with neither HRV nor a resting rate there is no Recovery', async () => {
  const recovery = await recoveryAfterUsualMonth(night(TODAY, { hrvMs: null, restingBpm: null }));
  expect(recovery).toMatchObject({ status: 'missing_data', reason: 'no_vitals' });
});

test('the 13th night is still calibrating', async () => {
  const { recovery } = await scoresFrom(ordinaryNights(13));
  expect(recovery).toMatchObject({ status: 'calibrating', value: null, nightCount: 13 });
});

test('the 14th night gets a number', async () => {
  expect((await scoresFrom(ordinaryNights(14))).recovery.value).toBe(50);
});

test('nights from long before the install count towards the 14', async () => {
  const lastYear = ordinaryNights(5, { lastDate: addDays(TODAY, -400) });
  expect((await scoresFrom([...lastYear, ...ordinaryNights(3)])).recovery.nightCount).toBe(8);
});
