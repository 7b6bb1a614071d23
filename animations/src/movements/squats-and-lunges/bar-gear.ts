import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { PLATE_RADIUS_M } from '../../gear/bars';
import { load, prop } from '../../gear/gear';
import { box, disc, post, ring, rod, sphere, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { about, BACK, FORWARD, LEFT, moved, point, towards, turned, UP } from '../../space';
import { hands } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

const BAR_ENDS = [-1, 1];
const LINK_M = 0.06;
const YOKE = point(0, 0.085, -0.12);

/** The yoke rests on the shoulders by itself, so the hands are free to hold something else. */
export const safetyBarYoke = load('barbell safety', ({ body }) => {
  const { chest } = body.trunk;
  const centre = onJoint(chest, YOKE);
  const handles = BAR_ENDS.flatMap((end) => {
    const [root, bend, grip] = [
      point(end * 0.13, 0.125, -0.1),
      point(end * 0.14, 0.095, 0.12),
      point(end * 0.14, -0.13, 0.31),
    ].map((offset) => onJoint(chest, offset));
    return [rod(root, bend, 0.04, 'pad'), rod(bend, grip, 0.015)];
  });
  const cambers = BAR_ENDS.flatMap((end) => {
    const dropped = (out: number): Vector3 => point(end * out, -0.1, 0.05).add(centre);
    return [
      ...tube([centre, moved(centre, LEFT, end * 0.52), dropped(0.6), dropped(0.89)], 0.018),
      disc(dropped(0.7), LEFT, PLATE_RADIUS_M, 0.045),
      disc(dropped(0.74), LEFT, 0.155, 0.03, 'trim'),
    ];
  });
  return [disc(centre, LEFT, 0.045, 0.4, 'pad'), handles, cambers];
});

export const safetyBar: Recipe = [
  hands({
    from: 'chest',
    out: 0.14,
    up: -0.085,
    forward: 0.27,
    palm: 'in',
    elbowToward: { out: 0.3, up: -1 },
  }),
  safetyBarYoke,
];

/** Links hang from each end of the bar and pile up on the floor as it comes down. */
export const barChains = prop('chains', ({ body, bodies }) => {
  const bar = landmark(body, 'hands');
  const length = Math.max(...bodies.map((each) => landmark(each, 'hands').y)) + 0.15;
  return BAR_ENDS.flatMap((end) => {
    const along = (distance: number): Vector3 => {
      const slack = Math.max(0, distance - bar.y);
      const coil = turned(point(0, 0, 0.14 * Math.sqrt(slack)), about(UP, slack * 700));
      return point(end * 0.84, Math.max(0.025, bar.y - distance), bar.z).add(coil);
    };
    return Array.from({ length: Math.round(length / LINK_M) }, (_, link) =>
      ring(along(link * LINK_M), link % 2 === 0 ? LEFT : FORWARD, 0.034, 0.013, 'trim'),
    );
  });
});

/** A band from each end of the bar to a plate on the floor. */
export const barBands = prop('bands on the bar', ({ body, start }) =>
  BAR_ENDS.flatMap((end) => {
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
  BAR_ENDS.flatMap((end) => {
    const middle = lowestBarSpot(bodies).add(point(end * 0.57, -0.033, 0));
    const [rear, front] = [moved(middle, BACK, 0.36), moved(middle, FORWARD, 0.3)];
    return [
      rod(rear, front, 0.018, 'trim'),
      ...[rear, front].map((spot) => post(moved(spot, UP, 0.12), 0.12, FORWARD)),
    ];
  }),
);

/** A landmine whose plate is `plateInset` metres down the bar, to keep it clear of the body. */
export function landmineShapes(freeEnd: Vector3, pivot: Vector3, plateInset: number): Shape[] {
  const axis = towards(freeEnd, pivot);
  return [
    rod(freeEnd, pivot, 0.015),
    rod(freeEnd, moved(freeEnd, axis, plateInset + 0.08), 0.024),
    disc(moved(freeEnd, axis, plateInset), axis, 0.13, 0.045),
    sphere(pivot, 0.045, 'trim'),
    box(pivot.clone().setY(0.012), [0.3, 0.024, 0.3], 'iron'),
  ];
}
