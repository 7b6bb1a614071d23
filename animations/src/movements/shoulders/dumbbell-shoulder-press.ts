import { dumbbells } from '../../gear/hand-weights';
import { frontPress, shoulderPress } from '../../vocabulary/arm-actions';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { adjustArms, arms, camera, hands } from '../../vocabulary/joints';
import { onBench, seated } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { uprightPlate } from './front-raise';
import { otherHandOnHip, zSit } from './postures';

/** Palms facing each other, with the elbows in front. */
export const neutralPress: Recipe = [
  shoulderPress,
  hands({
    out: [0.29, 0.3, 0.23],
    forward: [0.22, 0.2, 0.02],
    reachUp: [0.06, 0.995],
    thumb: 'back',
    elbowToward: { out: 0.35, up: [-1, -0.2], forward: 1 },
  }),
];

const arnoldPress: Recipe = [
  arms({
    plumb: true,
    raise: [48, 85, 172],
    plane: [2, 62, 72],
    rotate: [2, 62, 72],
    elbow: [124, 95, 10],
    turn: [-85, -5, 18],
  }),
  dumbbells,
  form(bendsTo('elbow', 110), straightensTo('elbow'), getsAbove('hands', 'head', 0.4)),
];

const scottPress: Recipe = [
  arnoldPress,
  adjustArms({
    raise: [62, 92, 116],
    plane: [2, 50, 86],
    rotate: [2, 50, 86],
    elbow: [116, 98, 82],
  }),
  form(keeps('elbow', 60, 130), getsAbove('hands', 'head', 0.15)),
];

/** One weight in both hands, from the upper chest and past the face. */
export const twoHandPress: Recipe = [
  frontPress,
  hands({
    forward: [0.28, 0.28, 0.06],
    reachUp: [-0.15, 0.995],
    elbowToward: { out: 0.5, up: [-1, -0.2], forward: 0.6 },
  }),
];

const dumbbellPress: Recipe = [shoulderPress, dumbbells];

export const movements: Movements = {
  'seated-dumbbell-shoulder-press': [onBench(82), dumbbellPress],
  'dumbbell-overhead-press': dumbbellPress,
  'neutral-grip-dumbbell-shoulder-press': [onBench(82), neutralPress, dumbbells, camera(60)],
  'standing-neutral-grip-dumbbell-press': [neutralPress, dumbbells, camera(60)],
  'high-incline-dumbbell-press': [onBench(65), dumbbellPress],
  'dumbbell-z-press': [zSit(), dumbbellPress],
  'tall-kneeling-dumbbell-press': [kneeling, dumbbellPress],
  'alternating-dumbbell-shoulder-press': [dumbbellPress, alternating, camera(25)],
  'plate-overhead-press': [
    twoHandPress,
    gripWidth(0.32),
    neutralGrip,
    uprightPlate,
    camera(45, 16),
  ],
  'arnold-press': [onBench(82), arnoldPress],
  'standing-arnold-press': arnoldPress,
  'scott-press': [seated, scottPress],
  'single-arm-dumbbell-shoulder-press': [dumbbellPress, otherHandOnHip],
  'half-kneeling-dumbbell-press': [halfKneeling, dumbbellPress, otherHandOnHip],
};
