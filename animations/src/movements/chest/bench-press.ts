import { kneeRollerFrame } from '../../gear/angled-benches';
import { barBands, barChains, rackPins } from '../../gear/bar-rigging';
import { barbell, smithMachine } from '../../gear/bars';
import { camberedBar, swissBar } from '../../gear/specialty-bars';
import { onBench } from '../../vocabulary/bench-positions';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, legs } from '../../vocabulary/joints';
import { lyingPress, pressedFrom, tuckedPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { bandsFromRackTop, boardOnChest } from './bench-rigging';
import { reverseGrip } from './press-parts';

const benchPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  lyingPress,
  barbell,
];
const reverseGripPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  tuckedPress,
  gripWidth(0.66),
  reverseGrip,
  barbell,
];
const inRack = camera(28, 24);

const declinePress: Recipe = [benchPress(-18), kneeRollerFrame];

export const movements: Movements = {
  'barbell-bench-press': benchPress(0),
  'wide-grip-barbell-bench-press': [benchPress(0), gripWidth(0.98)],
  'smith-machine-bench-press': [benchPress(0), smithMachine],
  'feet-up-bench-press': [benchPress(0), legs({ hip: 88, knee: 90, ankle: 10 }), camera(58, 34)],
  'larsen-press': [benchPress(0), legs({ plumb: true, hip: 92, knee: 3, ankle: 15 })],
  'swiss-bar-bench-press': [onBench(0), tuckedPress, pressedFrom(0.14), swissBar()],
  'banded-barbell-bench-press': [benchPress(0), barBands],
  'reverse-band-bench-press': [benchPress(0), bandsFromRackTop, inRack],
  'bench-press-with-chains': [benchPress(0), barChains],
  'cambered-bar-bench-press': [
    benchPress(0),
    gripWidth(0.84),
    pressedFrom(-0.01),
    camberedBar,
    camera(28, 22),
  ],
  'reverse-grip-barbell-bench-press': reverseGripPress(0),
  'guillotine-press': [
    benchPress(0),
    adjustArms({ out: 0.48, forward: -0.04, elbowToward: { out: 1, forward: -0.5 } }),
  ],
  'board-press': [benchPress(0), pressedFrom(0.33), boardOnChest],
  'pin-bench-press': [benchPress(0), pressedFrom(0.2), rackPins, inRack],
  'incline-barbell-bench-press': benchPress(35),
  'incline-smith-machine-bench-press': [benchPress(35), smithMachine],
  'reverse-grip-incline-barbell-bench-press': [
    reverseGripPress(35),
    adjustArms({ out: 0.3, forward: [0.22, 0.03] }),
    pressedFrom(-0.04),
  ],
  'decline-barbell-bench-press': declinePress,
  'decline-smith-machine-bench-press': [declinePress, smithMachine, camera(52, 34)],
};
