import { armsForward, handsBehindHead } from '../../vocabulary/holds';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'bodyweight-squat': [squat(), armsForward],
  'prisoner-squat': [squat(), handsBehindHead],
};
