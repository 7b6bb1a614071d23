import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { stringify } from 'yaml';
import { readCatalogue } from '../src/catalogue/read-catalogue';

const GROUP = {
  primary: ['chest'],
  secondary: ['triceps'],
  logging: 'weight_reps',
  equipment: 'barbell',
  steps: ['Press.'],
};
const PRESS = { name: 'Press', setup: 'Lie down.' };

const fileOf = (exercises: object) => stringify([{ ...GROUP, exercises }]);

function read(files: Record<string, string>) {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(folder, `${name}.yaml`), text);
  }
  const catalogue = readCatalogue(folder);
  rmSync(folder, { recursive: true });
  return catalogue;
}

test("a row's setup goes before its group's steps", () => {
  const { entries } = read({ chest: fileOf({ press: PRESS }) });
  assert.deepEqual(entries[0].exercise.steps, ['Lie down.', 'Press.']);
});

test('a muscle may not be both primary and secondary', () => {
  const { problems } = read({ chest: fileOf({ press: { ...PRESS, primary: ['triceps'] } }) });
  assert.match(problems[0], /press.*both primary and secondary/s);
});

test('the common list ranks from one', () => {
  const { entries } = read({ chest: fileOf({ press: PRESS }), common: '- press' });
  assert.equal(entries[0].exercise.commonRank, 1);
});

test('an unknown muscle is reported with its file and row', () => {
  const { problems } = read({ chest: fileOf({ press: { ...PRESS, primary: ['pecs'] } }) });
  assert.match(problems[0], /chest\.yaml.*press\.primary/s);
});

test('a body-weight row needs its share of body weight', () => {
  const { problems } = read({ chest: fileOf({ press: { ...PRESS, logging: 'body_weight' } }) });
  assert.match(problems[0], /bodyWeightShare/);
});

test('an id may not be used in two files', () => {
  const { problems } = read({ back: fileOf({ press: PRESS }), chest: fileOf({ press: PRESS }) });
  assert.deepEqual(problems, ['chest: the id press is already used in back']);
});

test('names must differ by more than case', () => {
  const { problems } = read({ chest: fileOf({ press: PRESS, push: { ...PRESS, name: 'PRESS' } }) });
  assert.match(problems[0], /name "press" is already used/);
});

test('broken YAML is reported with its line', () => {
  assert.match(read({ chest: '- primary: [chest\n' }).problems[0], /chest\.yaml.*line \d/);
});
