import type { Vector3 } from 'three';
import { gripOf, knucklesOf, thumbOf } from '../body/hand';
import { handLine, landmark } from '../body/landmarks';
import { DOWN, LEFT, moved, point, RIGHT_AND_LEFT, squareTo } from '../space';
import type { Step } from '../vocabulary/recipe';
import { BAR_ENDS, BAR_GRIP, PLATE_RADIUS_M, SLEEVE_START_M, sleeves } from './bars';
import { heldAt, load, loadedArms } from './gear';
import { disc, rod, tube } from './shapes';

const SWISS_HALF_DEPTH_M = 0.085;
const SWISS_HALF_WIDTH_M = 0.42;
const CAMBER_M = 0.08;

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
    const halves = BAR_ENDS.map((end) =>
      tube(
        kinks.map(([along, rise]) =>
          moved(centre, axis, end * along).addScaledVector(knucklesOf(body.arms.left), rise),
        ),
        0.014,
      ),
    );
    return [...halves, sleeves(centre, axis, 0.45, 0.125)];
  },
  BAR_GRIP,
);

/** Its handles are `handleRiseM` above the sleeves. */
export function trapBar(handleRiseM = 0.1): Step {
  return load(
    'trap_bar',
    (view) => {
      const centre = moved(heldAt(view), DOWN, handleRiseM);
      const corners = [
        [0.55, 0],
        [0.33, 0.27],
        [0.18, 0.44],
        [-0.18, 0.44],
        [-0.33, 0.27],
        [-0.55, 0],
      ];
      const frame = BAR_ENDS.map((end) =>
        tube(
          corners.map(([left, forward]) => point(left, 0, end * forward).add(centre)),
          0.016,
        ),
      );
      const handle = [
        point(0, -handleRiseM, -0.27),
        point(0, 0, -0.12),
        point(0, 0, 0.12),
        point(0, -handleRiseM, 0.27),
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

/** A ladder-shaped bar whose rungs are held with the palms facing each other. */
export function swissBar(plateRadiusM = PLATE_RADIUS_M): Step {
  return load(
    'barbell swiss',
    ({ body }) => {
      const [centre, rung] = [landmark(body, 'hands'), squareTo(thumbOf(body.arms.left), LEFT)];
      const along = (metres: number): Vector3 => moved(centre, LEFT, metres);
      const rails = [-SWISS_HALF_DEPTH_M, SWISS_HALF_DEPTH_M].map((offset) =>
        disc(moved(centre, rung, offset), LEFT, 0.014, SWISS_HALF_WIDTH_M * 2, 'trim'),
      );
      const halves = RIGHT_AND_LEFT.flatMap((end) => [
        ...[0.1, 0.25, SWISS_HALF_WIDTH_M].map((out) =>
          disc(along(end * out), rung, 0.014, SWISS_HALF_DEPTH_M * 2, 'trim'),
        ),
        rod(along(end * SWISS_HALF_WIDTH_M), along(end * 0.65), 0.015),
      ]);
      return [rails, halves, sleeves(centre, LEFT, SLEEVE_START_M, plateRadiusM)];
    },
    { width: 0.5, isClasped: true },
  );
}

/** Its middle arches over the chest, so it does not stop at the skin as a straight bar does. */
export const camberedBar = load('barbell cambered', ({ body }) => {
  const centre = landmark(body, 'hands');
  const halves = RIGHT_AND_LEFT.map((end) => {
    const bends = [
      point(0, CAMBER_M, 0),
      point(end * 0.24, CAMBER_M, 0),
      point(end * 0.31, 0, 0),
      point(end * 0.65, 0, 0),
    ];
    return tube(
      bends.map((bend) => bend.add(centre)),
      0.015,
    );
  });
  return [...halves, sleeves(centre, LEFT, SLEEVE_START_M, PLATE_RADIUS_M)];
});
