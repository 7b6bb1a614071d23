import type { Vector3 } from 'three';
import type { Arm } from '../body/body';
import { gripOf, knucklesOf, thumbOf } from '../body/hand';
import { handLine, landmark } from '../body/landmarks';
import type { SharedGrip } from '../body/pose';
import { LEFT, moved, RIGHT_AND_LEFT, towards } from '../space';
import { heldAt, loadedArms } from './gear';
import type { View } from './gear';
import { disc, sphere, tube } from './shapes';
import type { Shape } from './shapes';

const ROPE_END_M = 0.3;
const LONG_ROPE_END_M = 0.62;
/** Along each half of a cambered handle, and towards the knuckles. */
const EZ_BAR_BENDS_M = [
  [0, -0.02],
  [0.04, -0.02],
  [0.11, 0.035],
  [0.25, -0.035],
  [0.38, 0.02],
];

/** Held in both hands, on one line. */
type SharedAttachment = 'clasped' | 'v' | 'bar' | 'v-bar' | 'ez-bar' | 'rope' | 'long-rope';
export type Attachment = SharedAttachment | 'handles' | 'ankle' | 'wrist' | 'knee' | 'waist';

/** An attachment on the body, and the point where its line ties on. */
export interface Hitch {
  tie: Vector3;
  shapes: Shape[];
}

export const ATTACHMENT_GRIPS: Partial<Record<Attachment, SharedGrip>> = {
  clasped: { width: 0.05, isClasped: true },
  v: { width: 0.14, isClasped: true },
  bar: { isBar: true },
  'ez-bar': { width: 0.36, isBar: true },
  rope: { isClasped: true },
  'long-rope': { isClasped: true },
};

export function stirrup(arm: Arm, tie: Vector3): Shape[] {
  const [first, second] = [-0.065, 0.065].map((along) => moved(gripOf(arm), thumbOf(arm), along));
  return [
    disc(gripOf(arm), thumbOf(arm), 0.015, 0.13),
    ...tube([first, tie, second], 0.006, 'cord'),
  ];
}

function pairedStirrups(view: View, anchor: Vector3): Hitch {
  const tie = moved(heldAt(view), towards(heldAt(view), anchor), 0.15);
  return { tie, shapes: loadedArms(view).flatMap((arm) => stirrup(arm, tie)) };
}

function halfSpanOf(view: View): number {
  return heldAt(view).distanceTo(landmark(view.body, 'leftHand'));
}

function straightHandle(view: View): Hitch {
  const tie = heldAt(view);
  const lengthM = halfSpanOf(view) * 2 + 0.2;
  return { tie, shapes: [disc(tie, handLine(view.body), 0.014, lengthM, 'trim')] };
}

function angledHandle(view: View): Hitch {
  const { left } = view.body.arms;
  const tie = moved(gripOf(left), thumbOf(left), 0.13).setX(0);
  const shapes = loadedArms(view).flatMap((arm) => {
    const stop = moved(gripOf(arm), thumbOf(arm), -0.065);
    return [...tube([tie, stop], 0.015, 'trim'), disc(stop, thumbOf(arm), 0.034, 0.014)];
  });
  return { tie, shapes };
}

function camberedHandle(view: View): Hitch {
  const knuckles = knucklesOf(view.body.arms.left);
  const halves = RIGHT_AND_LEFT.map((end) =>
    EZ_BAR_BENDS_M.map(([along, rise]) =>
      moved(heldAt(view), LEFT, end * along).addScaledVector(knuckles, rise),
    ),
  );
  return { tie: halves[0][0], shapes: halves.flatMap((bends) => tube(bends, 0.014, 'trim')) };
}

function ropeTiedAt(view: View, anchor: Vector3, distanceM: number): Hitch {
  const tie = moved(heldAt(view), towards(heldAt(view), anchor), distanceM);
  const shapes = loadedArms(view).flatMap((arm) => {
    const [knot, top] = [-0.06, 0.05].map((along) => moved(gripOf(arm), thumbOf(arm), along));
    return [...tube([knot, top, tie], 0.013, 'cord'), sphere(knot, 0.024, 'cord')];
  });
  return { tie, shapes };
}

/** Its middle comes nearer as the hands spread. */
function shortRope(view: View, anchor: Vector3): Hitch {
  const distanceM = Math.sqrt(Math.max(0.02, ROPE_END_M ** 2 - halfSpanOf(view) ** 2));
  return ropeTiedAt(view, anchor, distanceM);
}

export const SHARED_HITCHES: Record<SharedAttachment, (view: View, anchor: Vector3) => Hitch> = {
  clasped: pairedStirrups,
  v: pairedStirrups,
  bar: straightHandle,
  'v-bar': angledHandle,
  'ez-bar': camberedHandle,
  rope: shortRope,
  'long-rope': (view, anchor) => ropeTiedAt(view, anchor, LONG_ROPE_END_M),
};
