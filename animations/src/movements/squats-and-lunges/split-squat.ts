import { dumbbells } from '../../gear/hand-weights';
import { armsHanging } from '../../vocabulary/holds';
import { splitSquat } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-split-squat': [splitSquat, armsHanging, dumbbells],
};
