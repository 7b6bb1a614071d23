import { benchUnder } from '../../gear/benches';
import { mat, wall } from '../../gear/supports';
import { point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { halfKneeling, supine } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, legs, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, limbsSwapped, oneLeg, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { handsOn, legsPointing, onSkin } from './aimed-limbs';
import { lowLunge } from './floor-flows';
import {
  figureFourLeg,
  holdingThigh,
  huggingKnee,
  kneelingBack,
  leftArmOverhead,
  palmsOnFloor,
} from './stretch-positions';

function onLeftKnee(degreesBack: number[], footAhead: number): Recipe {
  return [
    halfKneeling,
    left(kneelingBack(degreesBack)),
    right(feet({ forward: footAhead })),
    handsOnHips,
    oneLeg,
  ];
}

/** The left shin lies level across the front of the body, with the thigh sloping `drop` down to it. */
function shinAcross(drop: number, tuck: number): Recipe {
  return [
    left(legsPointing({ out: 0.25, up: -drop, forward: 1 }, { out: -1, forward: -tuck })),
    oneLeg,
  ];
}

const handsOnCrossedLeg: Recipe = [
  left(handsOn('leftKnee', { up: 0.08, palm: 'down' })),
  right(handsOn('leftAnkle', { up: 0.07, palm: 'down' })),
];

const leaningOverShin: Recipe = [
  hold,
  form(moves('chest', 0.12), staysStill('leftKnee'), keeps('knee', 80, 130)),
];

export const movements: Movements = {
  'kneeling-hip-flexor-stretch': [
    onLeftKnee([-2, -25], 0.58),
    lean({ pitch: [2, -6] }),
    spine({ bend: [0, 5] }),
    hold,
    form(moves('hips', 0.12), keeps('lean', 0, 10)),
    camera(58),
  ],
  'couch-stretch': [
    onLeftKnee([-30], 0.66),
    left(adjustLegs({ knee: 148, ankle: 72 })),
    lean({ pitch: [42, 8] }),
    spine({ bend: [4, -10] }),
    wall('behind', 'leftShin', 0.01),
    hold,
    form(keeps('knee', 140, 150), straightensTo('lean', 12)),
    camera(62),
  ],
  'pigeon-stretch': [
    pin('hips', { up: 0.2 }),
    shinAcross(0.32, 0.5),
    right(legs({ plumb: true, hip: -71, knee: 20, ankle: 60 })),
    lean({ pitch: [40, 56] }),
    spine({ bend: [-6, 10] }),
    palmsOnFloor([0.58, 0.86], 0.27),
    mat,
    leaningOverShin,
    camera(62, 22),
  ],
  'elevated-pigeon-stretch': [
    pin('hips', { up: 0.73 }),
    shinAcross(0.48, 0.1),
    right(feet({ forward: -0.68, heel: 42 })),
    lean({ pitch: [20, 44] }),
    handsOnCrossedLeg,
    benchUnder('leftShin', 'across', point(0, 0, 0.06)),
    leaningOverShin,
    camera(108, 20),
  ],
  'figure-four-stretch': [
    supine,
    right(legs({ plumb: true, hip: [184, 199], knee: 100, ankle: 10 })),
    figureFourLeg([184, 199]),
    holdingThigh('right'),
    left(
      handsOn(onSkin('right', 'thigh', 'back', 0.72), {
        out: 0.05,
        forward: 0.04,
        palm: 'in',
        wrist: 35,
        flare: 10,
        protract: 20,
      }),
    ),
    hold,
    form(bendsTo('hip', 110), staysStill('head')),
    camera(32, 28),
  ],
  'seated-figure-four-stretch': [
    seated,
    right(adjustLegs({ out: 0.11 })),
    figureFourLeg([88]),
    lean({ pitch: [0, 26] }),
    handsOnCrossedLeg,
    leaningOverShin,
    camera(84, 22),
  ],
  '90-90-hip-stretch': [
    pin('hips', { up: 0.135 }),
    shinAcross(0.12, -0.25),
    right(legsPointing({ out: 1, up: -0.13, forward: -0.05 }, 'back')),
    lean({ pitch: [24, 50] }),
    spine({ bend: 6 }),
    palmsOnFloor([0.56, 0.8], 0.4),
    mat,
    leaningOverShin,
    camera(92, 42),
  ],
  'lizard-stretch': [
    lowLunge([0.48, 0.35], [76, 60]),
    limbsSwapped,
    mat,
    hold,
    form(getsAbove('rightKnee', 'hips', 0.08), staysStill('hands', 0.02)),
    camera(24, 12),
  ],
  'single-knee-to-chest-stretch': [
    supine,
    left(legs({ hip: [112, 134], knee: [118, 134], ankle: 20 })),
    huggingKnee('left'),
    oneLeg,
    hold,
    form(bendsTo('hip', 125), staysStill('rightKnee')),
    camera(68, 16),
  ],
  'standing-it-band-stretch': [
    left(feet({ out: -0.2, forward: -0.17, knee: 4 })),
    right(feet({ out: -0.02, forward: 0.08 }), handsOnHips),
    pin('hips', { left: [-0.05, 0.06] }),
    spine({ side: [-4, -30] }),
    leftArmOverhead,
    oneLeg,
    hold,
    form(moves('hips', 0.08), bendsTo('spine', 25), keeps('knee', 0, 15)),
    camera(28),
  ],
};
