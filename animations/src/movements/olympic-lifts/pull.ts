import { barbell, PLATE_RADIUS_M } from '../../gear/bars';
import { form, keeps, straightensTo } from '../../vocabulary/form';
import { highPull, sumoHighPull } from '../../vocabulary/high-pulls';
import { gripWidth } from '../../vocabulary/holds';
import { travel } from '../../vocabulary/joints';
import { CLEAN_GRIP, dumbbellSnatchGrip, SNATCH_GRIP } from '../../vocabulary/lift-grips';
import type { PullGrip } from '../../vocabulary/lift-grips';
import { FROM_FLOOR, liftingBlocks, pullPhases } from '../../vocabulary/lift-phases';
import { aboveKnees, atKnees, powerPosition, standingTall } from '../../vocabulary/lift-stages';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, phases } from '../../vocabulary/timing';

const STRAIGHT_ARMS = form(keeps('elbow', 0, 40), straightensTo('knee'), straightensTo('hip', 15));

const pull = (grip: PullGrip, start: Recipe[]): Recipe => [
  phases(...pullPhases(grip, start)),
  grip.load,
  STRAIGHT_ARMS,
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
