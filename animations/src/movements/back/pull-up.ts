import { rings } from '../../gear/bands';
import { without } from '../../gear/gear';
import { PULL_UP_BAR_M, towelsOverBar } from '../../gear/hanging-bars';
import { woodenStep } from '../../gear/underfoot';
import { point } from '../../space';
import { bendsTo, form, getsAbove, keeps, moves, straightensTo } from '../../vocabulary/form';
import { gripWidth, overhand } from '../../vocabulary/holds';
import { adjustArms, camera, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneArm, right } from '../../vocabulary/sides';
import { atEnd, cycle, hold, lasting, oneWay, reversed } from '../../vocabulary/timing';
import { lengthwiseBar, vHandleOverBar } from './hanging-gear';
import { pullBehindTheNeck } from './lat-pulldown';
import { chinUp, neutralPullUp, pullUp } from './pull-up-parts';

const sternumPullUp: Recipe = [
  chinUp,
  adjustArms({
    out: 0.27,
    forward: [0.04, 0.24, 0.24],
    reachUp: [0.995, 0.5, 0.02],
    elbowToward: { out: 0.2, up: [0, -1], forward: [1, -0.5] },
  }),
  lean({ pitch: [0, -38] }),
  spine({ bend: [0, -24] }),
  neck({ bend: [0, -18] }),
  legs({ hip: [2, -8], knee: 30, ankle: 30, spread: -2 }),
  form(bendsTo('lean', 40), bendsTo('elbow', 100), straightensTo('elbow')),
  camera(112, 4),
];

const COMMANDO_NEAR_HAND_M = [0.03, 0.17, 0.17, 0.17, 0.03, 0.17, 0.17, 0.17];

/** The head comes up on each side in turn of a bar that runs fore and aft. */
const commandoPullUp: Recipe = [
  neutralPullUp,
  pin('leftHand', { left: 0, up: PULL_UP_BAR_M }),
  adjustArms({
    out: 0,
    left: [0, -0.15, -0.16, -0.15, 0, 0.15, 0.16, 0.15],
    reachUp: undefined,
    up: [0.72, 0.38, 0.13, 0.38, 0.72, 0.38, 0.13, 0.38],
    thumb: 'back',
    shrug: 0,
    elbowToward: { out: 0.7, up: -0.7, forward: 0.6 },
  }),
  left(adjustArms({ forward: COMMANDO_NEAR_HAND_M })),
  right(adjustArms({ forward: COMMANDO_NEAR_HAND_M.map((ahead) => ahead + 0.1) })),
  lean({ pitch: -6 }),
  spine({ bend: -6 }),
  lengthwiseBar,
  cycle(3.6),
  form(getsAbove('head', 'leftHand', 0.08), straightensTo('elbow', 35)),
  camera(132, 6),
];

export const movements: Movements = {
  'pull-up': pullUp,
  'wide-grip-pull-up': [pullUp, gripWidth(1.02)],
  'chin-up': chinUp,
  'neutral-grip-pull-up': neutralPullUp,
  'close-grip-pull-up': [
    neutralPullUp,
    overhand,
    adjustArms({
      out: 0.09,
      forward: [0.04, 0.27, 0.27],
      elbowToward: { out: 0.75, up: [0, -1], forward: [1, 0.4] },
    }),
  ],
  'close-grip-chin-up': [chinUp, gripWidth(0.16)],
  'ring-pull-up': [
    neutralPullUp,
    adjustArms({ out: 0.27, palm: { out: [-0.3, -1], forward: [1, -0.3] } }),
    without('station'),
    rings,
    camera(138, 6),
  ],
  'v-bar-pull-up': [
    neutralPullUp,
    adjustArms({ out: 0.075, forward: [0.04, 0.26, 0.26] }),
    lean({ pitch: [0, -20] }),
    vHandleOverBar,
    camera(122, 6),
  ],
  'l-sit-pull-up': [
    pullUp,
    spine({ bend: 4 }),
    legs({ plumb: true, hip: 90, ankle: 35, spread: -2 }),
    camera(122, 6),
  ],
  'towel-pull-up': [
    neutralPullUp,
    adjustArms({ thumb: { up: [0.6, 0.6, 0.4], forward: -1 }, reachUp: [0.995, 0.1] }),
    towelsOverBar,
    camera(138, 6),
  ],
  'chest-to-bar-pull-up': [
    pullUp,
    adjustArms({
      forward: [0.03, 0.2, 0.185],
      reachUp: [0.995, -0.2],
      elbowToward: { out: 1, up: [0, -1.2], forward: [0.6, -0.6] },
    }),
    lean({ pitch: [0, -16] }),
    form(getsAbove('chest', 'hands', 0.03), straightensTo('elbow')),
    camera(125, 6),
  ],
  'behind-the-neck-pull-up': [pullUp, pullBehindTheNeck],
  'sternum-pull-up': sternumPullUp,
  'commando-pull-up': commandoPullUp,
  'negative-pull-up': [
    pullUp,
    reversed,
    oneWay,
    lasting(3.5),
    woodenStep(point(0, 0.6, 0.4)),
    camera(138, 6),
  ],
  'one-arm-pull-up': [
    chinUp,
    adjustArms({ out: [0.14, 0.08] }),
    lean({ roll: [-6, 4] }),
    pin('leftHand', { left: 0.1, up: PULL_UP_BAR_M }),
    oneArm,
    right(adjustArms({ raise: 28 })),
    camera(135, 6),
  ],
  'scapular-pull-up': [
    hanging,
    adjustArms({ out: 0.34, shrug: [10, -20] }),
    spine({ bend: [0, -10] }),
    form(moves('chest', 0.05), keeps('elbow', 0, 15)),
    camera(160, 6),
  ],
  'flexed-arm-hang': [
    chinUp,
    atEnd,
    hold,
    form(getsAbove('head', 'hands', 0.1), keeps('elbow', 110, 150)),
    camera(118, 6),
  ],
};
