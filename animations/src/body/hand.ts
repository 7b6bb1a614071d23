import { MathUtils } from 'three';
import type { Quaternion, Vector3 } from 'three';
import {
  about,
  aimed,
  chain,
  DOWN,
  FORWARD,
  moved,
  point,
  squareTo,
  turned,
  undo,
  UP,
} from '../space';
import { OUTWARD } from './body';
import type { Arm, Side } from './body';
import type { ArmPose, Direction, Offset } from './pose';

/** A handle lies this far along the hand from the wrist, and this far out from the palm. */
export const GRIP_ALONG_M = 0.104;
const GRIP_OFF_PALM_M = 0.03;
/** A fist tips back a little, which puts the handle in line with the forearm. */
const FIST_TIP_BACK_DEGREES = 14;
const EASY_TWIST_DEGREES = 90;
export const CURLS = { fist: 1, relaxed: 0.3, flat: 0 };

const NAMED_DIRECTIONS = {
  in: { out: -1 },
  out: { out: 1 },
  up: { up: 1 },
  down: { up: -1 },
  forward: { forward: 1 },
  back: { forward: -1 },
};

export function directionIn(axes: Quaternion, direction: Direction<number>, side: Side): Vector3 {
  const {
    out = 0,
    up = 0,
    forward = 0,
  }: Offset<number> = typeof direction === 'string' ? NAMED_DIRECTIONS[direction] : direction;
  return point(OUTWARD[side] * out, up, forward)
    .normalize()
    .applyQuaternion(axes);
}

export function wristToGrip(hand: Quaternion, side: Side): Vector3 {
  return point(-OUTWARD[side] * GRIP_OFF_PALM_M, -GRIP_ALONG_M, 0).applyQuaternion(hand);
}

/** The centre of whatever the hand holds, or the spot that a flat palm presses on. */
export function gripOf(arm: Arm): Vector3 {
  return moved(arm.end, wristToGrip(arm.tip, arm.side));
}

/** The line of a handle in the hand, towards the thumb. */
export function thumbOf(arm: Arm): Vector3 {
  return turned(FORWARD, arm.tip);
}

/** From the wrist towards the knuckles. */
export function knucklesOf(arm: Arm): Vector3 {
  return turned(DOWN, arm.tip);
}

/** How far the hand is turned about the forearm, in degrees. */
export function twistBetween(forearm: Quaternion, hand: Quaternion): number {
  const relative = chain(undo(forearm), hand);
  return MathUtils.radToDeg(2 * Math.atan(relative.y / relative.w));
}

function turnTowards(palm: Vector3, forearm: Quaternion, side: Side): number {
  const local = turned(palm, undo(forearm));
  const turn = MathUtils.radToDeg(Math.atan2(-local.z, -OUTWARD[side] * local.x));
  return MathUtils.clamp(turn, -EASY_TWIST_DEGREES, EASY_TWIST_DEGREES);
}

export function orientHand(
  pose: ArmPose<number>,
  forearm: Quaternion,
  axes: Quaternion,
  side: Side,
): Quaternion {
  const palm = pose.palm && directionIn(axes, pose.palm, side);
  if (palm && pose.fingers) {
    const fingers = squareTo(directionIn(axes, pose.fingers, side), palm);
    return aimed(fingers, palm.multiplyScalar(-OUTWARD[side]));
  }
  const tipBack = (pose.hand ?? 'fist') === 'fist' ? FIST_TIP_BACK_DEGREES : 0;
  const wrist = about(FORWARD, OUTWARD[side] * (tipBack - (pose.wrist ?? 0)));
  if (pose.thumb) {
    const thumb = directionIn(axes, pose.thumb, side);
    const fingers = squareTo(turned(DOWN, forearm), thumb);
    return chain(aimed(fingers, thumb.cross(fingers)), wrist);
  }
  const turn = palm ? turnTowards(palm, forearm, side) : (pose.turn ?? 0);
  return chain(forearm, about(UP, -OUTWARD[side] * turn), wrist);
}
