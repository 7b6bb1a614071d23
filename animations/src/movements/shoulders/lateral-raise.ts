import { dumbbells } from '../../gear/hand-weights';
import { leverPad } from '../../gear/machines';
import { lateralRaise } from '../../vocabulary/arm-actions';
import { bendsTo, form } from '../../vocabulary/form';
import { adjustArms, camera } from '../../vocabulary/joints';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-lateral-raise': [lateralRaise, dumbbells, camera(22)],
  'machine-lateral-raise': [
    onBench(88),
    lateralRaise,
    adjustArms({ elbow: 90 }),
    leverPad('upperArm', 'outer'),
    form(bendsTo('shoulder', 80)),
  ],
};
