import { dumbbells } from '../../gear/hand-weights';
import { shoulderPress } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'seated-dumbbell-shoulder-press': [onBench(82), shoulderPress, dumbbells],
};
