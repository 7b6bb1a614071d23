import { chestPad } from '../../gear/benches';
import { fixedHandles } from '../../gear/handholds';
import { leverPad } from '../../gear/machines';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { hands, legs, pin } from '../../vocabulary/joints';
import { chestOnBench, stationOf } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'lying-leg-curl': [
    chestOnBench(0),
    pin('hips', { up: 0.75 }),
    stationOf('leg curl bench', chestPad(-0.36, 0.5)),
    legs({ hip: 3, knee: [5, 112] }),
    hands({ out: 0.25, up: -0.3, forward: 0.3, thumb: 'up' }),
    fixedHandles,
    leverPad('shin', 'back'),
    form(bendsTo('knee', 100), staysStill('knees')),
  ],
};
