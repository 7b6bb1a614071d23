import { uprightPlate } from '../../gear/two-hand-weights';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { camera, hands } from '../../vocabulary/joints';
import {
  CLEAN_GRIP,
  DUMBBELL_CLEAN_GRIP,
  DUMBBELL_PRESS_GRIP,
  FRONT_RACK_GRIP,
  LANDMINE_PRESS_GRIP,
} from '../../vocabulary/lift-grips';
import type { PullGrip } from '../../vocabulary/lift-grips';
import {
  DUMBBELLS_FROM_FLOOR,
  FROM_FLOOR,
  jerkPhases,
  LEGS_DRIVE_IT_OVERHEAD,
  liftPhases,
  pressPhases,
} from '../../vocabulary/lift-phases';
import {
  atKnees,
  overWeight,
  POWER_CATCH,
  recovered,
  SPLIT_CATCH,
  SQUAT_CATCH,
  squatting,
  THRUSTER_CATCH,
} from '../../vocabulary/lift-stages';
import type { Catch } from '../../vocabulary/lift-stages';
import { stance } from '../../vocabulary/positions';
import { twoHandPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { frozenAt, oneWay, phases } from '../../vocabulary/timing';

const cleanThen = (grip: PullGrip, ...stages: Recipe[][]): Recipe => [
  phases(...stages.flat()),
  camera(40),
  grip.load,
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

const barbellClean = (under: Catch): Recipe[] => liftPhases(CLEAN_GRIP, FROM_FLOOR, under);
const dumbbellClean = liftPhases(DUMBBELL_CLEAN_GRIP, DUMBBELLS_FROM_FLOOR, POWER_CATCH);

const LANDMINE_CLEAN_GRIP: PullGrip = {
  ...DUMBBELL_CLEAN_GRIP,
  load: LANDMINE_PRESS_GRIP.load,
  turningOver: LANDMINE_PRESS_GRIP.racked,
  caught: LANDMINE_PRESS_GRIP.racked,
};

const plateHanging = hands({ reachUp: -1, clearLegs: 0.05 });

const groundToOverhead: Recipe = [
  phases(
    [overWeight(0.16, 62), plateHanging],
    [atKnees, plateHanging],
    [squatting(25), hands({ up: -0.42, forward: 0.34, flare: 20 })],
    ...[0.15, 1].map((progress) => [recovered, twoHandPress, frozenAt(progress)]),
  ),
  stance(0.56, 24),
  gripWidth(0.32),
  neutralGrip,
  uprightPlate,
  LEGS_DRIVE_IT_OVERHEAD,
  camera(50, 16),
];

export const movements: Movements = {
  'barbell-clean-and-jerk': cleanThen(
    CLEAN_GRIP,
    barbellClean(SQUAT_CATCH),
    jerkPhases(FRONT_RACK_GRIP, SPLIT_CATCH),
  ),
  'dumbbell-clean-and-jerk': cleanThen(
    DUMBBELL_CLEAN_GRIP,
    dumbbellClean,
    jerkPhases(DUMBBELL_PRESS_GRIP, POWER_CATCH),
  ),
  'barbell-clean-and-press': cleanThen(
    CLEAN_GRIP,
    barbellClean(POWER_CATCH),
    pressPhases(FRONT_RACK_GRIP, recovered),
  ),
  'dumbbell-clean-and-press': cleanThen(
    DUMBBELL_CLEAN_GRIP,
    dumbbellClean,
    pressPhases(DUMBBELL_PRESS_GRIP, recovered),
  ),
  'landmine-clean-and-press': cleanThen(
    LANDMINE_CLEAN_GRIP,
    liftPhases(LANDMINE_CLEAN_GRIP, [overWeight(0.17, 62), atKnees], POWER_CATCH),
    pressPhases(LANDMINE_PRESS_GRIP, recovered),
  ),
  'barbell-cluster': cleanThen(CLEAN_GRIP, barbellClean(THRUSTER_CATCH), [
    [recovered, FRONT_RACK_GRIP.driven],
    [recovered, FRONT_RACK_GRIP.lockedOut],
  ]),
  'plate-ground-to-overhead': groundToOverhead,
};
