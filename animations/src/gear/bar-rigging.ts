import type { Vector3 } from 'three';
import type { Body } from '../body/body';
import { landmark } from '../body/landmarks';
import { about, BACK, FORWARD, LEFT, moved, point, RIGHT_AND_LEFT, turned, UP } from '../space';
import { bandShapes } from './bands';
import { prop } from './gear';
import { beams, box, crossFoot, onFloor, post, ring, rod } from './shapes';
import type { Shape } from './shapes';

const LINK_M = 0.06;

/** Links hang from each end of the bar and pile up on the floor as it comes down. */
export const barChains = prop('chains', ({ body, bodies }) => {
  const bar = landmark(body, 'hands');
  const length = Math.max(...bodies.map((each) => landmark(each, 'hands').y)) + 0.15;
  return RIGHT_AND_LEFT.flatMap((end) => {
    const along = (distanceM: number): Vector3 => {
      const slack = Math.max(0, distanceM - bar.y);
      const coil = turned(point(0, 0, 0.14 * Math.sqrt(slack)), about(UP, slack * 700));
      return point(end * 0.84, Math.max(0.025, bar.y - distanceM), bar.z).add(coil);
    };
    return Array.from({ length: Math.round(length / LINK_M) }, (_, link) =>
      ring(along(link * LINK_M), link % 2 === 0 ? LEFT : FORWARD, 0.034, 0.013, 'trim'),
    );
  });
});

/** A band from each end of the bar to a plate on the floor. */
export const barBands = prop('bands on the bar', ({ body, start }) =>
  RIGHT_AND_LEFT.flatMap((end) => {
    const top = moved(landmark(body, 'hands'), LEFT, end * 0.57);
    const anchor = point(top.x, 0.015, landmark(start, 'hands').z);
    return [
      bandShapes(moved(anchor, BACK, 0.18), top, moved(anchor, FORWARD, 0.18)),
      box(anchor, [0.09, 0.03, 0.48], 'frame'),
    ];
  }),
);

export function lowestBarSpot(bodies: Body[]): Vector3 {
  return bodies
    .map((body) => landmark(body, 'hands'))
    .reduce((best, bar) => (bar.y < best.y ? bar : best));
}

/** A rack whose pins meet the bar at its lowest. */
export const rackPins = prop('rack pins', ({ bodies }) =>
  RIGHT_AND_LEFT.flatMap((end) => {
    const middle = lowestBarSpot(bodies).add(point(end * 0.57, -0.033, 0));
    const [rear, front] = [moved(middle, BACK, 0.36), moved(middle, FORWARD, 0.3)];
    return [
      rod(rear, front, 0.018, 'trim'),
      ...[rear, front].map((spot) => post(moved(spot, UP, 0.12), 0.12, FORWARD)),
    ];
  }),
);

/** Two upright poles, `outM` to each side, joined by a beam through `top`. */
export function guidePoleShapes(top: Vector3, outM: number): Shape[] {
  const corners = RIGHT_AND_LEFT.map((side) => moved(top, LEFT, side * outM));
  const poles = corners.flatMap((corner) => [
    rod(corner, onFloor(corner), 0.018, 'frame'),
    ...crossFoot(corner, 0.35, FORWARD),
  ]);
  return [...beams(...corners), ...poles];
}
