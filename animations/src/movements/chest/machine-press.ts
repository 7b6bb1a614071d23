import { leverHandles } from '../../gear/machines';
import { forwardPress } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'machine-chest-press': [onBench(82), forwardPress, leverHandles('above')],
};
