import type { Value } from '../../body/pose';
import { station } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { mat, wall } from '../../gear/supports';
import { point } from '../../space';
import { allow, bendsTo, form, keeps, moves, staysStill } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { camera, feet, hands, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { cycle, hold, wave } from '../../vocabulary/timing';
import { holdingPoleBeside, onRightFoot, onRightKnee, palmsBehind } from './stretch-positions';

const STEP_HEIGHT_M = 0.2;

function palmsOnWall(up: number, forward: number): Recipe {
  return [
    hands({
      from: 'room',
      out: 0.24,
      up,
      forward,
      palm: 'forward',
      fingers: 'up',
      hand: 'flat',
      flare: 20,
    }),
    wall('front', 'hands'),
  ];
}

/** The left heel stays down `behind` metres back while the hips move towards the wall. */
function calfStretch(behind: number, knee: Value): Recipe {
  return [
    left(feet({ forward: -behind, toeOut: 0, knee })),
    right(feet({ forward: 0.16 })),
    oneLeg,
    hold,
    camera(112),
  ];
}

const step = station('step', () => [
  box(point(0, STEP_HEIGHT_M / 2, 0.34), [0.6, STEP_HEIGHT_M, 0.42], 'wood'),
]);

export const movements: Movements = {
  'wall-calf-stretch': [
    calfStretch(0.48, 3),
    pin('hips', { forward: [-0.15, 0] }),
    lean({ pitch: [16, 25] }),
    palmsOnWall(1.4, 0.6),
    form(keeps('knee', 0, 10), staysStill('leftAnkle', 0.01)),
  ],
  'bent-knee-calf-stretch': [
    calfStretch(0.24, [14, 52]),
    pin('hips', { forward: [-0.1, -0.08] }),
    lean({ pitch: 10 }),
    palmsOnWall(1.42, 0.52),
    form(bendsTo('knee', 45), staysStill('leftAnkle', 0.01)),
  ],
  'step-calf-stretch': [
    left(feet({ up: STEP_HEIGHT_M, heel: [-1, -26], knee: 3 }), handsOnHips),
    right(feet({ up: STEP_HEIGHT_M, forward: 0.18 })),
    pin('hips', { forward: 0.09 }),
    holdingPoleBeside,
    step,
    oneLeg,
    hold,
    form(keeps('knee', 0, 10), moves('leftAnkle', 0.05)),
    camera(96, 4),
  ],
  'knee-to-wall-ankle-mobilization': [
    onRightKnee([12, -16]),
    left(feet({ forward: 0.3, toeOut: 0 })),
    lean({ pitch: [14, 6] }),
    palmsOnWall(1.05, 0.61),
    form(staysStill('leftAnkle', 0.01), moves('leftKnee', 0.15)),
    camera(104),
  ],
  'ankle-circles': [
    onRightFoot,
    left(legs({ hip: 36, knee: 10, ankle: wave(16, 32), rotate: wave(4, 26, 0.25) })),
    handsOnHips,
    cycle(1.8),
    form(staysStill('leftKnee'), moves('leftToes', 0.1)),
    camera(62),
  ],
  'kneeling-shin-stretch': [
    legs({ plumb: true, hip: [68, 88], knee: 157, spread: 2, ankle: [68, 80] }),
    pin('ankles'),
    lean({ pitch: [-46, -50] }),
    spine({ bend: 8 }),
    neck({ bend: 25 }),
    palmsBehind(-0.36),
    mat,
    hold,
    // Sitting on the heels folds the knees fully.
    allow('knee', 160),
    form(moves('knees', 0.08), staysStill('ankles', 0.06)),
    camera(62, 4),
  ],
};
