import { usableZone } from '../../src/adapters/usable-zone';

test('a known zone keeps its name', () => {
  expect(usableZone('Europe/Paris', 60)).toBe('Europe/Paris');
});

test.each([
  ['GMT+05:45', 345, '+05:45'],
  ['America/Nowhere', -210, '-03:30'],
  [null, 0, '+00:00'],
])('the unknown zone %s gives way to the phone’s offset', (name, aheadOfUtcMin, zone) => {
  expect(usableZone(name, aheadOfUtcMin)).toBe(zone);
});
