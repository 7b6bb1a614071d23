import { barbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { frontRack, shoulderRack } from '../../vocabulary/holds';
import { pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'barbell-front-squat': [squat(24), frontRack, pin('hands', { forward: [0.135, 0.11] }), barbell],
  'dumbbell-front-squat': [squat(28), shoulderRack, dumbbells],
};
