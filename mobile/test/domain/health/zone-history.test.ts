import { dayStartMs, localZoneAt } from '../../../src/domain/health/zone-history';

const from = (instant, zone) => ({ fromMs: Date.parse(instant), zone });
const LONDON = from('2027-01-01T09:00Z', 'Europe/London');

test('the first zone covers all earlier history', () => {
  const zones = [LONDON, from('2027-01-07T09:00Z', 'Asia/Tokyo')];
  expect(localZoneAt(Date.parse('2020-06-01T00:00Z'), null, zones)).toBe('Europe/London');
  expect(dayStartMs('2020-06-01', zones)).toBe(Date.parse('2020-06-01T00:00+01:00'));
});

test('a flight west makes the day last until midnight there', () => {
  const zones = [LONDON, from('2027-01-07T19:00-08:00', 'America/Los_Angeles')];
  expect(dayStartMs('2027-01-07', zones)).toBe(Date.parse('2027-01-07T00:00Z'));
  expect(dayStartMs('2027-01-08', zones)).toBe(Date.parse('2027-01-08T00:00-08:00'));
});

test('after a flight east into the next date, that date starts on arrival', () => {
  const zones = [LONDON, from('2027-01-08T06:00+09:00', 'Asia/Tokyo')];
  expect(dayStartMs('2027-01-08', zones)).toBe(Date.parse('2027-01-08T06:00+09:00'));
  expect(dayStartMs('2027-01-09', zones)).toBe(Date.parse('2027-01-09T00:00+09:00'));
});
