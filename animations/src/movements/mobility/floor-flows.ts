import type { Value } from '../../body/pose';
import { mat } from '../../gear/supports';
import { form, getsAbove, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { cycle, phases } from '../../vocabulary/timing';
import { leftArmToCeiling, palmsOnFloor } from './stretch-positions';

const HANDS_AHEAD_M = 0.52;

/** A long lunge with both hands on the floor inside the left foot. */
export function lowLunge(hipHeightM: Value, pitchDegrees: Value): Recipe {
  return [
    left(feet({ out: 0.4, forward: 0.46, toeOut: 14, kneeOut: 6 })),
    right(feet({ forward: -0.94, heel: 66 })),
    pin('hips', { up: hipHeightM }),
    lean({ pitch: pitchDegrees }),
    neck({ bend: -12 }),
    palmsOnFloor(HANDS_AHEAD_M, 0.17),
  ];
}

const lunging = lowLunge(0.42, 70);
const elbowToFloor: Recipe = [
  lunging,
  lean({ pitch: 81 }),
  spine({ twist: -22, bend: 8 }),
  left(arms({ plumb: true, elbow: 95, rotate: -60, hand: 'relaxed' })),
];
const handByChest = left(
  hands({ from: 'chest', out: 0.3, forward: 0.32, hand: 'relaxed', flare: 70 }),
);
const reachingUp: Recipe = [
  lunging,
  lean({ pitch: 58, spin: 14 }),
  spine({ twist: 58 }),
  neck({ twist: 30 }),
  leftArmToCeiling,
];
const frontLegStraight: Recipe = [
  lunging,
  right(adjustLegs({ heel: 36 })),
  pin('hips', { up: 0.66, forward: -0.14 }),
  lean({ pitch: 96 }),
  spine({ bend: 22 }),
];

/** On nearly straight legs with the hips `hipsAhead` of the feet, and each hand so far ahead. */
function walkedOut(
  hipsAhead: number,
  pitchDegrees: number,
  leftHand: number,
  rightHand: number,
): Recipe {
  return [
    feet({ knee: 12, heel: Math.max(0, hipsAhead * 70) }),
    pin('hips', { forward: hipsAhead }),
    lean({ pitch: pitchDegrees }),
    spine({ bend: 42 * (1 - hipsAhead) }),
    left(palmsOnFloor(leftHand)),
    right(palmsOnFloor(rightHand)),
  ];
}

export const movements: Movements = {
  'worlds-greatest-stretch': [
    phases(
      lunging,
      elbowToFloor,
      [lunging, spine({ twist: 15 }), handByChest],
      reachingUp,
      reachingUp,
      lunging,
      frontLegStraight,
      frontLegStraight,
    ),
    mat,
    cycle(4.4),
    form(
      getsAbove('leftHand', 'chest', 0.6),
      getsAbove('leftKnee', 'leftElbow', 0.3),
      straightensTo('knee', 35),
    ),
    camera(56, 20),
  ],
  inchworm: [
    phases(
      [],
      [bentOver(70, 12), spine({ bend: 20 }), adjustArms({ hand: 'flat', turn: 80 })],
      walkedOut(-0.06, 116, 0.48, 0.48),
      walkedOut(0.18, 122, 0.8, 0.48),
      walkedOut(0.46, 124, 0.8, 1.08),
      walkedOut(0.68, 114, 1.32, 1.08),
      walkedOut(0.86, 97, 1.32, 1.52),
      walkedOut(0.97, 73, 1.52, 1.52),
    ),
    form(keeps('knee', 0, 35), moves('hands', 1), straightensTo('hip')),
    camera(100),
  ],
  'squat-to-stand': [
    feet({ out: 0.24, toeOut: 20, knee: [18, 80, 140], kneeOut: [0, 18, 26] }),
    lean({ pitch: [94, 74, 40] }),
    spine({ bend: [42, 28, 8] }),
    neck({ bend: [10, -10, -30] }),
    hands({ from: 'room', out: 0.26, up: 0.07, forward: 0.2, palm: 'back', hand: 0.7, flare: 0 }),
    form(staysStill('hands', 0.02), straightensTo('knee'), getsAbove('knees', 'hips')),
    camera(48),
  ],
};
