import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { writeExercises } from '../catalogue/write-exercises';
import { checkExercise } from '../checks/check-exercise';
import { LOOPS_FOLDER, STILLS_FOLDER } from '../paths';
import { encodeLoop, encodeStill } from '../render/encode';
import { hashScene, recordRendered, renderedHash } from '../render/rendered-record';
import type { PosedEntry } from '../scene/load-movements';
import { buildScene } from '../scene/scene';
import { reportProblems, select } from './selection';

function removeOrphans(folder: string, entries: PosedEntry[]): void {
  const wanted = new Set(entries.map(({ exercise }) => `${exercise.id}.webp`));
  const orphans = readdirSync(folder).filter((file) => file.endsWith('.webp') && !wanted.has(file));
  for (const file of orphans) rmSync(join(folder, file));
}

/** Draws whichever of an exercise's two pictures is missing or out of date. */
async function render(entry: PosedEntry, others: PosedEntry[]): Promise<void> {
  const { id } = entry.exercise;
  const loopFile = join(LOOPS_FOLDER, `${id}.webp`);
  const stillFile = join(STILLS_FOLDER, `${id}.webp`);
  const scene = buildScene(entry);
  const hash = hashScene(scene);
  const hasChanged = hash !== renderedHash(entry);
  const problems = hasChanged ? checkExercise(scene, others) : [];
  if (problems.length > 0) {
    reportProblems(`${id} was not rendered`, problems);
    return;
  }
  if (hasChanged || !existsSync(loopFile)) writeFileSync(loopFile, await encodeLoop(scene));
  if (hasChanged || !existsSync(stillFile)) writeFileSync(stillFile, await encodeStill(scene));
  if (hasChanged) {
    recordRendered(entry, hash);
    console.log(`Rendered ${id}.`);
  }
}

const { entries, posed, chosen } = await select(parseArgs({ allowPositionals: true }).positionals);
// With a broken catalogue, sound exercises would look deleted and lose their loops.
if (process.exitCode) process.exit();

for (const folder of [LOOPS_FOLDER, STILLS_FOLDER]) {
  mkdirSync(folder, { recursive: true });
  removeOrphans(folder, posed);
}
for (const entry of chosen) await render(entry, posed);
writeExercises(entries);
