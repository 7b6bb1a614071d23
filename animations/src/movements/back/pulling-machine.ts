import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import type { Body, Side } from '../../body/body';
import { thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { beams, disc, onFloor, rod } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { between, FORWARD, LEFT, moved, point, swing, towards, turned } from '../../space';
import type { Step } from '../../vocabulary/recipe';

const LEVER_LENGTH_M = 0.72;
const TAIL_LENGTH_M = 0.42;
const LOWEST_PIVOT_M = 0.2;
const OUTSIDE_HANDS_M = 0.11;

type Resistance = 'stack' | 'plates';

const leftHandFromSide = (body: Body): Vector3 => landmark(body, 'leftHand').setX(0);

/** Equally far from both ends of the pull: under a row, and ahead of a pulldown. */
function pivotOf({ start, end }: View): Vector3 {
  const [from, to] = [start, end].map(leftHandFromSide);
  const pivot = moved(between(from, to), towards(from, to).cross(LEFT), LEVER_LENGTH_M);
  return pivot.setY(Math.max(LOWEST_PIVOT_M, pivot.y));
}

/** A handle on a lever, whose tail rises beyond the pivot as it is pulled. An idle one waits at the start. */
function leverShapes(view: View, side: Side, resistance: Resistance): Shape[] {
  const pivot = pivotOf(view);
  const body = view.workingArms.includes(side) ? view.body : view.start;
  const onThisSide = (spot: Vector3): Vector3 => spot.clone().setX(OUTWARD[side] * spot.x);
  const widest = Math.max(...view.bodies.map((each) => landmark(each, 'leftHand').x));
  const hub = pivot.clone().setX(OUTWARD[side] * (widest + OUTSIDE_HANDS_M));
  const grip = onThisSide(landmark(body, 'leftHand'));
  const handleLine = onThisSide(thumbOf(body.arms.left));
  const handleEnd = moved(grip, handleLine, -0.07);
  const corner = handleEnd.clone().setX(hub.x);
  const turn = swing(
    towards(pivot, leftHandFromSide(view.start)),
    towards(pivot, leftHandFromSide(body)),
  );
  const tail = moved(hub, turned(FORWARD, turn), TAIL_LENGTH_M);
  const horn = moved(tail, LEFT, OUTWARD[side] * 0.08);
  const plates = [
    ...beams(hub, tail),
    disc(horn, LEFT, 0.024, 0.22, 'steel'),
    disc(horn, LEFT, 0.17, 0.06),
  ];
  return [
    disc(grip, handleLine, 0.017, 0.15),
    rod(handleEnd, corner, 0.014),
    ...beams(corner, hub, pivot),
    disc(hub, LEFT, 0.06, 0.07, 'trim'),
    ...beams(hub, onFloor(hub), onFloor(point(hub.x, 0, 0)), onFloor(point(0, 0, 0))),
    ...(resistance === 'plates' ? plates : []),
  ];
}

function stackShapes(view: View): Shape[] {
  const pivot = pivotOf(view);
  const top = point(0, Math.max(1.35, pivot.y), Math.max(pivot.z, view.bounds.max.z) + 0.2);
  const pulled = leftHandFromSide(view.body).distanceTo(leftHandFromSide(view.start));
  const braces = [-0.19, 0.19].flatMap((across) =>
    beams(point(across, pivot.y, pivot.z), point(across, pivot.y, top.z)),
  );
  return [...weightStack(top, LEFT, pulled / 2), ...braces];
}

/** A rowing or pulldown machine that stands in front of a seated lifter, leaving the back in view. */
export function pullingMachine(resistance: Resistance): Step {
  return load(`machine for pulling, ${resistance}`, (view) => [
    ...SIDES.map((side) => leverShapes(view, side, resistance)),
    resistance === 'stack' ? stackShapes(view) : [],
  ]);
}
