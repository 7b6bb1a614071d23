import { barbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { shrug } from '../../vocabulary/arm-actions';
import { armsHanging, armsHangingInFront } from '../../vocabulary/holds';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'barbell-shrug': [armsHangingInFront(), shrug, barbell],
  'dumbbell-shrug': [armsHanging, shrug, dumbbells],
};
