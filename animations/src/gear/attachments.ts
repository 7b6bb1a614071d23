import type { Vector3 } from 'three';
import type { Arm } from '../body/body';
import { gripOf, thumbOf } from '../body/hand';
import { handLine, landmark } from '../body/landmarks';
import type { SharedGrip } from '../body/pose';
import { moved, towards } from '../space';
import { heldAt, loadedArms } from './gear';
import type { View } from './gear';
import { disc, sphere, tube } from './shapes';
import type { Shape } from './shapes';

export type Attachment =
  'handles' | 'clasped' | 'bar' | 'rope' | 'v' | 'ankle' | 'wrist' | 'knee' | 'waist';

export const ATTACHMENT_GRIPS: Partial<Record<Attachment, SharedGrip>> = {
  bar: { isBar: true },
  rope: { isClasped: true },
  v: { width: 0.14, isClasped: true },
  clasped: { width: 0.05, isClasped: true },
};

export function stirrup(arm: Arm, tie: Vector3): Shape[] {
  const [first, second] = [-0.065, 0.065].map((along) => moved(gripOf(arm), thumbOf(arm), along));
  return [
    disc(gripOf(arm), thumbOf(arm), 0.015, 0.13),
    ...tube([first, tie, second], 0.006, 'cord'),
  ];
}

function ropeEnd(arm: Arm, tie: Vector3): Shape[] {
  const [knot, top] = [-0.06, 0.05].map((along) => moved(gripOf(arm), thumbOf(arm), along));
  return [...tube([knot, top, tie], 0.013, 'cord'), sphere(knot, 0.024, 'cord')];
}

/** An attachment on the body, and the point where its line ties on. */
export interface Hitch {
  tie: Vector3;
  shapes: Shape[];
}

export function sharedHitch(view: View, attachment: Attachment, anchor: Vector3): Hitch {
  const centre = heldAt(view);
  const halfSpan = centre.distanceTo(landmark(view.body, 'leftHand'));
  if (attachment === 'bar') {
    return {
      tie: centre,
      shapes: [disc(centre, handLine(view.body), 0.014, halfSpan * 2 + 0.2, 'trim')],
    };
  }
  const isRope = attachment === 'rope';
  const tie = moved(
    centre,
    towards(centre, anchor),
    isRope ? Math.sqrt(Math.max(0.02, 0.09 - halfSpan ** 2)) : 0.15,
  );
  return {
    tie,
    shapes: loadedArms(view).flatMap((arm) => (isRope ? ropeEnd(arm, tie) : stirrup(arm, tie))),
  };
}
