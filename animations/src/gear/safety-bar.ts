import type { Vector3 } from 'three';
import { onJoint } from '../body/trunk';
import { LEFT, moved, point, RIGHT_AND_LEFT } from '../space';
import { hands } from '../vocabulary/joints';
import type { Recipe } from '../vocabulary/recipe';
import { PLATE_RADIUS_M } from './bars';
import { load } from './gear';
import { disc, rod, tube } from './shapes';

const YOKE = point(0, 0.085, -0.12);

/** The yoke rests on the shoulders by itself, so the hands are free to hold something else. */
export const safetyBarYoke = load('barbell safety', ({ body }) => {
  const { chest } = body.trunk;
  const centre = onJoint(chest, YOKE);
  const handles = RIGHT_AND_LEFT.flatMap((end) => {
    const [root, bend, grip] = [
      point(end * 0.13, 0.125, -0.1),
      point(end * 0.14, 0.095, 0.12),
      point(end * 0.14, -0.13, 0.31),
    ].map((offset) => onJoint(chest, offset));
    return [rod(root, bend, 0.04, 'pad'), rod(bend, grip, 0.015)];
  });
  const cambers = RIGHT_AND_LEFT.flatMap((end) => {
    const dropped = (outM: number): Vector3 => point(end * outM, -0.1, 0.05).add(centre);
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
