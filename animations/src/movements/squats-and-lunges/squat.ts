import { bandUnderFeet, loopBand } from '../../gear/bands';
import { barbell, smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { heldAt, load } from '../../gear/gear';
import { landmineShapes } from '../../gear/landmine';
import { plate } from '../../gear/two-hand-weights';
import { onTwoSteps } from '../../gear/underfoot';
import { point } from '../../space';
import {
  fistsAtShoulders,
  handsClasped,
  holdingStraps,
  sideDumbbells,
} from '../../vocabulary/carried-loads';
import { armsForward, barOnBack, handsBehindHead } from '../../vocabulary/holds';
import { camera, hands, lean, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { BELT_PLATFORM_M, beltLandmine, beltSquatMachine } from './belt-squat-gear';

/** For when straps or a cable in front let the hips go behind the feet. */
const sittingBack = (pitchDegrees: number): Recipe => [
  squat(pitchDegrees, 112),
  pin('hips', { forward: [-0.06, -0.28] }),
];

const machineBeltSquat: Recipe = [
  squat(26, 118),
  stance(0.5, 22),
  onTwoSteps(0.3, BELT_PLATFORM_M),
  hands({ from: 'room', out: 0.24, up: 1.3, forward: 0.5, thumb: 'in' }),
  beltSquatMachine,
  camera(58),
];

const barbellHackSquat: Recipe = [
  squat(28, 118),
  stance(0.28, 10),
  pin('hips', { forward: [0.06, -0.15] }),
  hands({ out: 0.32, reachUp: -1, over: [-0.08, -0.17, -0.1], thumb: 'in', flare: 60 }),
  barbell,
  camera(48),
];

/** Leans back on the end of the bar, which the left hand holds on that shoulder. */
const landmineHackSquat: Recipe = [
  squat(0, 108),
  lean({ pitch: [-24, 0] }),
  pin('hips', { forward: [-0.4, -0.33] }),
  hands({
    from: 'chest',
    out: 0.035,
    left: 0.17,
    up: 0.2,
    forward: 0.11,
    palm: 'in',
    elbowToward: { out: 0.3, up: -1, forward: 0.5 },
  }),
  load('landmine on the shoulder', (view) =>
    landmineShapes(heldAt(view), point(0.17, 0.06, -1.85), 0.44),
  ),
  camera(62),
];

export const movements: Movements = {
  'bodyweight-squat': [squat(), armsForward],
  'prisoner-squat': [squat(), handsBehindHead],
  'dumbbell-squat': [squat(34, 118), stance(0.28, 8), sideDumbbells],
  'band-squat': [squat(30), fistsAtShoulders, bandUnderFeet],
  'mini-band-squat': [squat(34), handsClasped, loopBand('knees'), camera(28)],
  'suspension-squat': [sittingBack(18), holdingStraps(0.3)],
  'plate-counterbalance-squat': [squat(26), hands({ up: -0.06, reachForward: 0.98 }), plate],
  'machine-belt-squat': machineBeltSquat,
  'cable-belt-squat': [
    sittingBack(24),
    handsClasped,
    cable('front', 'low', 'waist', point(0, 0, 0.3)),
    camera(62),
  ],
  'landmine-belt-squat': [squat(28, 114), stance(0.54, 26), handsClasped, beltLandmine, camera(50)],
  'barbell-hack-squat': barbellHackSquat,
  'landmine-hack-squat': landmineHackSquat,
  'smith-machine-hack-squat': [
    squat(0, 104),
    lean({ pitch: [-12, 4] }),
    barOnBack,
    pin('hands', { forward: -0.42 }),
    smithMachine,
    camera(52),
  ],
};
