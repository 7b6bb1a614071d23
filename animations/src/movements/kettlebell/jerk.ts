import { KETTLEBELL_PRESS_GRIP } from '../../vocabulary/lift-grips';
import {
  jerk,
  jerkPhases,
  LEGS_DRIVE_IT_OVERHEAD,
  pressPhases,
} from '../../vocabulary/lift-phases';
import { POWER_CATCH, standingTall } from '../../vocabulary/lift-stages';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';
import { oneBell, twoBells } from './bell-path';
import { DOUBLE_CLEAN, SINGLE_CLEAN } from './clean-and-snatch';

const bellJerk: Recipe = [jerk(KETTLEBELL_PRESS_GRIP, POWER_CATCH), stance(0.34, 14)];

const cleanThen = (clean: Recipe[], overhead: Recipe[]): Recipe => [
  phases(...clean, ...overhead),
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

const JERK = jerkPhases(KETTLEBELL_PRESS_GRIP, POWER_CATCH);
const PRESS = pressPhases(KETTLEBELL_PRESS_GRIP, standingTall);

export const movements: Movements = {
  'kettlebell-jerk': [bellJerk, oneArm],
  'double-kettlebell-jerk': bellJerk,
  'kettlebell-clean-and-jerk': [cleanThen(SINGLE_CLEAN, JERK), oneBell],
  'double-kettlebell-clean-and-jerk': [cleanThen(DOUBLE_CLEAN, JERK), twoBells],
  'kettlebell-clean-and-press': [cleanThen(SINGLE_CLEAN, PRESS), oneBell],
  'double-kettlebell-clean-and-press': [cleanThen(DOUBLE_CLEAN, PRESS), twoBells],
};
