import { onJoint } from '../../body/trunk';
import { bandThrough, bandUnderFeet } from '../../gear/bands';
import { barbellShapes, smithMachine } from '../../gear/bars';
import { also, load } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { huggedSandbag } from '../../gear/sandbags';
import { point } from '../../space';
import {
  chestRackedKettlebells,
  frontBarbell,
  zercherBarbell,
} from '../../vocabulary/carried-loads';
import { armsForward, frontRack, shoulderRack } from '../../vocabulary/holds';
import { adjustArms, arms, hands, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';

export const frontSquat: Recipe = [
  squat(24),
  frontBarbell,
  pin('hands', { forward: [0.135, 0.11] }),
];

/** The bar lies on the shoulders with no hand round it. */
const handsFreeFrontSquat: Recipe = [
  squat(22),
  pin('chest', { forward: [0.03, 0] }),
  load('barbell on the shoulders', ({ body }) =>
    barbellShapes(onJoint(body.trunk.chest, point(0, 0.095, 0.095))),
  ),
];

const armsCrossedOverBar = hands({
  from: 'chest',
  out: -0.08,
  up: 0.11,
  forward: 0.13,
  hand: 'relaxed',
  palm: 'down',
  elbowToward: { out: 0.5, up: -0.1, forward: 1 },
  protract: 14,
  shrug: -6,
});

const bandAcrossShoulders: Recipe = [
  frontRack,
  adjustArms({ up: 0.08, forward: 0.11 }),
  bandUnderFeet,
  also(bandThrough('leftHand', 'rightHand')),
];

export const freeArmOut = right(
  arms({ plumb: true, raise: 65, plane: 70, elbow: 10, turn: 60, hand: 'relaxed' }),
);

export const movements: Movements = {
  'barbell-front-squat': frontSquat,
  'cross-arm-front-squat': [handsFreeFrontSquat, armsCrossedOverBar],
  'zombie-squat': [
    handsFreeFrontSquat,
    armsForward,
    adjustArms({ raise: [88, 85], protract: 14, shrug: [-6, -11] }),
  ],
  'dumbbell-front-squat': [squat(28), shoulderRack, dumbbells],
  'smith-machine-front-squat': [frontSquat, smithMachine],
  'band-front-squat': [squat(26), bandAcrossShoulders],
  'double-kettlebell-front-squat': [squat(28), chestRackedKettlebells],
  'single-arm-kettlebell-front-squat': [
    squat(28),
    chestRackedKettlebells,
    loadIn('left'),
    freeArmOut,
  ],
  'zercher-squat': [
    squat(26, 116),
    stance(0.5, 26),
    zercherBarbell,
    adjustArms({ raise: [30, 52] }),
    pin('hips', { forward: [-0.03, -0.22] }),
  ],
  'sandbag-bear-hug-squat': [squat(24, 118), stance(0.5, 28), huggedSandbag],
};
