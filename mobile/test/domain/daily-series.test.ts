import { sevenDayAverage } from '../../src/domain/daily-series';

test('the average is taken over the days that have a value', () => {
  const series = [
    { date: '2027-01-01', value: 80 },
    { date: '2027-01-07', value: 82 },
  ];
  expect(sevenDayAverage(series).at(-1)).toEqual({ date: '2027-01-07', value: 81 });
});

test('a value from a full week ago is no longer in the average', () => {
  const series = [
    { date: '2027-01-01', value: 80 },
    { date: '2027-01-08', value: 82 },
  ];
  expect(sevenDayAverage(series).at(-1)).toEqual({ date: '2027-01-08', value: 82 });
});
