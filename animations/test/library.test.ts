import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { readCatalogue } from '../src/catalogue/read-catalogue';
import { exercisesJson } from '../src/catalogue/write-exercises';
import { checkExercise } from '../src/checks/check-exercise';
import { CATALOGUE_FOLDER, EXERCISES_FILE, LOOPS_FOLDER, STILLS_FOLDER } from '../src/paths';
import { hashScene, renderedHash } from '../src/render/rendered-record';
import { loadMovements } from '../src/scene/load-movements';
import { buildScene } from '../src/scene/scene';

const catalogue = readCatalogue(CATALOGUE_FOLDER);
const { posed, problems } = await loadMovements(catalogue.entries);
const files = posed.map(({ exercise }) => `${exercise.id}.webp`).sort();

test('the catalogue is sound', () => {
  assert.deepEqual(catalogue.problems, []);
});

test('every pose belongs to one exercise', () => {
  assert.deepEqual(problems, []);
});

test("the app's exercise list is up to date", () => {
  assert.ok(
    readFileSync(EXERCISES_FILE, 'utf8') === exercisesJson(catalogue.entries),
    'Run npm run catalogue.',
  );
});

test('every loop was rendered from a pose that passes the checks today', () => {
  const found = posed.flatMap((entry) => {
    const scene = buildScene(entry);
    const stale = hashScene(scene) === renderedHash(entry) ? [] : ['Run npm run render.'];
    return [...checkExercise(scene, posed), ...stale].map(
      (problem) => `${entry.exercise.id}: ${problem}`,
    );
  });
  assert.deepEqual(found, []);
});

test('every pose has a loop and a still, and nothing else does', () => {
  for (const folder of [LOOPS_FOLDER, STILLS_FOLDER]) {
    assert.deepEqual(
      readdirSync(folder)
        .filter((file) => file.endsWith('.webp'))
        .sort(),
      files,
    );
  }
});

test('every loop is animated and repeats for ever', async () => {
  for (const file of files) {
    const { pages = 1, loop } = await sharp(join(LOOPS_FOLDER, file)).metadata();
    assert.ok(pages > 1 && loop === 0, file);
  }
});

test('the loops and stills fit in 100 MB', () => {
  const sizes = [LOOPS_FOLDER, STILLS_FOLDER].flatMap((folder) =>
    files.map((file) => statSync(join(folder, file)).size),
  );
  assert.ok(sizes.reduce((total, size) => total + size) <= 100_000_000);
});
