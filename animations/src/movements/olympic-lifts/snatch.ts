import { arms, camera } from '../../vocabulary/joints';
import {
  behindNeckGrip,
  dumbbellSnatchGrip,
  SNATCH_GRIP,
  SNATCH_WIDTH_M,
} from '../../vocabulary/lift-grips';
import {
  DUMBBELLS_FROM_FLOOR,
  FROM_BLOCKS,
  FROM_FLOOR,
  FROM_HANG,
  FROM_HIGH_HANG,
  FROM_LOW_HANG,
  FROM_RISER,
  LEGS_DRIVE_IT_OVERHEAD,
  liftingBlocks,
  liftPhases,
  onRiser,
} from '../../vocabulary/lift-phases';
import {
  atKnees,
  dipped,
  MUSCLE_CATCH,
  onToes,
  POWER_CATCH,
  SPLIT_CATCH,
  SQUAT_CATCH,
  standingTall,
} from '../../vocabulary/lift-stages';
import type { Catch } from '../../vocabulary/lift-stages';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';

const snatch = (start: Recipe[], under: Catch, grip = SNATCH_GRIP): Recipe => [
  phases(...liftPhases(grip, start, under)),
  grip.load,
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
  camera(40),
];

/** The feet are wide enough for the dumbbell to pass between the knees. */
const dumbbellSnatch = (start: Recipe[]): Recipe => [
  snatch(start, POWER_CATCH, dumbbellSnatchGrip(0.05)),
  stance(0.52, 22),
  loadIn('left'),
  right(arms({ raise: 35, plane: 100, elbow: 15, hand: 'relaxed' })),
];

const wideOnBack = behindNeckGrip(SNATCH_WIDTH_M);

const snatchBalance: Recipe = [
  phases(
    [standingTall, wideOnBack.racked],
    [dipped, wideOnBack.racked],
    [onToes, wideOnBack.racked],
    [SQUAT_CATCH.meeting, wideOnBack.driven],
    ...SQUAT_CATCH.holding.map((stage) => [stage, wideOnBack.lockedOut]),
  ),
  wideOnBack.load,
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

export const movements: Movements = {
  'barbell-snatch': snatch(FROM_FLOOR, SQUAT_CATCH),
  'hang-snatch': snatch(FROM_HANG, SQUAT_CATCH),
  'high-hang-snatch': snatch(FROM_HIGH_HANG, SQUAT_CATCH),
  'low-hang-snatch': snatch(FROM_LOW_HANG, SQUAT_CATCH),
  'block-snatch': [snatch(FROM_BLOCKS, SQUAT_CATCH), liftingBlocks],
  'deficit-snatch': [snatch(FROM_RISER, SQUAT_CATCH), onRiser],
  'tall-snatch': snatch([standingTall], SQUAT_CATCH),
  'split-snatch': snatch(FROM_FLOOR, SPLIT_CATCH),
  'muscle-snatch': snatch(FROM_FLOOR, MUSCLE_CATCH),
  'snatch-balance': snatchBalance,
  'power-snatch': snatch(FROM_FLOOR, POWER_CATCH),
  'hang-power-snatch': snatch(FROM_HANG, POWER_CATCH),
  'block-power-snatch': [snatch(FROM_BLOCKS, POWER_CATCH), liftingBlocks],
  'dumbbell-snatch': dumbbellSnatch(DUMBBELLS_FROM_FLOOR),
  'dumbbell-hang-snatch': dumbbellSnatch([standingTall, atKnees]),
};
