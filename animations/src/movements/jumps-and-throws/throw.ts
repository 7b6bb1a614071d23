import { thrownBall } from '../../gear/loose-loads';
import { point } from '../../space';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { camera, hands } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { oneWay } from '../../vocabulary/timing';

export const movements: Movements = {
  'medicine-ball-chest-pass': [
    staggered,
    hands({ from: 'chest', up: -0.08, reachForward: [0.35, 0.35, 0.99, 0.99] }),
    thrownBall(0.62, point(0, 0.05, 0.8)),
    oneWay,
    form(bendsTo('elbow', 100), straightensTo('elbow')),
    camera(55),
  ],
};
