import { bottomsUpKettlebells, kettlebells } from '../../gear/hand-weights';
import { gobletKettlebell } from '../../gear/two-hand-weights';
import { halfKneeling } from '../../vocabulary/floor-positions';
import { adjustArms, arms, camera, lean, neck, pin, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { pressFromRack, twoHandPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneArm } from '../../vocabulary/sides';
import { strides } from '../../vocabulary/timing';
import { zSit } from './postures';

const singlePress: Recipe = [pressFromRack, kettlebells, oneArm, camera(52, 22)];

const bottomsUpPress: Recipe = [
  pressFromRack,
  arms({ raise: [48, 176], plane: [15, 35], rotate: [15, 35], elbow: [126, 5], wrist: 12 }),
  bottomsUpKettlebells,
  oneArm,
  camera(55),
];

const sidePress: Recipe = [
  singlePress,
  stance(0.56, 18),
  adjustArms({ plumb: true }),
  left(adjustArms({ raise: [32, 88, 178], plane: 65, rotate: [50, 65] })),
  lean({ roll: [-2, -18], pitch: [0, 10] }),
  spine({ side: [-4, -18], twist: [5, 15] }),
  neck({ twist: [15, 45], bend: [0, -15] }),
  pin('hips', { left: [0.05, 0.13], forward: [0.02, -0.03] }),
  camera(12),
];

const seesawPress: Recipe = [
  pressFromRack,
  arms({ raise: [26, 176], plane: [20, 55], rotate: [-4, 60], elbow: [138, 5], turn: 10 }),
  strides(2.4),
];

export const movements: Movements = {
  'kettlebell-overhead-press': singlePress,
  'half-kneeling-kettlebell-press': [halfKneeling, singlePress],
  'kettlebell-z-press': [zSit(25), singlePress],
  'kettlebell-bottoms-up-press': bottomsUpPress,
  'half-kneeling-bottoms-up-press': [halfKneeling, bottomsUpPress],
  'kettlebell-side-press': sidePress,
  'double-kettlebell-overhead-press': [pressFromRack, kettlebells, camera(30, 20)],
  'kettlebell-seesaw-press': [seesawPress, kettlebells, camera(30, 20)],
  'two-hand-kettlebell-press': [twoHandPress, gobletKettlebell, camera(50)],
};
