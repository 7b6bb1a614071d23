import { Box3 } from 'three';
import type { Vector3 } from 'three';
import type { Body } from '../body/body';
import { remember } from '../remember';
import { DOWN } from '../space';
import type { Patch } from './bake/skin-patches';
import { figure } from './figure';
import { skinVertices } from './skin';

const GROUPS = {
  body: [...figure.probes.keys()],
  trunk: ['ribs', 'waist', 'seat'],
  hands: ['leftHand', 'rightHand'],
  forearms: ['leftForearm', 'rightForearm'],
  thighs: ['leftThigh', 'rightThigh'],
  knees: ['leftKnee', 'rightKnee'],
  shins: ['leftShin', 'rightShin'],
  feet: ['leftFoot', 'rightFoot'],
} satisfies Record<string, Patch[]>;

/** An area of skin. `ribs` is the chest and upper back, and `seat` goes all round the pelvis. */
export type Region = Patch | keyof typeof GROUPS;

export interface PosedPatch {
  name: Patch;
  vertices: number[];
  positions: Float32Array;
  bounds: Box3;
}

function isGroup(region: Region): region is keyof typeof GROUPS {
  return region in GROUPS;
}

const posedPatches = new WeakMap<Body, Map<Patch, PosedPatch>>();

export function skinOf(body: Body, region: Region): PosedPatch[] {
  const known = remember(posedPatches, body, () => new Map<Patch, PosedPatch>());
  return (isGroup(region) ? GROUPS[region] : [region]).map((name) =>
    remember(known, name, () => {
      const vertices = figure.probes.get(name) ?? [];
      const positions = skinVertices(body, vertices);
      return { name, vertices, positions, bounds: new Box3().setFromArray(positions) };
    }),
  );
}

/** How far a region's skin reaches along a direction, measured from the room's zero. */
export function extent(body: Body, region: Region, direction: Vector3): number {
  let farthest = -Infinity;
  for (const { positions } of skinOf(body, region)) {
    for (let start = 0; start < positions.length; start += 3) {
      const reach =
        positions[start] * direction.x +
        positions[start + 1] * direction.y +
        positions[start + 2] * direction.z;
      if (reach > farthest) farthest = reach;
    }
  }
  return farthest;
}

/** The height of a region's lowest skin. */
export function lowest(body: Body, region: Region): number {
  return -extent(body, region, DOWN);
}
