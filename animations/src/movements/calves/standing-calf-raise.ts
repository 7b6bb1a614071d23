import { dumbbells } from '../../gear/hand-weights';
import { armsHanging } from '../../vocabulary/holds';
import { calfRaise } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-standing-calf-raise': [calfRaise, armsHanging, dumbbells],
};
