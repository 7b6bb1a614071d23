import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { guidePoleShapes } from '../../gear/bar-rigging';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import { beams, box, crossFoot, disc, onFloor, rod } from '../../gear/shapes';
import { about, FORWARD, LEFT, moved, point, RIGHT_AND_LEFT, UP } from '../../space';
import type { Step } from '../../vocabulary/recipe';

const RAIL = point(0, 1, 1).normalize();
const UP_THE_PLATFORM = point(0, 1, -1).normalize();

function beyondSoles(body: Body, push: Vector3): Vector3 {
  return moved(soleOf(body.legs.left).setX(0), push, 0.02);
}

/** The platform follows the soles up two rails. They are `footRise` metres above its middle. */
export function angledSled(footRise: number): Step {
  const platformAt = (body: Body): Vector3 =>
    moved(beyondSoles(body, RAIL), UP_THE_PLATFORM, -footRise);
  return load('machine leg press', ({ body, start }) => {
    const sides = RIGHT_AND_LEFT.flatMap((side) => {
      const rail = moved(platformAt(start), point(side * 0.42, -0.26, 0.26));
      const [bottom, top] = [moved(rail, RAIL, -0.7), moved(rail, RAIL, 0.5)];
      const carriage = moved(platformAt(body), point(side * 0.42, -0.1, 0.36));
      return [
        beams(onFloor(bottom), bottom, top, onFloor(top), onFloor(bottom)),
        disc(moved(carriage, LEFT, side * 0.09), LEFT, 0.2, 0.09),
        beams(carriage, moved(platformAt(body), RAIL, 0.06)),
      ];
    });
    return [box(platformAt(body), [0.84, 0.04, 0.58], 'trim', about(LEFT, -135)), ...sides];
  });
}

/** An upright platform that slides along the floor and lifts a weight stack. */
export const levelSled = load('machine seated leg press', ({ body, start, end }) => {
  const platform = beyondSoles(body, FORWARD);
  const mast = moved(platform, FORWARD, 0.05);
  const farEnd = moved(beyondSoles(start, FORWARD), FORWARD, 0.4);
  return [
    box(platform, [0.66, 0.5, 0.04], 'trim'),
    beams(onFloor(mast), mast, moved(onFloor(mast), FORWARD, 0.28)),
    beams(onFloor(landmark(start, 'hips')), onFloor(farEnd)),
    crossFoot(farEnd, 0.3),
    weightStack(point(-0.6, 1.35, 0.4), FORWARD, platform.z - beyondSoles(end, FORWARD).z),
  ];
});

/** A level platform, loaded from above, that slides up two poles. */
export const verticalSled = load('machine vertical leg press', ({ body, start }) => {
  const platform = beyondSoles(body, UP);
  return [
    box(platform, [1.04, 0.04, 0.4], 'trim'),
    disc(moved(platform, UP, 0.07), UP, 0.19, 0.09),
    rod(platform, moved(platform, UP, 0.24), 0.024),
    guidePoleShapes(moved(beyondSoles(start, UP), UP, 0.35), 0.48),
  ];
});
