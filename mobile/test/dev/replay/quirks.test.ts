import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseExportTime } from '../../../dev/replay/export-time';
import { readExport } from '../../../dev/replay/read-export';
import { replay } from '../../../dev/replay/replay';

const XML = readFileSync(path.join(__dirname, 'export.xml'), 'utf8');

test.each([
  ['the unclosed declarations of iOS 16', '#REQUIRED\n>', '#REQUIRED\n<!ELEMENT Eye EMPTY>\n>\n>'],
  [
    'a repeated attribute',
    '</Workout>',
    '<WorkoutStatistics startDate="" startDate=""/></Workout>',
  ],
  ['a control character in a note', '</Workout>', '<MetadataEntry value="a\vb"/></Workout>'],
  ['a decimal comma', '"48.5"', '"48,5"'],
  ['a byte order mark', '<?xml', '\uFEFF<?xml'],
])('an export with %s reads as a clean one', async (_quirk, clean, quirky) => {
  expect(XML).toContain(clean);
  expect(await readExport([XML.replace(clean, quirky)])).toEqual(await readExport([XML]));
});

test.each([
  ['12:30:00 AM', '00:30:00'],
  ['12:30:00 PM', '12:30:00'],
  ['7:05:00\u202Fpm', '19:05:00'],
])('%s is %s', (twelveHour, fullHour) => {
  expect(parseExportTime(`2027-01-07 ${twelveHour} +0100`).instantMs).toBe(
    Date.parse(`2027-01-07T${fullHour}+01:00`),
  );
});

test('heart rate counts for the date that its own offset gives, not the export’s', async () => {
  const inTokyo = XML.replaceAll('2027-01-07 09:00:00 -0500', '2027-01-05 09:00:00 +0900');
  const days = await replay(await readExport([inTokyo]), null);
  expect(days.find(({ strain }) => strain.status === 'ready').strain.date).toBe('2027-01-05');
});
