import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readCatalogue } from '../src/catalogue/read-catalogue';
import { exercisesJson } from '../src/catalogue/write-exercises';
import { checkExercise } from '../src/checks/check-exercise';
import { CATALOGUE_FOLDER, EXERCISES_FILE } from '../src/paths';
import { loadMovements } from '../src/scene/load-movements';
import { buildScene } from '../src/scene/scene';

const catalogue = readCatalogue(CATALOGUE_FOLDER);
const { posed, problems } = await loadMovements(catalogue.entries);

test('the catalogue is sound', () => {
  assert.deepEqual(catalogue.problems, []);
});

test('every exercise has one pose, and every pose an exercise', () => {
  assert.deepEqual(problems, []);
});

test("the app's exercise list is up to date", () => {
  assert.ok(
    readFileSync(EXERCISES_FILE, 'utf8') === exercisesJson(catalogue.entries),
    'Run npm run catalogue.',
  );
});

test('there are over 1,300 exercises', () => {
  assert.ok(catalogue.entries.length > 1300);
});

test('no two exercises have the same name', () => {
  const names = catalogue.entries.map(({ exercise }) => exercise.name.toLowerCase());
  assert.equal(new Set(names).size, names.length);
});

test('every pose passes the checks', () => {
  const found = posed.flatMap((entry) =>
    checkExercise(buildScene(entry), posed).map((problem) => `${entry.exercise.id}: ${problem}`),
  );
  assert.deepEqual(found, []);
});
