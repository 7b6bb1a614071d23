import type { Vector3 } from 'three';
import { OUTWARD } from '../body/body';
import type { Body, Side } from '../body/body';
import { gripOf, thumbOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { between, FORWARD, LEFT, moved, point, towards, UP } from '../space';
import type { Step } from '../vocabulary/recipe';
import { weightStack } from './cables';
import { load, loadedArms } from './gear';
import type { View } from './gear';
import { boneOf, facing, offSkin, workingSides } from './segments';
import type { Face, Segment } from './segments';
import { beams, disc, onFloor, post, rod } from './shapes';
import type { Shape } from './shapes';

export const ROLLER_RADIUS_M = 0.055;
const STACK_RISE_SHARE = 0.45;
const PIVOT_OFFSETS = {
  above: point(0, 0.75, 0),
  below: point(0, -0.7, 0),
  behind: point(0, 0, -0.7),
  front: point(0, 0, 0.75),
};

type Resistance = 'stack' | 'plates';

interface Lever {
  /** The side of the body that the lever's arm runs along. */
  side: Side;
  pivot: Vector3;
  tipAt: (body: Body) => Vector3;
}

/** The room's axis nearest to the one that the lever turns about. */
function axleOf({ bodies, start }: View, { pivot, tipAt }: Lever): Vector3 {
  const turns = bodies.map((body) =>
    towards(pivot, tipAt(start)).cross(towards(pivot, tipAt(body))),
  );
  const turnAbout = (axis: Vector3): number =>
    Math.max(...turns.map((turn) => Math.abs(turn.dot(axis))));
  return [LEFT, UP, FORWARD].reduce((best, axis) =>
    turnAbout(axis) > turnAbout(best) ? axis : best,
  );
}

/** The pivot, slid along its axle until it is clear of the body. */
function hubOf({ bounds, start }: View, { pivot, side }: Lever, axle: Vector3): Vector3 {
  if (axle === LEFT) {
    return pivot
      .clone()
      .setX((side === 'left' ? bounds.max.x : bounds.min.x) + OUTWARD[side] * 0.06);
  }
  if (axle === FORWARD) return pivot.clone().setZ(bounds.min.z - 0.16);
  return pivot
    .clone()
    .setY(pivot.y > landmark(start, 'waist').y ? bounds.max.y + 0.14 : pivot.y - 0.26);
}

function leverShapes(view: View, lever: Lever, axle: Vector3, resistance: Resistance): Shape[] {
  const tip = lever.tipAt(view.body);
  const hub = hubOf(view, lever, axle);
  const corner = moved(tip, axle, moved(hub, tip, -1).dot(axle));
  // A high hub hangs from a column behind the body, which hides less than one beside it.
  const standsBehind = axle === UP || hub.y > view.bounds.max.y;
  const column = standsBehind
    ? point(axle === UP ? 0 : hub.x, hub.y, view.bounds.min.z - 0.2)
    : hub;
  const plates =
    resistance === 'plates'
      ? [
          disc(
            moved(between(hub, corner, 0.6), axle, Math.sign(hub.dot(axle)) * 0.06),
            axle,
            0.17,
            0.05,
          ),
        ]
      : [];
  return [
    rod(tip, corner, 0.014),
    ...beams(corner, hub, column),
    disc(hub, axle, 0.07, 0.07, 'trim'),
    ...post(column, 0.25, axle === LEFT ? FORWARD : LEFT),
    ...plates,
  ];
}

function machineShapes(
  view: View,
  levers: Lever[],
  axle: Vector3,
  resistance: Resistance,
): Shape[] {
  const shapes = levers.flatMap((lever) => leverShapes(view, lever, axle, resistance));
  if (resistance === 'plates') return shapes;
  const travel = Math.max(
    ...levers.map(({ tipAt }) => tipAt(view.body).distanceTo(tipAt(view.start))),
  );
  // On the figure's right, where it hides nothing from a camera on the left.
  const top = point(view.bounds.min.x - 0.3, 1.35, landmark(view.start, 'hips').z);
  return [
    ...shapes,
    ...weightStack(top, FORWARD, travel * STACK_RISE_SHARE),
    ...beams(onFloor(top), moved(onFloor(top), LEFT, 0.22)),
  ];
}

/** A machine whose handles follow the hands, hinged away from them or in line with a joint. */
export function leverHandles(
  hinge: keyof typeof PIVOT_OFFSETS | 'shoulder' | 'elbow',
  resistance: Resistance = 'stack',
): Step {
  return load(`machine handles ${hinge} ${resistance}`, (view) => {
    const isAtJoint = hinge === 'shoulder' || hinge === 'elbow';
    const levers = view.workingArms.map((side): Lever => {
      const tipAt = (body: Body): Vector3 => gripOf(body.arms[side]);
      if (isAtJoint) {
        return { side, tipAt, pivot: view.start.arms[side][hinge === 'elbow' ? 'middle' : 'root'] };
      }
      const pivot = between(gripOf(view.start.arms.left), gripOf(view.end.arms.left)).add(
        PIVOT_OFFSETS[hinge],
      );
      return { side, tipAt, pivot: pivot.setY(Math.max(0.1, pivot.y)) };
    });
    const handles = loadedArms(view).map((arm) => disc(gripOf(arm), thumbOf(arm), 0.017, 0.15));
    return [
      handles,
      machineShapes(view, levers, isAtJoint ? axleOf(view, levers[0]) : LEFT, resistance),
    ];
  });
}

/** A machine whose roller presses on a segment and turns about that segment's joint. */
export function leverPad(
  segment: Segment,
  face: Face,
  alongShare = 0.82,
  resistance: Resistance = 'stack',
): Step {
  return load(`machine pad ${segment} ${face} ${resistance}`, (view) => {
    const levers = workingSides(view, segment).map((side): Lever => ({
      side,
      pivot: boneOf(view.start, segment, side).joint,
      tipAt: (body) =>
        offSkin(body, { segment, face, along: alongShare }, side, ROLLER_RADIUS_M - 0.01),
    }));
    const rollers = levers.map(({ side, tipAt }) => {
      const bone = boneOf(view.body, segment, side);
      const axis = facing(bone, face, side).cross(towards(bone.joint, bone.end)).normalize();
      return disc(tipAt(view.body), axis, ROLLER_RADIUS_M, segment === 'trunk' ? 0.4 : 0.22, 'pad');
    });
    const axle = axleOf(view, levers[0]);
    // Rollers on one axle share a single arm, on the far side.
    const arms = axle === LEFT ? [{ ...levers[0], side: 'right' as const }] : levers;
    return [rollers, machineShapes(view, arms, axle, resistance)];
  });
}
