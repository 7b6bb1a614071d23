import { cuppedDumbbell } from '../../gear/hand-weights';
import { overheadExtension } from '../../vocabulary/arm-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'overhead-dumbbell-triceps-extension': [overheadExtension, cuppedDumbbell],
};
