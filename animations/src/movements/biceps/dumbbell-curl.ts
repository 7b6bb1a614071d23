import { dumbbells } from '../../gear/hand-weights';
import { curl } from '../../vocabulary/arm-actions';
import { adjustArms } from '../../vocabulary/joints';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';

export const movements: Movements = {
  'dumbbell-curl': [curl, dumbbells],
  'incline-dumbbell-curl': [onBench(55), curl, adjustArms({ plane: 85, rotate: 25 }), dumbbells],
  'alternating-dumbbell-curl': [curl, dumbbells, alternating],
};
