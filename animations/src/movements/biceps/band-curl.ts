import { band, bandUnderFeet } from '../../gear/bands';
import { curl } from '../../vocabulary/arm-actions';
import { curlWithArmsAt } from '../../vocabulary/braced-curls';
import { camera, lean } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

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
