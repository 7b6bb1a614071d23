import type { Quaternion, Vector3 } from 'three';
import { bySide } from '../body/body';
import type { Limb, Side } from '../body/body';
import { aimed, LEFT, towards, UNTURNED } from '../space';
import { jointOf } from './bake/read-mesh';
import { figure } from './figure';

type RestingLimb = Pick<Limb, 'root' | 'middle' | 'end' | 'upper' | 'lower' | 'tip'>;

export function sided(bone: string, side: Side): string {
  return `${bone}.${side === 'left' ? 'L' : 'R'}`;
}

/** Where each bone starts in the unposed mesh. */
export const REST_JOINTS = Object.fromEntries(
  figure.bones.map(({ name }) => [name, jointOf(figure, name)]),
);

function joints(side: Side, ...bones: string[]): Vector3[] {
  return bones.map((bone) => REST_JOINTS[sided(bone, side)]);
}

function restingLimb([root, middle, end]: Vector3[], hinge: Vector3, tip: Quaternion): RestingLimb {
  return {
    root,
    middle,
    end,
    upper: aimed(towards(root, middle), hinge),
    lower: aimed(towards(middle, end), hinge),
    tip,
  };
}

export const REST_ARMS = bySide((side) => {
  const [shoulder, elbow, wrist] = joints(side, 'upperarm01', 'lowerarm01', 'wrist');
  const [index, middle, little] = joints(side, 'finger2-1', 'finger3-1', 'finger5-1');
  const fingers = towards(wrist, middle);
  const hand = aimed(fingers, towards(little, index).cross(fingers));
  return restingLimb(
    [shoulder, elbow, wrist],
    towards(elbow, wrist).cross(towards(shoulder, elbow)),
    hand,
  );
});

export const REST_LEGS = bySide((side) =>
  restingLimb(joints(side, 'upperleg01', 'lowerleg01', 'foot'), LEFT, UNTURNED),
);

/** From one resting joint to another. */
export function restOffset(fromBone: string, toBone: string): Vector3 {
  return REST_JOINTS[toBone].clone().sub(REST_JOINTS[fromBone]);
}
