import { gripOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { point, UP } from '../space';
import type { Step } from '../vocabulary/recipe';
import { bandShapes } from './bands';
import { heldAt, load, loadedArms } from './gear';
import { beams, box, disc, onFloor, rod } from './shapes';
import type { Shape } from './shapes';

function sledShapes(forwardM: number): Shape[] {
  return [
    ...[-0.26, 0.26].flatMap((left) =>
      beams(point(left, 0.028, forwardM - 0.4), point(left, 0.028, forwardM + 0.4)),
    ),
    box(point(0, 0.07, forwardM), [0.56, 0.03, 0.7], 'trim'),
    ...[0.115, 0.17].map((height) => disc(point(0, height, forwardM), UP, 0.21, 0.05)),
    rod(point(0, 0.08, forwardM), point(0, 0.42, forwardM), 0.024),
  ];
}

/** A sled whose uprights are in the hands. */
export const pushedSled = load('sled pushed', (view) => [
  sledShapes(heldAt(view).z + 0.32),
  loadedArms(view).map((arm) =>
    rod(onFloor(gripOf(arm)), gripOf(arm).setY(heldAt(view, view.start).y + 0.14), 0.018),
  ),
]);

/** A sled on straps from the hands or the waist. Over the movement it comes `hauledM` nearer. */
export function towedSled(
  where: 'front' | 'behind',
  by: 'hands' | 'waist' = 'hands',
  hauledM = 0,
): Step {
  return load(`sled ${where} ${by}`, (view) => {
    const [edge, away] = where === 'front' ? [view.bounds.max.z, 1] : [view.bounds.min.z, -1];
    const ties = by === 'hands' ? loadedArms(view).map(gripOf) : [landmark(view.body, 'waist')];
    const stillToHaulM = hauledM * (1 - view.progress);
    return [
      sledShapes(edge + away * (0.9 + stillToHaulM)),
      ...ties.map((tie) => bandShapes(tie, point(0, 0.09, edge + away * (0.56 + stillToHaulM)))),
    ];
  });
}
