import { smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { LOW_STEP_M, sliderUnder, woodenStep } from '../../gear/underfoot';
import { point } from '../../space';
import {
  backBarbell,
  chestDumbbell,
  chestLandmine,
  frontBarbell,
  handsClasped,
  holdingStraps,
  sideDumbbells,
  sideKettlebells,
  zercherBarbell,
} from '../../vocabulary/carried-loads';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { barOnBack, handsOnHips } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, arms, camera, feet, lean, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';

const upright: Recipe = [feet({ knee: 6 }), pin('hips', { forward: 0.02 })];
const stepping: Recipe = [
  left(feet({ knee: 24 })),
  right(feet({ up: 0.12, forward: -0.52, tilt: -30 })),
  pin('hips', { forward: -0.1 }),
  lean({ pitch: 8 }),
];
const landed: Recipe = [
  left(feet({ knee: 50 })),
  right(feet({ forward: -0.98, heel: 48 })),
  pin('hips', { forward: -0.31 }),
  lean({ pitch: 10 }),
];
const lowered: Recipe = [
  left(feet({ knee: 103 })),
  right(feet({ forward: -0.98, heel: 70 })),
  pin('hips', { forward: -0.34 }),
  lean({ pitch: 12 }),
];

const lungeForm: Recipe = [
  form(bendsTo('knee', 85), staysStill('leftAnkle'), moves('rightAnkle', 0.7)),
  camera(64),
];
const reverseLunge: Recipe = [phases(upright, stepping, landed, lowered), lungeForm];
const barbellReverseLunge: Recipe = [reverseLunge, camera(50)];

const deficitReverseLunge: Recipe = [
  phases(
    [upright, adjustLegs({ up: LOW_STEP_M })],
    [stepping, right(adjustLegs({ up: 0.26 }))],
    [landed, left(adjustLegs({ knee: 70 }))],
    [lowered, left(adjustLegs({ knee: 114 }))],
  ),
  left(adjustLegs({ up: LOW_STEP_M })),
  woodenStep(point(0, LOW_STEP_M, 0.09), 0.55, 0.38),
  lungeForm,
];

const slidingLunge: Recipe = [
  left(feet({ knee: [8, 100] })),
  right(feet({ forward: [-0.08, -1.05], heel: [20, 70] })),
  pin('hips', { forward: [0.02, -0.32] }),
  lean({ pitch: [2, 16] }),
  sliderUnder('rightToes'),
  lungeForm,
];

const swingingThrough: Recipe = [upright, right(feet({ up: 0.26, forward: -0.02, tilt: -30 }))];

/** Up to the height of the hips. */
export const rightKneeDriven = right(feet({ from: 'hips', up: -0.5, forward: 0.36, tilt: -15 }));

/** The left arm swings forward as the right knee comes up. */
export const runningArms: Recipe = [
  left(arms({ raise: [-35, 45], elbow: 90, out: 0.27 })),
  right(arms({ raise: [45, -35], elbow: 90, out: 0.27 })),
];

export const movements: Movements = {
  'dumbbell-reverse-lunge': [reverseLunge, sideDumbbells],
  'bodyweight-reverse-lunge': [reverseLunge, handsOnHips],
  'barbell-reverse-lunge': [barbellReverseLunge, lean({ pitch: [6, 14] }), backBarbell],
  'smith-machine-reverse-lunge': [
    barbellReverseLunge,
    barOnBack,
    pin('hands', { forward: -0.26 }),
    smithMachine,
  ],
  'kettlebell-reverse-lunge': [reverseLunge, sideKettlebells],
  'goblet-reverse-lunge': [reverseLunge, chestDumbbell],
  'barbell-front-rack-reverse-lunge': [barbellReverseLunge, frontBarbell],
  'zercher-reverse-lunge': [barbellReverseLunge, zercherBarbell],
  'landmine-reverse-lunge': [reverseLunge, chestLandmine],
  'cable-reverse-lunge': [
    reverseLunge,
    arms({ plumb: true, raise: [42, 62], elbow: 6 }),
    cable('front', 'low', 'v', point(0, 0, 0.3)),
    camera(68),
  ],
  'deficit-reverse-lunge': [deficitReverseLunge, sideDumbbells],
  'suspension-reverse-lunge': [
    reverseLunge,
    holdingStraps(0.36),
    adjustArms({ up: [1.22, 1.18], forward: [0.36, 0.4] }),
  ],
  'slider-reverse-lunge': [slidingLunge, handsClasped],
  'reverse-lunge-with-knee-drive': [
    phases(lowered, landed, stepping, swingingThrough, [upright, rightKneeDriven]),
    runningArms,
    lungeForm,
  ],
};
