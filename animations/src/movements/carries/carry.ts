import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { onJoint } from '../../body/trunk';
import { barbell, barbellInElbows } from '../../gear/bars';
import { load } from '../../gear/gear';
import {
  bottomsUpKettlebells,
  dumbbells,
  kettlebells,
  pinchedPlates,
} from '../../gear/hand-weights';
import { huggedSandbag } from '../../gear/sandbags';
import { beams, disc, rod } from '../../gear/shapes';
import { trapBar } from '../../gear/specialty-bars';
import { gobletDumbbell } from '../../gear/two-hand-weights';
import { LEFT, point } from '../../space';
import { form, getsAbove, keeps, moves, staysStill } from '../../vocabulary/form';
import { armsHanging, armsOverhead, handsAtChest, hangingPlumb } from '../../vocabulary/holds';
import { arms, camera, hands, lean, legs, pin } from '../../vocabulary/joints';
import { walk } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { strides } from '../../vocabulary/timing';

const tallWalk: Recipe = [
  walk,
  form(moves('leftAnkle', 0.4), keeps('lean', 0, 10), staysStill('leftHand', 0.1)),
];

const farmersCarry: Recipe = [tallWalk, hangingPlumb];

/** The free arm is held a little out for balance. */
const inLeftHand: Recipe = [loadIn('left'), right(arms({ raise: 22, plane: 90, elbow: 12 }))];

const lockedOverhead = arms({ raise: 176, plane: 50, rotate: 50, elbow: 5, turn: 15 });
const bellsRacked = arms({ raise: 26, plane: 12, rotate: -18, elbow: 138, turn: 10 });

const leaningBack = lean({ pitch: -3 });

const zercherArms = arms({ raise: 24, elbow: 118, out: 0.07 });

const sandbagOnShoulder: Recipe = [
  left(
    hands({
      from: 'chest',
      out: 0.27,
      up: 0.31,
      forward: 0.12,
      hand: 'relaxed',
      palm: 'down',
      wrist: 35,
      elbowToward: { out: 1, up: -0.2 },
    }),
  ),
  load('sandbag on shoulder', ({ body: { trunk } }) =>
    [-1, 1].map((end) => {
      const [middle, tip] = [point(0.21, 0.215, -end * 0.08), point(0.22, 0.1, end * 0.36)].map(
        (offset) => onJoint(trunk.chest, offset),
      );
      return { ...rod(middle, tip, 0.115, 'pad'), rounding: 0.07 };
    }),
  ),
];

const YOKE_HALF_WIDTH_M = 0.56;

const underYoke: Recipe = [
  hands({
    from: 'chest',
    out: YOKE_HALF_WIDTH_M,
    up: -0.16,
    forward: -0.1,
    thumb: 'up',
    elbowToward: { up: -1, forward: -0.5 },
  }),
  load('yoke', ({ body: { trunk } }) => {
    const sides = SIDES.map((side) => {
      const at = (up: number, forward = 0): Vector3 =>
        onJoint(trunk.chest, point(OUTWARD[side] * YOKE_HALF_WIDTH_M, up, forward - 0.12));
      return [
        rod(at(0.3), at(-1.25), 0.024, 'frame'),
        ...beams(at(-1.25, -0.45), at(-1.25, 0.45)),
        ...[-0.34, 0.34].flatMap((forward) => [
          rod(at(-1.22, forward), at(-1.13, forward), 0.18, 'iron'),
          rod(at(-1.22, forward), at(-1, forward), 0.022),
        ]),
      ];
    });
    return [
      disc(onJoint(trunk.chest, point(0, 0.06, -0.12)), LEFT, 0.03, YOKE_HALF_WIDTH_M * 2, 'trim'),
      ...sides,
    ];
  }),
];

const march: Recipe = [
  armsHanging,
  legs({
    plumb: true,
    hip: [2, 60, 92, 60, 2, 2, 2, 2],
    knee: [4, 76, 96, 76, 4, 4, 4, 4],
    ankle: -2,
  }),
  pin('hips'),
  strides(2),
  form(getsAbove('leftKnee', 'hips', -0.03), keeps('lean', 0, 6)),
];

export const movements: Movements = {
  'dumbbell-farmers-carry': [farmersCarry, dumbbells],
  'kettlebell-farmers-carry': [farmersCarry, kettlebells],
  'trap-bar-carry': [farmersCarry, trapBar()],
  'dumbbell-suitcase-carry': [farmersCarry, inLeftHand, dumbbells],
  'kettlebell-suitcase-carry': [farmersCarry, inLeftHand, kettlebells],
  'kettlebell-front-rack-carry': [tallWalk, bellsRacked, kettlebells],
  'dumbbell-overhead-carry': [tallWalk, lockedOverhead, dumbbells, camera(26, 22)],
  'barbell-overhead-carry': [tallWalk, armsOverhead, barbell, camera(26, 22)],
  'kettlebell-waiters-carry': [tallWalk, lockedOverhead, inLeftHand, kettlebells],
  'kettlebell-bottoms-up-carry': [
    tallWalk,
    arms({ raise: 70, plane: 28, rotate: 28, elbow: 108, wrist: 12 }),
    inLeftHand,
    bottomsUpKettlebells,
    camera(24),
  ],
  'kettlebell-cross-body-carry': [farmersCarry, right(lockedOverhead), kettlebells],
  'goblet-carry': [tallWalk, handsAtChest, gobletDumbbell],
  'zercher-carry': [tallWalk, leaningBack, zercherArms, barbellInElbows, camera(28)],
  'sandbag-bear-hug-carry': [tallWalk, leaningBack, huggedSandbag, camera(118)],
  'sandbag-shoulder-carry': [tallWalk, sandbagOnShoulder, camera(-32)],
  'plate-pinch-carry': [farmersCarry, pinchedPlates],
  'yoke-carry': [tallWalk, lean({ pitch: 2 }), underYoke, camera(146)],
  'dumbbell-suitcase-march': [march, inLeftHand, dumbbells],
};
