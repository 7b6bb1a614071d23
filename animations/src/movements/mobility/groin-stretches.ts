import { mat } from '../../gear/supports';
import { sittingOnFloor, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, moves, staysStill } from '../../vocabulary/form';
import {
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg } from '../../vocabulary/sides';
import { hold, phases } from '../../vocabulary/timing';
import { legsPointing } from './aimed-limbs';
import {
  forearmsLevel,
  kneesDroppedOut,
  palmsOnFloor,
  rockingOnAllFours,
} from './stretch-positions';

const butterfly: Recipe = [
  sittingOnFloor,
  phases(
    legsPointing({ out: 0.75, up: 0.48, forward: 0.45 }, { out: -0.35, up: -0.22, forward: 0.18 }),
    kneesDroppedOut,
  ),
  lean({ pitch: 2 }),
  spine({ bend: 10 }),
  hands({ from: 'ankle', up: 0.07, forward: 0.06, palm: 'down', hand: 'relaxed' }),
  form(keeps('knee', 110, 145), keeps('lean', 0, 20), moves('leftKnee', 0.1)),
];

const frog: Recipe = [
  lean({ pitch: 85 }),
  neck({ bend: -15 }),
  pin('knees'),
  restOn('knees', 'forearms'),
  phases(
    [legsPointing({ out: 0.82, up: -0.55, forward: -0.1 }, 'back', 5), forearmsLevel([0])],
    [legsPointing({ out: 0.82, up: -0.5, forward: 0.24 }, 'back', 5), forearmsLevel([28])],
  ),
  mat,
  form(staysStill('leftKnee'), moves('hips', 0.1)),
];

const deepSquat: Recipe = [
  feet({ out: 0.26, toeOut: 30, knee: [128, 143], kneeOut: [0, 8] }),
  lean({ pitch: [36, 26] }),
  spine({ bend: 8 }),
  neck({ bend: -22 }),
  hands({
    out: 0.005,
    up: -0.16,
    forward: 0.26,
    palm: 'in',
    fingers: { up: 1, forward: 0.7 },
    hand: 'flat',
    elbowToward: { out: 1, up: -0.6, forward: 0.3 },
  }),
  form(getsAbove('knees', 'hips', 0.05), staysStill('ankles', 0.01)),
];

const happyBaby: Recipe = [
  supine,
  phases(
    legsPointing({ out: 0.45, up: 0.65, forward: -0.6 }, { out: 0.1, up: 0.7, forward: 0.55 }, 0),
    legsPointing({ out: 0.52, up: 0.34, forward: -0.78 }, { out: 0.05, up: 1, forward: 0.2 }, 0),
  ),
  hands({
    from: 'ankle',
    out: 0.05,
    up: 0.04,
    forward: -0.05,
    palm: 'in',
    protract: 18,
    hand: 0.7,
  }),
  form(bendsTo('hip', 130), getsAbove('ankles', 'knees', 0.4)),
];

export const movements: Movements = {
  'butterfly-stretch': [butterfly, hold, camera(22, 22)],
  'frog-stretch': [frog, hold, camera(138, 10)],
  'deep-squat-hold': [deepSquat, hold, camera(24, 6)],
  'happy-baby': [happyBaby, hold, camera(48, 24)],
  'pancake-stretch': [
    sittingOnFloor,
    adjustLegs({ spread: 55, hip: 90, ankle: 0 }),
    lean({ pitch: [22, 54] }),
    spine({ bend: [10, 16] }),
    neck({ bend: -12 }),
    palmsOnFloor([0.6, 0.98], 0.18),
    hold,
    form(keeps('knee', 0, 15), bendsTo('lean', 55)),
    camera(32, 20),
  ],
  'middle-split': [
    legs({ plumb: true, spread: [68, 85], ankle: 10 }),
    pin('hips'),
    lean({ pitch: [70, 36] }),
    neck({ bend: -20 }),
    palmsOnFloor(0.48, 0.2),
    hold,
    form(keeps('knee', 0, 10), getsAbove('ankles', 'hips', -0.12)),
    camera(22, 12),
  ],
  'adductor-rock-back': [
    rockingOnAllFours([0, 42]),
    left(legs({ plumb: true, spread: 62, hip: [0, 42], ankle: 15 })),
    oneLeg,
    form(keeps('knee', 0, 25), keeps('spine', 0, 10), moves('hips', 0.25)),
    camera(32, 8),
  ],
};
