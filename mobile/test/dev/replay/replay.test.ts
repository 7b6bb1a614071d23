import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createAthlete } from '../../../dev/athlete/athlete';
import { exportXml } from '../../../dev/athlete/export-xml';
import { openExport } from '../../../dev/replay/open-export';
import { daysAsJson, daysAsTable } from '../../../dev/replay/print-days';
import { readExport } from '../../../dev/replay/read-export';
import { replay } from '../../../dev/replay/replay';
import { createStandInClock } from '../../../dev/stand-ins/clock';
import { scoresFrom } from '../../support/health';
import { HOME_ZONE, NOW } from '../../support/services';

const XML = readFileSync(path.join(__dirname, 'export.xml'), 'utf8');

const readFile = async (name) => readExport(await openExport(path.join(__dirname, name)));

async function samplesOfType(type) {
  const { samples } = await readExport([XML]);
  return samples.filter((sample) => sample.type === type);
}

test('prints a row for each day up to the export’s date', async () => {
  const table = daysAsTable(await replay(await readFile('export.xml'), null));
  expect(table.split('\n').map((line) => line.trim().split(/ {2,}/))).toEqual([
    ['date', 'asleep min', 'in bed min', 'sleep', 'recovery', 'strain'],
    ['2027-01-05', '360', '360', '88', '1 of 14', '-'],
    ['2027-01-06', '-', '-', '-', '-', '-'],
    ['2027-01-07', '450', '480', '95', '2 of 14', '18'],
  ]);
});

test('as JSON, each score has its value, status and factors', async () => {
  const rows = JSON.parse(daysAsJson(await replay(await readExport([XML]), null)));
  expect(rows.at(-1)).toEqual({
    date: '2027-01-07',
    asleepMin: 450,
    inBedMin: 480,
    sleep: { value: 95, status: 'ready', factors: expect.any(Array) },
    recovery: { value: null, status: 'calibrating', factors: [] },
    strain: { value: 18, status: 'ready', factors: expect.any(Array) },
  });
});

test('a given maximum heart rate comes before the date of birth', async () => {
  expect((await replay(await readExport([XML]), 160)).at(-1).strain.heartRateLoad).toBe(50);
});

test('an archive gives the same as the file in it, whatever language names that', async () => {
  expect(await readFile('export.zip')).toEqual(await readFile('export.xml'));
});

test('pounds become kilograms, and a fraction of body fat a percentage', async () => {
  expect(await samplesOfType('weight')).toMatchObject([{ value: expect.closeTo(81.65) }]);
  expect(await samplesOfType('body_fat')).toMatchObject([{ value: expect.closeTo(18) }]);
});

test('a record’s zone is its own HKTimeZone, else its printed offset', async () => {
  const zones = (await samplesOfType('sleep')).map((sample) => sample.zone);
  expect(zones).toEqual(['Asia/Tokyo', '-05:00', '-05:00', '-05:00']);
});

test('a renamed watch is known as Apple’s from any record that names its maker', async () => {
  const [{ source }] = await samplesOfType('hrv_sdnn');
  expect(source.familyId).toBe('com.apple.health');
});

test('an athlete’s export gives the scores that the app gives', async () => {
  const clock = createStandInClock(NOW, HOME_ZONE);
  const samples = createAthlete({ seed: 1, days: 16, clock }).readAll();
  const replayed = await replay(await readExport(exportXml(samples, clock.nowMs())), 190);
  const { recovery, strain } = await scoresFrom(samples);
  expect(replayed.at(-1)).toMatchObject({ recovery, strain });
});

test.each([
  ['an empty file', '', /^This is not an Apple Health export/],
  ['a spreadsheet', 'date,weight\n2027-01-07,80\n', /^This is not an Apple Health export/],
  ['other XML', '<ClinicalDocument/>', /^This is not an Apple Health export/],
  ['an export that was cut short', XML.slice(0, -200), /^The XML is broken at \d+:\d+: .*$/],
  ['an unknown unit', XML.replace('"lb"', '"bushel"'), /^Line 12: "bushel" is not a unit/],
  ['a value that is no number', XML.replace('"180"', '"a lot"'), /^Line 12: "a lot" is not a/],
  ['a time without an offset', XML.replace('07:10:00 -0500', '07:10'), /^Line 12: .* not a time/],
])('%s gets a one-line error', async (_input, text, message) => {
  await expect(readExport([text])).rejects.toThrow(message);
});
