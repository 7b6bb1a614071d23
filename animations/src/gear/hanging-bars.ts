import type { Vector3 } from 'three';
import { SIDES } from '../body/body';
import { gripOf, thumbOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { DOWN, FORWARD, LEFT, moved, point, RIGHT_AND_LEFT, UP } from '../space';
import { station } from './gear';
import { beams, box, disc, rod, tube } from './shapes';
import type { Shape } from './shapes';

export const PULL_UP_BAR_M = 2.36;
const TOWEL_DROP_M = 0.24;

/** Through the left hand as it starts, with cross handles if the palms face each other. */
export const pullUpBar = station('pull-up bar', ({ start }) => {
  const centre = landmark(start, 'leftHand').setX(0);
  const brackets = [-0.62, 0.62].flatMap((left) => {
    const mount = point(left, 0.2, 0.25).add(centre);
    return [
      beams(moved(centre, LEFT, left), mount),
      box(moved(mount, FORWARD, 0.03), [0.1, 0.22, 0.015], 'frame'),
    ];
  });
  const crossHandles = SIDES.map((side) => start.arms[side])
    .filter((arm) => Math.abs(thumbOf(arm).z) > 0.7 && Math.abs(gripOf(arm).y - centre.y) < 0.05)
    .map((arm) => disc(gripOf(arm), FORWARD, 0.016, 0.26, 'trim'));
  return [disc(centre, LEFT, 0.016, 1.32, 'trim'), ...brackets, crossHandles];
});

/** A straight bar on two hangers, through `centre` and running along `axis`. */
export function hungBarShapes(centre: Vector3, axis = LEFT, lengthM = 1.2, dropM = 0.25): Shape[] {
  const ends = RIGHT_AND_LEFT.map((end) => moved(centre, axis, (end * lengthM) / 2));
  const mounts = ends.map((end) => moved(end, UP, dropM));
  return [
    ...tube([mounts[0], ...ends, mounts[1]], 0.016, 'trim'),
    ...mounts.map((mount) => disc(mount, UP, 0.06, 0.02, 'frame')),
  ];
}

export const towelsOverBar = station('towels over a bar', ({ start }) => {
  const towels = SIDES.map((side) => {
    const grip = gripOf(start.arms[side]);
    return rod(moved(grip, DOWN, 0.09), moved(grip, UP, TOWEL_DROP_M + 0.03), 0.028, 'band');
  });
  return [hungBarShapes(moved(landmark(start, 'hands'), UP, TOWEL_DROP_M)), towels];
});

/** Hung from above, with no wall brackets for the feet to strike. */
export const ceilingBar = station('ceiling bar', ({ start }) =>
  hungBarShapes(landmark(start, 'hands'), LEFT, 1, 0.4),
);
