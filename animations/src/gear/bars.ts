import type { Vector3 } from 'three';
import { gripOf, knucklesOf, thumbOf } from '../body/hand';
import { handLine, landmark } from '../body/landmarks';
import { centreOf, DOWN, FORWARD, LEFT, moved, point, towards } from '../space';
import type { Step } from '../vocabulary/recipe';
import { heldAt, load, loadedArms } from './gear';
import { beams, box, crossFoot, disc, onFloor, rod, sphere, tube } from './shapes';
import type { Shape } from './shapes';

/** Also the height of a barbell that rests on the floor. */
export const PLATE_RADIUS_M = 0.215;
const BAR = { isBar: true };
const ENDS = [1, -1];
const LANDMINE_LENGTH_M = 2;

function sleeves(centre: Vector3, axis: Vector3, inside: number, plateRadius: number): Shape[] {
  return ENDS.flatMap((end) => {
    const at = (distance: number): Vector3 => moved(centre, axis, end * (inside + distance));
    return [
      rod(at(0), at(0.25), 0.025),
      rod(at(0), at(0.03), 0.038),
      rod(at(0.03), at(0.075), plateRadius, 'iron'),
      rod(at(0.078), at(0.11), plateRadius * 0.72, 'trim'),
      rod(at(0.112), at(0.145), 0.042),
    ];
  });
}

export function barbellShapes(centre: Vector3, axis = LEFT, plateRadius = PLATE_RADIUS_M): Shape[] {
  return [disc(centre, axis, 0.015, 1.3, 'steel'), ...sleeves(centre, axis, 0.64, plateRadius)];
}

export const barbell = load(
  'barbell',
  ({ body }) => barbellShapes(landmark(body, 'hands'), handLine(body)),
  BAR,
);

/** With small plates, which hide less of the body: for curls, raises and extensions. */
export const lightBarbell = load(
  'barbell',
  ({ body }) => barbellShapes(landmark(body, 'hands'), handLine(body), 0.13),
  BAR,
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

export const ezBar = load(
  'ez_bar',
  ({ body }) => {
    const [centre, axis] = [landmark(body, 'hands'), handLine(body)];
    const grip = centre.distanceTo(landmark(body, 'leftHand'));
    const kinks = [
      [0, 0.025],
      [grip - 0.06, 0.025],
      [grip + 0.06, -0.025],
      [grip + 0.12, 0],
      [0.46, 0],
    ];
    const halves = ENDS.map((end) =>
      tube(
        kinks.map(([along, rise]) =>
          moved(centre, axis, end * along).addScaledVector(knucklesOf(body.arms.left), rise),
        ),
        0.014,
      ),
    );
    return [...halves, sleeves(centre, axis, 0.45, 0.125)];
  },
  BAR,
);

/** Its handles are `handleRise` above the sleeves. */
export function trapBar(handleRise = 0.1): Step {
  return load(
    'trap_bar',
    (view) => {
      const centre = moved(heldAt(view), DOWN, handleRise);
      const corners = [
        [0.55, 0],
        [0.33, 0.27],
        [0.18, 0.44],
        [-0.18, 0.44],
        [-0.33, 0.27],
        [-0.55, 0],
      ];
      const frame = ENDS.map((end) =>
        tube(
          corners.map(([left, forward]) => point(left, 0, end * forward).add(centre)),
          0.016,
        ),
      );
      const handle = [
        point(0, -handleRise, -0.27),
        point(0, 0, -0.12),
        point(0, 0, 0.12),
        point(0, -handleRise, 0.27),
      ];
      const handles = loadedArms(view).map((arm) =>
        tube(
          handle.map((offset) => moved(gripOf(arm), offset)),
          0.015,
        ),
      );
      return [...frame, ...handles, sleeves(centre, LEFT, 0.55, PLATE_RADIUS_M)];
    },
    { width: 0.66, isClasped: true },
  );
}

/** Keeps the bar over the spot where it starts, whatever path the hands were given. */
export const smithMachine = load(
  'smith_machine',
  ({ body, start, bounds }) => {
    const bar = landmark(body, 'hands');
    const { x: left, z: forward } = landmark(start, 'hands');
    const tops = ENDS.map((end) =>
      point(left + end * 0.6, Math.max(1.5, bounds.max.y + 0.15), forward),
    );
    const rails = tops.flatMap((top) => [
      rod(top, onFloor(top), 0.018, 'frame'),
      box(point(top.x, bar.y, forward), [0.06, 0.16, 0.07], 'trim'),
      crossFoot(top, 0.35, FORWARD),
    ]);
    return [barbellShapes(bar, LEFT, 0.18), beams(...tops), ...rails];
  },
  { ...BAR, isOnRails: true },
);

/** A barbell with one end in the hands and the other hinged on the floor. */
export function landmine(hinge: 'front' | 'behind' | 'left' | 'right' = 'front'): Step {
  const away = {
    front: point(0, 0, 1),
    behind: point(0, 0, -1),
    left: LEFT,
    right: point(-1, 0, 0),
  }[hinge];
  return load(
    `landmine ${hinge}`,
    (view) => {
      const usual = centreOf(view.bodies.map((body) => heldAt(view, body)));
      const pivot = moved(
        usual,
        away,
        Math.sqrt(Math.max(1.4, LANDMINE_LENGTH_M ** 2 - usual.y ** 2)),
      ).setY(0.06);
      const held = heldAt(view);
      const axis = towards(held, pivot);
      return [
        rod(held, pivot, 0.015),
        rod(moved(held, axis, -0.03), moved(held, axis, 0.36), 0.024),
        disc(moved(held, axis, 0.27), axis, 0.15, 0.045),
        sphere(pivot, 0.045, 'trim'),
        box(pivot.clone().setY(0.012), [0.3, 0.024, 0.3], 'iron'),
      ];
    },
    { width: 0.07, isClasped: true },
  );
}
