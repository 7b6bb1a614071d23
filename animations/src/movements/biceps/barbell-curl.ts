import { ezBar, lightBarbell } from '../../gear/bars';
import { curl } from '../../vocabulary/arm-actions';
import { gripWidth } from '../../vocabulary/holds';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'barbell-curl': [curl, lightBarbell],
  'ez-bar-curl': [curl, ezBar, gripWidth(0.4)],
};
