import { medianClockTime, minutesLater } from '../../../src/domain/sleep/clock-times';

const at = (hour, minute = 0) => hour * 60 + minute;

test('times on either side of midnight are close', () => {
  expect(minutesLater(at(0, 10), at(23, 50))).toBe(20);
  expect(minutesLater(at(23, 50), at(0, 10))).toBe(-20);
});

test('the median is taken around the clock', () => {
  expect(medianClockTime([at(1), at(22), at(23)])).toBe(at(23));
});

test('the median also suits someone who goes to bed around noon', () => {
  expect(medianClockTime([at(11, 30), at(12, 30)])).toBe(at(12));
});

test('no times have no median', () => {
  expect(medianClockTime([])).toBeNull();
});
