import { barbell } from '../../gear/bars';
import { frontPress } from '../../vocabulary/arm-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'barbell-overhead-press': [frontPress, barbell],
};
