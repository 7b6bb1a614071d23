import { Vector3 } from 'three';
import type { BodyMesh } from './read-mesh';

const PROBE_SPACING_M = 0.022;

type LimbPatch = 'Hand' | 'Forearm' | 'UpperArm' | 'Thigh' | 'Knee' | 'Shin' | 'Foot';
export type Patch = 'head' | 'ribs' | 'waist' | 'seat' | `${'left' | 'right'}${LimbPatch}`;

/** Evenly spread vertices that stand in for a patch of skin when it is measured. */
export type Probes = Map<Patch, number[]>;

function patchOf(spot: Vector3, bone: string): Patch {
  const side = spot.x > 0 ? 'left' : 'right';
  if (/wrist|finger/.test(bone)) return `${side}Hand`;
  if (bone.startsWith('lowerarm')) return `${side}Forearm`;
  if (bone.startsWith('upperarm')) return `${side}UpperArm`;
  if (spot.y > 1.55) return 'head';
  if (spot.y > 1.25) return 'ribs';
  if (spot.y > 1.05) return 'waist';
  if (spot.y > 0.82) return 'seat';
  if (spot.y > 0.59) return `${side}Thigh`;
  if (spot.y > 0.44) return `${side}Knee`;
  return spot.y > 0.1 ? `${side}Shin` : `${side}Foot`;
}

export function chooseProbes(mesh: BodyMesh): Probes {
  const probes: Probes = new Map();
  const takenCells = new Set<string>();
  for (let vertex = 0; vertex < mesh.positions.length / 3; vertex++) {
    const spot = new Vector3().fromArray(mesh.positions, vertex * 3);
    const cell = spot.clone().divideScalar(PROBE_SPACING_M).round().toArray().join();
    if (takenCells.has(cell)) continue;
    takenCells.add(cell);
    const patch = patchOf(spot, mesh.bones[mesh.skinBones[vertex * 4]].name);
    probes.set(patch, [...(probes.get(patch) ?? []), vertex]);
  }
  return probes;
}
