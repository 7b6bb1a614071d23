import type { Vector3 } from 'three';
import { SIDES } from '../body/body';
import type { Body } from '../body/body';
import { limbsOf } from '../body/corrections';
import { gripOf, thumbOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { ballOfFoot } from '../body/leg';
import { onJoint } from '../body/trunk';
import { remember } from '../remember';
import { animationOf } from '../scene/scene';
import type { PosedExercise } from '../scene/scene';
import { moved, point } from '../space';
import type { Movement } from '../vocabulary/recipe';

const LEAST_DIFFERENCE_M = 0.04;
const MOMENTS = [0, 0.3, 0.5, 0.99];
const NOSE = point(0, 0, 0.12);

const kits = new WeakMap<Movement, string>();
const signatures = new WeakMap<Movement, Vector3[]>();

/** What is plainly different in two loops whatever their joints do. A mat is not. */
function kitOf(movement: Movement): string {
  return remember(kits, movement, () => {
    const names = movement.gear.map(({ name }) => name).filter((name) => name !== 'mat');
    return [
      ...names.sort(),
      ...movement.workingArms,
      movement.timing.isBothSides,
      movement.timing.kind === 'hold',
    ].join();
  });
}

function jointsOf(body: Body): Vector3[] {
  return [
    onJoint(body.trunk.head, NOSE),
    ...limbsOf(body).flatMap(({ root, middle, end }) => [root, middle, end]),
    // Thumbs tell a hammer curl from a curl.
    ...SIDES.flatMap((side) => [
      moved(gripOf(body.arms[side]), thumbOf(body.arms[side]), 0.06),
      ballOfFoot(body.legs[side]),
    ]),
  ];
}

function signatureOf(movement: Movement): Vector3[] {
  return remember(signatures, movement, () => {
    const bodies = MOMENTS.map(animationOf(movement));
    const origin = landmark(bodies[0], 'hips');
    return bodies.flatMap(jointsOf).map((joint) => moved(joint, origin, -1));
  });
}

function looksTheSame(first: Movement, second: Movement): boolean {
  if (kitOf(first) !== kitOf(second)) return false;
  const others = signatureOf(second);
  return signatureOf(first).every(
    (joint, index) => joint.distanceTo(others[index]) < LEAST_DIFFERENCE_M,
  );
}

/** Compares joints rather than pixels, which sees through a changed camera or muscle. */
export function duplicateProblems({ movement }: PosedExercise, all: PosedExercise[]): string[] {
  return all
    .filter((other) => other.movement !== movement && looksTheSame(movement, other.movement))
    .map(({ exercise }) => `duplicate: within 40mm of ${exercise.id}. Show what sets them apart.`);
}
