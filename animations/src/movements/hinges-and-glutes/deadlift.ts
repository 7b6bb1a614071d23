import { barbell, trapBar } from '../../gear/bars';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { armsHanging, armsHangingInFront } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** From the floor to lockout. */
export const deadlift: Recipe = [
  feet({ out: 0.13, toeOut: 8, knee: [70, 34, 6] }),
  lean({ pitch: [66, 50, 0] }),
  neck({ bend: [-22, 0] }),
  armsHangingInFront(),
  adjustArms({ over: 0.1, protract: [10, -4] }),
  pin('hips', { forward: [-0.28, -0.2, 0.01] }),
  form(getsAbove('knees', 'hands', 0.1), straightensTo('hip', 10), keeps('spine', 0, 15)),
];

export const movements: Movements = {
  'barbell-deadlift': [deadlift, barbell],
  'trap-bar-deadlift': [
    deadlift,
    lean({ pitch: [48, 32, 0] }),
    adjustLegs({ knee: [82, 6] }),
    armsHanging,
    trapBar(),
  ],
};
