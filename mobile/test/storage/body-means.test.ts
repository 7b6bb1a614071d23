import { addDays, daysEndingOn } from '../../src/domain/calendar';
import { readBodyMeans, readLatestBodyMean } from '../../src/storage/cache/body-means';
import { reading, syncedApp, YESTERDAY } from '../support/health';
import { TODAY } from '../support/services';

test('a day’s value is the mean of its readings', async () => {
  const { cache } = await syncedApp([
    reading('weight', 80, '07:00'),
    reading('weight', 81, '11:00'),
    reading('body_fat', 18, '07:00'),
  ]);
  expect(await readBodyMeans(cache, 'weight', daysEndingOn(TODAY, 30))).toEqual([
    { date: TODAY, value: 80.5 },
  ]);
});

test('the latest weight on or before a date may be years old', async () => {
  const date = addDays(TODAY, -800);
  const samples = [reading('weight', 90, '07:00', { date }), reading('weight', 80, '07:00')];
  const { cache } = await syncedApp(samples);
  expect(await readLatestBodyMean(cache, 'weight', YESTERDAY)).toEqual({ date, value: 90 });
  expect(await readLatestBodyMean(cache, 'weight', addDays(date, -1))).toBeNull();
});
