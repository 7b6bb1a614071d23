import { barbell, PLATE_RADIUS_M } from '../../gear/bars';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera, travel } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, phases } from '../../vocabulary/timing';
import { CLEAN_GRIP, dumbbellSnatchGrip, SNATCH_GRIP } from './grips';
import type { PullGrip } from './grips';
import { FROM_FLOOR, liftingBlocks, pullPhases } from './lift';
import { aboveKnees, atKnees, onToes, overWeight, powerPosition, standingTall } from './stages';

const STRAIGHT_ARMS = form(keeps('elbow', 0, 40), straightensTo('knee'), straightensTo('hip', 15));

const pull = (grip: PullGrip, start: Recipe[]): Recipe => [
  phases(...pullPhases(grip, start)),
  grip.load,
  STRAIGHT_ARMS,
];

const highPull = (grip: PullGrip, start: Recipe[]): Recipe => [
  phases(...pullPhases(grip, start), [onToes, grip.pulledHigh]),
  grip.load,
  form(straightensTo('lean', 10), straightensTo('knee'), getsAbove('elbows', 'shoulders', -0.06)),
  camera(40, 16),
];

const NARROW_GRIP: PullGrip = {
  ...dumbbellSnatchGrip(0.18),
  pulledHigh: [CLEAN_GRIP.pulledHigh, adjustArms({ up: -0.1, forward: 0.25 })],
};

/** With the hands between the knees, on a weight whose handle is `height` metres off the floor. */
export const sumoHighPull = (height: number): Recipe => [
  highPull(NARROW_GRIP, [overWeight(height, 54), overWeight(0.55, 34)]),
  stance(0.74, 32),
  adjustLegs({ heel: 0 }),
];

const jumpShrug: Recipe = [
  phases(
    ...[standingTall, aboveKnees, powerPosition].map((stage) => [stage, CLEAN_GRIP.hanging]),
    [pullPhases(CLEAN_GRIP, []), travel({ up: 0.13 })],
    [powerPosition, CLEAN_GRIP.hanging],
  ),
  CLEAN_GRIP.load,
  cycle(2),
  STRAIGHT_ARMS,
];

const FROM_KNEES = [aboveKnees, powerPosition];

export const movements: Movements = {
  'clean-pull': pull(CLEAN_GRIP, [...FROM_FLOOR, powerPosition]),
  'snatch-pull': pull(SNATCH_GRIP, [...FROM_FLOOR, powerPosition]),
  'hang-clean-pull': pull(CLEAN_GRIP, FROM_KNEES),
  'hang-snatch-pull': pull(SNATCH_GRIP, FROM_KNEES),
  'mid-thigh-pull': [pull(CLEAN_GRIP, [powerPosition]), liftingBlocks],
  'barbell-jump-shrug': jumpShrug,
  'clean-high-pull': highPull(CLEAN_GRIP, FROM_FLOOR),
  'snatch-high-pull': highPull(SNATCH_GRIP, FROM_FLOOR),
  'hang-high-pull': highPull(CLEAN_GRIP, FROM_KNEES),
  'dumbbell-high-pull': highPull(dumbbellSnatchGrip(0.25), [atKnees, powerPosition]),
  'sumo-deadlift-high-pull': [sumoHighPull(PLATE_RADIUS_M), gripWidth(0.36), barbell],
};
