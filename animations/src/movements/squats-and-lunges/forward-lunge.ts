import { barbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { armsHanging, barOnBack, handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';

const lunge: Recipe = [
  phases(
    [],
    [left(feet({ up: 0.14, forward: 0.5 })), pin('hips', { forward: 0.2 })],
    [
      left(feet({ forward: 1.04 })),
      right(adjustLegs({ heel: 35 })),
      pin('hips', { forward: 0.58, up: 0.8 }),
    ],
    [
      left(feet({ forward: 1.04 })),
      right(adjustLegs({ heel: 70 })),
      pin('hips', { forward: 0.66, up: 0.51 }),
      lean({ pitch: 8 }),
    ],
  ),
  form(bendsTo('knee', 85), moves('hips', 0.5)),
  camera(58),
];

export const movements: Movements = {
  'dumbbell-lunge': [lunge, armsHanging, dumbbells],
  'bodyweight-lunge': [lunge, handsOnHips],
  'barbell-lunge': [lunge, barOnBack, barbell],
};
