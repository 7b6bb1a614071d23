import { gobletKettlebell } from '../../gear/two-hand-weights';
import { chestDumbbell, holdingStraps } from '../../vocabulary/carried-loads';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import {
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { onOneLeg } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { boxBehind } from './box-squat';

/** Down on the left leg until its knee is bent by `knee` and the hips are `back` metres behind it. */
function singleLegSquat(pitchDegrees: number, knee: number, back: number): Recipe {
  return [
    onOneLeg([8, knee]),
    left(adjustLegs({ out: 0.07 })),
    pin('hips', { forward: [0, -back * 0.75, -back] }),
    lean({ pitch: [2, pitchDegrees * 0.75, pitchDegrees] }),
    neck({ bend: [0, -pitchDegrees / 2] }),
    armsForward,
    form(bendsTo('knee', knee - 5), straightensTo('knee')),
    camera(58),
  ];
}

const legHeldAhead = (hip: number): Step =>
  right(legs({ plumb: true, hip: [30, hip * 0.72, hip], knee: 4 }));

const pistol: Recipe = [singleLegSquat(26, 138, 0.2), spine({ bend: [0, 20] }), legHeldAhead(86)];

const holdingRearFoot = right(
  legs({ plumb: true, hip: [-8, 0], knee: 135, ankle: 35 }),
  hands({
    from: 'ankle',
    out: 0.05,
    forward: 0.01,
    palm: 'in',
    hand: 0.7,
    elbowToward: { out: 0.4, forward: -1 },
  }),
);

export const movements: Movements = {
  'pistol-squat': pistol,
  'kettlebell-pistol-squat': [
    pistol,
    hands({ up: [-0.08, 0], forward: [0.28, 0.36], flare: 20 }),
    gobletKettlebell,
  ],
  'suspension-pistol-squat': [singleLegSquat(20, 124, 0.27), legHeldAhead(82), holdingStraps(0.32)],
  'box-pistol-squat': [singleLegSquat(36, 104, 0.26), legHeldAhead(80), boxBehind],
  'skater-squat': [
    singleLegSquat(48, 108, 0.18),
    right(legs({ plumb: true, hip: [5, -12], knee: [75, 105], ankle: 25 })),
  ],
  'shrimp-squat': [singleLegSquat(42, 114, 0.16), holdingRearFoot],
  'dumbbell-b-stance-squat': [
    squat(28, 117),
    left(adjustLegs({ out: 0.15, toeOut: 12 })),
    right(feet({ out: 0.17, forward: -0.24, toeOut: 14, heel: [28, 48] })),
    pin('hips', { forward: [0, -0.18] }),
    chestDumbbell,
    camera(58),
  ],
};
