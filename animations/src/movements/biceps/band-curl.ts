import { band, bandUnderFeet } from '../../gear/bands';
import { curl } from '../../vocabulary/arm-actions';
import { camera, lean } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { curlWithArmsAt } from './curl-parts';

export const movements: Movements = {
  'band-curl': [curl, bandUnderFeet],
  'high-band-curl': [
    staggered,
    lean({ pitch: 0 }),
    curlWithArmsAt(88),
    band('front', 1.45),
    camera(72, 20),
  ],
};
