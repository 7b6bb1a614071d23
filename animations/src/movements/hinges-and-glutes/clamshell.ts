import { loopBand } from '../../gear/bands';
import { allFours, sidePlank } from '../../vocabulary/floor-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, legs, pin, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { restingOnSide } from './shared-setups';

/** With the hips bent by 45 degrees, the top knee opens about the line from its hip to the heels. */
const clam: Recipe = [
  left(legs({ hip: [45, 40, 28], spread: [-9, 11, 27], rotate: [7, 25, 48], knee: 90 })),
  right(legs({ hip: 45, spread: -2, knee: 90 })),
  oneLeg,
  form(moves('leftKnee', 0.2), staysStill('leftAnkle', 0.07)),
  camera(176, 30),
];

const kneelingSidePlank: Recipe = [
  sidePlank,
  right(adjustArms({ raise: 68 })),
  pin('hips'),
  restOn('rightKnee', 'rightForearm'),
];

const fireHydrant: Recipe = [
  allFours,
  left(adjustLegs({ spread: [3, 74] })),
  oneLeg,
  form(moves('leftKnee', 0.35), staysStill('hips'), keeps('knee', 80, 100)),
  camera(162, 20),
];

export const movements: Movements = {
  clamshell: [restingOnSide, clam],
  'band-clamshell': [restingOnSide, clam, loopBand('knees')],
  'side-plank-clamshell': [
    kneelingSidePlank,
    clam,
    right(adjustLegs({ spread: 12, rotate: -6 })),
    camera(150, 42),
  ],
  'fire-hydrant': fireHydrant,
  'band-fire-hydrant': [fireHydrant, loopBand('knees')],
};
