import { OUTWARD, SIDES } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { bandUnderFeet } from '../../gear/bands';
import { barbell, smithMachine } from '../../gear/bars';
import { cable, weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { rackedBar } from '../../gear/handholds';
import { leverHandles, ROLLER_RADIUS_M } from '../../gear/machines';
import { disc, rod } from '../../gear/shapes';
import { trapBar } from '../../gear/specialty-bars';
import { LEFT, point, towards } from '../../space';
import { shrug } from '../../vocabulary/arm-actions';
import { chestOnBench, seated } from '../../vocabulary/bench-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import {
  armsHanging,
  armsHangingInFront,
  armsOverhead,
  gripWidth,
  hangingPlumb,
} from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera, hands, lean, tip } from '../../vocabulary/joints';
import { onDipBars } from '../../vocabulary/positions';
import { levelRow } from '../../vocabulary/pulls';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atStart } from '../../vocabulary/timing';
import { rowingSeat, rowPulley } from './cable-row';
import { invertedRow } from './inverted-row';

const shrugInFront: Recipe = [armsHangingInFront(), shrug];
const shrugAtSides: Recipe = [armsHanging, shrug];

/** Straight down with a bar behind the thighs, palms facing back. */
const armsHangingBehind = hands({ out: 0.29, forward: -0.19, reachUp: -1, thumb: 'in', flare: 60 });

/** The shoulder blades slide from spread to squeezed while the arms stay straight. */
const retraction: Recipe = [
  adjustArms({ protract: [20, -20] }),
  form(moves('leftShoulder', 0.05), keeps('elbow', 0, 30)),
];

/** A standing calf machine whose pads ride on the shoulders as they rise. */
const shoulderPadMachine = load('machine shoulder pads', ({ body, start }) => {
  const restingHeight = landmark(start, 'shoulders').y;
  const lift = landmark(body, 'shoulders').y - restingHeight;
  const pivot = point(0, restingHeight + 0.18, 0.85);
  const levers = SIDES.map((side) => {
    const pad = landmark(body, 'shoulders').add(point(OUTWARD[side] * 0.19, 0.122, 0));
    const hub = pivot.clone().setX(pad.x);
    return [
      disc(pad, towards(pad, hub), ROLLER_RADIUS_M, 0.24, 'pad'),
      rod(pad, hub, 0.02, 'frame'),
    ];
  });
  return [...levers, disc(pivot, LEFT, 0.045, 0.48, 'trim'), weightStack(pivot, LEFT, lift)];
});

const powerShrug: Recipe = [
  shrugInFront,
  adjustArms({ shrug: [-2, 0, 24] }),
  adjustLegs({ knee: [42, 12, 4], heel: [0, 0, 20] }),
  lean({ pitch: [28, 6, -2] }),
  barbell,
];

/** The hands keep their height, so squeezing the shoulder blades lifts the chest. */
const scapularRow: Recipe = [
  invertedRow(0.95),
  retraction,
  tip([0, -2.5]),
  rackedBar,
  form(moves('chest', 0.08), keeps('elbow', 0, 30)),
  camera(140, -8),
];

export const movements: Movements = {
  'barbell-shrug': [shrugInFront, barbell],
  'dumbbell-shrug': [shrugAtSides, dumbbells],
  'behind-the-back-barbell-shrug': [armsHangingBehind, shrug, barbell, camera(148)],
  'snatch-grip-shrug': [shrugInFront, gripWidth(1.06), barbell, camera(150)],
  'trap-bar-shrug': [shrugAtSides, trapBar()],
  'smith-machine-shrug': [shrugInFront, smithMachine, camera(150)],
  'behind-the-back-smith-machine-shrug': [armsHangingBehind, shrug, smithMachine, camera(150)],
  'machine-shrug': [shrugAtSides, leverHandles('front', 'plates'), camera(145)],
  'cable-shrug': [
    shrugInFront,
    adjustArms({ forward: 0.2 }),
    cable('front', 'low', 'bar'),
    camera(125),
  ],
  'seated-dumbbell-shrug': [seated, shrugAtSides, dumbbells],
  'kettlebell-shrug': [hangingPlumb, adjustArms({ raise: 14 }), shrug, kettlebells],
  'band-shrug': [shrugAtSides, bandUnderFeet],
  'calf-machine-shrug': [shrug, shoulderPadMachine, camera(145)],
  'overhead-barbell-shrug': [
    armsOverhead,
    shrug,
    adjustArms({ out: 0.4, shrug: [-14, 10] }),
    barbell,
    camera(150),
  ],
  'single-arm-dumbbell-shrug': [shrugAtSides, dumbbells, otherHandOnHip, camera(150)],
  'barbell-power-shrug': powerShrug,
  'kelso-shrug': [chestOnBench(), retraction, adjustArms({ shrug: [0, 8] }), dumbbells],
  'seated-cable-scapular-retraction': [
    rowingSeat,
    levelRow,
    atStart,
    lean({ pitch: 2 }),
    retraction,
    rowPulley('v'),
    camera(135, 20),
  ],
  'scapular-row': scapularRow,
  'scapular-dip': [
    onDipBars(),
    adjustArms({ shrug: [24, -4] }),
    form(moves('chest', 0.06), keeps('elbow', 0, 20)),
  ],
};
