import { barbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { armsHangingInFront } from '../../vocabulary/holds';
import { adjustArms } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'barbell-romanian-deadlift': [hinge(), armsHangingInFront(), adjustArms({ over: 0.1 }), barbell],
  'dumbbell-romanian-deadlift': [
    hinge(),
    armsHangingInFront(0.07),
    adjustArms({ over: 0.14 }),
    dumbbells,
  ],
};
