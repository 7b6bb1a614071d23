import { kneeRollerFrame } from '../../gear/angled-benches';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { bridgedOnBall, onBench } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { neutralGrip } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { lyingPress, tuckedPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { reversed } from '../../vocabulary/timing';
import { reverseGrip } from './press-parts';

const dumbbellPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  lyingPress,
  dumbbells,
];
const tuckedDumbbellPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  tuckedPress,
  adjustArms({ out: [0.33, 0.31, 0.19], forward: [0.19, 0.03] }),
  dumbbells,
];
/** The waiting arm stays locked out. */
const alternatingFromTop: Recipe = [reversed, alternating];

export const movements: Movements = {
  'dumbbell-bench-press': dumbbellPress(0),
  'incline-dumbbell-bench-press': dumbbellPress(35),
  'decline-dumbbell-bench-press': [dumbbellPress(-18), kneeRollerFrame, camera(62, 32)],
  'low-incline-dumbbell-bench-press': dumbbellPress(15),
  'neutral-grip-dumbbell-bench-press': [tuckedDumbbellPress(0), neutralGrip],
  'neutral-grip-incline-dumbbell-press': [tuckedDumbbellPress(35), neutralGrip],
  'reverse-grip-dumbbell-bench-press': [tuckedDumbbellPress(0), reverseGrip],
  'stability-ball-dumbbell-press': [bridgedOnBall, lyingPress, dumbbells],
  'kettlebell-bench-press': [tuckedDumbbellPress(0), neutralGrip, kettlebells],
  'single-arm-dumbbell-bench-press': [dumbbellPress(0), stance(0.66, 20), otherHandOnHip],
  'single-arm-incline-dumbbell-press': [dumbbellPress(35), stance(0.66, 20), otherHandOnHip],
  'alternating-dumbbell-bench-press': [dumbbellPress(0), alternatingFromTop],
  'alternating-incline-dumbbell-press': [dumbbellPress(35), alternatingFromTop],
};
