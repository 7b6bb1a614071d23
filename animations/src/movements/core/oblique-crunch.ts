import type { Value } from '../../body/pose';
import { cable } from '../../gear/cables';
import { ballUnder } from '../../gear/supports';
import { sideLying } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import { handsBehindHead } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  arms,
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
import { left, right } from '../../vocabulary/sides';
import { bothSides, strides, wave } from '../../vocabulary/timing';
import { crunch } from './crunch';
import { faceUp, handsBesideHead } from './lying-parts';
import { kneelingCrunch } from './resisted-crunch';

/** The right shoulder turns towards the left knee. */
const twistingCurl: Recipe = [crunch, spine({ bend: [0, 58], twist: [0, 36] }), bothSides];

const bicycleCrunch: Recipe = [
  crunch,
  lean({ pitch: -99 }),
  spine({ bend: 56, twist: wave(0, 36) }),
  neck({ bend: 12 }),
  legs({ plumb: true, hip: wave(156, 48), knee: wave(58, 52), ankle: 25 }),
  strides(1.8),
  form(bendsTo('spine', 45), bendsTo('hip', 100), straightensTo('knee', 12)),
];

const heelTouch: Recipe = [
  faceUp,
  feet({ out: 0.17, forward: 0.4 }),
  spine({ bend: 28, side: [-32, 32] }),
  neck({ bend: 14 }),
  left(
    hands({
      from: 'room',
      out: [0.24, 0.27],
      up: [0.16, 0.08],
      forward: [0.08, 0.33],
      hand: 'relaxed',
      palm: 'in',
      flare: 70,
    }),
  ),
  right(
    hands({
      from: 'room',
      out: [0.27, 0.24],
      up: [0.08, 0.16],
      forward: [0.33, 0.08],
      hand: 'relaxed',
      palm: 'in',
      flare: 70,
    }),
  ),
  form(moves('leftHand', 0.2), staysStill('hips')),
  camera(105, 48),
];

const topHandBehindHead = left(handsBesideHead);

/** Straight ahead, sloping down by `plane` degrees so that the hand stays on the floor. */
const lowerArmOnFloor = (plane: Value): Recipe =>
  right(arms({ raise: 88, plane, elbow: 6, turn: 80, hand: 'relaxed' }));

const obliqueCrunch: Recipe = [
  sideLying,
  adjustLegs({ hip: 42, knee: 85 }),
  topHandBehindHead,
  lowerArmOnFloor([0, 28]),
  spine({ side: [15, 46] }),
  neck({ side: [-8, 8] }),
  form(bendsTo('spine', 35), staysStill('hips')),
  camera(80, 26),
];

const obliqueVUp: Recipe = [
  sideLying,
  lean({ spin: 108 }),
  restOn(['seat', -0.012]),
  topHandBehindHead,
  lowerArmOnFloor([22, 48]),
  left(legs({ hip: [8, 48], spread: [-1, 20], ankle: 25 })),
  right(legs({ hip: [8, 48], spread: [-6, -26], ankle: 25 })),
  spine({ side: [16, 42], bend: [5, 22] }),
  neck({ side: [-4, 8] }),
  form(moves('ankles', 0.4), moves('head', 0.15), keeps('knee', 0, 10)),
  camera(75, 22),
];

const standingObliqueCrunch: Recipe = [
  handsBehindHead,
  right(feet({ out: 0.1, knee: 8 })),
  pin('hips', { left: [0, -0.08], forward: 0.03 }),
  left(
    legs({
      hip: [3, 60, 128],
      spread: [2, 58],
      rotate: [8, -10, -34],
      knee: [8, 110],
      ankle: [-4, 20],
    }),
  ),
  spine({ side: [0, 42], bend: [0, 10] }),
  form(bendsTo('spine', 35), getsAbove('leftKnee', 'hips')),
  camera(20),
];

const sideOnBall: Recipe = [
  lean({ pitch: 54, spin: 90 }),
  pin('hips'),
  left(legs({ hip: -16, spread: -14, knee: 5 })),
  right(legs({ hip: 18, spread: 2, knee: 8 })),
  restOn('feet'),
  ballUnder('trunk'),
  camera(82, 12),
];

export const movements: Movements = {
  'bicycle-crunch': bicycleCrunch,
  'cross-body-crunch': twistingCurl,
  'oblique-crunch': obliqueCrunch,
  'heel-touch': heelTouch,
  'standing-oblique-crunch': standingObliqueCrunch,
  'stability-ball-side-crunch': [
    sideOnBall,
    handsBesideHead,
    spine({ side: [-26, 22] }),
    form(moves('head', 0.3), staysStill('hips')),
  ],
  'cable-oblique-crunch': [
    kneelingCrunch,
    spine({ twist: [0, 30] }),
    adjustArms({ up: 0.03, forward: 0.04 }),
    bothSides,
    cable('front', 'high', 'rope'),
  ],
  'oblique-v-up': obliqueVUp,
};
