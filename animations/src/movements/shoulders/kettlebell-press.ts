import { kettlebells } from '../../gear/hand-weights';
import { shoulderPress } from '../../vocabulary/arm-actions';
import { halfKneeling } from '../../vocabulary/floor-positions';
import type { Movements } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';

export const movements: Movements = {
  'half-kneeling-kettlebell-press': [halfKneeling, shoulderPress, kettlebells, oneArm],
};
