import fc from 'fast-check';

import { addDays, datesIn, daysBetween, daysEndingOn, mondayOf } from '../../src/domain/calendar';

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a range of days includes both of its ends', () => {
  expect(datesIn(daysEndingOn('2027-01-01', 3))).toEqual([
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
  ]);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});

test('a Monday starts its own week', () => {
  expect(mondayOf('2027-01-04')).toBe('2027-01-04');
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      expect(daysBetween('2027-01-07', addDays('2027-01-07', days))).toBe(days);
    }),
  );
});
