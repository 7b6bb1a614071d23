import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { BAKE_SOURCE_FOLDER, CACHE_FOLDER } from '../paths';
import { bakeMuscleMap } from './bake/muscle-map';
import type { MuscleMap } from './bake/muscle-map';
import { readMesh } from './bake/read-mesh';
import type { BodyMesh } from './bake/read-mesh';
import { chooseProbes } from './bake/skin-patches';
import type { Probes } from './bake/skin-patches';

type Figure = BodyMesh & MuscleMap & { probes: Probes };

function cacheFile(): string {
  const hash = createHash('sha256');
  for (const file of readdirSync(BAKE_SOURCE_FOLDER).sort()) {
    hash.update(readFileSync(join(BAKE_SOURCE_FOLDER, file)));
  }
  return join(CACHE_FOLDER, `figure-${hash.digest('hex').slice(0, 12)}.bin`);
}

function loadFigure(): Figure {
  const file = cacheFile();
  if (!existsSync(file)) {
    const mesh = readMesh();
    // Test files start side by side, and none may read a half-written cache.
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(CACHE_FOLDER, { recursive: true });
    writeFileSync(
      draft,
      serialize({ ...mesh, ...bakeMuscleMap(mesh), probes: chooseProbes(mesh) }),
    );
    renameSync(draft, file);
  }
  return deserialize(readFileSync(file)) as Figure;
}

/** The resting body, baked once and again whenever the code in `bake/` changes. */
export const figure = loadFigure();
