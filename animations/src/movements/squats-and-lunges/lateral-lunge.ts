import { dumbbells } from '../../gear/hand-weights';
import { landmine } from '../../gear/landmine';
import { sliderUnder } from '../../gear/underfoot';
import {
  backBarbell,
  chestKettlebell,
  handsClasped,
  sideDumbbells,
} from '../../vocabulary/carried-loads';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, hands, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, phases } from '../../vocabulary/timing';

const sideLungeForm: Recipe = [
  form(bendsTo('knee', 88), moves('hips', 0.35), staysStill('rightAnkle', 0.08)),
  camera(18),
];

const steppedWide: Recipe = [left(feet({ out: 0.88, toeOut: 12 })), right(adjustLegs({ knee: 4 }))];

const lateralLunge: Recipe = [
  phases(
    [],
    [
      left(feet({ out: 0.5, up: 0.12 })),
      pin('hips', { left: 0.14, forward: 0.02 }),
      lean({ pitch: 6 }),
    ],
    [
      steppedWide,
      pin('hips', { left: 0.48, forward: -0.07 }),
      lean({ pitch: 22 }),
      neck({ bend: -10 }),
    ],
    [
      steppedWide,
      pin('hips', { left: 0.69, forward: -0.2 }),
      lean({ pitch: 38 }),
      neck({ bend: -20 }),
    ],
  ),
  sideLungeForm,
];

/** The left hand stays outside the bent leg, and the right passes in front of the straight one. */
const handsAstrideKnee: Recipe = [
  left(hands({ out: [0.34, 0.4, 0.41, 0.36], forward: 0.05, reachUp: -1, palm: 'in' })),
  right(
    hands({
      out: [0.34, 0.33, 0.24, 0.1],
      forward: [0.05, 0.2, 0.18, 0.08],
      reachUp: -1,
      palm: 'in',
    }),
  ),
];

const slidingSideLunge: Recipe = [
  left(feet({ knee: [8, 98] })),
  right(feet({ out: [0.16, 0.57, 0.74] })),
  pin('hips', { left: [0, 0.04], forward: [0.02, -0.2] }),
  lean({ pitch: [2, 38] }),
  neck({ bend: [0, -20] }),
  sliderUnder('rightToes'),
  form(bendsTo('knee', 88), staysStill('leftAnkle'), moves('rightAnkle', 0.5)),
  camera(18),
];

/** From a wide stance the hips shift `shift` metres to each side, and the far leg stays straight. */
function sideSquat(widthM: number, shift: number): Recipe {
  return [
    feet({ out: widthM / 2, toeOut: 12, knee: 5 }),
    pin('hips', { left: [0, shift * 0.65, shift], forward: [0.02, -0.18] }),
    lean({ pitch: [3, 36] }),
    neck({ bend: [0, -18] }),
    bothSides,
    sideLungeForm,
  ];
}

const cossackSquat: Recipe = [
  sideSquat(1.08, 0.385),
  adjustLegs({ toeOut: 26 }),
  right(adjustLegs({ tilt: [0, 10, 55] })),
];

const crossedBehind = (heel: number): Step =>
  right(feet({ out: -0.42, forward: -0.68, heel, toeOut: 20 }));

const curtsyLunge: Recipe = [
  phases(
    [],
    [
      left(adjustLegs({ knee: 24 })),
      right(feet({ out: 0.02, up: 0.14, forward: -0.45, tilt: -30 })),
      pin('hips', { left: 0.08, forward: -0.05 }),
      lean({ pitch: 8 }),
    ],
    [
      crossedBehind(45),
      pin('hips', { left: 0.13, up: 0.85, forward: -0.2 }),
      lean({ pitch: 12, yaw: -10 }),
    ],
    [
      crossedBehind(68),
      pin('hips', { left: 0.14, up: 0.57, forward: -0.27 }),
      lean({ pitch: 20, yaw: -12 }),
    ],
  ),
  form(bendsTo('knee', 85), staysStill('leftAnkle'), moves('rightAnkle', 0.6)),
  camera(14),
];

export const movements: Movements = {
  'bodyweight-lateral-lunge': [lateralLunge, handsClasped],
  'dumbbell-lateral-lunge': [lateralLunge, handsAstrideKnee, dumbbells],
  'barbell-lateral-lunge': [lateralLunge, backBarbell],
  'kettlebell-lateral-lunge': [lateralLunge, chestKettlebell],
  'landmine-lateral-lunge': [
    lateralLunge,
    hands({ forward: 0.26, reachUp: -1 }),
    landmine(),
    camera(35),
  ],
  'slider-lateral-lunge': [slidingSideLunge, handsClasped],
  'cossack-squat': [cossackSquat, armsForward],
  'kettlebell-cossack-squat': [cossackSquat, lean({ pitch: [3, 26] }), chestKettlebell],
  'lateral-squat': [sideSquat(1, 0.31), handsClasped],
  'bodyweight-curtsy-lunge': [curtsyLunge, handsClasped],
  'dumbbell-curtsy-lunge': [curtsyLunge, sideDumbbells],
  'barbell-curtsy-lunge': [curtsyLunge, backBarbell],
};
