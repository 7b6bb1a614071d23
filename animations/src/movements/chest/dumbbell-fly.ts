import { dumbbells } from '../../gear/hand-weights';
import { fly } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-fly': [onBench(0), fly, dumbbells],
};
