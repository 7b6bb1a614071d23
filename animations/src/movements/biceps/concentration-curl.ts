import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import {
  concentrationCurl,
  curlAcross,
  curlWithArmsAt,
  seatedOverKnees,
} from '../../vocabulary/braced-curls';
import { gripWidth } from '../../vocabulary/holds';
import { camera } from '../../vocabulary/joints';
import { bentOver, stance } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-concentration-curl': [concentrationCurl, dumbbells],
  'standing-concentration-curl': [
    bentOver(62, 36),
    stance(0.52, 16),
    curlAcross,
    dumbbells,
    camera(30, 4),
  ],
  'cable-concentration-curl': [
    concentrationCurl,
    cable('right', 'low', 'handles', point(0, 0, 0.55)),
  ],
  'barbell-concentration-curl': [
    seatedOverKnees,
    curlWithArmsAt(10),
    gripWidth(0.24),
    lightBarbell,
    camera(24, 6),
  ],
};
