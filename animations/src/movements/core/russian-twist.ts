import { medicineBall } from '../../gear/hand-weights';
import { ballUnder } from '../../gear/supports';
import { crosswiseDumbbell, gobletKettlebell, plate } from '../../gear/two-hand-weights';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import {
  adjustArms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const russianTwist: Recipe = [
  sittingOnFloor,
  lean({ pitch: -42 }),
  spine({ bend: 14, twist: [52, -52] }),
  neck({ bend: 14 }),
  legs({ plumb: true, hip: 130, knee: 52, ankle: 15 }),
  hands({
    from: 'chest',
    out: 0.03,
    left: [0.14, -0.14],
    up: [-0.28, -0.16, -0.28],
    forward: [0.34, 0.38, 0.34],
    palm: 'in',
  }),
  form(bendsTo('spine', 40), staysStill('knees')),
  camera(44, 30),
];

const ballTwist: Recipe = [
  pin('hips', { up: 0.63 }),
  lean({ pitch: [-73, -88, -73], spin: [-14, 14] }),
  spine({ twist: [-52, 52] }),
  feet({ out: 0.24, forward: 0.46 }),
  hands({ from: 'chest', out: 0.02, reachForward: 1, palm: 'in', hand: 'flat' }),
  ballUnder('ribs'),
  form(bendsTo('spine', 45), staysStill('hips'), moves('hands', 0.9)),
  camera(40, 30),
];

export const movements: Movements = {
  'russian-twist': russianTwist,
  'dumbbell-russian-twist': [russianTwist, crosswiseDumbbell],
  'medicine-ball-russian-twist': [russianTwist, medicineBall],
  'kettlebell-russian-twist': [
    russianTwist,
    adjustArms({ up: [-0.22, -0.06, -0.22] }),
    gobletKettlebell,
  ],
  'plate-russian-twist': [russianTwist, plate],
  'stability-ball-russian-twist': ballTwist,
};
