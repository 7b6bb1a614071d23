import { leverHandles } from '../../gear/machines';
import { fly } from '../../vocabulary/arm-actions';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'machine-chest-fly': [onBench(85), fly, leverHandles('shoulder')],
};
