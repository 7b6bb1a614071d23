import { bendsTo, form, getsAbove, keeps, moves, straightensTo } from './form';
import { adjustLegs, arms, feet, lean, legs, neck, pin, spine, travel } from './joints';
import { MID_FOOT_M } from './recipe';
import type { Recipe } from './recipe';
import { left, right } from './sides';
import { strides, wave } from './timing';

/** Balances a bar that rests on the body over mid-foot, in place of the body's own weight. */
export const barOverMidFoot = pin('hands', { forward: [0.02, MID_FOOT_M] });

/** Down to parallel. `pitchDegrees` is the trunk's lean at the bottom: about 25 with a load in front. */
export function squat(pitchDegrees = 38, kneeDegrees = 122): Recipe {
  return [
    feet({ out: 0.2, toeOut: 22, knee: [7, kneeDegrees] }),
    lean({ pitch: [4, pitchDegrees * 0.75, pitchDegrees] }),
    spine({ bend: [0, -4] }),
    neck({ bend: [-2, -pitchDegrees / 2] }),
    form(getsAbove('knees', 'hips', -0.08), straightensTo('knee')),
  ];
}

/** From upright to a flat back `pitchDegrees` over, on soft knees. */
export function hinge(pitchDegrees = 80, kneeDegrees = 28): Recipe {
  return [
    adjustLegs({ knee: [6, kneeDegrees * 0.85, kneeDegrees] }),
    lean({ pitch: [0, pitchDegrees] }),
    spine({ bend: [0, -9] }),
    neck({ bend: [0, -14] }),
    form(bendsTo('hip', 60), straightensTo('hip'), keeps('spine', 0, 20)),
  ];
}

/** With the left foot ahead, down until the right knee nearly touches. */
export const splitSquat: Recipe = [
  left(feet({ out: 0.12, forward: 0.38 })),
  right(feet({ out: 0.12, forward: -0.68, heel: [48, 70] })),
  pin('hips', { up: [0.83, 0.51], forward: [0, -0.02] }),
  lean({ pitch: [5, 9] }),
  form(bendsTo('knee', 85), moves('hips', 0.2)),
];

export const calfRaise: Recipe = [
  adjustLegs({ heel: [0, 36] }),
  pin('weight', { forward: [0.05, 0.12] }),
  form(moves('leftAnkle', 0.06)),
];

/** On the spot, with swinging arms. Follow it with a hold for a carry. */
export const walk: Recipe = [
  legs({
    plumb: true,
    hip: [25, 20, 6, -8, -16, -4, 20, 29],
    knee: [5, 17, 11, 6, 14, 52, 56, 20],
    ankle: [2, 3, -5, -10, -4, 14, 2, -2],
    toes: [0, 0, 0, 4, 26, 20, 0, 0],
  }),
  arms({ raise: wave(0, 20, 0.5), out: 0.3, elbow: wave(24, 10, 0.5), hand: 'relaxed' }),
  lean({ pitch: 3 }),
  pin('hips'),
  strides(1.2),
  form(moves('leftAnkle', 0.4)),
];

/** On the spot, leaving the floor between steps. */
export const run: Recipe = [
  legs({
    plumb: true,
    hip: [30, 18, -8, -22, -10, 20, 48, 46],
    knee: [20, 42, 26, 26, 78, 108, 84, 38],
    ankle: [6, -20, -10, 26, 24, 12, 0, 0],
    toes: [0, 4, 24, 20, 0, 0, 0, 0],
  }),
  arms({ raise: wave(-8, 36, 0.4), out: 0.25, elbow: wave(92, 12, 0.4) }),
  lean({ pitch: 9 }),
  spine({ twist: wave(0, 8, 0.9) }),
  neck({ bend: -5, twist: wave(0, 8, 0.4) }),
  pin('hips'),
  travel({ up: [0, 0, 0, 0.06, 0, 0, 0, 0.06] }),
  strides(0.8),
  form(moves('leftAnkle', 0.6), bendsTo('knee', 90)),
];
