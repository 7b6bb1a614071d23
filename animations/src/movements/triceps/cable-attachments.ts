import type { Vector3 } from 'three';
import { gripOf, knucklesOf, thumbOf } from '../../body/hand';
import type { SharedGrip } from '../../body/pose';
import { weightStack } from '../../gear/cables';
import { heldAt, load, loadedArms } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { beams, disc, rod, sphere, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { FORWARD, LEFT, moved, point, towards } from '../../space';
import type { Step } from '../../vocabulary/recipe';

const LONG_ROPE_M = 0.62;
const PULLEY_AHEAD_M = 0.3;

/** An attachment's shapes, and the point at which the cable clips on. */
type Attach = (view: View, pulley: Vector3) => { clip: Vector3; shapes: Shape[] };

/** A cable tower in front of the body, for attachments that `cable` does not offer. */
function cableWith(name: string, height: number, attach: Attach, grip: SharedGrip = {}): Step {
  return load(
    `cable ${name}`,
    (view) => {
      const pulley = point(0, height, view.bounds.max.z + PULLEY_AHEAD_M);
      const mount = moved(pulley, FORWARD, 0.16);
      const { clip, shapes } = attach(view, pulley);
      const drawn = heldAt(view).distanceTo(pulley) - heldAt(view, view.start).distanceTo(pulley);
      return [
        shapes,
        rod(clip, pulley, 0.006, 'cord'),
        disc(pulley, LEFT, 0.055, 0.06, 'trim'),
        beams(pulley, mount),
        beams(moved(mount, LEFT, -0.17), moved(mount, LEFT, 0.17)),
        weightStack(mount.clone().setY(Math.max(1.4, height)), LEFT, Math.max(0, drawn / 2)),
      ];
    },
    grip,
  );
}

export const vBarCable = cableWith('v-bar', 1.95, (view) => {
  const arm = view.body.arms.left;
  const clip = moved(gripOf(arm), thumbOf(arm), 0.13).setX(0);
  const shapes = loadedArms(view).flatMap((each) => {
    const stop = moved(gripOf(each), thumbOf(each), -0.065);
    return [...tube([clip, stop], 0.015, 'trim'), disc(stop, thumbOf(each), 0.034, 0.014)];
  });
  return { clip, shapes };
});

export const longRopeCable = cableWith(
  'long ropes',
  1.95,
  (view, pulley) => {
    const clip = moved(heldAt(view), towards(heldAt(view), pulley), LONG_ROPE_M);
    const shapes = loadedArms(view).flatMap((arm) => {
      const [knot, top] = [-0.06, 0.05].map((along) => moved(gripOf(arm), thumbOf(arm), along));
      return [...tube([knot, top, clip], 0.013, 'cord'), sphere(knot, 0.024, 'cord')];
    });
    return { clip, shapes };
  },
  { isClasped: true },
);

export const ezBarCable = cableWith(
  'ez-bar',
  0.14,
  (view) => {
    const onBar = (along: number, rise: number): Vector3 =>
      moved(heldAt(view), LEFT, along).addScaledVector(knucklesOf(view.body.arms.left), rise);
    const shapes = [-1, 1].flatMap((end) =>
      tube(
        [
          onBar(0, -0.02),
          onBar(end * 0.04, -0.02),
          onBar(end * 0.11, 0.035),
          onBar(end * 0.25, -0.035),
          onBar(end * 0.38, 0.02),
        ],
        0.014,
        'trim',
      ),
    );
    return { clip: onBar(0, -0.02), shapes };
  },
  { isBar: true, width: 0.36 },
);
