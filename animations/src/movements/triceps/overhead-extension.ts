import { lightBarbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { danglingDumbbell, kettlebellByHorns, plateByItsSides } from '../../gear/two-hand-weights';
import { overheadExtension } from '../../vocabulary/arm-actions';
import { seated } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, overhand } from '../../vocabulary/holds';
import { adjustArms, camera, neck } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** Deep enough for the hands to drop behind the head. */
export const deepExtension: Recipe = [
  overheadExtension,
  adjustArms({ raise: [166, 168], elbow: [132, 10] }),
  neck({ bend: 8 }),
  camera(76),
];
export const narrowOverhand: Recipe = [overhand, gripWidth(0.32)];
const frenchPress: Recipe = [deepExtension, narrowOverhand, camera(48)];

export const movements: Movements = {
  'overhead-dumbbell-triceps-extension': [deepExtension, danglingDumbbell],
  'overhead-barbell-triceps-extension': [frenchPress, lightBarbell],
  'seated-dumbbell-triceps-extension': [seated, deepExtension, danglingDumbbell],
  'two-dumbbell-overhead-triceps-extension': [
    deepExtension,
    gripWidth(0.26),
    dumbbells,
    camera(55),
  ],
  'overhead-ez-bar-triceps-extension': [frenchPress, ezBar],
  'seated-ez-bar-french-press': [seated, frenchPress, ezBar],
  'overhead-kettlebell-triceps-extension': [deepExtension, kettlebellByHorns],
  'overhead-plate-triceps-extension': [deepExtension, plateByItsSides, camera(55)],
  'single-arm-overhead-dumbbell-triceps-extension': [
    seated,
    deepExtension,
    adjustArms({ rotate: -20 }),
    dumbbells,
    otherHandOnHip,
  ],
};
