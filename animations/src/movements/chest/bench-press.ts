import { barbell, smithMachine } from '../../gear/bars';
import { lyingPress } from '../../vocabulary/arm-actions';
import { gripWidth } from '../../vocabulary/holds';
import { onBench } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const benchPress = (incline: number): Recipe => [onBench(incline), lyingPress, barbell];

export const movements: Movements = {
  'barbell-bench-press': benchPress(0),
  'wide-grip-barbell-bench-press': [benchPress(0), gripWidth(0.98)],
  'smith-machine-bench-press': [benchPress(0), smithMachine],
  'incline-barbell-bench-press': benchPress(35),
  'decline-barbell-bench-press': benchPress(-18),
};
