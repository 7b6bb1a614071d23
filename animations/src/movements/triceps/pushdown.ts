import { cable } from '../../gear/cables';
import { pushdown } from '../../vocabulary/arm-actions';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';

const standingPushdown: Recipe = [bentOver(10, 14), pushdown, camera(115)];

export const movements: Movements = {
  'cable-triceps-pushdown': [standingPushdown, gripWidth(0.34), cable('front', 'high', 'bar')],
  'rope-triceps-pushdown': [
    standingPushdown,
    adjustArms({ out: [0.07, 0.2] }),
    cable('front', 'high', 'rope'),
  ],
  'single-arm-triceps-pushdown': [standingPushdown, cable('front', 'high'), oneArm],
};
