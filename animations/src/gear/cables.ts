import type { Vector3 } from 'three';
import { aimed, BACK, DOWN, FORWARD, moved, point, UP } from '../space';
import type { Step } from '../vocabulary/recipe';
import { anchorFor, linesOf } from './anchors';
import type { Bearing, Height } from './anchors';
import { ATTACHMENT_GRIPS } from './attachments';
import type { Attachment } from './attachments';
import { load } from './gear';
import { beams, box, crossFoot, disc, onFloor, rod } from './shapes';
import type { Shape } from './shapes';

const STACK = { plates: 11, lifted: 5, pitchM: 0.042, baseM: 0.1 };
const PULLEY_RATIO = 2;

/** A weight stack in its frame, as tall as `top`, with its upper plates raised by `liftM`. */
export function weightStack(top: Vector3, across: Vector3, liftM: number): Shape[] {
  const at = (sidewaysM: number, heightM: number): Vector3 =>
    moved(top, across, sidewaysM).setY(heightM);
  const stackTop = STACK.baseM + STACK.plates * STACK.pitchM;
  const rise = Math.min(liftM + 0.015, top.y - stackTop - 0.06);
  const plates = Array.from({ length: STACK.plates }, (_, index) => {
    const height =
      STACK.baseM + index * STACK.pitchM + (index >= STACK.plates - STACK.lifted ? rise : 0);
    return box(at(0, height), [0.28, 0.037, 0.11], 'iron', aimed(DOWN, across));
  });
  return [
    ...beams(at(-0.19, 0.03), at(-0.19, top.y), at(0.19, top.y), at(0.19, 0.03)),
    ...[-0.08, 0.08].map((sideways) => rod(at(sideways, 0.03), at(sideways, top.y), 0.009)),
    ...crossFoot(top, 0.27, across),
    ...plates,
    rod(at(0, stackTop + rise - STACK.pitchM), top, 0.005, 'cord'),
  ];
}

function awayFromBody(bearing: Bearing, pulley: Vector3): Vector3 {
  if (bearing === 'front' || bearing === 'above') return FORWARD;
  return bearing === 'behind' ? BACK : point(Math.sign(pulley.x), 0, 0);
}

/** A cable tower, which stands clear of the body by itself. `shift` moves the left pulley from there. */
export function cable(
  bearing: Bearing,
  height: Height,
  attachment: Attachment = 'handles',
  shift = point(0, 0, 0),
): Step {
  return load(
    `cable ${bearing} ${height} ${attachment}`,
    (view) => {
      const lines = linesOf(view, attachment);
      return lines.flatMap((line, index) => {
        const pulley = anchorFor(view, line, bearing, height).add(
          point(line.side === 'left' ? shift.x : -shift.x, shift.y, shift.z),
        );
        const away = awayFromBody(bearing, pulley);
        const across = away.clone().cross(UP);
        const mount =
          bearing === 'above'
            ? pulley.clone().setZ(view.bounds.max.z + 0.25)
            : moved(pulley, away, 0.16);
        // Two lines from in front or behind share one tower.
        const isShared = lines.length > 1 && away.x === 0;
        if (isShared) mount.x = 0;
        const lengths = view.bodies.map((body) => line.pulledAt(body).distanceTo(pulley));
        const drawn = line.pulledAt(view.body).distanceTo(pulley) - Math.min(...lengths);
        const top = onFloor(mount).setY(Math.max(1.4, pulley.y));
        const { tie, shapes } = line.hitch(pulley);
        return [
          shapes,
          rod(tie, pulley, 0.006, 'cord'),
          disc(pulley, across, 0.055, 0.06, 'trim'),
          beams(pulley, mount),
          beams(moved(mount, across, -0.17), moved(mount, across, 0.17)),
          isShared && index > 0 ? [] : weightStack(top, across, drawn / PULLEY_RATIO),
        ];
      });
    },
    ATTACHMENT_GRIPS[attachment],
  );
}
