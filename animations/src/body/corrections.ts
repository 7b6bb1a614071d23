import type { Vector3 } from 'three';
import { lowest } from '../figure/regions';
import type { Region } from '../figure/regions';
import { about, point, towards, UP } from '../space';
import { placeArm } from './arm';
import { bySide } from './body';
import type { Body, Limb } from './body';
import { gripOf } from './hand';
import { ballOfFoot } from './leg';
import { ARM, LEG, nudgeLimb } from './limb';
import type { LimbBuild } from './limb';
import { moveBody } from './move-body';
import type { Pose } from './pose';

const FLOOR_GIVE_M = 0.006;
/** No hand or foot reaches farther than this from its wrist or ankle. */
const TIP_LENGTH_M = 0.25;

export function limbsOf({ arms, legs }: Body): Limb[] {
  return [arms.left, arms.right, legs.left, legs.right];
}

/** Returns limbs marked `stay` to their spot in an earlier body, if that is `withinM` so far. */
export function keepStaying(
  body: Body,
  pose: Pose<number>,
  earlier: Body,
  withinM = Infinity,
): Body {
  const arms = bySide((side) => {
    const [arm, was] = [body.arms[side], earlier.arms[side]];
    const shift = gripOf(was).sub(gripOf(arm));
    if (!pose.arms[side].stay || was.hold !== 'fixed' || shift.length() > withinM) return arm;
    if (pose.arms[side].by === 'angles') return nudgeLimb(ARM, arm, shift);
    const heading = about(UP, (pose.lean.yaw ?? 0) + (pose.travel.yaw ?? 0));
    return { ...arm, ...placeArm(pose.arms[side], { ...body, heading }, side, gripOf(was)) };
  });
  const legs = bySide((side) => {
    const [leg, was] = [body.legs[side], earlier.legs[side]];
    const shift = ballOfFoot(was).sub(ballOfFoot(leg));
    return pose.legs[side].stay && was.hold === 'fixed' && shift.length() < withinM
      ? nudgeLimb(LEG, leg, shift)
      : leg;
  });
  return { trunk: body.trunk, arms, legs };
}

export function keepHandsOver(body: Body, forwardM: number): Body {
  const arms = bySide((side) =>
    nudgeLimb(ARM, body.arms[side], point(0, 0, forwardM - gripOf(body.arms[side]).z)),
  );
  return { ...body, arms };
}

/** Lifts a free hand or foot that would otherwise sink into the floor. */
export function keepAboveFloor(body: Body): Body {
  const lifted = <Posed extends Limb>(build: LimbBuild, limb: Posed, tip: Region): Posed => {
    if (limb.hold === 'fixed' || limb.end.y > TIP_LENGTH_M) return limb;
    const depth = -lowest(body, tip) - FLOOR_GIVE_M;
    return depth > 0 ? nudgeLimb(build, limb, point(0, depth, 0)) : limb;
  };
  return {
    trunk: body.trunk,
    arms: bySide((side) => lifted(ARM, body.arms[side], `${side}Hand`)),
    legs: bySide((side) => lifted(LEG, body.legs[side], `${side}Foot`)),
  };
}

/** Draws the trunk towards a fixed hand or foot that it has left behind between two phases. */
export function keepWithinReach(body: Body): Body {
  const stretched = limbsOf(body)
    .filter((limb) => limb.hold === 'fixed')
    .sort((first, second) => second.shortfall - first.shortfall)
    .at(0);
  if (!stretched) return body;
  const gapOf = (limb: Limb): Vector3 =>
    towards(limb.root, limb.end).multiplyScalar(limb.shortfall);
  const shift = gapOf(stretched);
  const replanted = <Posed extends Limb>(build: LimbBuild, limb: Posed): Posed =>
    limb.hold === 'fixed' ? nudgeLimb(build, limb, gapOf(limb).sub(shift)) : limb;
  const { trunk, arms, legs } = moveBody(body, shift);
  return {
    trunk,
    arms: bySide((side) => replanted(ARM, arms[side])),
    legs: bySide((side) => replanted(LEG, legs[side])),
  };
}
