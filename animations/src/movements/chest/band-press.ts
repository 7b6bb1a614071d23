import { camera } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import { forwardPress } from '../../vocabulary/presses';
import type { Movements } from '../../vocabulary/recipe';
import { bandFromBehind } from './band-from-behind';
import { upwardPress } from './press-parts';

export const movements: Movements = {
  'band-chest-press': [staggered, forwardPress, bandFromBehind(1.25), camera(52)],
  'incline-band-chest-press': [staggered, upwardPress, bandFromBehind(0.25), camera(52)],
};
