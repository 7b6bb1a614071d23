import { band } from '../../gear/bands';
import { kneeling } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, adjustLegs, arms, camera, lean, spine } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { highPulleyAhead } from './cable-row';

const STRAIGHT_ARM_SWEEP = form(keeps('elbow', 0, 25), moves('leftHand', 0.8));

/** From `topRaise` degrees above hanging down to the thighs. */
const sweepDown = (topRaise: number, bottomRaise: number): Recipe => [
  arms({ plumb: true, raise: [topRaise, bottomRaise], out: 0.25, elbow: 14, turn: 80 }),
  STRAIGHT_ARM_SWEEP,
];

const standingSweep: Recipe = [bentOver(25, 20), sweepDown(112, -8)];

export const movements: Movements = {
  'straight-arm-lat-pulldown': [standingSweep, highPulleyAhead('bar')],
  'rope-straight-arm-pulldown': [
    bentOver(42, 26),
    sweepDown(118, -16),
    adjustArms({ out: [0.07, 0.1, 0.24] }),
    highPulleyAhead('rope'),
  ],
  'cable-lat-prayer': [
    kneeling,
    adjustLegs({ hip: [28, 16], knee: [121, 109] }),
    lean({ pitch: [55, 16] }),
    spine({ bend: [0, -8] }),
    sweepDown(122, 4),
    highPulleyAhead('bar', 1.85),
  ],
  'band-straight-arm-pulldown': [
    standingSweep,
    adjustArms({ raise: [112, -4] }),
    band('front', 2.1),
    camera(120),
  ],
  'single-arm-cable-pullover': [
    standingSweep,
    adjustArms({ raise: [112, -22], out: [0.2, 0.3], turn: 30 }),
    highPulleyAhead('handles'),
    otherHandOnHip,
  ],
};
