import { band } from '../../gear/bands';
import { forwardPress } from '../../vocabulary/arm-actions';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'band-chest-press': [staggered, forwardPress, band('behind', 'level')],
};
