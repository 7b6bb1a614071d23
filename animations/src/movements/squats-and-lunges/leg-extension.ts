import { fixedHandles } from '../../gear/handholds';
import { leverPad } from '../../gear/machines';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { camera, legs, pin } from '../../vocabulary/joints';
import { onBench } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';
import { atStart } from '../../vocabulary/timing';

const legExtension: Recipe = [
  onBench(76),
  pin('hips', { up: 0.66 }),
  legs({ plumb: true, hip: 90, knee: [98, 5] }),
  handsBesideSeat,
  fixedHandles,
  leverPad('shin', 'front'),
  form(bendsTo('knee', 85), straightensTo('knee', 10), staysStill('knees')),
  camera(52, 14),
];

export const movements: Movements = {
  'machine-leg-extension': legExtension,
  'single-leg-extension': [legExtension, oneLeg, right(atStart)],
};
