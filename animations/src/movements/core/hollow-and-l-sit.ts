import { parallettes } from '../../gear/handholds';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, arms, camera, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import { hanging, onDipBars } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, cycle, hold, outAndBack, wave } from '../../vocabulary/timing';
import { backOnMat, faceUp, straightArms, straightLegs } from './lying-parts';

const hollow: Recipe = [
  faceUp,
  backOnMat,
  lean({ pitch: [-90, -100] }),
  spine({ bend: [2, 36] }),
  neck({ bend: [-6, 14] }),
  straightLegs(2, 18),
  straightArms(174, 148),
  hold,
  form(bendsTo('spine', 20), getsAbove('ankles', 'hips', 0.15), staysStill('hips', 0.1)),
];

const hollowRock: Recipe = [
  hollow,
  atEnd,
  legs({ hip: 26, spread: -2, ankle: 30 }),
  arms({ raise: 170, elbow: 5, hand: 'flat' }),
  lean({ pitch: [-116, -84] }),
  pin('hips', { forward: [-0.03, 0.03] }),

  outAndBack,
  form(keeps('spine', 30, 40), keeps('hip', 20, 30), moves('ankles', 0.4)),
];

const vSit: Recipe = [
  sittingOnFloor,
  lean({ pitch: [-32, -40] }),
  spine({ bend: 8 }),
  neck({ bend: 16 }),
  legs({ plumb: true, hip: 134, knee: [88, 3], spread: -2, ankle: 35 }),
  straightArms(0),
  gripWidth(0.52),
  hold,
  form(straightensTo('knee', 10), keeps('spine', 0, 15), getsAbove('ankles', 'hips', 0.5)),
  camera(78, 16),
];

const lSitRules = form(
  bendsTo('hip', 70),
  keeps('elbow', 0, 15),
  getsAbove('knees', 'hips', -0.02),
);

const lSitSupport: Recipe = [
  onDipBars(0.26),
  parallettes,
  adjustArms({ forward: 0.06 }),
  lean({ pitch: -6 }),
  spine({ bend: 24 }),
  neck({ bend: -12 }),
  hold,
  lSitRules,
  camera(48, 18),
];

export const movements: Movements = {
  'hollow-body-hold': hollow,
  'tuck-hollow-hold': [
    hollow,
    legs({ plumb: true, hip: [144, 186], knee: 104, ankle: 30 }),
    straightArms(-4, 4),
    gripWidth(0.58),
    camera(96, 40),
  ],
  'hollow-rock': hollowRock,
  'v-sit-hold': vSit,
  'pilates-hundred': [
    hollow,
    atEnd,
    spine({ bend: 48 }),
    straightLegs(40),
    straightArms(...wave(-5, 8)),
    gripWidth(0.58),
    cycle(0.7),
    camera(84, 36),
  ],
  'l-sit': [
    lSitSupport,
    legs({ plumb: true, hip: [100, 92], knee: [42, 0], spread: -2, ankle: 35 }),
  ],
  'hanging-l-sit': [
    hanging,
    adjustArms({ forward: 0.14 }),
    lean({ pitch: -10 }),
    spine({ bend: 10 }),
    straightLegs(-30, 2),
    hold,
    lSitRules,
    camera(50, 16),
  ],
  'tuck-l-sit': [
    lSitSupport,
    legs({ plumb: true, hip: [108, 138], knee: [62, 128], spread: -1, ankle: 35 }),
    camera(66, 12),
  ],
};
