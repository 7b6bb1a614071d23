import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { load, prop } from '../../gear/gear';
import { pushedSled, towedSled } from '../../gear/sleds';
import { point } from '../../space';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { walk } from '../../vocabulary/leg-actions';
import { follow } from '../../vocabulary/recipe';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { cycle, oneWay, phases, wave } from '../../vocabulary/timing';

/** Long pushing strides, with the trunk `pitchDegrees` from upright. */
function driving(pitchDegrees: number): Recipe {
  return [
    walk,
    lean({ pitch: pitchDegrees }),
    neck({ bend: -pitchDegrees / 3 }),
    legs({
      plumb: true,
      hip: [40, 10, -28, 20],
      knee: [75, 58, 14, 95],
      ankle: [-12, -16, 5, 0],
      toes: [23, 32, 47, 10],
    }),
    form(moves('leftAnkle', 0.3), straightensTo('knee', 20), keeps('spine', 0, 10)),
    camera(75),
  ];
}

const lowPush: Recipe = [
  driving(82),
  adjustLegs({ hip: [44, 6, -38, 22], knee: [92, 70, 12, 112], toes: [36, 48, 55, 10] }),
  hands({ out: 0.26, up: -0.32, reachForward: 0.96, thumb: { up: 1, forward: 0.4 }, stay: true }),
];

/** A loop over each shoulder, meeting where the strap ties on. */
const harness = prop('harness', ({ body: { trunk } }) =>
  SIDES.map((side) => {
    const path = [
      [0, -0.3, -0.1],
      [0.1, -0.04, -0.125],
      [0.12, 0.09, -0.03],
      [0.12, 0.02, 0.1],
      [0.12, -0.12, 0.15],
      [0.17, -0.26, 0.04],
      [0.12, -0.3, -0.08],
      [0, -0.3, -0.1],
    ];
    return bandShapes(
      ...path.map(([out, up, forward]) =>
        onJoint(trunk.chest, point(OUTWARD[side] * out, up, forward)),
      ),
    );
  }),
);

const backwardDrag: Recipe = [
  walk,
  lean({ pitch: -10 }),
  neck({ bend: 10 }),
  legs({
    plumb: true,
    hip: [38, 46, 38, 62],
    knee: [68, 52, 8, 78],
    ankle: [-10, -6, 14, 0],
    toes: [20, 0, 0, 0],
  }),
  arms({ plumb: true, raise: 52, elbow: 5, out: 0.2 }),
  towedSled('front'),
  form(moves('leftAnkle', 0.35), straightensTo('knee', 12), keeps('elbow', 0, 10)),
  camera(68),
];

/** Turned to face the camera, so that the sled behind is on the figure's left. */
const lateralDrag: Recipe = [
  lean({ yaw: 90, roll: -10, pitch: 10 }),
  left(
    legs({
      plumb: true,
      hip: [16, 48, 28, 22],
      spread: [24, 4, -15, 5],
      knee: [18, 70, 24, 28],
      ankle: [0, 0, 4, -6],
    }),
    arms({ plumb: true, raise: 44, plane: 90, elbow: 5 }),
  ),
  right(
    legs({
      plumb: true,
      hip: [16, 10, 0, 14],
      spread: [16, -2, -17, 2],
      knee: [32, 30, 22, 66],
      ankle: [-16, -20, -18, -10],
    }),
    arms({ raise: 20, plane: 60, elbow: 80 }),
  ),
  loadIn('left'),
  pin('hips'),
  cycle(1.5),
  towedSled('behind'),
  form(moves('leftAnkle', 0.45), keeps('elbow', 0, 10)),
  camera(104),
];

const onRope = (out: number, up: number, forward: number): Recipe =>
  hands({ out, up, forward, palm: 'in', flare: 35 });
const reachingOut = onRope(0.01, -0.5, 0.5);
const hauling = onRope(0.01, -0.39, 0.34);
const hauledIn = onRope(0.04, -0.27, 0.19);
const liftingOver = onRope(0.09, -0.37, 0.34);

const haulWithEachHand: Recipe[] = [
  [left(reachingOut), right(hauledIn), spine({ twist: -14 })],
  [left(hauling), right(liftingOver)],
  [left(hauledIn), right(reachingOut), spine({ twist: 14 })],
  [left(liftingOver), right(hauling)],
];

/** The rope runs from the sled to whichever hand is ahead, and on to the other. */
const sledOnOneRope = load('sled on one rope', (view) => {
  const [sled] = follow(towedSled('front', 'hands', 0.8)).gear;
  const [leftGrip, rightGrip] = [gripOf(view.body.arms.left), gripOf(view.body.arms.right)];
  const handAhead = leftGrip.z > rightGrip.z ? 'left' : 'right';
  return [...sled.draw({ ...view, workingArms: [handAhead] }), bandShapes(leftGrip, rightGrip)];
});

const handOverHand: Recipe = [
  feet({ out: 0.26, toeOut: 18, knee: 68 }),
  lean({ pitch: 36 }),
  neck({ bend: -14 }),
  phases(...haulWithEachHand, ...haulWithEachHand.slice(0, -1)),
  oneWay,
  sledOnOneRope,
  form(moves('leftHand', 0.35), bendsTo('elbow', 90), staysStill('hips')),
  camera(132, 18),
];

export const movements: Movements = {
  'sled-push': [
    driving(55),
    hands({ out: 0.26, up: -0.15, reachForward: 0.95, thumb: 'up', stay: true }),
    pushedSled,
  ],
  'low-handle-sled-push': [lowPush, pushedSled],
  'forward-sled-drag': [
    driving(36),
    adjustArms({ raise: wave(10, 32, 0.5), elbow: 75 }),
    towedSled('behind', 'waist'),
    harness,
  ],
  'backward-sled-drag': backwardDrag,
  'lateral-sled-drag': lateralDrag,
  'hand-over-hand-sled-pull': handOverHand,
};
