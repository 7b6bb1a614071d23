import { kettlebells } from '../../gear/hand-weights';
import { armsHanging } from '../../vocabulary/holds';
import { walk } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'kettlebell-farmers-carry': [walk, armsHanging, kettlebells],
};
