import { dumbbells } from '../../gear/hand-weights';
import { lyingPress } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-bench-press': [onBench(0), lyingPress, dumbbells],
  'incline-dumbbell-bench-press': [onBench(35), lyingPress, dumbbells],
};
