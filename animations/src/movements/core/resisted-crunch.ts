import { cable } from '../../gear/cables';
import { kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { adjustLegs, camera, hands, lean, spine } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'cable-crunch': [
    kneeling,
    adjustLegs({ hip: 20, knee: 113 }),
    lean({ pitch: [25, 48] }),
    spine({ bend: [0, 62] }),
    hands({
      from: 'head',
      out: 0.14,
      up: -0.02,
      forward: 0.1,
      elbowToward: { out: 0.2, up: -1, forward: 0.6 },
    }),
    cable('front', 'high', 'rope'),
    form(bendsTo('spine', 45), staysStill('hips')),
    camera(62, 4),
  ],
};
