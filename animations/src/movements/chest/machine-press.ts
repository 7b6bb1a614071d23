import { leverHandles } from '../../gear/machines';
import { onBench } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import { forwardPress, lyingPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { downwardPress } from './press-parts';

const seatedPress: Recipe = [onBench(82), forwardPress, leverHandles('above')];
const inclinePress: Recipe = [onBench(62), forwardPress, adjustArms({ up: [-0.06, 0.06] })];
const plateLoaded: Recipe = [leverHandles('above', 'plates'), camera(24)];

export const movements: Movements = {
  'machine-chest-press': seatedPress,
  'incline-machine-chest-press': [inclinePress, leverHandles('above'), camera(30)],
  'iso-lateral-chest-press': [seatedPress, plateLoaded],
  'decline-machine-chest-press': [
    onBench(75),
    downwardPress,
    adjustArms({ out: [0.36, 0.24], up: [-0.18, -0.36] }),
    plateLoaded,
  ],
  'neutral-grip-machine-chest-press': [
    seatedPress,
    adjustArms({
      out: 0.27,
      up: [-0.17, -0.12],
      reachForward: [0.22, 0.995],
      flare: 15,
      thumb: 'up',
    }),
    camera(30),
  ],
  'lying-machine-chest-press': [
    onBench(0),
    lyingPress,
    gripWidth(0.76),
    leverHandles('behind', 'plates'),
    camera(30, 28),
  ],
  'iso-lateral-incline-chest-press': [inclinePress, plateLoaded],
  'iso-lateral-wide-chest-press': [
    seatedPress,
    adjustArms({ out: [0.52, 0.4], flare: 75 }),
    plateLoaded,
  ],
  'single-arm-machine-chest-press': [seatedPress, otherHandOnHip, camera(28)],
};
