import type { Height } from '../../gear/anchors';
import { cable } from '../../gear/cables';
import { point } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { halfKneeling } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, camera } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import { forwardPress, lyingPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { downwardPress, upwardPress } from './press-parts';

/** Wide enough apart for the cables to pass outside the arms. */
const pulleysBehind = (height: Height): Recipe => [
  cable('sides', height, 'handles', point(0.12, 0, -0.7)),
  camera(30),
];
const convergingPress: Recipe = [forwardPress, adjustArms({ out: [0.36, 0.12] })];
const oneArmCablePress: Recipe = [forwardPress, otherHandOnHip, pulleysBehind('level'), camera(50)];
const cableBenchPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  lyingPress,
  adjustArms({ out: [0.4, 0.36, 0.12] }),
  cable('sides', 'low', 'handles', point(0.15, 0, 0)),
  camera(20, 30),
];

export const movements: Movements = {
  'standing-cable-chest-press': [staggered, convergingPress, pulleysBehind('level')],
  'seated-cable-chest-press': [onBench(82), convergingPress, pulleysBehind('level')],
  'cable-bench-press': cableBenchPress(0),
  'incline-cable-bench-press': [cableBenchPress(35), camera(20, 18)],
  'standing-decline-cable-press': [staggered, downwardPress, pulleysBehind('high')],
  'standing-incline-cable-press': [staggered, upwardPress, pulleysBehind('low')],
  'single-arm-cable-chest-press': [staggered, oneArmCablePress],
  'half-kneeling-cable-chest-press': [halfKneeling, oneArmCablePress],
};
