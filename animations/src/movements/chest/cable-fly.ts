import type { Height } from '../../gear/anchors';
import { kneeRollerFrame } from '../../gear/angled-benches';
import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { point } from '../../space';
import { chestFly } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, camera, lean } from '../../vocabulary/joints';
import { bentOver, staggered, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bandFromBehind } from './band-from-behind';
import { downwardFly, upwardFly } from './fly-parts';

/** Between two towers, a step ahead of their pulleys. */
const crossoverStation = (height: Height): Recipe => [
  cable('sides', height, 'handles', point(-0.08, 0, -0.4)),
  camera(14),
];
const benchCableFly = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  chestFly,
  cable('sides', 'low'),
  camera(18, 34),
];
const leaningIn: Recipe = [staggered, lean({ pitch: 18 })];

export const movements: Movements = {
  'cable-crossover': [leaningIn, downwardFly, crossoverStation('high')],
  'standing-cable-fly': [staggered, chestFly, crossoverStation('level')],
  'low-cable-fly': [staggered, upwardFly, crossoverStation('low')],
  'seated-cable-fly': [
    onBench(82),
    chestFly,
    adjustArms({ raise: [84, 70] }),
    crossoverStation('level'),
  ],
  'flat-bench-cable-fly': benchCableFly(0),
  'incline-cable-fly': [benchCableFly(30), adjustArms({ raise: [86, 110] }), camera(18, 20)],
  'decline-cable-fly': [
    benchCableFly(-18),
    kneeRollerFrame,
    adjustArms({ raise: [86, 70] }),
    camera(155, 30),
  ],
  'bent-over-cable-fly': [
    bentOver(68),
    chestFly,
    adjustArms({ raise: [86, 72] }),
    cable('sides', 'high'),
    camera(14, 0),
  ],
  'single-arm-cable-fly': [
    stance(0.44),
    chestFly,
    adjustArms({ raise: [84, 76], plane: [98, -14], rotate: [8, -100] }),
    otherHandOnHip,
    crossoverStation('level'),
  ],
  'band-chest-fly': [staggered, chestFly, bandFromBehind(1.15), camera(36, 6)],
  'low-band-fly': [staggered, upwardFly, bandFromBehind(0.25)],
  'band-crossover': [
    leaningIn,
    downwardFly,
    left(adjustArms({ raise: [92, 72, 63], plane: [98, -16] })),
    right(adjustArms({ raise: [92, 64, 52], plane: [98, -16] })),
    band('sides', 1.95),
    camera(14),
  ],
};
