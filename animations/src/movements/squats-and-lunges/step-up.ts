import type { LegAngles } from '../../body/pose';
import { cable } from '../../gear/cables';
import { heelWedges, LOW_STEP_M, woodenStep } from '../../gear/underfoot';
import { point } from '../../space';
import {
  backBarbell,
  chestKettlebell,
  handsClasped,
  sideDumbbells,
} from '../../vocabulary/carried-loads';
import { bendsTo, form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { armsForward, handsOnHips } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  legs,
  pin,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';
import { rightKneeDriven, runningArms } from './reverse-lunge';

const BOX_M = 0.42;

const stepUpForm = form(bendsTo('knee', 80), straightensTo('knee'), moves('hips', 0.35));

const onTop: Recipe = [feet({ up: BOX_M, forward: 0.4, knee: 6 }), pin('hips', { forward: 0.43 })];

/** The left foot starts on the box and does the work. `finish` adds to the last phase. */
function stepUp(finish: Recipe = []): Recipe {
  return [
    left(feet({ up: BOX_M, forward: 0.4 })),
    phases(
      [
        right(feet({ forward: -0.04, knee: 6 })),
        pin('hips', { forward: 0.07 }),
        lean({ pitch: 10 }),
      ],
      [
        right(feet({ forward: -0.04, heel: 38, knee: 6 })),
        pin('hips', { forward: 0.22 }),
        lean({ pitch: 22 }),
      ],
      [
        right(feet({ up: 0.5, forward: -0.02, tilt: -20 })),
        pin('hips', { forward: 0.35, up: 1.29 }),
        lean({ pitch: 14 }),
      ],
      [onTop, finish],
    ),
    woodenStep(point(0, BOX_M, 0.5), 0.5),
    stepUpForm,
    camera(62),
  ];
}

const lateralStepUp: Recipe = [
  left(feet({ out: 0.44, up: BOX_M, toeOut: 24, kneeOut: 14 })),
  phases(
    [right(feet({ knee: 6 })), pin('hips', { left: 0.06, forward: -0.14 }), lean({ pitch: 20 })],
    [
      right(feet({ heel: 35, knee: 6 })),
      pin('hips', { left: 0.2, forward: -0.13 }),
      lean({ pitch: 28 }),
    ],
    [
      right(feet({ out: 0.04, up: 0.47 })),
      pin('hips', { left: 0.32, up: 1.3, forward: -0.05 }),
      lean({ pitch: 14 }),
    ],
    [right(feet({ out: -0.22, up: BOX_M, knee: 6 })), pin('hips', { left: 0.34, forward: 0.03 })],
  ),
  woodenStep(point(0.37, BOX_M, 0.07), 0.5),
  stepUpForm,
  camera(15),
];

const CROSSOVER_BOX_M = 0.3;

/** The box is on the right, and the left foot crosses in front to reach it. */
const crossoverStepUp: Recipe = [
  left(feet({ out: -0.26, up: CROSSOVER_BOX_M, forward: 0.22, toeOut: 0 })),
  phases(
    [
      right(feet({ out: 0.02, forward: -0.06, knee: 6 })),
      pin('hips', { left: -0.02, forward: -0.03 }),
      lean({ pitch: 12, yaw: -18 }),
    ],
    [
      right(feet({ out: 0.02, forward: -0.06, heel: 35, knee: 6 })),
      pin('hips', { left: -0.17, forward: 0.03 }),
      lean({ pitch: 20, yaw: -14 }),
    ],
    [
      right(feet({ out: 0.15, up: 0.42, forward: -0.22, tilt: -25 })),
      pin('hips', { left: -0.3, up: 1.2, forward: 0.14 }),
      lean({ pitch: 12 }),
    ],
    [
      right(feet({ out: 0.52, up: CROSSOVER_BOX_M, forward: 0.2, knee: 8 })),
      pin('hips', { left: -0.39, forward: 0.24 }),
    ],
  ),
  woodenStep(point(-0.42, CROSSOVER_BOX_M, 0.29), 0.5),
  form(bendsTo('knee', 65), straightensTo('knee'), moves('hips', 0.35)),
  camera(10),
];

/** On the left leg on a step `heightM` up, sinking by `drop` to bring the right heel to the floor. */
function stepDown(heightM: number, drop: number, freeLeg: LegAngles): Recipe {
  return [
    left(feet({ out: 0.1, up: heightM })),
    right(legs({ plumb: true, knee: 4, ankle: -8, ...freeLeg })),
    pin('hips', {
      left: 0.04,
      up: [heightM + 0.965, heightM + 0.965 - drop],
      forward: [0.03, -0.09],
    }),
    lean({ pitch: [2, 24] }),
    woodenStep(point(0.22, heightM, 0.02), 0.42, 0.4),
    oneLeg,
    form(bendsTo('knee', 50), straightensTo('knee'), staysStill('leftAnkle')),
  ];
}

export const movements: Movements = {
  'dumbbell-step-up': [stepUp(), sideDumbbells],
  'bodyweight-step-up': [stepUp(), handsOnHips],
  'barbell-step-up': [stepUp(), backBarbell, camera(48)],
  'kettlebell-goblet-step-up': [stepUp(), chestKettlebell],
  'bodyweight-lateral-step-up': [lateralStepUp, handsClasped],
  'dumbbell-lateral-step-up': [
    lateralStepUp,
    sideDumbbells,
    left(adjustArms({ raise: [33, 27, 18, 12] })),
  ],
  'crossover-step-up': [crossoverStepUp, handsClasped],
  'cable-step-up': [
    stepUp(),
    lean({ pitch: [28, 34, 22, 6] }),
    arms({ plumb: true, raise: [58, 35], elbow: 6 }),
    cable('front', 'low', 'v', point(0, 0, 0.15)),
    camera(100),
  ],
  'step-up-with-knee-drive': [stepUp(rightKneeDriven), runningArms],
  'forward-step-down': [stepDown(0.15, 0.26, { hip: [15, 29] }), armsForward, camera(58)],
  'lateral-step-down': [stepDown(0.22, 0.22, { hip: [4, 9], spread: 6 }), armsForward, camera(20)],
  'poliquin-step-up': [
    stepDown(LOW_STEP_M, 0.15, { hip: [10, 19] }),
    left(adjustLegs({ heel: 20 })),
    pin('hips', { left: 0.04, up: [1.105, 0.915], forward: [0.08, 0.04] }),
    lean({ pitch: 3 }),
    heelWedges,
    handsOnHips,
    camera(62),
  ],
};
