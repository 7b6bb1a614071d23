import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { OUTWARD } from '../body/body';
import type { Arm } from '../body/body';
import { gripOf, knucklesOf, thumbOf } from '../body/hand';
import type { SharedGrip } from '../body/pose';
import { DOWN, moved, squareTo } from '../space';
import { heldAt, load, loadedArms } from './gear';
import { disc, sphere, tube } from './shapes';
import type { Shape } from './shapes';

export const MEDICINE_BALL_RADIUS_M = 0.125;
export const BALL_GRIP: SharedGrip = {
  width: MEDICINE_BALL_RADIUS_M * 2,
  isClasped: true,
  hand: 'relaxed',
};
export const STABILITY_BALL_RADIUS_M = 0.3;
/** How far a kettlebell swings round its handle to lie on the back of the forearm. */
const RACKED_BELL_RADIANS = MathUtils.degToRad(112);

export function dumbbellShapes(centre: Vector3, axis: Vector3): Shape[] {
  const heads = [-0.108, 0.108].map((along) =>
    disc(moved(centre, axis, along), axis, 0.064, 0.072),
  );
  return [disc(centre, axis, 0.016, 0.304, 'steel'), ...heads];
}

/** `hang` points from the handle to the bell. */
export function kettlebellShapes(handle: Vector3, axis: Vector3, hang: Vector3): Shape[] {
  const horns = [
    [-0.052, 0.11],
    [-0.075, 0.035],
    [-0.052, 0],
    [0.052, 0],
    [0.075, 0.035],
    [0.052, 0.11],
  ];
  const loop = horns.map(([across, down]) =>
    moved(handle, axis, across).addScaledVector(hang, down),
  );
  return [...tube(loop, 0.015, 'iron'), sphere(moved(handle, hang, 0.16), 0.088, 'iron')];
}

export function plateShapes(centre: Vector3, axis: Vector3, radiusM = 0.16): Shape[] {
  return [disc(centre, axis, radiusM, 0.03), disc(centre, axis, 0.035, 0.036, 'steel')];
}

/** One in each working hand. */
export const dumbbells = load('dumbbell', (view) =>
  loadedArms(view).map((arm) => dumbbellShapes(gripOf(arm), thumbOf(arm))),
);

function bellHang(arm: Arm): Vector3 {
  const knuckles = knucklesOf(arm);
  const swingBack = MathUtils.smoothstep(knuckles.y, 0.15, 0.6) * RACKED_BELL_RADIANS;
  return knuckles.applyAxisAngle(thumbOf(arm), OUTWARD[arm.side] * swingBack);
}

/** One in each working hand. It extends the arm, and lies on the forearm once the fist points up. */
export const kettlebells = load('kettlebell', (view) =>
  loadedArms(view).map((arm) => kettlebellShapes(gripOf(arm), thumbOf(arm), bellHang(arm))),
);

/** One in each working hand, hanging below it: for slow raises, which do not swing the bell out. */
export const danglingKettlebells = load('kettlebell dangling', (view) =>
  loadedArms(view).map((arm) =>
    kettlebellShapes(gripOf(arm), thumbOf(arm), squareTo(DOWN, thumbOf(arm))),
  ),
);

export const bottomsUpKettlebells = load('kettlebell bottoms-up', (view) =>
  loadedArms(view).map((arm) => kettlebellShapes(gripOf(arm), thumbOf(arm), knucklesOf(arm))),
);

/** One pinched in each working hand. */
export const pinchedPlates = load('plate pinched', (view) =>
  loadedArms(view).map((arm) =>
    plateShapes(
      moved(gripOf(arm), knucklesOf(arm), 0.11),
      knucklesOf(arm).cross(thumbOf(arm)),
      0.13,
    ),
  ),
);

export const medicineBall = load(
  'medicine_ball',
  (view) => [sphere(heldAt(view), MEDICINE_BALL_RADIUS_M, 'pad')],
  BALL_GRIP,
);
