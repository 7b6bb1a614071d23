import { bandUnderFeet } from '../../gear/bands';
import { dumbbells } from '../../gear/hand-weights';
import { curl } from '../../vocabulary/arm-actions';
import { neutralGrip } from '../../vocabulary/holds';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-hammer-curl': [curl, neutralGrip, dumbbells],
  'band-hammer-curl': [curl, neutralGrip, bandUnderFeet],
};
