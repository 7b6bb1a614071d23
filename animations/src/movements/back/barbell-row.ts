import { barbell } from '../../gear/bars';
import { hangingRow } from '../../vocabulary/arm-actions';
import { bentOver } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'bent-over-barbell-row': [bentOver(), hangingRow, barbell],
};
