import { ceilingBar, PULL_UP_BAR_M } from '../../gear/hanging-bars';
import { form, getsAbove, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { hanging, onDipBars } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, bothSides } from '../../vocabulary/timing';
import { hipsTurning } from './hips-turning';
import { abStraps, captainsChair } from './leg-raise-stations';
import { straightLegs } from './lying-parts';

const kneeRaise: Recipe = [
  legs({ plumb: true, hip: [3, 128], knee: [6, 116], spread: -1, ankle: 25 }),
  form(getsAbove('knees', 'hips', 0.1), straightensTo('hip', 12), staysStill('hands')),
];

const straightLegRaise: Recipe = [
  straightLegs(-87, 8),
  form(getsAbove('ankles', 'hips'), keeps('knee', 0, 10), staysStill('hands')),
];

/** The pelvis tucks under late in the lift, which is the abs' share of the work. */
const pelvicTuck: Recipe = [
  lean({ pitch: [0, -8, -26] }),
  spine({ bend: [0, 7, 24] }),
  camera(56, 12),
];

const fromBar: Recipe = [hanging, adjustArms({ forward: [0.03, 0.14] }), pelvicTuck];
const onParallelBars: Recipe = [
  onDipBars(1.1),
  lean({ pitch: [0, -2, -12] }),
  spine({ bend: [0, 10, 26] }),
  adjustArms({ forward: [0.02, 0.06] }),
  camera(42, 14),
];

const inCaptainsChair: Recipe = [
  pin('chest', { up: 1.7 }),
  arms({ plumb: true, raise: 12, plane: 90, elbow: 90 }),
  pelvicTuck,
  captainsChair,
  camera(38, 14),
];

const inAbStraps: Recipe = [
  pin('chest', { up: 1.75 }),
  arms({ plumb: true, raise: 92, plane: 8, elbow: 100 }),
  pelvicTuck,
  abStraps,
  camera(40, 8),
];

/** The trunk swings back under the bar as the hips curl up to `pitchDegrees`. */
function foldToBar(pitchDegrees: number): Recipe {
  return [
    hanging,
    adjustArms({ forward: [0.03, 0.24] }),
    lean({ pitch: [0, pitchDegrees * 0.3, pitchDegrees] }),
    spine({ bend: [0, 18, 46] }),
    camera(62, 10),
  ];
}

/** Fixed in the room, because a turning trunk would carry them along the bar. */
const handsOnBar = hands({ from: 'room', out: 0.3, up: PULL_UP_BAR_M, thumb: 'in', flare: 60 });

const obliqueKneeRaise: Recipe = [
  fromBar,
  kneeRaise,
  lean({ yaw: [0, 36], roll: [0, -12] }),
  spine({ twist: [0, -36], side: [0, 12] }),
  handsOnBar,
  pin('chest', { left: 0, up: 1.63, forward: [-0.03, -0.08] }),
  bothSides,
  camera(15, 8),
];

const hangingWiper: Recipe = [
  foldToBar(-82),
  atEnd,
  spine({ bend: 0 }),
  neck({ bend: 26 }),
  hipsTurning(-52, 52),
  handsOnBar,
  pin('chest', { left: 0, up: 1.74, forward: -0.27 }),
  ceilingBar,
  legs({ hip: 98, spread: -2, knee: 3, ankle: 25 }),
  form(moves('ankles', 1.1), getsAbove('toes', 'hands'), staysStill('hands')),
  camera(128, 18),
];

export const movements: Movements = {
  'hanging-knee-raise': [fromBar, kneeRaise],
  'captains-chair-knee-raise': [inCaptainsChair, kneeRaise],
  'hanging-oblique-knee-raise': obliqueKneeRaise,
  'parallel-bar-knee-tuck': [onParallelBars, kneeRaise],
  'ab-strap-knee-raise': [inAbStraps, kneeRaise],
  'hanging-leg-raise': [fromBar, straightLegRaise],
  'captains-chair-leg-raise': [inCaptainsChair, straightLegRaise],
  'parallel-bar-leg-raise': [onParallelBars, straightLegRaise],
  'toes-to-bar': [
    foldToBar(-84),
    straightLegs(-87, 92),
    adjustLegs({ ankle: [25, 0] }),
    form(getsAbove('toes', 'hands', -0.05), keeps('knee', 0, 10)),
  ],
  'knees-to-elbows': [
    foldToBar(-104),
    gripWidth(0.48),
    legs({ hip: [3, 80, 118], knee: [6, 120], spread: [-1, 4], ankle: 25 }),
    form(getsAbove('knees', 'elbows', -0.08), staysStill('hands')),
  ],
  'hanging-windshield-wiper': hangingWiper,
};
