import { closeVerticalPull, verticalPull } from '../../vocabulary/arm-actions';
import { form, getsAbove, straightensTo } from '../../vocabulary/form';
import { underhand } from '../../vocabulary/holds';
import { camera, lean, legs, spine } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const pullUp: Recipe = [
  hanging,
  verticalPull,
  lean({ pitch: [0, -10] }),
  spine({ bend: [0, -10] }),
  legs({ hip: [2, -6], knee: 72, ankle: 30, spread: -2 }),
  form(getsAbove('head', 'hands', 0.1), straightensTo('elbow')),
  camera(152, 6),
];

export const movements: Movements = {
  'pull-up': pullUp,
  'chin-up': [pullUp, closeVerticalPull, underhand],
  'neutral-grip-pull-up': [pullUp, closeVerticalPull],
};
