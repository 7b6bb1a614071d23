import type { Vector3 } from 'three';
import { OUTWARD } from '../body/body';
import type { Body, Side } from '../body/body';
import { gripOf } from '../body/hand';
import { landmark } from '../body/landmarks';
import { between, centreOf, moved, point, towards, turned, UP } from '../space';
import { SHARED_HITCHES, stirrup } from './attachments';
import type { Attachment, Hitch } from './attachments';
import { heldAt } from './gear';
import type { View } from './gear';
import { boneOf, workingSides } from './segments';
import type { Segment } from './segments';
import { ring } from './shapes';

/** Where a cable or band comes from. `sides` gives each limb its own, and `crossed` the far one. */
export type Bearing = 'front' | 'behind' | 'left' | 'right' | 'sides' | 'crossed' | 'above';
/** Metres, or `level` with the limb that it pulls on. */
export type Height = 'low' | 'level' | 'high' | number;

const STAND_OFF_M = { front: 0.25, behind: 0.42, side: 0.2 };
const NEAREST_SIDE_M = 0.7;

export interface Line {
  side: Side;
  pulledAt: (body: Body) => Vector3;
  hitch: (anchor: Vector3) => Hitch;
}

function handleLine(view: View, side: Side): Line {
  const pulledAt = (body: Body): Vector3 => gripOf(body.arms[side]);
  const hitch = (anchor: Vector3): Hitch => {
    const tie = moved(pulledAt(view.body), towards(pulledAt(view.body), anchor), 0.13);
    return { tie, shapes: stirrup(view.body.arms[side], tie) };
  };
  return { side, pulledAt, hitch };
}

function cuffLine(
  view: View,
  side: Side,
  pulledAt: Line['pulledAt'],
  axis: Vector3,
  radiusM: number,
): Line {
  const centre = pulledAt(view.body);
  const hitch = (anchor: Vector3): Hitch => ({
    tie: moved(centre, towards(centre, anchor), radiusM),
    shapes: ring(centre, axis, radiusM, 0.03, 'band'),
  });
  return { side, pulledAt, hitch };
}

function cuffLines(view: View, segment: Segment): Line[] {
  return workingSides(view, segment).map((side) => {
    const { rotation, radius } = boneOf(view.body, segment, side);
    const pulledAt = (body: Body): Vector3 =>
      between(boneOf(body, segment, side).joint, boneOf(body, segment, side).end, 0.88);
    return cuffLine(view, side, pulledAt, turned(UP, rotation), radius * 0.9);
  });
}

export function linesOf(view: View, attachment: Attachment): Line[] {
  switch (attachment) {
    case 'handles':
      return view.workingArms.map((side) => handleLine(view, side));
    case 'ankle':
      return cuffLines(view, 'shin');
    case 'knee':
      return cuffLines(view, 'thigh');
    case 'wrist':
      return cuffLines(view, 'forearm');
    case 'waist':
      return [
        cuffLine(
          view,
          'left',
          (body) => between(landmark(body, 'hips'), landmark(body, 'waist')),
          turned(UP, view.body.trunk.hips.rotation),
          0.145,
        ),
      ];
    default:
      return [
        {
          side: 'left',
          pulledAt: (body) => heldAt(view, body),
          hitch: (anchor) => SHARED_HITCHES[attachment](view, anchor),
        },
      ];
  }
}

/** A fixed point that stands clear of the body in every frame. */
export function anchorFor(
  { bodies, bounds, start }: View,
  line: Line,
  bearing: Bearing,
  height: Height,
): Vector3 {
  const usual = centreOf(bodies.map(line.pulledAt));
  const heights = { low: 0.14, level: usual.y, high: Math.max(1.95, bounds.max.y + 0.15) };
  const up = typeof height === 'number' ? height : heights[height];
  const beside = (outward: number): Vector3 =>
    point(
      outward *
        Math.max(NEAREST_SIDE_M, (outward > 0 ? bounds.max.x : -bounds.min.x) + STAND_OFF_M.side),
      up,
      line.pulledAt(start).z,
    );
  return {
    front: point(usual.x, up, bounds.max.z + STAND_OFF_M.front),
    behind: point(usual.x, up, bounds.min.z - STAND_OFF_M.behind),
    left: beside(1),
    right: beside(-1),
    sides: beside(OUTWARD[line.side]),
    crossed: beside(-OUTWARD[line.side]),
    above: line.pulledAt(start).setY(Math.max(up, bounds.max.y + 0.25)),
  }[bearing];
}
