import { kneeRollerFrame } from '../../gear/angled-benches';
import { dumbbells } from '../../gear/hand-weights';
import { chestFly } from '../../vocabulary/arm-actions';
import { bridgedOnBall, onBench } from '../../vocabulary/bench-positions';
import { onFloorKneesUp } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { neutralGrip } from '../../vocabulary/holds';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { lyingPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, cycle, frozenAt, phases } from '../../vocabulary/timing';
import { upwardFly } from './fly-parts';

const dumbbellFly = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  chestFly,
  dumbbells,
];

const flyPress: Recipe = [
  onBench(0),
  phases(
    [chestFly, atEnd],
    [chestFly, frozenAt(0.5)],
    [chestFly, atStart],
    [lyingPress, neutralGrip, atStart],
    [lyingPress, neutralGrip, frozenAt(0.55)],
  ),
  cycle(2.6),
  form(bendsTo('elbow', 90), straightensTo('elbow'), moves('leftHand', 0.6)),
];

const aroundTheWorld: Recipe = [
  onBench(0),
  arms({ raise: [10, 162], plane: 82, rotate: 70, elbow: 14, turn: -10 }),
  form(keeps('elbow', 5, 30), bendsTo('shoulder', 150)),
  camera(42, 38),
];

export const movements: Movements = {
  'dumbbell-fly': dumbbellFly(0),
  'incline-dumbbell-fly': [dumbbellFly(30), adjustArms({ raise: [86, 114] })],
  'decline-dumbbell-fly': [
    dumbbellFly(-18),
    kneeRollerFrame,
    adjustArms({ raise: [86, 70] }),
    camera(58, 34),
  ],
  'stability-ball-dumbbell-fly': [
    bridgedOnBall,
    chestFly,
    adjustArms({ raise: [86, 96] }),
    dumbbells,
  ],
  'dumbbell-floor-fly': [onFloorKneesUp, chestFly, dumbbells],
  'single-arm-dumbbell-fly': [dumbbellFly(0), stance(0.66, 20), otherHandOnHip],
  'dumbbell-fly-press': [flyPress, dumbbells],
  'standing-dumbbell-upward-fly': [
    upwardFly,
    adjustArms({ raise: [24, 42, 74], plane: [85, 35, 0] }),
    dumbbells,
    camera(25),
  ],
  'dumbbell-around-the-world': [aroundTheWorld, dumbbells],
};
