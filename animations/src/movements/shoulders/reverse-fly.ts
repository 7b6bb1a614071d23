import { dumbbells } from '../../gear/hand-weights';
import { reverseFly } from '../../vocabulary/arm-actions';
import { bentOver, chestOnBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-reverse-fly': [bentOver(75), reverseFly, dumbbells],
  'chest-supported-dumbbell-reverse-fly': [chestOnBench(), reverseFly, dumbbells],
};
