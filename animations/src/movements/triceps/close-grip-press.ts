import { kneeRollerFrame } from '../../gear/angled-benches';
import { rackPins } from '../../gear/bar-rigging';
import { barbell, lightBarbell, smithMachine } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { onBench } from '../../vocabulary/bench-positions';
import { onFloorKneesUp } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { adjustArms, camera, hands } from '../../vocabulary/joints';
import { pressedFrom, tuckedPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const closeGripPress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  tuckedPress,
  barbell,
  camera(42, 26),
];

/** The elbows drift towards the feet while the hands come down over the chin. */
const jmPress: Recipe = [
  onBench(0),
  hands({
    out: 0.23,
    forward: [-0.1, -0.02],
    up: [0.25, 0.7],
    thumb: 'in',
    elbowToward: { out: 0.35, up: -1 },
  }),
  form(bendsTo('elbow', 120), straightensTo('elbow'), getsAbove('leftElbow', 'leftHand', -0.2)),
  camera(52, 22),
];

export const movements: Movements = {
  'close-grip-barbell-bench-press': closeGripPress(0),
  'close-grip-incline-bench-press': [
    closeGripPress(35),
    adjustArms({ forward: [0.2, 0.03] }),
    pressedFrom(-0.04),
  ],
  'close-grip-decline-bench-press': [
    closeGripPress(-18),
    kneeRollerFrame,
    adjustArms({ forward: [0.16, 0.03] }),
    camera(54, 32),
  ],
  'close-grip-smith-machine-bench-press': [
    closeGripPress(0),
    adjustArms({ forward: 0.17 }),
    smithMachine,
  ],
  'close-grip-ez-bar-press': [
    closeGripPress(0),
    gripWidth(0.32),
    adjustArms({ elbowToward: { out: 0.6, up: -1, forward: -0.4 } }),
    ezBar,
  ],
  'close-grip-dumbbell-press': [
    closeGripPress(0),
    adjustArms({ out: [0.17, 0.09] }),
    pressedFrom(0.22),
    neutralGrip,
    dumbbells,
  ],
  'close-grip-floor-press': [
    onFloorKneesUp,
    tuckedPress,
    pressedFrom(0.47),
    barbell,
    camera(48, 32),
  ],
  'bench-press-lockout': [
    closeGripPress(0),
    adjustArms({ out: 0.3, forward: [0.08, 0.03] }),
    pressedFrom(0.7),
    rackPins,
    camera(28, 20),
  ],
  'jm-press': [jmPress, lightBarbell],
  'smith-machine-jm-press': [jmPress, adjustArms({ forward: -0.1 }), smithMachine, camera(42, 24)],
  'dumbbell-jm-press': [jmPress, neutralGrip, dumbbells],
};
