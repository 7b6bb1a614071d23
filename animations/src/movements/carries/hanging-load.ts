import { armsHanging } from '../../vocabulary/holds';
import { adjustArms } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

/** The wrists curl just enough for a load to hang straight down. */
export const hangingPlumb: Recipe = [armsHanging, adjustArms({ wrist: 16 })];
