import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { bandShapes } from '../../gear/bands';
import { smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { LOW_STEP_M, woodenStep } from '../../gear/underfoot';
import { LEFT, moved, point } from '../../space';
import {
  backBarbell,
  chestDumbbell,
  chestLandmine,
  chestRackedKettlebells,
  fistsAtShoulders,
  sideDumbbells,
  zercherBarbell,
} from '../../vocabulary/carried-loads';
import { bendsTo, form } from '../../vocabulary/form';
import { barOnBack, handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, arms, camera, lean, pin } from '../../vocabulary/joints';
import { splitSquat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';

const staticLunge: Recipe = [splitSquat, camera(62)];
const barbellSplitSquat: Recipe = [splitSquat, camera(50)];

const bandUnderFrontFoot = load('band under the front foot', ({ body }) =>
  bandShapes(
    landmark(body, 'leftHand'),
    ...[0.06, -0.06].map((across) => moved(soleOf(body.legs.left), LEFT, across)),
    landmark(body, 'rightHand'),
  ),
);

const frontFootOnStep: Recipe = [
  left(adjustLegs({ up: LOW_STEP_M })),
  pin('hips', { up: [0.85, 0.53], forward: [-0.03, 0.02] }),
  woodenStep(point(0.1, LOW_STEP_M, 0.48), 0.4, 0.38),
];

const kneeOverToes: Recipe = [
  right(adjustLegs({ forward: -0.8 })),
  left(adjustLegs({ heel: [0, 0, 8] })),
  pin('hips', { up: [0.77, 0.42], forward: [-0.08, 0.17] }),
  form(bendsTo('knee', 125)),
];

export const movements: Movements = {
  'dumbbell-split-squat': [staticLunge, sideDumbbells],
  'bodyweight-split-squat': [staticLunge, handsOnHips],
  'barbell-split-squat': [barbellSplitSquat, backBarbell],
  'smith-machine-split-squat': [barbellSplitSquat, barOnBack, smithMachine],
  'goblet-split-squat': [staticLunge, chestDumbbell],
  'kettlebell-front-rack-split-squat': [staticLunge, chestRackedKettlebells],
  'zercher-split-squat': [barbellSplitSquat, zercherBarbell],
  'landmine-split-squat': [staticLunge, lean({ pitch: [16, 6] }), chestLandmine],
  'cable-split-squat': [
    staticLunge,
    handsOnHips,
    right(arms({ plumb: true, raise: [35, 55], elbow: 6 })),
    loadIn('right'),
    cable('front', 'low', 'handles', point(0, 0, 0.3)),
    camera(65),
  ],
  'band-split-squat': [staticLunge, fistsAtShoulders, bandUnderFrontFoot],
  'front-foot-elevated-split-squat': [staticLunge, frontFootOnStep, sideDumbbells],
  'atg-split-squat': [staticLunge, kneeOverToes, handsOnHips, camera(68)],
  'split-squat-hold': [staticLunge, handsOnHips, hold],
};
