import type { Vector3 } from 'three';
import { centreOf, LEFT, moved, point, towards } from '../space';
import type { Step } from '../vocabulary/recipe';
import { heldAt, load } from './gear';
import { box, disc, rod, sphere } from './shapes';
import type { Shape } from './shapes';

const LANDMINE_LENGTH_M = 2;

/** A landmine whose plate is `plateInsetM` down the bar, to keep it clear of the body. */
export function landmineShapes(freeEnd: Vector3, pivot: Vector3, plateInsetM: number): Shape[] {
  const axis = towards(freeEnd, pivot);
  return [
    rod(freeEnd, pivot, 0.015),
    rod(freeEnd, moved(freeEnd, axis, plateInsetM + 0.08), 0.024),
    disc(moved(freeEnd, axis, plateInsetM), axis, 0.13, 0.045),
    sphere(pivot, 0.045, 'trim'),
    box(pivot.clone().setY(0.012), [0.3, 0.024, 0.3], 'iron'),
  ];
}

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
