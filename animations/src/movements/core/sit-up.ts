import { landmark } from '../../body/landmarks';
import { prop } from '../../gear/gear';
import { offSkin } from '../../gear/segments';
import { beams, crossFoot, disc, onFloor, post } from '../../gear/shapes';
import { roller } from '../../gear/supports';
import { plate } from '../../gear/two-hand-weights';
import { DOWN, LEFT, moved } from '../../space';
import { onDeclineBench } from '../../vocabulary/bench-positions';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { armsCrossed } from '../../vocabulary/holds';
import {
  adjustArms,
  arms,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { stationOf } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides } from '../../vocabulary/timing';
import { backOnMat, faceUp, handsBesideHead, solesTogether, straightArms } from './lying-parts';

/** The spine curls first, and the hips then fold to bring it upright. */
const rollUp: Recipe = [
  faceUp,
  backOnMat,
  lean({ pitch: [-90, -86, -60, -30] }),
  spine({ bend: [0, 30, 36, 34] }),
  neck({ bend: [-6, 14, 12, 2] }),
  form(straightensTo('lean', 25), bendsTo('lean', 80), staysStill('hips')),
  camera(74, 24),
];

const sitUp: Recipe = [
  rollUp,
  feet({ out: 0.13, forward: 0.66 }),
  armsCrossed,
  adjustArms({ up: 0.03, elbowToward: { out: 0.3, up: [-1, -0.35], forward: 0.9 } }),
];

const sprinterSitUp: Recipe = [
  rollUp,
  lean({ pitch: [-90, -76, -40] }),
  left(
    legs({ plumb: true, hip: [88, 152], knee: [2, 112], ankle: 20 }),
    arms({ raise: [4, -2, -42], elbow: [90, 112], out: 0.28 }),
  ),
  right(arms({ raise: [4, 62], elbow: 90, out: [0.28, 0.16] })),
  spine({ twist: [0, 18] }),
  bothSides,
];

const declineSitUp: Recipe = [
  onDeclineBench,
  armsCrossed,
  lean({ pitch: [-106, -96, -60, -22] }),
  spine({ bend: [-8, 28, 36, 34] }),
  neck({ bend: [-10, 14, 12, 2] }),
  form(straightensTo('lean', 20), bendsTo('lean', 100), staysStill('hips')),
  camera(76, 20),
];

/** A pad under the seat and rollers round the ankles, on one frame. */
function sitUpStand(name: string, padRadius: number): Recipe {
  const seatPad = prop('seat pad', ({ start }) => {
    const centre = offSkin(
      start,
      { segment: 'thigh', face: 'back', along: 0.25 },
      'left',
      padRadius,
    ).setX(0);
    return [
      disc(centre, LEFT, padRadius, 0.5, 'pad'),
      post(moved(centre, DOWN, padRadius), 0.3),
      beams(onFloor(centre), onFloor(landmark(start, 'ankles'))),
      crossFoot(landmark(start, 'ankles'), 0.3),
    ];
  });
  return stationOf(name, seatPad, roller('shin', 'front', 0.86));
}

const ghdSitUp: Recipe = [
  pin('hips', { up: 1.1 }),
  legs({ plumb: true, hip: [90, 96], knee: [4, 17], ankle: 5 }),
  lean({ pitch: [12, -55, -108] }),
  spine({ bend: [38, 12, -18] }),
  neck({ bend: [-10, 10, -8] }),
  straightArms(-20, 70, 218),
  sitUpStand('machine glute-ham developer', 0.15),
  roller('shin', 'back', 0.86),
  form(bendsTo('lean', 105), bendsTo('hip', 95), staysStill('ankles')),
  camera(72, 18),
];

const romanChairSitUp: Recipe = [
  pin('hips', { up: 0.7 }),
  legs({ plumb: true, hip: 86, knee: 50 }),
  lean({ pitch: [-14, -90] }),
  spine({ bend: [24, 20, 4] }),
  neck({ bend: [0, 12] }),
  armsCrossed,
  sitUpStand('machine roman chair', 0.1),
  form(bendsTo('lean', 80), straightensTo('lean', 15), staysStill('ankles')),
  camera(66, 20),
];

export const movements: Movements = {
  'sit-up': sitUp,
  'decline-sit-up': declineSitUp,
  'butterfly-sit-up': [
    rollUp,
    lean({ pitch: [-90, -80, -45, -2] }),
    solesTogether,
    straightArms(174, 110, 20, -32),
    adjustArms({ out: [0.22, 0.1] }),
    camera(58, 26),
  ],
  'straight-leg-sit-up': [
    rollUp,
    lean({ pitch: [-90, -82, -48, -8] }),
    straightArms(90, 50, 15, 0),
  ],
  'plate-overhead-sit-up': [sitUp, spine({ bend: [0, 28, 28, 18] }), straightArms(90, 80), plate],
  'twisting-sit-up': [sitUp, handsBesideHead, spine({ twist: [0, 4, 22, 44] }), bothSides],
  'sprinter-sit-up': sprinterSitUp,
  'ghd-sit-up': ghdSitUp,
  'roman-chair-sit-up': romanChairSitUp,
};
