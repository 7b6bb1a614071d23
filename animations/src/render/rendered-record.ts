import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Quaternion, Vector3 } from 'three';
import { limbsOf } from '../body/corrections';
import type { CatalogueEntry } from '../catalogue/schema';
import { RENDERED_FOLDER } from '../paths';
import { shapesOf } from '../scene/scene';
import type { Frame, Scene } from '../scene/scene';
import { cameraAngleOf } from './camera';
import { labelColours, LOOK_VERSION } from './palette';

/** About a millimetre, but not round, so that typed lengths never sit on a rounding boundary. */
const STEPS_A_METRE = 1009.37;
const SLANT = new Vector3(0.1, 0.2, 0.3);

function measurementsOf(frame: Frame): number[] {
  const { trunk, arms, legs } = frame.body;
  const parts = [
    ...[trunk.hips, ...trunk.spine].flatMap(({ position, rotation }) => [position, rotation]),
    ...limbsOf(frame.body).flatMap(({ root, end, upper, tip }) => [root, end, upper, tip]),
    ...shapesOf(frame).flatMap(({ centre, halfSize, rotation }) => [centre, halfSize, rotation]),
  ];
  const numbers = [arms.left.curl, arms.right.curl, legs.left.toes, legs.right.toes];
  for (const part of parts) {
    numbers.push(
      ...(part instanceof Quaternion ? SLANT.clone().applyQuaternion(part) : part).toArray(),
    );
  }
  return numbers;
}

/** A hash of what is in the picture rather than of the code behind it, so a refactor renders nothing. */
export function hashScene(scene: Scene): string {
  const materials = shapesOf(scene.frames[0]).map(({ material }) => material);
  const hash = createHash('sha256').update(
    JSON.stringify([
      LOOK_VERSION,
      cameraAngleOf(scene),
      labelColours(scene),
      scene.playback,
      materials,
    ]),
  );
  for (const frame of scene.frames) {
    hash.update(
      new Int32Array(measurementsOf(frame).map((value) => Math.round(value * STEPS_A_METRE))),
    );
  }
  return hash.digest('hex').slice(0, 16);
}

/** One file for each of the catalogue's, so that work on different movements never collides. */
function recordFile(entry: CatalogueEntry): string {
  return join(RENDERED_FOLDER, `${entry.file}.json`);
}

function readRecord(entry: CatalogueEntry): Partial<Record<string, string>> {
  return existsSync(recordFile(entry)) ? JSON.parse(readFileSync(recordFile(entry), 'utf8')) : {};
}

export function renderedHash(entry: CatalogueEntry): string | undefined {
  return readRecord(entry)[entry.exercise.id];
}

export function recordRendered(entry: CatalogueEntry, hash: string): void {
  const record = { ...readRecord(entry), [entry.exercise.id]: hash };
  mkdirSync(dirname(recordFile(entry)), { recursive: true });
  writeFileSync(recordFile(entry), `${JSON.stringify(record, Object.keys(record).sort(), 2)}\n`);
}
