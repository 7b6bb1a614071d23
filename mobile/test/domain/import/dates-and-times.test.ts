import { range } from 'es-toolkit';

import { parseWallTime } from '../../../src/domain/import/dates';
import { parseDuration } from '../../../src/domain/import/times';

test.each([
  '2026-03-02 18:05:00',
  '2026-03-02T18:05',
  '2026/3/2 18:05',
  '02.03.2026 18:05',
  '3/2/26 6:05 PM',
  '2 Mar 2026, 18:05',
  '2-MAR-26 18:05',
  'March 2, 2026, 6:05\u202fPM',
  '2 mars 2026, 18:05',
  '2. März 2026, 18:05',
  '2 de mar. de 2026, 18:05',
  '2 Mar 2026 at 18:05',
  '2026年3月2日 18:05',
  '46083.7534722222',
])('%s is five past six on 2 March', (text) => {
  expect(parseWallTime(text, () => 'monthFirst')).toEqual({
    date: '2026-03-02',
    secondOfDay: 18 * 3600 + 5 * 60,
  });
});

test.each('en fr de es it pt nl sv nb da pl tr ru uk zh ja ko'.split(' '))(
  'every month is read in the language %s',
  (language) => {
    const format = new Intl.DateTimeFormat(language, { month: 'short', timeZone: 'UTC' });
    const dates = range(1, 13).map((month) => `2026-${String(month).padStart(2, '0')}-05`);
    const written = dates.map((date) => `5 ${format.format(new Date(date))} 2026, 08:00`);

    expect(written.map((text) => parseWallTime(text, () => null).date)).toEqual(dates);
  },
);

test.each([
  ['12:30 AM', 1800],
  ['12:30 PM', 45_000],
])('%s is second %s of its day', (clock, secondOfDay) => {
  expect(parseWallTime(`2026-03-02 ${clock}`, () => null)).toMatchObject({ secondOfDay });
});

test.each([
  ['1h 5m', 3900],
  ['1h', 3600],
  ['35min', 2100],
  ['40s', 40],
  ['1 Std. 5 Min.', 3900],
  ['0:02:00', 120],
])('%s lasts %s seconds', (text, seconds) => {
  expect(parseDuration(text)).toBe(seconds);
});

test.each(['2:00', '65', '3 fortnights'])('the duration %s is not guessed at', (text) => {
  expect(() => parseDuration(text)).toThrow(text);
});
