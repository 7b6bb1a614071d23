import { barbell, smithMachine } from '../../gear/bars';
import { barOnBack } from '../../vocabulary/holds';
import { barOverMidFoot, squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const backSquat: Recipe = [squat(), barOnBack, barOverMidFoot, barbell];

export const movements: Movements = {
  'barbell-squat': backSquat,
  'smith-machine-squat': [backSquat, smithMachine],
};
