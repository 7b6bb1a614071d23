import { landmine } from '../../gear/bars';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { arms, camera } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';

const landminePress: Recipe = [
  arms({ raise: [15, 125], elbow: [130, 8], out: 0.22 }),
  landmine(),
  oneArm,
  form(bendsTo('elbow', 110), straightensTo('elbow')),
  camera(65),
];

export const movements: Movements = {
  'landmine-press': [staggered, landminePress],
};
