import { MathUtils } from 'three';
import type { Quaternion, Vector3 } from 'three';
import { between, moved, point, undo, UNTURNED } from '../space';
import { OUTWARD, SIDES } from './body';
import type { Body, Joint, Side } from './body';
import { GRIP_ALONG_M } from './hand';
import { ARM, spanAt } from './limb';
import type { HandPlace } from './pose';
import { onJoint } from './trunk';

/** All that is posed before the arms. `heading` is the room's axes, turned the way the hips face. */
export type ArmlessBody = Omit<Body, 'arms'> & { heading: Quaternion };

const LOCKED_OUT_SPAN_M = spanAt(ARM, 6);
export const ARM_TO_GRIP = { ...ARM, lowerLength: ARM.lowerLength + GRIP_ALONG_M };
/** From the bone to the front of the leg, at even steps down it. */
const THIGH_DEPTHS_M = [0.125, 0.125, 0.122, 0.118, 0.11, 0.098, 0.082, 0.066, 0.058];
const SHIN_DEPTHS_M = [0.055, 0.048, 0.04, 0.036, 0.034, 0.034, 0.036, 0.04];

export function originOf(
  place: HandPlace<number>,
  { trunk, legs, heading }: ArmlessBody,
  side: Side,
): Joint {
  const from = place.from ?? 'shoulders';
  switch (from) {
    case 'shoulders':
      return { rotation: heading, position: trunk.chest.position };
    case 'knee':
      return { rotation: heading, position: legs[side].middle };
    case 'ankle':
      return { rotation: heading, position: legs[side].end };
    case 'room':
      return { rotation: UNTURNED, position: point(0, 0, 0) };
    default:
      return trunk[from];
  }
}

function remaining(lengthM: number, first: number, second = 0): number {
  return Math.sqrt(Math.max(0, lengthM ** 2 - first ** 2 - second ** 2));
}

function frontOfLegs(legs: Body['legs'], heightM: number, gapM: number): number {
  let front = -Infinity;
  const passOver = (top: Vector3, bottom: Vector3, depths: number[]): void => {
    depths.forEach((depth, step) => {
      const centre = between(top, bottom, step / (depths.length - 1));
      const bulge = remaining(depth + gapM, heightM - centre.y);
      if (bulge > 0) front = Math.max(front, centre.z + bulge);
    });
  };
  for (const side of SIDES) {
    passOver(legs[side].root, legs[side].middle, THIGH_DEPTHS_M);
    passOver(legs[side].middle, legs[side].end, SHIN_DEPTHS_M);
  }
  return front;
}

/** Scales an offset to a length while keeping its sideways part, and so the width of a grip. */
export function withLength(offset: Vector3, lengthM: number): Vector3 {
  const sideways = MathUtils.clamp(offset.x, -lengthM, lengthM);
  return offset.clone().setX(0).setLength(remaining(lengthM, sideways)).setX(sideways);
}

/** Where the grip goes. `pivot` is the shoulder shifted by the hand, so reach is measured to the wrist. */
export function handTarget(
  place: HandPlace<number>,
  body: ArmlessBody,
  pivot: Vector3,
  side: Side,
): Vector3 {
  const { out = 0, left = 0, up = 0, forward = 0, over, reachUp, reachForward, clearLegs } = place;
  const origin = originOf(place, body, side);
  const centre = moved(pivot, origin.position, -1).applyQuaternion(undo(origin.rotation));
  const targetAt = (aheadM: number): Vector3 => {
    const offset = point(OUTWARD[side] * out + left, up, aheadM).sub(centre);
    if (reachUp !== undefined) {
      offset.y = reachUp * remaining(LOCKED_OUT_SPAN_M, offset.x, offset.z);
    }
    if (reachForward !== undefined) {
      offset.z = reachForward * remaining(LOCKED_OUT_SPAN_M, offset.x, offset.y);
    }
    const isTooFar = place.from !== 'room' && offset.length() > LOCKED_OUT_SPAN_M;
    return onJoint(
      origin,
      moved(centre, isTooFar ? withLength(offset, LOCKED_OUT_SPAN_M) : offset),
    );
  };
  const ahead = over === undefined ? forward : over - origin.position.z;
  const target = targetAt(ahead);
  if (clearLegs === undefined) return target;
  return targetAt(ahead + Math.max(0, frontOfLegs(body.legs, target.y, clearLegs) - target.z));
}
