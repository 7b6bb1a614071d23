import type { Quaternion, Vector3 } from 'three';
import { SIDES } from '../body/body';
import type { Arm, Body, Leg } from '../body/body';
import { twistBetween } from '../body/hand';
import { ballOfFoot } from '../body/leg';
import { SPINE_BONES } from '../body/trunk';
import { about, chain, DOWN, LEFT, moved, swing, turned, undo, UP } from '../space';
import { curledFingers } from './fingers';
import type { PosedBone } from './fingers';
import { REST_ARMS, REST_JOINTS, REST_LEGS, sided } from './rest-pose';

// A twist is shared out along a limb, or the skin would wring at one joint.
const SHOULDER_TWIST_SHARE = 0.5;
const FOREARM_TWIST_SHARES = [0.2, 0.7];

/** A bone that turns about a joint, which need not be its own. */
function carried(
  name: string,
  rotation: Quaternion,
  restingJoint: Vector3,
  joint: Vector3,
): PosedBone {
  return {
    name,
    rotation,
    position: moved(REST_JOINTS[name], restingJoint, -1).applyQuaternion(rotation).add(joint),
  };
}

function armBones(arm: Arm): PosedBone[] {
  const { side, girdle } = arm;
  const rest = REST_ARMS[side];
  const upper = chain(arm.upper, undo(rest.upper));
  const restingDirection = turned(DOWN, chain(girdle.blade.rotation, rest.upper));
  const untwisted = chain(swing(restingDirection, turned(DOWN, arm.upper)), girdle.blade.rotation);
  const twist = twistBetween(arm.lower, arm.tip) - twistBetween(rest.lower, rest.tip);
  const [nearElbow, nearWrist] = FOREARM_TWIST_SHARES.map((share) =>
    chain(arm.lower, about(UP, twist * share), undo(rest.lower)),
  );
  const hand = chain(arm.tip, undo(rest.tip));
  return [
    { name: sided('clavicle', side), ...girdle.collarbone },
    { name: sided('shoulder01', side), ...girdle.blade },
    carried(
      sided('upperarm01', side),
      untwisted.slerp(upper, SHOULDER_TWIST_SHARE),
      rest.root,
      arm.root,
    ),
    carried(sided('upperarm02', side), upper, rest.root, arm.root),
    carried(sided('lowerarm01', side), nearElbow, rest.middle, arm.middle),
    carried(sided('lowerarm02', side), nearWrist, rest.middle, arm.middle),
    carried(sided('wrist', side), hand, rest.end, arm.end),
    ...curledFingers(side, arm.curl).map(({ name, rotation, position }) => ({
      name,
      rotation: chain(hand, rotation),
      position: moved(position, rest.end, -1).applyQuaternion(hand).add(arm.end),
    })),
  ];
}

function legBones(leg: Leg): PosedBone[] {
  const { side } = leg;
  const rest = REST_LEGS[side];
  return [
    {
      name: sided('upperleg01', side),
      rotation: chain(leg.upper, undo(rest.upper)),
      position: leg.root,
    },
    {
      name: sided('lowerleg01', side),
      rotation: chain(leg.lower, undo(rest.lower)),
      position: leg.middle,
    },
    { name: sided('foot', side), rotation: leg.tip, position: leg.end },
    {
      name: sided('toe3-1', side),
      rotation: chain(leg.tip, about(LEFT, -leg.toes)),
      position: ballOfFoot(leg),
    },
  ];
}

/** Every bone of the mesh's skeleton, as a rotation from rest and a place in the room. */
export function posedBones({ trunk, arms, legs }: Body): PosedBone[] {
  const bones = [
    carried('root', trunk.hips.rotation, REST_LEGS.left.root, legs.left.root),
    ...SPINE_BONES.map((name, index) => ({ name, ...trunk.spine[index] })),
  ];
  for (const side of SIDES) bones.push(...armBones(arms[side]), ...legBones(legs[side]));
  return bones;
}
