import type { Movement } from '../vocabulary/recipe';
import { keepBarOutside } from './bar-clearance';
import { blendBodies } from './blend';
import type { Body } from './body';
import { keepAboveFloor, keepHandsOver, keepStaying, keepWithinReach } from './corrections';
import { poseAt } from './keyframes';
import { landmark } from './landmarks';
import type { Pose } from './pose';
import { settle } from './settle';
import type { Timing } from './timeline';

/** Between phases, a staying limb that moves less than this was meant to keep its spot. */
const SLIP_M = 0.15;
const FITS_BETWEEN_LEGS_M = 0.15;

/** The body at any progress from 0 to 1. */
export type Animation = (progress: number) => Body;

function instantOf(pose: Pose, progress: number, timing: Timing): Pose<number> {
  const now = poseAt(pose, progress, timing.kind === 'cycle');
  if (!timing.isStriding) return now;
  const lagging = poseAt(pose, (progress + 0.5) % 1, true);
  return {
    ...now,
    arms: { ...now.arms, right: lagging.arms.right },
    legs: { ...now.legs, right: lagging.legs.right },
  };
}

/** A bar that rests on a standing body takes the whole body along its rails. */
function onRails(pose: Pose<number>, start: Body): Pose<number> {
  const ridesOnBody =
    pose.arms.left.from === 'chest' && pose.pin.up === undefined && pose.contacts.length === 0;
  return ridesOnBody
    ? { ...pose, pin: { landmark: 'hands', forward: landmark(start, 'hands').z } }
    : pose;
}

function animateKeyframes({ poses: [pose], timing, grip }: Movement): Animation {
  const start = settle(instantOf(pose, 0, timing));
  return (progress) => {
    const now = instantOf(pose, progress, timing);
    return keepStaying(settle(grip.isOnRails ? onRails(now, start) : now), now, start);
  };
}

function animatePhases({ poses, timing }: Movement): Animation {
  const spans = timing.kind === 'cycle' ? poses.length : poses.length - 1;
  const bodies: Body[] = [];
  for (const [index, pose] of poses.entries()) {
    const now = instantOf(pose, index / spans, timing);
    bodies.push(
      index === 0 ? settle(now) : keepStaying(settle(now), now, bodies[index - 1], SLIP_M),
    );
  }
  return (progress) => {
    const span = Math.min(Math.floor(progress * spans), spans - 1);
    const body = blendBodies(
      bodies[span],
      bodies[(span + 1) % bodies.length],
      progress * spans - span,
    );
    return keepWithinReach(body);
  };
}

export function animate(movement: Movement): Animation {
  const { isBar, isOnRails, width = Infinity } = movement.grip;
  const posedAt = movement.poses.length > 1 ? animatePhases(movement) : animateKeyframes(movement);
  const clearAt: Animation = (progress) => {
    const body = keepAboveFloor(posedAt(progress));
    return isBar && width > FITS_BETWEEN_LEGS_M ? keepBarOutside(body) : body;
  };
  if (!isOnRails) return clearAt;
  const rails = landmark(clearAt(0), 'hands').z;
  return (progress) => keepHandsOver(clearAt(progress), rails);
}
