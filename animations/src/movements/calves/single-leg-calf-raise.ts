import { dumbbells } from '../../gear/hand-weights';
import { armsHanging } from '../../vocabulary/holds';
import { feet } from '../../vocabulary/joints';
import { onOneLeg } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, oneLeg, right } from '../../vocabulary/sides';
import { holdingPoleAhead, raiseOnBlock } from './calf-parts';
import { legPressCalfRaise } from './calf-press';
import { machineRaise } from './standing-calf-raise';

const singleLegRaise: Recipe = [onOneLeg(), raiseOnBlock(), holdingPoleAhead];

export const movements: Movements = {
  'single-leg-calf-raise': singleLegRaise,
  'dumbbell-single-leg-calf-raise': [singleLegRaise, left(armsHanging), dumbbells, loadIn('left')],
  'machine-single-leg-calf-raise': [onOneLeg(), machineRaise],
  'single-leg-calf-press': [legPressCalfRaise, right(feet({ out: 0.22, forward: 0.36 })), oneLeg],
};
