import { sharedKettlebell } from '../../gear/hand-weights';
import { arms, camera } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { reversed } from '../../vocabulary/timing';

export const movements: Movements = {
  'kettlebell-swing': [
    stance(0.5, 15),
    hinge(68, 42),
    reversed,
    arms({ plumb: true, raise: [-24, 20, 88], elbow: 5 }),
    sharedKettlebell,
    camera(115),
  ],
};
