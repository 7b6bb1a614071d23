import Papa from 'papaparse';

import { openLogFile } from '../../../src/actions/import/open-log-file';
import { fixture, importIntoNewApp, strongCsv } from '../../support/import';

function resave(text, changeRow, delimiter = ',') {
  return Papa.unparse(Papa.parse(text.trim()).data.map(changeRow), { delimiter });
}

const withDecimalCommas = (row) => row.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'));

const RESAVES = {
  'semicolons and decimal commas': (text) => resave(text, withDecimalCommas, ';'),
  tabs: (text) => resave(text, (row) => row, '\t'),
  'a space after each comma': (text) => resave(text, (row) => row, ', '),
  'its columns reversed': (text) => resave(text, (row) => row.reverse()),
  'one more column': (text) => resave(text, (row) => ['Gym', ...row]),
  'headings in capitals': (text) => text.replace(/.*/, (headings) => headings.toUpperCase()),
  'a byte-order mark': (text) => `\ufeff${text}`,
  'mixed line ends': (text) => text.replace('\n', '\r\n'),
  'blank rows': (text) => text.replaceAll('\n', '\n \n'),
  'a title above the headings': (text) => `My training, 2026\n\n${text}`,
};

describe.each(['strong', 'strong-french', 'strong-semicolons', 'hevy', 'fitnotes'])(
  '%s',
  (name) => {
    test.each(Object.entries(RESAVES))('with %s gives the same result', async (_change, change) => {
      expect(await importIntoNewApp(change(fixture(name)))).toEqual(
        await importIntoNewApp(fixture(name)),
      );
    });
  },
);

test.each([
  ['13/03/2026', '2026-03-02'],
  ['03/13/2026', '2026-02-03'],
])('beside %s, the date 02/03/2026 is %s', async (telling, date) => {
  const { workouts } = await importIntoNewApp(
    strongCsv([{ Date: '02/03/2026' }, { Date: telling }]),
  );
  expect(workouts[0].date).toBe(date);
});

test.each([
  ['82,5', 1.25],
  ['82.5', 1250],
])('beside %s, the weight 1,250 is %s', async (telling, weightKg) => {
  const { sets } = await importIntoNewApp(strongCsv([{ Weight: '1,250' }, { Weight: telling }]));
  expect(sets[0].weightKg).toBe(weightKg);
});

test.each([
  ['could have the day or the month first', strongCsv([{ Date: '02/03/2026 18:05' }])],
  ['a decimal mark or a thousands separator', strongCsv([{ Weight: '1,250' }])],
  ['Line 2 has a quotation mark', strongCsv([{}, {}]).replace('Legs', '"Legs')],
  ['no reps column', strongCsv([{}]).replace('Reps', 'Mood')],
  ['headings but no sets', strongCsv([{}]).split('\n')[0]],
  ['Line 2: It has no reps', strongCsv([{ Reps: '' }])],
  ['two exports were joined', fixture('hevy').repeat(2)],
  ['is empty', ''],
  ['Set the other app to English', strongCsv([{}, { Date: '5 marrask. 2026, 18:05' }])],
  ['This is a Baseline backup', '{"format":"baseline-backup","version":1}'],
  ['not a workout export', 'Date,Payee,Amount\n2026-01-04,Grocer,12.50'],
  ['not a workout export', '{"workouts": []}'],
])('a file is refused with “%s”', async (cause, text) => {
  await expect(importIntoNewApp(text)).rejects.toThrow(cause);
});

test.each(['latin1', 'utf16le'])('a file saved as %s is refused, not garbled', async (encoding) => {
  const bytes = Buffer.from(fixture('strong-french'), encoding);
  const file = { name: 'log.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
  await expect(openLogFile(file)).rejects.toThrow('not UTF-8');
});

test('a file over the size limit is refused without being read', async () => {
  const file = { name: 'video.mov', sizeBytes: 50_000_001, readBytes: jest.fn() };
  await expect(openLogFile(file)).rejects.toThrow('over 50 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});
