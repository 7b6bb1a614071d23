import fc from 'fast-check';

import { bodyTrend, dailyBodyValues, weeklyRate } from '../../../src/domain/body/body-trend';
import { addDays } from '../../../src/domain/calendar';
import { daysUpToToday } from '../../support/body';
import { TODAY } from '../../support/services';

const daysAgo = (days, value) => ({ date: addDays(TODAY, -days), value });

const someDaysAgo = fc
  .uniqueArray(fc.integer({ min: 0, max: 364 }), { minLength: 8 })
  .map((days) => days.sort((first, second) => second - first));
const anyWeightKg = fc.double({ min: 40, max: 200, noNaN: true });

test('a manual entry stands in place of the health store’s value for its day', () => {
  const series = dailyBodyValues([daysAgo(1, 80)], [daysAgo(2, 83), daysAgo(1, 82)]);
  expect(series).toEqual([daysAgo(2, 83), daysAgo(1, 80)]);
});

test('values six days apart have no weekly rate', () => {
  expect(weeklyRate([daysAgo(6, 81), daysAgo(0, 80)])).toBeNull();
});

test('values seven days apart have a weekly rate', () => {
  expect(weeklyRate([daysAgo(7, 81), daysAgo(0, 80)])).toBeCloseTo(-1);
});

test('the weekly rate fits all days, not just the first and last', () => {
  const days = [daysAgo(21, 80), daysAgo(14, 83), daysAgo(7, 80), daysAgo(0, 80)];
  expect(weeklyRate(days)).toBeCloseTo(-0.3);
});

test('a value from before the range does not move the rate', () => {
  const trend = bodyTrend([daysAgo(30, 99), daysAgo(29, 80), daysAgo(0, 80)], TODAY, 30);
  expect(trend.weeklyRate).toBeCloseTo(0);
});

test('the first average of a range takes in the days before it', () => {
  const trend = bodyTrend([daysAgo(35, 82), daysAgo(29, 80)], TODAY, 30);
  expect(trend.sevenDayAverage).toEqual([daysAgo(29, 81)]);
});

test('the last 30 days show a loss that the 90-day fit hides', () => {
  const gainThenLoss = (day) => (day < 60 ? 80 + day * 0.05 : 83 - ((day - 60) * 0.6) / 7);
  const trend = bodyTrend(daysUpToToday(90, gainThenLoss), TODAY, 90);
  expect(trend.weeklyRate).toBeGreaterThan(0);
  expect(trend.recentWeeklyRate).toBeCloseTo(-0.6);
});

test('a steady change gives the same rate whichever days are missed', () => {
  fc.assert(
    fc.property(someDaysAgo, fc.double({ min: -1, max: 1, noNaN: true }), (days, ratePerWeek) => {
      const series = days.map((day) => daysAgo(day, 100 - (day * ratePerWeek) / 7));
      expect(weeklyRate(series)).toBeCloseTo(ratePerWeek, 6);
    }),
  );
});

test('a weight that never changes is its own average', () => {
  fc.assert(
    fc.property(someDaysAgo, anyWeightKg, (days, weightKg) => {
      const trend = bodyTrend(
        days.map((day) => daysAgo(day, weightKg)),
        TODAY,
        365,
      );
      expect(trend.sevenDayAverage).toEqual(
        days.map((day) => daysAgo(day, expect.closeTo(weightKg, 6))),
      );
    }),
  );
});
