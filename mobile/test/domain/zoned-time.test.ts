import fc from 'fast-check';

import { addDays } from '../../src/domain/calendar';
import { instantMsAt, isKnownZone, localDateAt, minuteOfDayAt } from '../../src/domain/zoned-time';

test('an instant is dated by the zone that it is seen from', () => {
  expect(localDateAt(Date.parse('2027-01-07T03:00Z'), 'America/Los_Angeles')).toBe('2027-01-06');
});

test('an offset serves as a zone', () => {
  expect(minuteOfDayAt(Date.parse('2027-01-07T03:00Z'), '+05:30')).toBe(8 * 60 + 30);
});

test('a made-up zone name is unknown', () => {
  expect(isKnownZone('Mars/Olympus')).toBe(false);
});

test('a repeated clock time means its first occurrence', () => {
  expect(instantMsAt('2026-11-01', 90, 'America/New_York')).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
});

test('a day whose midnight is skipped starts when its clocks do', () => {
  expect(instantMsAt('2026-09-06', 0, 'America/Santiago')).toBe(
    Date.parse('2026-09-06T01:00-03:00'),
  );
});

test('every day starts the moment that the day before ends', () => {
  const zones = fc.constantFrom('Europe/London', 'America/Santiago', 'Pacific/Auckland', '-09:30');
  fc.assert(
    fc.property(zones, fc.nat(730), (zone, days) => {
      const date = addDays('2026-01-01', days);
      const startMs = instantMsAt(date, 0, zone);
      expect([localDateAt(startMs - 1, zone), localDateAt(startMs, zone)]).toEqual([
        addDays(date, -1),
        date,
      ]);
    }),
  );
});
