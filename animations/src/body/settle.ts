import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { lowest } from '../figure/regions';
import { about, moved, point, UP } from '../space';
import { poseArm } from './arm';
import { bySide, SIDES } from './body';
import type { Body } from './body';
import { landmark } from './landmarks';
import { poseLeg, riseForKnee } from './leg';
import { moveBody } from './move-body';
import type { Contact, Pose } from './pose';
import { poseTrunk } from './trunk';

const CLOSE_ENOUGH_M = 0.001;
const MOST_PASSES = 12;
const LARGEST_PITCH_STEP_DEGREES = 20;

function assemble(pose: Pose<number>, hips: Vector3): Body {
  const trunk = poseTrunk(pose, hips);
  const heading = about(UP, pose.lean.yaw ?? 0);
  const legs = bySide((side) => poseLeg(pose.legs[side], trunk.hips, heading, side));
  const arms = bySide((side) => poseArm(pose.arms[side], { trunk, legs, heading }, side));
  return { trunk, arms, legs };
}

function gapUnder(body: Body, { region, height }: Contact<number>): number {
  return lowest(body, region) - height;
}

/** Height comes from the first of: a pin, a contact, planted feet, the lowest skin. */
function riseNeeded(pose: Pose<number>, body: Body): number {
  if (pose.pin.up !== undefined) return pose.pin.up - landmark(body, pose.pin.landmark).y;
  if (pose.contacts.length > 0) return -gapUnder(body, pose.contacts[0]);
  const planted = SIDES.filter(
    (side) => pose.legs[side].by === 'place' && pose.legs[side].from !== 'hips',
  );
  if (planted.length === 0) return -lowest(body, 'body');
  return Math.min(...planted.map((side) => riseForKnee(pose.legs[side], body.trunk.hips, side)));
}

function slideIntoPlace(pose: Pose<number>): Body {
  const { left, forward = 0 } = pose.pin;
  let body = assemble(pose, point(0, 1, 0));
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const pinned = landmark(body, pose.pin.landmark);
    const shift = point((left ?? pinned.x) - pinned.x, riseNeeded(pose, body), forward - pinned.z);
    if (shift.length() < CLOSE_ENOUGH_M) break;
    body = assemble(pose, moved(body.trunk.hips.position, shift));
  }
  return body;
}

function pitched(pose: Pose<number>, pitchDegrees: number): Pose<number> {
  return { ...pose, lean: { ...pose.lean, pitch: pitchDegrees } };
}

/** Finds the pitch, near the given one, at which both contacts touch (the secant method). */
function restingPitch(pose: Pose<number>): number {
  let pitch = pose.lean.pitch ?? 0;
  if (pose.contacts.length < 2) return pitch;
  let step = 1;
  let lastMismatch: number | undefined;
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const body = assemble(pitched(pose, pitch), point(0, 1, 0));
    const mismatch = gapUnder(body, pose.contacts[0]) - gapUnder(body, pose.contacts[1]);
    if (Math.abs(mismatch) < CLOSE_ENOUGH_M) break;
    if (lastMismatch !== undefined) {
      step = MathUtils.clamp(
        (step * mismatch) / (lastMismatch - mismatch),
        -LARGEST_PITCH_STEP_DEGREES,
        LARGEST_PITCH_STEP_DEGREES,
      );
    }
    pitch += step;
    lastMismatch = mismatch;
  }
  return pitch;
}

/** Solves one instant of a movement, resting the body on whatever carries it. */
export function settle(pose: Pose<number>): Body {
  const body = slideIntoPlace(pitched(pose, restingPitch(pose) + pose.tip));
  const { left = 0, up = 0, forward = 0, yaw } = pose.travel;
  return moveBody(body, point(left, up, forward), yaw);
}
