import { landmine } from '../../gear/landmine';
import { halfKneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { adjustArms, camera, hands, lean, spine } from '../../vocabulary/joints';
import { staggered, stance } from '../../vocabulary/positions';
import { landminePress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';
import { lasting } from '../../vocabulary/timing';
import { zSit } from './postures';

/** The nearer the floor the bar starts, the more steeply its end rises. */
const pressUpTo = (raise: number): Recipe => [
  landminePress,
  left(adjustArms({ raise: [15, raise] })),
];

const shoulderToShoulderPress: Recipe = [
  stance(0.42),
  lean({ pitch: [3, 8, 3] }),
  hands({
    left: [0.15, 0, -0.15],
    up: [-0.02, 0.5, -0.02],
    forward: [0.24, 0.58, 0.24],
    elbowToward: { out: 0.4, up: -1, forward: 0.4 },
  }),
  spine({ twist: [12, -12] }),
  landmine(),
  lasting(3),
  form(bendsTo('elbow', 110), straightensTo('elbow')),
  camera(40),
];

export const movements: Movements = {
  'landmine-press': [staggered, landminePress],
  'half-kneeling-landmine-press': [halfKneeling, pressUpTo(135)],
  'landmine-z-press': [zSit(25), pressUpTo(148)],
  'shoulder-to-shoulder-landmine-press': shoulderToShoulderPress,
};
