import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { adjustArms, lean } from '../../vocabulary/joints';
import { onDipBars } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'triceps-dip': [
    onDipBars(),
    lean({ pitch: [4, 24] }),
    adjustArms({ forward: [-0.02, -0.14], reachUp: [-0.995, -0.5] }),
    form(bendsTo('elbow', 90), straightensTo('elbow')),
  ],
};
