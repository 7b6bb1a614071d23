import { lightBarbell } from '../../gear/bars';
import { ezBar } from '../../gear/specialty-bars';
import { wall } from '../../gear/supports';
import { curl } from '../../vocabulary/arm-actions';
import { seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera, feet, lean, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, frozenAt, phases } from '../../vocabulary/timing';
import { curlInFront } from './curl-parts';

const barbellCurl: Recipe = [curl, lightBarbell];

// One repetition from each third of a set of 21s, as shares of a full curl.
const LOWER_HALF = [0, 0.5];
const UPPER_HALF = [0, 0.5, 1, 0.5, 1, 0.5];
const FULL_CURL = [0, 0.5, 1, 0.5];

export const movements: Movements = {
  'barbell-curl': barbellCurl,
  'ez-bar-curl': [curl, ezBar, gripWidth(0.5)],
  'wide-grip-barbell-curl': [
    barbellCurl,
    adjustArms({ raise: [14, 26], plane: [45, -5], rotate: 28, elbow: [14, 118] }),
    gripWidth(0.76),
  ],
  'close-grip-barbell-curl': [curlInFront, lightBarbell, gripWidth(0.24)],
  'close-grip-ez-bar-curl': [curlInFront, ezBar, gripWidth(0.26)],
  'strict-curl': [
    feet({ forward: 0.24, knee: 8 }),
    pin('hips'),
    curl,
    ezBar,
    wall('behind', 'trunk'),
    camera(52),
  ],
  'seated-barbell-curl': [
    seated,
    barbellCurl,
    adjustArms({ raise: [4, 18], elbow: [80, 132] }),
    form(keeps('elbow', 60, 140), bendsTo('elbow', 125)),
  ],
  'barbell-cheat-curl': [
    barbellCurl,
    lean({ pitch: [24, -8, -2, 0, 0, 4] }),
    adjustLegs({ knee: [24, 6, 6, 6, 6, 8] }),
    adjustArms({
      raise: [6, 16, 24, 16, 12, 12],
      elbow: [14, 92, 132, 100, 58, 16],
      plane: 30,
      rotate: 10,
    }),
    cycle(2.6),
    form(bendsTo('elbow', 115), straightensTo('elbow'), keeps('lean', 0, 30)),
    camera(52),
  ],
  'barbell-21s': [
    barbellCurl,
    phases(...[...LOWER_HALF, ...UPPER_HALF, ...FULL_CURL].map(frozenAt)),
    cycle(4.4),
  ],
};
