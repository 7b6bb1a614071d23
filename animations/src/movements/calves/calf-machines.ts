import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import type { Body, Side } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { flatBenchShapes, PAD_THICKNESS_M, trunkPadShape } from '../../gear/benches';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { ROLLER_RADIUS_M } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { beams, box, disc, onFloor, post, rod, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { DOWN, LEFT, moved, point, towards, turned, UP } from '../../space';
import { hands } from '../../vocabulary/joints';

export const MACHINE_STEP_M = 0.16;

function onChest(body: Body, side: Side, up: number, forward: number): Vector3 {
  return onJoint(body.trunk.chest, point(OUTWARD[side] * 0.17, up, forward));
}

function shoulderPads(body: Body): Shape[] {
  return SIDES.map((side) =>
    rod(onChest(body, side, 0.12, -0.14), onChest(body, side, 0.12, 0.12), ROLLER_RADIUS_M, 'pad'),
  );
}

/** On the arms that run forward from the shoulder pads. */
export const holdingPadArms = hands({
  from: 'chest',
  out: 0.17,
  up: 0.12,
  forward: 0.3,
  thumb: 'back',
  elbowToward: { out: 0.3, up: -1 },
});

/** A weight stack that faces the lifter, with a pivot on top. It rises as the hips do. */
function pivotTower({ body, start }: View, pivot: Vector3): Shape[] {
  const lift = landmark(body, 'hips').y - landmark(start, 'hips').y;
  return [
    disc(pivot, LEFT, 0.045, 0.48, 'trim'),
    ...weightStack(pivot, LEFT, lift),
    ...beams(onFloor(pivot), onFloor(point(0, 0, 0.3))),
  ];
}

export const standingCalfMachine = load('machine standing calf', (view) => {
  const pivot = point(0, onChest(view.start, 'left', 0.12, 0).y + 0.06, 0.85);
  const levers = SIDES.map((side) =>
    tube(
      [onChest(view.body, side, 0.12, 0.1), pivot.clone().setX(OUTWARD[side] * 0.17)],
      0.02,
      'frame',
    ),
  );
  return [shoulderPads(view.body), ...levers, pivotTower(view, pivot)];
});

export const donkeyCalfMachine = load('machine donkey calf', (view) => {
  const { hips } = view.body.trunk;
  const pivot = point(0, 1.42, 1.25);
  const overPad = onJoint(hips, point(0, 0.08, -0.19));
  const armRest = landmark(view.start, 'hands').add(point(0, -0.062, -0.19));
  return [
    box(onJoint(hips, point(0, 0.08, -0.135)), [0.38, 0.26, PAD_THICKNESS_M], 'pad', hips.rotation),
    beams(overPad, overPad.clone().setX(-0.36), pivot.clone().setX(-0.36), pivot),
    flatBenchShapes(moved(armRest, UP, PAD_THICKNESS_M / 2), 0.56, LEFT, 0.4),
    pivotTower(view, pivot),
  ];
});

/** The carriage slides on rails in line with the trunk, over a narrow ledge for the toes. */
export const hackSquatSled = load('machine hack squat calf', ({ body, start }) => {
  const { rotation } = start.trunk.hips;
  const ledge = moved(landmark(start, 'toes'), turned(point(0, -0.032, 0.13), rotation));
  const sides = SIDES.flatMap((side) => {
    const [bottom, top] = [-1.25, 0.4].map((up) => onChest(start, side, up, -0.27));
    const horn = onChest(body, side, -0.1, -0.33).setX(OUTWARD[side] * 0.42);
    return [
      beams(onFloor(bottom), bottom, top, onFloor(top), onFloor(ledge).setX(top.x)),
      beams(
        onChest(body, side, -0.5, -0.22),
        onChest(body, side, 0.13, -0.22),
        onChest(body, side, 0.13, -0.14),
      ),
      rod(onChest(body, side, 0.12, 0.1), onChest(body, side, 0.12, 0.38), 0.016),
      rod(horn, horn.clone().setX(0), 0.022),
      disc(horn, LEFT, 0.17, 0.06),
    ];
  });
  return [
    trunkPadShape(body, 'back', [-0.1, 0.7]),
    shoulderPads(body),
    box(ledge, [0.62, 0.036, 0.3], 'trim', rotation),
    post(moved(ledge, DOWN, 0.05), 0.3),
    ...sides,
  ];
});

/** A plate-loaded arm, hinged under the seat, that carries a pad over the knees. */
export const seatedCalfMachine = load('machine seated calf', ({ body }) => {
  const pad = offSkin(body, { segment: 'thigh', face: 'front', along: 0.82 }, 'left', 0.04).setX(0);
  const pivot = point(0, 0.4, 0.05);
  const stem = moved(pad, point(0, -0.3, 0.08));
  const nose = moved(pivot, towards(pivot, stem), 0.85);
  const handles = SIDES.map((side) =>
    tube(
      [pad.clone().setX(gripOf(body.arms[side]).x), moved(gripOf(body.arms[side]), UP, 0.06)],
      0.015,
      'trim',
    ),
  );
  return [
    disc(pad, LEFT, ROLLER_RADIUS_M, 0.52, 'pad'),
    rod(pad, stem, 0.018),
    beams(pivot, nose),
    disc(nose, LEFT, 0.024, 0.4, 'steel'),
    [-0.09, 0.09].map((sideways) => disc(moved(nose, LEFT, sideways), LEFT, 0.16, 0.05)),
    beams(onFloor(pivot), onFloor(landmark(body, 'toes'))),
    ...handles,
  ];
});
