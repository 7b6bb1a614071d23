import { addDays } from '../../../src/domain/calendar';
import { baselineBefore } from '../../../src/domain/recovery/baseline';
import { TODAY } from '../../support/services';

const ONE_TO_SEVEN = [1, 2, 3, 4, 5, 6, 7];

function startingDaysAgo(days, values) {
  return values.map((value, index) => ({ date: addDays(TODAY, index - days), value }));
}

test('a baseline is the mean and the sample standard deviation', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(7, ONE_TO_SEVEN))).toEqual({
    mean: 4,
    standardDeviation: expect.closeTo(2.16),
  });
});

test('today is left out', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(7, [...ONE_TO_SEVEN, 100])).mean).toBe(4);
});

test('it reaches back 30 days and no further', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(31, [100, 12, ...ONE_TO_SEVEN])).mean).toBe(5);
});

test('it needs 7 values', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(6, [1, 2, 3, 4, 5, 6]))).toBeNull();
});

test('where 30 days hold fewer, it takes the latest 7', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(35, [100, ...ONE_TO_SEVEN])).mean).toBe(4);
});

test('it never reaches back more than 90 days', () => {
  expect(baselineBefore(TODAY, startingDaysAgo(90, ONE_TO_SEVEN))).not.toBeNull();
  expect(baselineBefore(TODAY, startingDaysAgo(91, ONE_TO_SEVEN))).toBeNull();
});
