import type { Quaternion, Vector3 } from 'three';
import { REST_JOINTS, restOffset, sided } from '../figure/rest-pose';
import { about, chain, FORWARD, LEFT, moved, point, turned, UP } from '../space';
import { bySide, OUTWARD } from './body';
import type { Girdle, Joint, Side, Trunk } from './body';
import type { Curve, Pose } from './pose';

const BACK_BONES = ['spine04', 'spine03', 'spine02', 'spine01'];
const NECK_BONES = ['neck01', 'neck02', 'head'];
export const SPINE_BONES = [...BACK_BONES, ...NECK_BONES];

const REST_HIPS = REST_JOINTS['upperleg01.L'].clone().setX(0);
const REST_CHEST = REST_JOINTS['upperarm01.L'].clone().setX(0);
const SPINE_OFFSETS = SPINE_BONES.map((bone, index) =>
  index === 0 ? moved(REST_JOINTS[bone], REST_HIPS, -1) : restOffset(SPINE_BONES[index - 1], bone),
);
const CHEST_OFFSET = moved(REST_CHEST, REST_JOINTS.spine01, -1);
const SKULL_OFFSET = point(0, 0.05, 0.005);
const GIRDLE_OFFSETS = bySide((side) => ({
  collarbone: moved(REST_JOINTS[sided('clavicle', side)], REST_CHEST, -1),
  blade: restOffset(sided('clavicle', side), sided('shoulder01', side)),
  shoulder: restOffset(sided('shoulder01', side), sided('upperarm01', side)),
}));
const GIRDLE_SHARES = { collarbone: 0.75, blade: 1.3 };

/** A point given in a joint's own axes. */
export function onJoint(joint: Joint, offset: Vector3): Vector3 {
  return turned(offset, joint.rotation).add(joint.position);
}

function spread(
  base: Quaternion,
  { bend = 0, twist = 0, side = 0 }: Curve<number>,
  bones: string[],
): Quaternion[] {
  return bones.map((_, index) => {
    const share = (index + 1) / bones.length;
    return chain(
      base,
      about(LEFT, bend * share),
      about(FORWARD, -side * share),
      about(UP, twist * share),
    );
  });
}

export function stackTrunk(hips: Joint, rotations: Quaternion[]): Trunk {
  let below = hips;
  const spine = rotations.map((rotation, index) => {
    below = { rotation, position: onJoint(below, SPINE_OFFSETS[index]) };
    return below;
  });
  const ribs = spine[BACK_BONES.length - 1];
  return {
    hips,
    spine,
    chest: { rotation: ribs.rotation, position: onJoint(ribs, CHEST_OFFSET) },
    head: { rotation: below.rotation, position: onJoint(below, SKULL_OFFSET) },
  };
}

export function poseTrunk(pose: Pose<number>, position: Vector3): Trunk {
  const { yaw = 0, roll = 0, pitch = 0, spin = 0 } = pose.lean;
  const rotation = chain(
    about(UP, yaw),
    about(FORWARD, -roll),
    about(LEFT, pitch),
    about(UP, spin),
  );
  const back = spread(rotation, pose.spine, BACK_BONES);
  const neck = spread(back[back.length - 1], pose.neck, NECK_BONES);
  return stackTrunk({ rotation, position }, [...back, ...neck]);
}

export function poseGirdle(
  chest: Joint,
  side: Side,
  liftDegrees: number,
  protractDegrees: number,
): Girdle {
  const turnedBy = (share: number): Quaternion =>
    chain(
      chest.rotation,
      about(UP, -OUTWARD[side] * protractDegrees * share),
      about(FORWARD, OUTWARD[side] * liftDegrees * share),
    );
  const offsets = GIRDLE_OFFSETS[side];
  const collarbone = {
    rotation: turnedBy(GIRDLE_SHARES.collarbone),
    position: onJoint(chest, offsets.collarbone),
  };
  const blade = {
    rotation: turnedBy(GIRDLE_SHARES.blade),
    position: onJoint(collarbone, offsets.blade),
  };
  return {
    lift: liftDegrees,
    protract: protractDegrees,
    collarbone,
    blade,
    shoulder: onJoint(blade, offsets.shoulder),
  };
}
