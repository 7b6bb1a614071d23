import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { linesOf } from '../../gear/anchors';
import { bandShapes } from '../../gear/bands';
import { load } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { landmineShapes } from '../../gear/landmine';
import { beams, disc, post } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { between, LEFT, moved, point } from '../../space';

export const BELT_PLATFORM_M = 0.26;

/** Where a load hangs, `drop` metres under the hips. */
function hookOf(body: Body, drop: number): Vector3 {
  return point(0, landmark(body, 'hips').y - drop, 0.12);
}

function beltShapes(view: View, hook: Vector3): Shape[] {
  const [belt] = linesOf(view, 'waist');
  const buckle = onJoint(view.body.trunk.hips, point(0, 0.06, 0.16));
  return [...belt.hitch(hook).shapes, ...bandShapes(buckle, hook)];
}

/** A loaded lever between two platforms, under a rail for the hands. */
export const beltSquatMachine = load('machine belt squat', (view) => {
  const hook = hookOf(view.body, 0.56);
  const rail = landmark(view.start, 'hands');
  const pivot = point(0, 0.36, 1.05);
  const horn = between(hook, pivot, 0.55);
  return [
    beltShapes(view, hook),
    beams(hook, pivot, pivot.clone().setY(rail.y - 0.2), rail),
    post(pivot, 0.35),
    disc(rail, LEFT, 0.016, 0.7),
    ...[-0.08, 0.08].map((across) => disc(moved(horn, LEFT, across), LEFT, 0.2, 0.07)),
  ];
});

export const beltLandmine = load('landmine on a belt', (view) => {
  const hook = hookOf(view.body, 0.36);
  return [beltShapes(view, hook), landmineShapes(hook, point(0, 0.06, 2), 0.3)];
});
