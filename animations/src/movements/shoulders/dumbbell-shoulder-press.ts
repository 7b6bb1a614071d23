import { dumbbells } from '../../gear/hand-weights';
import { uprightPlate } from '../../gear/two-hand-weights';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import { neutralPress, shoulderPress, twoHandPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { zSit } from './postures';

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
