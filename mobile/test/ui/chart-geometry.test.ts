import {
  areaPath,
  createScales,
  extentOf,
  linePath,
  nearestPoint,
} from '../../src/ui/chart/chart-geometry';

const scales = createScales({ from: '2027-01-01', to: '2027-01-11' }, [0, 100], 300);
const onDays = (...days) => days.map((day) => ({ date: `2027-01-0${day}`, value: 50 }));

test('the line lifts over a missing day', () => {
  expect(linePath(onDays(1, 2, 4, 5), 1, scales).match(/M/g)).toHaveLength(2);
});

test('the shade under the line leaves a missing day clear', () => {
  expect(areaPath(onDays(1, 2, 4, 5), 1, scales).match(/Z/g)).toHaveLength(2);
});

test('a touch on a missing day picks the nearest day with a value', () => {
  expect(nearestPoint(onDays(1, 9), scales.x('2027-01-07'), scales).date).toBe('2027-01-09');
});

test('equal values still get an axis with some height', () => {
  expect(extentOf([80, 80])).toEqual([79.5, 80.5]);
});
