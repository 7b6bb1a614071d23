import { landmark } from '../../body/landmarks';
import { linesOf } from '../../gear/anchors';
import { bandShapes } from '../../gear/bands';
import { smithMachine } from '../../gear/bars';
import { benchUnder } from '../../gear/benches';
import { load } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { LOW_STEP_M, woodenStep } from '../../gear/underfoot';
import { point, UP } from '../../space';
import {
  backBarbell,
  chestDumbbell,
  frontBarbell,
  handsClasped,
  sideDumbbells,
  sideKettlebells,
} from '../../vocabulary/carried-loads';
import { form, getsAbove, staysStill, straightensTo } from '../../vocabulary/form';
import { holdingPole } from '../../vocabulary/free-hand';
import { barOnBack, handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';

/** The right foot is laces down at the height of a bench. */
const rearFootRaised: Recipe = [
  left(feet({ out: 0.11, forward: 0.34 })),
  right(feet({ out: 0.11, up: 0.52, forward: -0.5, tilt: -150, toeOut: 3 })),
  pin('hips', { up: [0.92, 0.53], forward: [0.1, 0] }),
  lean({ pitch: [8, 19] }),
  neck({ bend: [-4, -10] }),
  form(getsAbove('leftKnee', 'hips', -0.05), straightensTo('knee', 30), staysStill('leftAnkle')),
  camera(68),
];

const bulgarian: Recipe = [rearFootRaised, benchUnder('rightFoot', 'across', point(0.1, 0, -0.07))];
const barbellBulgarian: Recipe = [bulgarian, camera(50)];

const frontFootOnStep: Recipe = [
  left(adjustLegs({ up: LOW_STEP_M })),
  pin('hips', { up: [1.02, 0.54], forward: [0.1, 0] }),
  woodenStep(point(0.08, LOW_STEP_M, 0.44), 0.38, 0.38),
];

/** One strap, to the right ankle. */
const rearFootStrap = load('suspension strap', (view) => {
  const anchor = landmark(view.start, 'rightAnkle').add(point(0, 1.5, -0.15));
  const [cradle] = linesOf({ ...view, workingLegs: ['right'] }, 'ankle');
  const { tie, shapes } = cradle.hitch(anchor);
  return [shapes, bandShapes(tie, anchor), disc(anchor, UP, 0.07, 0.03, 'trim')];
});

export const movements: Movements = {
  'dumbbell-bulgarian-split-squat': [bulgarian, sideDumbbells],
  'barbell-bulgarian-split-squat': [barbellBulgarian, backBarbell],
  'bodyweight-bulgarian-split-squat': [bulgarian, handsOnHips],
  'smith-machine-bulgarian-split-squat': [barbellBulgarian, barOnBack, smithMachine],
  'kettlebell-bulgarian-split-squat': [bulgarian, sideKettlebells],
  'goblet-bulgarian-split-squat': [bulgarian, chestDumbbell],
  'front-rack-bulgarian-split-squat': [barbellBulgarian, lean({ pitch: [4, 12] }), frontBarbell],
  'deficit-bulgarian-split-squat': [bulgarian, frontFootOnStep, sideDumbbells],
  'hand-supported-bulgarian-split-squat': [
    bulgarian,
    sideDumbbells,
    loadIn('left'),
    holdingPole(0.62, 1.1),
  ],
  'suspension-lunge': [
    rearFootRaised,
    right(
      feet({ from: 'hips', out: 0.11, up: [-0.42, -0.02], forward: [-0.52, -0.6], tilt: -130 }),
    ),
    handsClasped,
    rearFootStrap,
  ],
};
