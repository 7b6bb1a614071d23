import type { Quaternion, Vector3 } from 'three';
import { REST_LEGS, restOffset, sided } from '../figure/rest-pose';
import { about, chain, FORWARD, LEFT, moved, point, towards, turned, UP } from '../space';
import { bySide, OUTWARD } from './body';
import type { Joint, Leg, Side } from './body';
import { bendLimb, LEG, reachLimb, spanAt } from './limb';
import type { FootPlace, LegAngles, LegPose } from './pose';
import { onJoint } from './trunk';

const ANKLE_HEIGHT_M = REST_LEGS.left.end.y;
const HEEL = point(0, 0.02, -0.04);
const ANKLE_TO_BALL = bySide((side) => restOffset(sided('foot', side), sided('toe3-1', side)));
/** The mesh's feet already point out by this much. */
const RESTING_TOE_OUT_DEGREES = 3;

export function hipJoint(hips: Joint, side: Side): Vector3 {
  return onJoint(hips, point(REST_LEGS[side].root.x, 0, 0));
}

export function ballOfFoot(leg: Leg): Vector3 {
  return moved(leg.end, turned(ANKLE_TO_BALL[leg.side], leg.tip));
}

/** The middle of the sole. */
export function soleOf(leg: Leg): Vector3 {
  return moved(leg.end, turned(point(0, -ANKLE_HEIGHT_M, 0.07), leg.tip));
}

function placeAnkle(place: FootPlace<number>, side: Side): Joint {
  const { out = 0.13, up = 0, forward = 0, toeOut = 6, heel = 0, tilt = 0 } = place;
  const rotation = chain(
    about(LEFT, -tilt),
    about(UP, OUTWARD[side] * (toeOut - RESTING_TOE_OUT_DEGREES)),
  );
  const heelJoint = { rotation, position: point(OUTWARD[side] * out, up, forward).add(HEEL) };
  const ball = onJoint(heelJoint, point(0, ANKLE_HEIGHT_M, 0).sub(HEEL).add(ANKLE_TO_BALL[side]));
  const raised = chain(rotation, about(LEFT, heel));
  return { rotation: raised, position: moved(ball, turned(ANKLE_TO_BALL[side], raised), -1) };
}

/** How far the hips must rise for a planted leg's knee to be bent as asked. */
export function riseForKnee(place: FootPlace<number>, hips: Joint, side: Side): number {
  const gap = placeAnkle(place, side).position.sub(hipJoint(hips, side));
  const heightSquared = spanAt(LEG, place.knee ?? 0) ** 2 - gap.x ** 2 - gap.z ** 2;
  return gap.y + Math.sqrt(Math.max(0, heightSquared));
}

function placeLeg(place: FootPlace<number>, hips: Joint, side: Side): Leg {
  const root = hipJoint(hips, side);
  const ankle = placeAnkle(place, side);
  const isCarried = place.from === 'hips';
  const target = isCarried ? moved(ankle.position, hips.position) : ankle.position;
  const kneeSwing = about(
    towards(target, root),
    OUTWARD[side] * ((place.kneeOut ?? 0) + RESTING_TOE_OUT_DEGREES),
  );
  const segments = reachLimb(LEG, root, target, turned(LEFT, chain(kneeSwing, ankle.rotation)));
  return {
    ...segments,
    side,
    tip: ankle.rotation,
    toes: place.heel ?? 0,
    hold: isCarried ? 'carried' : 'fixed',
  };
}

function angleLeg(angles: LegAngles<number>, hips: Joint, heading: Quaternion, side: Side): Leg {
  const { hip = 0, spread = 0, rotate = 0, knee = 0, ankle = 0, toes = 0 } = angles;
  const upper = chain(
    angles.plumb ? heading : hips.rotation,
    about(LEFT, -hip),
    about(FORWARD, OUTWARD[side] * spread),
    about(UP, OUTWARD[side] * rotate),
  );
  const segments = bendLimb(LEG, hipJoint(hips, side), upper, knee);
  return {
    ...segments,
    side,
    tip: chain(segments.lower, about(LEFT, ankle)),
    toes,
    hold: angles.stay ? 'fixed' : 'free',
  };
}

export function poseLeg(pose: LegPose<number>, hips: Joint, heading: Quaternion, side: Side): Leg {
  return pose.by === 'place' ? placeLeg(pose, hips, side) : angleLeg(pose, hips, heading, side);
}
