import { form, getsAbove, straightensTo } from '../../vocabulary/form';
import { underhand } from '../../vocabulary/holds';
import { camera, lean, legs, spine } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import { closeVerticalPull, verticalPull } from '../../vocabulary/pulls';
import type { Recipe } from '../../vocabulary/recipe';

const CHIN_OVER_BAR = form(getsAbove('head', 'leftHand', 0.1), straightensTo('elbow'));

export const pullUp: Recipe = [
  hanging,
  verticalPull,
  lean({ pitch: [0, -10] }),
  spine({ bend: [0, -10] }),
  legs({ hip: [2, -6], knee: 72, ankle: 30, spread: -2 }),
  CHIN_OVER_BAR,
  camera(152, 6),
];

export const legsHanging = legs({ hip: 10, knee: 4, ankle: 30, spread: -2 });

export const neutralPullUp: Recipe = [pullUp, closeVerticalPull, camera(128, 10)];
export const chinUp: Recipe = [neutralPullUp, underhand];
