import { crosswiseDumbbell, medicineBall } from '../../gear/hand-weights';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { camera, hands, lean, legs, neck, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const russianTwist: Recipe = [
  sittingOnFloor,
  lean({ pitch: -42 }),
  spine({ bend: 14, twist: [-48, 48] }),
  neck({ bend: 14 }),
  legs({ plumb: true, hip: 128, knee: 62, ankle: 15 }),
  hands({ from: 'chest', out: 0.03, left: [-0.14, 0.14], up: -0.2, forward: 0.38, palm: 'in' }),
  form(bendsTo('spine', 40), staysStill('knees')),
  camera(62, 24),
];

export const movements: Movements = {
  'russian-twist': russianTwist,
  'dumbbell-russian-twist': [russianTwist, crosswiseDumbbell],
  'medicine-ball-russian-twist': [russianTwist, medicineBall],
};
