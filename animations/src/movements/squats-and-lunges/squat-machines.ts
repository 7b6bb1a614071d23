import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import type { Body } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { soleOf } from '../../body/leg';
import { onJoint } from '../../body/trunk';
import { trunkPadShape } from '../../gear/benches';
import { load, prop } from '../../gear/gear';
import { beams, box, disc, onFloor, post, rod, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { aimed, DOWN, LEFT, moved, point, turned } from '../../space';
import type { Step } from '../../vocabulary/recipe';

type PadFace = 'front' | 'back';

const FRAME_SIDES = [-1, 1];
/** From the middle of the chest to the frame behind its pad. */
const FRAME_DEPTHS_M = { front: 0.3, back: -0.23 };

/** Rails in front stand wide, so that the knees pass between them. */
const RAILS_OUT_M = { front: 0.41, back: 0.2 };

function onChest(body: Body, offset: Vector3): Vector3 {
  return onJoint(body.trunk.chest, offset);
}

/** A pad on each shoulder, each with a handle. */
function yokeShapes(body: Body): Shape[] {
  return SIDES.flatMap((side) => {
    const at = (out: number, forward: number): Vector3 =>
      onChest(body, point(OUTWARD[side] * out, 0.12, forward));
    const arm = body.arms[side];
    const handle = [0.07, -0.07].map((along) => moved(gripOf(arm), thumbOf(arm), along));
    return [
      rod(at(0.17, -0.18), at(0.17, 0.12), 0.055, 'pad'),
      ...tube([at(0.17, 0.1), ...handle], 0.014),
    ];
  });
}

/** One plate under both feet, at their tilt. */
function platformShapes({ legs: { left: leg } }: Body): Shape[] {
  const below = turned(DOWN, leg.tip);
  const centre = moved(soleOf(leg).setX(0), below, 0.018);
  return [
    box(centre, [0.76, 0.036, 0.48], 'trim', aimed(below, LEFT)),
    ...post(moved(centre, below, 0.05), 0.34),
  ];
}

/** A carriage that slides on rails in line with the trunk, padded on the given face. */
export function squatSled(face: PadFace): Step {
  const depth = FRAME_DEPTHS_M[face];
  return load(`machine squat sled ${face}`, ({ body, start }) => {
    const sides = FRAME_SIDES.flatMap((side) => {
      const [bottom, top] = [-1.15, 0.3].map((up) =>
        onChest(start, point(side * RAILS_OUT_M[face], up, depth * 1.2)),
      );
      const [seatEnd, headEnd] = [-0.22, 0.12].map((up) =>
        onChest(body, point(side * RAILS_OUT_M[face], up, depth)),
      );
      const horn = onChest(body, point(side * 0.48, -0.05, depth * 1.3));
      const toe = onFloor(soleOf(start.legs.left).setX(bottom.x));
      return [
        beams(onFloor(bottom), bottom, top, onFloor(top), toe),
        beams(seatEnd, headEnd, onChest(body, point(side * 0.17, 0.14, depth / 2))),
        rod(horn.clone().setX(0), moved(horn, LEFT, side * 0.12), 0.022),
        disc(horn, LEFT, 0.17, 0.06),
      ];
    });
    const pad = trunkPadShape(body, face, face === 'back' ? [-0.1, 0.72] : [0.22, 0.5]);
    return [pad, yokeShapes(body), platformShapes(start), ...sides];
  });
}

/** Two loaded arms from the shoulder pads to a pivot on the midline, ahead or behind. */
export function squatLever(pivot: Vector3): Step {
  return load('machine squat lever', ({ body, start }) => {
    const sides = FRAME_SIDES.flatMap((side) => {
      const hub = pivot.clone().setX(side * 0.42);
      const corner = onChest(body, point(hub.x, 0.06, FRAME_DEPTHS_M.back));
      const horn = onChest(body, point(hub.x, 0.02, -0.45));
      return [
        beams(
          corner.clone().setX(0),
          corner,
          hub,
          onFloor(hub),
          onFloor(soleOf(start.legs.left).setX(hub.x)),
        ),
        beams(corner, horn),
        disc(moved(horn, LEFT, side * 0.06), LEFT, 0.17, 0.06),
        disc(hub, LEFT, 0.06, 0.08, 'trim'),
      ];
    });
    return [disc(pivot, LEFT, 0.02, 0.84), yokeShapes(body), platformShapes(start), ...sides];
  });
}

/** A back pad that hangs from a lever's yoke and moves with the trunk. */
export const swingingBackPad = prop('swinging back pad', ({ body }) => [
  trunkPadShape(body, 'back', [-0.08, 0.66]),
  beams(...[-0.5, 0.14].map((up) => onChest(body, point(0, up, FRAME_DEPTHS_M.back)))),
]);
