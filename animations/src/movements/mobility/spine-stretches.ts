import { mat } from '../../gear/supports';
import { kneeling, prone, sittingOnFloor, supine } from '../../vocabulary/floor-positions';
import {
  allow,
  bendsTo,
  form,
  getsAbove,
  keeps,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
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
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { handsOn, legsPointing } from './aimed-limbs';
import { lyingTwist } from './spine-rotations';
import { forearmsLevel, leftArmOverhead, palmsBehind, palmsOnFloor } from './stretch-positions';

const backbendForm = form(bendsTo('spine', 38), getsAbove('chest', 'hips', 0.18));
const elbowsBack = adjustArms({ elbowToward: { out: 0.25, up: -0.6, forward: -1 } });

const childsPose: Recipe = [
  kneeling,
  legsPointing({ out: 0.3, up: -0.42, forward: 0.86 }, { out: -0.36, up: 0.02, forward: -1 }, 66),
  lean({ pitch: [45, 67] }),
  spine({ bend: [22, 36] }),
  neck({ bend: [0, -8] }),
  palmsOnFloor([0.46, 0.78]),
  adjustArms({ flare: 75 }),
  // Sitting on the heels folds the knees fully.
  allow('knee', 160),
  form(keeps('knee', 150, 160), getsAbove('hips', 'head', 0.08)),
];

const backBridge: Recipe = [
  feet({ out: 0.17, forward: 0.44 }),
  pin('hips', { up: [0.13, 0.58, 0.86], forward: [0.06, 0.04, 0.03] }),
  lean({ pitch: [-90, -98, -78] }),
  spine({ bend: [0, -38, -72] }),
  neck({ bend: [-6, -15, -22] }),
  palmsOnFloor(-0.48, 0.27),
  adjustArms({ elbowToward: { out: 0.25, up: 0.2, forward: 1 } }),
  mat,
  form(bendsTo('spine', 65), straightensTo('elbow', 35)),
];

const seatedTwist: Recipe = [
  sittingOnFloor,
  lean({ pitch: -12, spin: 12 }),
  spine({ twist: [22, 48], bend: 12 }),
  neck({ twist: [5, 40] }),
  left(
    feet({ out: -0.26, forward: 0.44, toeOut: -10, kneeOut: 8 }),
    palmsBehind(-0.3),
    adjustArms({ out: 0.22 }),
  ),
  right(
    adjustLegs({ spread: 0, hip: 90 }),
    handsOn('leftKnee', { left: 0.2, up: 0.26, forward: 0.14, protract: 18, elbowToward: 'down' }),
  ),
  form(bendsTo('spine', 45), staysStill('leftKnee'), keeps('lean', 0, 15)),
];

export const movements: Movements = {
  'childs-pose': [childsPose, hold, camera(96, 24)],
  'cobra-stretch': [
    prone,
    lean({ pitch: [84, 70] }),
    spine({ bend: [-10, -50] }),
    palmsOnFloor(0.48, 0.27),
    elbowsBack,
    hold,
    backbendForm,
    camera(46, 6),
  ],
  'sphinx-pose': [
    prone,
    spine({ bend: [-22, -42] }),
    neck({ bend: [10, -18] }),
    forearmsLevel([4, 10]),
    adjustArms({ protract: [-12, 10] }),
    restOn(['seat', -0.012], 'forearms'),
    hold,
    backbendForm,
    camera(40, 2),
  ],
  'upward-facing-dog': [
    prone,
    pin('hips', { up: [0.145, 0.23], forward: [0, 0.02] }),
    lean({ pitch: [84, 58] }),
    spine({ bend: [-10, -52] }),
    adjustLegs({ hip: [-85, -79], knee: 3, ankle: 62 }),
    palmsOnFloor(0.38, 0.28),
    elbowsBack,
    hold,
    form(bendsTo('spine', 45), straightensTo('elbow', 30)),
    camera(48, 6),
  ],
  'supine-spinal-twist': [
    lyingTwist([-4, -66]),
    left(legs({ hip: 82, knee: 92, spread: [0, -32], ankle: 20 })),
    right(adjustLegs({ hip: [92, 94, 95, 95], rotate: [0, 55] })),
    hold,
    camera(38, 42),
  ],
  'seated-spinal-twist': [seatedTwist, hold, camera(72, 18)],
  'knees-to-chest-stretch': [
    supine,
    lean({ pitch: [-92, -106] }),
    spine({ bend: [2, 22] }),
    neck({ bend: [-10, -20] }),
    restOn(['trunk', -0.01]),
    legs({ hip: [110, 124], knee: [120, 136], spread: 4, ankle: 25 }),
    hands({
      from: 'knee',
      out: 0.02,
      up: 0.06,
      forward: 0.09,
      palm: 'in',
      wrist: 35,
      hand: 0.5,
      flare: 70,
      protract: 10,
    }),
    hold,
    form(bendsTo('hip', 120), staysStill('head')),
    camera(62, 10),
  ],
  'standing-side-stretch': [
    pin('hips', { left: [0, 0.05], forward: 0.02 }),
    lean({ roll: [0, -4] }),
    spine({ side: [0, -38] }),
    right(handsOnHips),
    leftArmOverhead,
    loadIn('left'),
    hold,
    form(bendsTo('spine', 30), bendsTo('shoulder', 165)),
    camera(24),
  ],
  'back-bridge': [backBridge, hold, camera(84, 2)],
};
