import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { writeExercises } from '../catalogue/write-exercises';
import { checkExercise } from '../checks/check-exercise';
import { LOOPS_FOLDER, STILLS_FOLDER } from '../paths';
import { encodeScene } from '../render/encode';
import { hashScene, recordRendered, renderedHash } from '../render/rendered-record';
import { buildScene } from '../scene/scene';
import { reportProblems, select } from './selection';

const { all, chosen } = await select(parseArgs({ allowPositionals: true }).positionals);
// With a broken catalogue, sound exercises would look deleted and lose their loops.
if (process.exitCode) process.exit();

const wantedFiles = new Set(all.map(({ exercise }) => `${exercise.id}.webp`));
for (const folder of [LOOPS_FOLDER, STILLS_FOLDER]) {
  mkdirSync(folder, { recursive: true });
  const orphans = readdirSync(folder).filter(
    (file) => file.endsWith('.webp') && !wantedFiles.has(file),
  );
  for (const file of orphans) rmSync(join(folder, file));
}

let rendered = 0;
for (const entry of chosen) {
  const [loopFile, stillFile] = [LOOPS_FOLDER, STILLS_FOLDER].map((folder) =>
    join(folder, `${entry.exercise.id}.webp`),
  );
  const scene = buildScene(entry);
  const hash = hashScene(scene);
  if (hash === renderedHash(entry) && existsSync(loopFile) && existsSync(stillFile)) continue;
  const problems = checkExercise(scene, all);
  if (problems.length > 0) {
    reportProblems(`${entry.exercise.id} was not rendered`, problems);
    continue;
  }
  const { loop, still } = await encodeScene(scene);
  writeFileSync(loopFile, loop);
  writeFileSync(stillFile, still);
  recordRendered(entry, hash);
  rendered++;
}
writeExercises(all);
console.log(`Rendered ${rendered} of ${chosen.length}.`);
