import { chestPad } from '../../gear/benches';
import { leverHandles } from '../../gear/machines';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, lean } from '../../vocabulary/joints';
import { neutralPress, shoulderPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** A machine's handles stay the same distance apart. */
const leverPress: Recipe = [
  shoulderPress,
  gripWidth(0.76),
  adjustArms({ forward: [0.13, 0.17, 0.1] }),
];
const neutralLeverPress: Recipe = [
  neutralPress,
  gripWidth(0.58),
  adjustArms({ forward: [0.22, 0.24, 0.14] }),
];

export const movements: Movements = {
  'machine-shoulder-press': [onBench(82), leverPress, leverHandles('behind'), camera(30)],
  'plate-loaded-shoulder-press': [
    onBench(74),
    leverPress,
    leverHandles('behind', 'plates'),
    camera(30),
  ],
  'neutral-grip-machine-shoulder-press': [
    onBench(82),
    neutralLeverPress,
    leverHandles('behind'),
    camera(48),
  ],
  'reverse-machine-shoulder-press': [
    seated,
    lean({ pitch: 8 }),
    chestPad(0.12, 0.48),
    leverPress,
    adjustArms({ forward: [0.12, 0.08, 0.14] }),
    leverHandles('front'),
    camera(100, 20),
  ],
  'viking-press': [
    neutralLeverPress,
    adjustArms({ forward: [0.22, 0.16, 0.2] }),
    leverHandles('front', 'plates'),
    camera(80, 14),
  ],
};
