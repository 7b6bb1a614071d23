import type { Vector3 } from 'three';
import { thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { barbellShapes } from '../../gear/bars';
import { load } from '../../gear/gear';
import { disc, rod, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { LEFT, moved, point, squareTo } from '../../space';
import type { Step } from '../../vocabulary/recipe';

const SWISS_HALF_DEPTH_M = 0.085;
const SWISS_HALF_WIDTH_M = 0.42;
const CAMBER_M = 0.08;

/** The plates and sleeves of a barbell, without its shaft. */
function loadedEnds(centre: Vector3, plateRadius?: number): Shape[] {
  return barbellShapes(centre, LEFT, plateRadius).slice(1);
}

/** A ladder-shaped bar whose rungs are held with the palms facing each other. */
export function swissBar(plateRadius?: number): Step {
  return load(
    'barbell swiss',
    ({ body }) => {
      const [centre, rung] = [landmark(body, 'hands'), squareTo(thumbOf(body.arms.left), LEFT)];
      const along = (metres: number): Vector3 => moved(centre, LEFT, metres);
      const rails = [-SWISS_HALF_DEPTH_M, SWISS_HALF_DEPTH_M].map((offset) =>
        disc(moved(centre, rung, offset), LEFT, 0.014, SWISS_HALF_WIDTH_M * 2, 'trim'),
      );
      const halves = [-1, 1].flatMap((end) => [
        ...[0.1, 0.25, SWISS_HALF_WIDTH_M].map((out) =>
          disc(along(end * out), rung, 0.014, SWISS_HALF_DEPTH_M * 2, 'trim'),
        ),
        rod(along(end * SWISS_HALF_WIDTH_M), along(end * 0.65), 0.015),
      ]);
      return [rails, halves, loadedEnds(centre, plateRadius)];
    },
    { width: 0.5, isClasped: true },
  );
}

/** Its middle arches over the chest, so it does not stop at the skin as a straight bar does. */
export const camberedBar = load('barbell cambered', ({ body }) => {
  const centre = landmark(body, 'hands');
  const halves = [-1, 1].map((end) => {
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
  return [...halves, loadedEnds(centre)];
});
