import type { Vector3 } from 'three';
import { gripOf, thumbOf } from '../body/hand';
import { handLine, landmark } from '../body/landmarks';
import { FORWARD, LEFT, moved, point, towards } from '../space';
import { load, loadedArms } from './gear';
import { beams, box, crossFoot, disc, onFloor, rod } from './shapes';
import type { Shape } from './shapes';

/** Also the height of a barbell that rests on the floor. */
export const PLATE_RADIUS_M = 0.215;
export const SLEEVE_START_M = 0.64;
export const BAR_GRIP = { isBar: true };
export const BAR_ENDS = [1, -1];

export function sleeves(
  centre: Vector3,
  axis: Vector3,
  insideM: number,
  plateRadiusM: number,
): Shape[] {
  return BAR_ENDS.flatMap((end) => {
    const at = (distanceM: number): Vector3 => moved(centre, axis, end * (insideM + distanceM));
    return [
      rod(at(0), at(0.25), 0.025),
      rod(at(0), at(0.03), 0.038),
      rod(at(0.03), at(0.075), plateRadiusM, 'iron'),
      rod(at(0.078), at(0.11), plateRadiusM * 0.72, 'trim'),
      rod(at(0.112), at(0.145), 0.042),
    ];
  });
}

export function barbellShapes(
  centre: Vector3,
  axis = LEFT,
  plateRadiusM = PLATE_RADIUS_M,
): Shape[] {
  return [
    disc(centre, axis, 0.015, 1.3, 'steel'),
    ...sleeves(centre, axis, SLEEVE_START_M, plateRadiusM),
  ];
}

export const barbell = load(
  'barbell',
  ({ body }) => barbellShapes(landmark(body, 'hands'), handLine(body)),
  BAR_GRIP,
);

/** With small plates, which hide less of the body: for curls, raises and extensions. */
export const lightBarbell = load(
  'barbell',
  ({ body }) => barbellShapes(landmark(body, 'hands'), handLine(body), 0.13),
  BAR_GRIP,
);

/** Held at its middle in each working hand. */
export const barbellInHand = load('barbell in hand', (view) =>
  loadedArms(view).map((arm) => barbellShapes(gripOf(arm), thumbOf(arm))),
);

export const barbellInElbows = load('barbell in elbows', ({ body }) => {
  const { root, middle, end } = body.arms.left;
  const crook = towards(middle, root).add(towards(middle, end)).normalize().setX(0);
  return barbellShapes(moved(landmark(body, 'elbows'), crook, 0.125));
});

/** Keeps the bar over the spot where it starts, whatever path the hands were given. */
export const smithMachine = load(
  'smith_machine',
  ({ body, start, bounds }) => {
    const bar = landmark(body, 'hands');
    const { x: left, z: forward } = landmark(start, 'hands');
    const tops = BAR_ENDS.map((end) =>
      point(left + end * 0.6, Math.max(1.5, bounds.max.y + 0.15), forward),
    );
    const rails = tops.flatMap((top) => [
      rod(top, onFloor(top), 0.018, 'frame'),
      box(point(top.x, bar.y, forward), [0.06, 0.16, 0.07], 'trim'),
      crossFoot(top, 0.35, FORWARD),
    ]);
    return [barbellShapes(bar, LEFT, 0.18), beams(...tops), ...rails];
  },
  { ...BAR_GRIP, isOnRails: true },
);
