import { boxUnder, mat } from '../../gear/supports';
import { point } from '../../space';
import { sideLying, sittingOnFloor, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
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
import { left, oneLeg, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { handsOn, onSkin } from './aimed-limbs';
import {
  holdingPoleBeside,
  holdingThigh,
  kneesDroppedOut,
  onRightFoot,
  onRightKnee,
  palmsOnFloor,
} from './stretch-positions';

/** A straight left leg, folded at the hip at least so far. */
const hamstringHold = (hip: number): Recipe => [
  hold,
  form(keeps('knee', 0, 15), bendsTo('hip', hip)),
];

function heelToGlutes(spread: number): Recipe {
  return [
    left(legs({ hip: [4, -16], knee: [138, 148], spread, ankle: 45 })),
    left(
      handsOn(onSkin('left', 'shin', 'front', 1.05), {
        hand: 0.7,
        elbowToward: 'back',
        protract: -10,
      }),
    ),
    oneLeg,
    hold,
    form(keeps('knee', 135, 150), keeps('hip', 0, 20)),
  ];
}

const seatedReach: Recipe = [
  sittingOnFloor,
  pin('hips', { up: 0.095 }),
  adjustLegs({ hip: 90, spread: 0, ankle: -5 }),
  lean({ pitch: [0, 22] }),
  spine({ bend: [10, 34] }),
  hands({
    from: 'room',
    out: 0.14,
    up: [0.24, 0.27],
    forward: [0.62, 0.98],
    palm: 'down',
    hand: 'relaxed',
    protract: [5, 15],
  }),
];

const downwardDog: Recipe = [
  feet({ toeOut: 2, heel: [72, 38, 6] }),
  pin('hips', { up: [0.52, 0.76, 0.87], forward: [0.56, 0.48, 0.43] }),
  lean({ pitch: [82, 120, 144] }),
  spine({ bend: [0, -4] }),
  palmsOnFloor(1.25),
  mat,
  hold,
  form(straightensTo('knee'), bendsTo('shoulder', 155), getsAbove('hips', 'head', 0.4)),
];

export const movements: Movements = {
  'standing-hamstring-stretch': [
    onRightFoot,
    left(legs({ plumb: true, hip: 46, knee: 3, ankle: -8 })),
    lean({ pitch: [10, 44] }),
    spine({ bend: -4 }),
    handsOnHips,
    boxUnder('leftFoot', 'start', point(0, 0, 0.04)),
    hamstringHold(85),
    camera(104, 4),
  ],
  'lying-hamstring-stretch': [
    supine,
    left(legs({ hip: [80, 102], knee: 4, ankle: -5 })),
    holdingThigh('left'),
    oneLeg,
    hamstringHold(95),
    camera(56, 16),
  ],
  'seated-single-leg-hamstring-stretch': [
    seatedReach,
    right(kneesDroppedOut),
    adjustArms({ out: 0.06, left: 0.11 }),
    spine({ side: [0, 8] }),
    oneLeg,
    hamstringHold(110),
    camera(68, 10),
  ],
  'half-split': [
    onRightKnee([6]),
    left(legs({ plumb: true, hip: 63, knee: 2, ankle: -10 })),
    lean({ pitch: [48, 72] }),
    spine({ bend: [10, 18] }),
    hands({ out: 0.28, forward: 0.04, reachUp: -1, palm: 'in', hand: 'relaxed' }),
    hamstringHold(125),
    camera(102, 4),
  ],
  'front-split': [
    left(legs({ plumb: true, hip: [72, 86], ankle: 20 })),
    right(legs({ plumb: true, hip: [-50, -80], knee: [42, 10], ankle: 62 })),
    pin('hips'),
    lean({ pitch: [54, 28] }),
    spine({ bend: [4, -16] }),
    palmsOnFloor(0.4, 0.33),
    mat,
    hold,
    form(keeps('knee', 0, 10), getsAbove('ankles', 'hips', -0.12)),
    camera(82, 12),
  ],
  'standing-quad-stretch': [onRightFoot, holdingPoleBeside, heelToGlutes(0), camera(68)],
  'side-lying-quad-stretch': [sideLying, heelToGlutes(-3), camera(100, 48)],
  'standing-forward-fold': [
    adjustLegs({ knee: 8 }),
    lean({ pitch: [25, 102] }),
    spine({ bend: [6, 42] }),
    neck({ bend: [0, 12] }),
    hands({ out: 0.17, reachUp: -1, forward: [0.08, 0.04], palm: 'back', hand: 'relaxed' }),
    hamstringHold(105),
    camera(112),
  ],
  'seated-forward-fold': [seatedReach, hamstringHold(110), camera(92, 2)],
  'wide-leg-forward-fold': [
    feet({ out: 0.56, toeOut: 2, knee: 5 }),
    lean({ pitch: [25, 100] }),
    spine({ bend: [2, 28] }),
    hands({ out: 0.2, reachUp: -1, forward: 0.08, palm: 'back', wrist: [0, 0, -60], hand: 'flat' }),
    hamstringHold(100),
    camera(132),
  ],
  'downward-facing-dog': [downwardDog, camera(112)],
};
