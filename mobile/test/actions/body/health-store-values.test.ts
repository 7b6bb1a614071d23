import { deleteBodyEntry } from '../../../src/actions/body/body-entries';
import { readBodyOverview } from '../../../src/actions/body/read-body-overview';
import { readBodyWeightKgOn } from '../../../src/actions/body/read-body-weight';
import { enterWeights } from '../../support/body';
import { reading, syncedApp, YESTERDAY } from '../../support/health';
import { TODAY } from '../../support/services';

let services;
beforeEach(async () => {
  services = await syncedApp([
    reading('weight', 80, '07:00', { date: YESTERDAY }),
    reading('weight', 81, '19:00', { date: YESTERDAY }),
  ]);
});

async function chartedWeights() {
  const { trend } = await readBodyOverview(services, 'weight', TODAY, 30);
  return trend.days.map((day) => day.value);
}

test('a day’s value is the mean of its readings', async () => {
  expect(await chartedWeights()).toEqual([80.5]);
});

test('a manual entry stands in place of its day’s readings', async () => {
  await enterWeights(services, [{ date: YESTERDAY, value: 79 }]);
  expect(await chartedWeights()).toEqual([79]);
});

test('deleting the entry brings the readings back', async () => {
  await enterWeights(services, [{ date: YESTERDAY, value: 79 }]);
  await deleteBodyEntry(services, 'weight', YESTERDAY);
  expect(await chartedWeights()).toEqual([80.5]);
});

test('a newer reading, not an older entry, is the weight known today', async () => {
  await enterWeights(services, [{ date: '2026-12-01', value: 85 }]);
  expect(await readBodyWeightKgOn(services, TODAY)).toBe(80.5);
});

test('the weight known on a date is never a later one', async () => {
  await enterWeights(services, [{ date: TODAY, value: 79 }]);
  expect(await readBodyWeightKgOn(services, '2027-01-01')).toBeNull();
});

test('a reading that no body could have is left out', async () => {
  services = await syncedApp([
    reading('body_fat', 18, '07:00'),
    reading('body_fat', 1800, '08:00'),
  ]);
  expect((await readBodyOverview(services, 'body_fat', TODAY, 30)).latest.value).toBe(18);
});
