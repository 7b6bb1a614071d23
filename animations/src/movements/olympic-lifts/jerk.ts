import {
  behindNeckGrip,
  DUMBBELL_PRESS_GRIP,
  FRONT_RACK_GRIP,
  LANDMINE_PRESS_GRIP,
} from '../../vocabulary/lift-grips';
import { jerk } from '../../vocabulary/lift-phases';
import { POWER_CATCH, SPLIT_CATCH, SQUAT_CATCH } from '../../vocabulary/lift-stages';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'split-jerk': jerk(FRONT_RACK_GRIP, SPLIT_CATCH),
  'behind-the-neck-split-jerk': jerk(behindNeckGrip(0.8), SPLIT_CATCH),
  'dumbbell-split-jerk': jerk(DUMBBELL_PRESS_GRIP, SPLIT_CATCH),
  'landmine-split-jerk': jerk(LANDMINE_PRESS_GRIP, SPLIT_CATCH),
  'push-jerk': jerk(FRONT_RACK_GRIP, POWER_CATCH),
  'dumbbell-push-jerk': jerk(DUMBBELL_PRESS_GRIP, POWER_CATCH),
  'squat-jerk': jerk(FRONT_RACK_GRIP, SQUAT_CATCH),
};
