import type { Vector3 } from 'three';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { bandShapes } from '../../gear/bands';
import { guidePoleShapes } from '../../gear/bar-rigging';
import { barbellShapes, PLATE_RADIUS_M } from '../../gear/bars';
import { trunkPadShape } from '../../gear/benches';
import { weightStack } from '../../gear/cables';
import { load, station } from '../../gear/gear';
import { beams, box, disc, onFloor, post, rod } from '../../gear/shapes';
import { DOWN, FORWARD, LEFT, moved, point, towards, turned } from '../../space';

/** A plate on the left sole, swinging from a post on the figure's right. */
export const kickbackLever = load('machine kickback', ({ body, start }) => {
  const leg = body.legs.left;
  const underSole = (gap: number): Vector3 => moved(soleOf(leg), turned(DOWN, leg.tip), gap);
  const hub = point(-0.4, 1.05, -0.42);
  return [
    box(underSole(0.012), [0.22, 0.024, 0.3], 'trim', leg.tip),
    beams(underSole(0.05), underSole(0.05).setX(hub.x), hub),
    disc(hub, LEFT, 0.07, 0.07, 'trim'),
    post(hub, 0.3, FORWARD),
    weightStack(point(-0.55, 1.35, 0.1), FORWARD, leg.end.distanceTo(start.legs.left.end) / 2),
  ];
});

export const smithBarOnSole = load('smith_machine on the sole', ({ body, start }) => {
  const leg = body.legs.left;
  const rails = soleOf(start.legs.left).z;
  return [
    barbellShapes(point(0, soleOf(leg).y + 0.016, rails), LEFT, 0.13),
    guidePoleShapes(point(0, 1.45, rails), 0.6),
  ];
});

/** A back pad that rocks with the trunk, and a loaded lever whose pad lies under the hands. */
export const hipThrustMachine = station('machine hip thrust', ({ body }) => {
  const lap = landmark(body, 'hands');
  const rocker = point(0, 0.3, -0.52);
  const hub = point(-0.45, 0.45, -0.62);
  const corner = lap.clone().setX(hub.x);
  return [
    trunkPadShape(body, 'back', [0.22, 0.72]),
    post(rocker, 0.45),
    disc(lap, LEFT, 0.06, 0.44, 'pad'),
    rod(lap.clone().setX(0.36), lap.clone().setX(-0.72), 0.016),
    beams(corner, hub, onFloor(hub)),
    disc(hub, LEFT, 0.07, 0.07, 'trim'),
    disc(lap.clone().setX(-0.56), LEFT, PLATE_RADIUS_M, 0.09),
    beams(onFloor(rocker), point(0, 0.028, 0.4)),
    box(point(0, -0.004, 0.54), [0.7, 0.02, 0.44], 'trim'),
  ];
});

/** A loaded arm that hangs under the pad and is strapped to the ankles. */
export const reverseHyperPendulum = load('machine reverse hyper', ({ body }) => {
  const ankles = landmark(body, 'ankles');
  const pivot = moved(landmark(body, 'hips'), point(0, -0.24, 0.2));
  const bob = moved(
    pivot,
    towards(pivot, moved(ankles, turned(FORWARD, body.legs.left.lower), 0.42)),
    0.5,
  );
  return [beams(pivot, bob), disc(bob, LEFT, 0.14, 0.14), bandShapes(bob, ankles)];
});
