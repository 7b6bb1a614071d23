import type { Quaternion, Vector3 } from 'three';
import {
  about,
  chain,
  degreesBetween,
  DOWN,
  FORWARD,
  LEFT,
  moved,
  swing,
  towards,
  turned,
  undo,
  UP,
} from '../space';
import { OUTWARD } from './body';
import type { Arm, Girdle, Joint, Side } from './body';
import { CURLS, directionIn, orientHand, wristToGrip } from './hand';
import { ARM_TO_GRIP, handTarget, originOf, withLength } from './hand-target';
import type { ArmlessBody } from './hand-target';
import { ARM, bendLimb, reachLimb } from './limb';
import type { Segments } from './limb';
import type { ArmPose } from './pose';
import { poseGirdle } from './trunk';

/** The collarbone rises by a share of the arm's elevation beyond a threshold. */
const COLLARBONE = { share: 0.25, thresholdDegrees: 55, lowestDegrees: -7 };
const USUAL_FLARE_DEGREES = 30;
/** Hand, forearm and shoulder depend on each other, so the solve is repeated. */
const SOLVE_PASSES = 5;

type SolvedArm = Segments & Pick<Arm, 'tip' | 'girdle'>;

function girdleFor(pose: ArmPose<number>, chest: Joint, upperArm: Quaternion, side: Side): Girdle {
  const elevation = degreesBetween(turned(DOWN, upperArm), turned(DOWN, chest.rotation));
  const lift = Math.max(
    COLLARBONE.lowestDegrees,
    (elevation - COLLARBONE.thresholdDegrees) * COLLARBONE.share,
  );
  return poseGirdle(chest, side, lift + (pose.shrug ?? 0), pose.protract ?? 0);
}

/** Swings the whole arm in or out until its grip is `outM` from the midline. */
function swingToWidth(arm: Segments, grip: Vector3, chest: Joint, outM: number): Segments {
  const offset = moved(grip, arm.root, -1).applyQuaternion(undo(chest.rotation));
  const shoulderOut = moved(arm.root, chest.position, -1).dot(turned(LEFT, chest.rotation));
  const wanted = withLength(offset.clone().setX(outM - shoulderOut), offset.length());
  const turn = swing(towards(arm.root, grip), wanted.applyQuaternion(chest.rotation).normalize());
  return bendLimb(ARM, arm.root, chain(turn, arm.upper), arm.bend);
}

function angleArm(pose: ArmPose<number>, { trunk, heading }: ArmlessBody, side: Side): SolvedArm {
  const { raise = 0, plane = 0, rotate = 0, elbow = 0, out } = pose;
  const axes = pose.plumb ? heading : trunk.chest.rotation;
  const upper = chain(
    axes,
    about(UP, OUTWARD[side] * plane),
    about(LEFT, -raise),
    about(UP, OUTWARD[side] * (rotate - plane)),
  );
  const girdle = girdleFor(pose, trunk.chest, upper, side);
  let segments = bendLimb(ARM, girdle.shoulder, upper, elbow);
  let tip = orientHand(pose, segments.lower, axes, side);
  for (let pass = 0; out !== undefined && pass < SOLVE_PASSES; pass++) {
    const grip = moved(segments.end, wristToGrip(tip, side));
    segments = swingToWidth(segments, grip, trunk.chest, OUTWARD[side] * out);
    tip = orientHand(pose, segments.lower, axes, side);
  }
  return { ...segments, tip, girdle };
}

function elbowHinge(pose: ArmPose<number>, chest: Quaternion, line: Vector3, side: Side): Vector3 {
  if (pose.elbowToward) return line.clone().cross(directionIn(chest, pose.elbowToward, side));
  // Flare is set on an arm held straight ahead, then carried round to where the arm points.
  const flare = about(FORWARD, OUTWARD[side] * (pose.flare ?? USUAL_FLARE_DEGREES));
  return turned(LEFT, chain(swing(turned(FORWARD, chest), line), chest, flare));
}

/** `grip` overrides the pose's own point, for a hand that stays where it was. */
export function placeArm(
  pose: ArmPose<number>,
  body: ArmlessBody,
  side: Side,
  grip?: Vector3,
): SolvedArm {
  const { chest } = body.trunk;
  const axes = originOf(pose, body, side).rotation;
  let girdle = girdleFor(pose, chest, chest.rotation, side);
  const hingeFor = (target: Vector3): Vector3 =>
    elbowHinge(pose, chest.rotation, towards(girdle.shoulder, target), side);

  // The first guess treats forearm and hand as one bone.
  const guess = grip ?? handTarget(pose, body, girdle.shoulder, side);
  let segments = reachLimb(ARM_TO_GRIP, girdle.shoulder, guess, hingeFor(guess));
  let tip = orientHand(pose, segments.lower, axes, side);
  for (let pass = 0; pass < SOLVE_PASSES; pass++) {
    girdle = girdleFor(pose, chest, segments.upper, side);
    tip = orientHand(pose, segments.lower, axes, side).slerp(tip, 1 / 3);
    const hand = wristToGrip(tip, side);
    const wrist = moved(
      grip ?? handTarget(pose, body, moved(girdle.shoulder, hand), side),
      hand,
      -1,
    );
    segments = reachLimb(ARM, girdle.shoulder, wrist, hingeFor(wrist));
  }
  return { ...segments, tip, girdle };
}

function holdOf(pose: ArmPose<number>): Arm['hold'] {
  if (pose.stay || pose.from === 'room') return 'fixed';
  return pose.by === 'place' ? 'carried' : 'free';
}

export function poseArm(pose: ArmPose<number>, body: ArmlessBody, side: Side): Arm {
  const solved = pose.by === 'place' ? placeArm(pose, body, side) : angleArm(pose, body, side);
  const { hand = 'fist' } = pose;
  return {
    ...solved,
    side,
    curl: typeof hand === 'number' ? hand : CURLS[hand],
    hold: holdOf(pose),
  };
}
