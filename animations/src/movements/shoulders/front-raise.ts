import { dumbbells, plate } from '../../gear/hand-weights';
import { frontRaise } from '../../vocabulary/arm-actions';
import { adjustArms } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-front-raise': [frontRaise, dumbbells],
  'plate-front-raise': [frontRaise, adjustArms({ raise: [24, 90] }), plate],
};
