import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { MESH_FOLDER } from '../../paths';

const OFFSETS_PER_UNIT = 1000;
const LIMB_MUSCLE = {
  upperarm: 0.45,
  'upperarm-shoulder': 0.55,
  lowerarm: 0.4,
  upperleg: 0.5,
  lowerleg: 0.35,
};
const MORPHS: [name: string, weight: number][] = [
  ['caucasian-male-young', 0.4],
  ['african-male-young', 0.35],
  ['asian-male-young', 0.25],
  ['universal-male-young-maxmuscle-averageweight', 0.75],
  ['universal-male-young-maxmuscle-maxweight', 0.35],
  ['male-young-maxmuscle-averageweight-idealproportions', 0.8],
  ['torso-vshape-more', 0.25],
  ['torso-muscle-dorsi-incr', 0.5],
  ['torso-muscle-pectoral-incr', 0.3],
  ['stomach-tone-incr', 0.5],
  ['measure-upperarmlenght-increase', 0.5], // The package's own spelling.
  ...Object.entries(LIMB_MUSCLE).flatMap(([limb, weight]): [string, number][] => [
    [`l-${limb}-muscle-incr`, weight],
    [`r-${limb}-muscle-incr`, weight],
  ]),
];

export function readMeshJson(path: string): unknown {
  return JSON.parse(readFileSync(join(MESH_FOLDER, path), 'utf8'));
}

/** Turns MakeHuman's neutral body into an athlete's. */
export function morph(neutral: number[]): number[] {
  const list = readMeshJson('src/json/targets/target-list.json') as { targets: object };
  const rowPaths = Object.keys(list.targets).sort();
  const file = openSync(join(MESH_FOLDER, 'public/data/targets/targets.bin'), 'r');
  const offsets = new Int16Array(neutral.length);
  let coordinates = neutral;
  for (const [name, weight] of MORPHS) {
    const row = rowPaths.findIndex((path) => path.endsWith(`/${name}.target`));
    readSync(file, offsets, 0, offsets.byteLength, row * offsets.byteLength);
    coordinates = coordinates.map(
      (value, index) => value + (offsets[index] * weight) / OFFSETS_PER_UNIT,
    );
  }
  closeSync(file);
  return coordinates;
}
