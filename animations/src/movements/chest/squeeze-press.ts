import { heldAt, load } from '../../gear/gear';
import { dumbbells, plateShapes } from '../../gear/hand-weights';
import { LEFT } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { adjustArms, hands } from '../../vocabulary/joints';
import { forwardPress, lyingPress, pressedFrom } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const platesBetweenPalms = load('plate between palms', (view) =>
  plateShapes(heldAt(view), LEFT, 0.12),
);

const squeezePress = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  lyingPress,
  adjustArms({
    out: 0.068,
    forward: [0.16, 0.04],
    thumb: 'back',
    elbowToward: { out: 0.8, up: -1, forward: -0.3 },
  }),
  pressedFrom(0.3),
];

const svendPress: Recipe = [
  forwardPress,
  hands({
    from: 'chest',
    out: 0.02,
    up: [-0.1, -0.05],
    reachForward: [0.33, 0.995],
    hand: 'flat',
    palm: 'in',
    fingers: 'forward',
    flare: 55,
  }),
];

export const movements: Movements = {
  'dumbbell-squeeze-press': [squeezePress(0), dumbbells],
  'incline-dumbbell-squeeze-press': [
    squeezePress(35),
    adjustArms({ forward: [0.22, 0.06] }),
    pressedFrom(0.2),
    dumbbells,
  ],
  'svend-press': [svendPress, platesBetweenPalms],
  'lying-plate-press': [
    squeezePress(0),
    adjustArms({ out: 0.02, hand: 'flat', palm: 'in', fingers: 'up' }),
    pressedFrom(0.36),
    platesBetweenPalms,
  ],
};
