import { Box3 } from 'three';
import { animate } from '../body/animate';
import type { Animation } from '../body/animate';
import { OTHER_SIDE } from '../body/body';
import type { Body, Side } from '../body/body';
import { poseAt } from '../body/keyframes';
import { mirrorBody } from '../body/move-body';
import type { Pose } from '../body/pose';
import { withSharedGrip } from '../body/shared-grip';
import { timelineOf } from '../body/timeline';
import type { Timeline } from '../body/timeline';
import type { Exercise } from '../catalogue/schema';
import { regionBounds } from '../gear/benches';
import type { View } from '../gear/gear';
import type { Shape } from '../gear/shapes';
import type { Movement } from '../vocabulary/recipe';

const BREATH_DEGREES = 3;

export interface PosedExercise {
  exercise: Exercise;
  movement: Movement;
}

export interface Frame {
  progress: number;
  body: Body;
  gear: { name: string; shapes: Shape[] }[];
}

export interface Scene extends PosedExercise {
  frames: Frame[];
  playback: Timeline['playback'];
}

function breathing(pose: Pose): Pose {
  const still = poseAt(pose, 0);
  if (JSON.stringify(still) !== JSON.stringify(pose)) return pose;
  const [back, neck] = [still.spine.bend ?? 0, still.neck.bend ?? 0];
  return {
    ...pose,
    spine: { ...pose.spine, bend: [back + BREATH_DEGREES, back] },
    neck: { ...pose.neck, bend: [neck + BREATH_DEGREES, neck] },
  };
}

export function animationOf(movement: Movement): Animation {
  const grip = movement.workingArms.length > 1 ? movement.grip : {};
  const poses = movement.poses.map((pose) => withSharedGrip(pose, grip));
  const isStillHold = movement.timing.kind === 'hold' && poses.length === 1;
  return animate({ ...movement, grip, poses: isStillHold ? poses.map(breathing) : poses });
}

/** Solves every frame of an exercise and fits its equipment. */
export function buildScene({ exercise, movement }: PosedExercise): Scene {
  const { moments, playback } = timelineOf(movement.timing, movement.poses.length);
  const bodyAt = animationOf(movement);
  const firstSide = moments
    .filter(({ isMirrored }) => !isMirrored)
    .map(({ progress }) => bodyAt(progress));
  const bodies = movement.timing.isBothSides
    ? [...firstSide, ...firstSide.map(mirrorBody)]
    : firstSide;
  const bounds = bodies.reduce((all, body) => all.union(regionBounds(body, 'body')), new Box3());
  const end = movement.timing.kind === 'cycle' ? bodyAt(0.5) : firstSide[firstSide.length - 1];

  const frames = moments.map(({ progress, isMirrored }, index) => {
    const working = (sides: Side[]): Side[] =>
      isMirrored && sides.length === 1 ? [OTHER_SIDE[sides[0]]] : sides;
    const body = bodies[index];
    const view: View = {
      body,
      progress,
      start: bodies[0],
      end,
      bodies,
      bounds,
      workingArms: working(movement.workingArms),
      workingLegs: working(movement.workingLegs),
    };
    return {
      progress,
      body,
      gear: movement.gear.map(({ name, draw }) => ({ name, shapes: draw(view).flat() })),
    };
  });
  return { exercise, movement, frames, playback };
}

export function shapesOf(frame: Frame): Shape[] {
  return frame.gear.flatMap(({ shapes }) => shapes);
}

/** `count` frames spread from the start to the end of the first side. */
export function spreadFrames({ frames, movement }: Scene, count: number): Frame[] {
  const firstSide = movement.timing.isBothSides ? frames.length / 2 : frames.length;
  const step = movement.timing.kind === 'cycle' ? firstSide / count : (firstSide - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => frames[Math.round(index * step)]);
}
