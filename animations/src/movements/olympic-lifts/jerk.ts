import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneWay, phases } from '../../vocabulary/timing';
import { behindNeckGrip, DUMBBELL_PRESS_GRIP, FRONT_RACK_GRIP, LANDMINE_PRESS_GRIP } from './grips';
import type { PressGrip } from './grips';
import { jerkPhases, LEGS_DRIVE_IT_OVERHEAD } from './lift';
import { POWER_CATCH, SPLIT_CATCH, SQUAT_CATCH, standingTall } from './stages';
import type { Catch } from './stages';

export const jerk = (grip: PressGrip, under: Catch): Recipe => [
  phases([standingTall, grip.racked], ...jerkPhases(grip, under)),
  grip.load,
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

export const movements: Movements = {
  'split-jerk': jerk(FRONT_RACK_GRIP, SPLIT_CATCH),
  'behind-the-neck-split-jerk': jerk(behindNeckGrip(0.8), SPLIT_CATCH),
  'dumbbell-split-jerk': jerk(DUMBBELL_PRESS_GRIP, SPLIT_CATCH),
  'landmine-split-jerk': jerk(LANDMINE_PRESS_GRIP, SPLIT_CATCH),
  'push-jerk': jerk(FRONT_RACK_GRIP, POWER_CATCH),
  'dumbbell-push-jerk': jerk(DUMBBELL_PRESS_GRIP, POWER_CATCH),
  'squat-jerk': jerk(FRONT_RACK_GRIP, SQUAT_CATCH),
};
