import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { readCatalogue } from '../src/catalogue/read-catalogue';
import { CATALOGUE_FOLDER, LOOPS_FOLDER, STILLS_FOLDER } from '../src/paths';
import { STILL_SIZE_PX } from '../src/render/encode';
import { hashScene, renderedHash } from '../src/render/rendered-record';
import { loadMovements } from '../src/scene/load-movements';
import { buildScene } from '../src/scene/scene';

const { entries } = readCatalogue(CATALOGUE_FOLDER);
const files = entries.map(({ exercise }) => `${exercise.id}.webp`).sort();
const loops = files.map((file) => join(LOOPS_FOLDER, file));
const stills = files.map((file) => join(STILLS_FOLDER, file));

function picturesIn(folder: string) {
  return readdirSync(folder).filter((file) => file.endsWith('.webp'));
}

test('every exercise has a loop, and nothing else does', () => {
  assert.deepEqual(picturesIn(LOOPS_FOLDER).sort(), files);
});

test('every exercise has a still, and nothing else does', () => {
  assert.deepEqual(picturesIn(STILLS_FOLDER).sort(), files);
});

test("every loop was rendered from today's pose", async () => {
  const { posed } = await loadMovements(entries);
  const staleIds = posed
    .filter((entry) => hashScene(buildScene(entry)) !== renderedHash(entry))
    .map(({ exercise }) => exercise.id);
  assert.deepEqual(staleIds, []);
});

test('every loop is animated and repeats for ever', async () => {
  for (const path of loops) {
    const { pages = 1, loop } = await sharp(path).metadata();
    assert.ok(pages > 1 && loop === 0, path);
  }
});

test('no two loops are the same file', () => {
  const hashes = loops.map((path) => createHash('sha256').update(readFileSync(path)).digest('hex'));
  const copies = files.filter((_, index) => hashes.indexOf(hashes[index]) !== index);
  assert.deepEqual(copies, []);
});

test('every still has the size that is drawn today', async () => {
  for (const path of stills) {
    const { width } = await sharp(path).metadata();
    assert.equal(width, STILL_SIZE_PX, path);
  }
});

test('the loops and stills fit in 100 MB', () => {
  const totalBytes = [...loops, ...stills].reduce((total, path) => total + statSync(path).size, 0);
  assert.ok(totalBytes <= 100_000_000, `${totalBytes} bytes`);
});
