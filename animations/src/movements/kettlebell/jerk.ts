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
import { SWING_CLEAN_PHASES } from './clean-and-snatch';

const bellJerk: Recipe = [jerk(KETTLEBELL_PRESS_GRIP, POWER_CATCH), stance(0.34, 14)];

const cleanThen = (overhead: Recipe[]): Recipe => [
  phases(...SWING_CLEAN_PHASES, ...overhead),
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

const cleanAndJerk = cleanThen(jerkPhases(KETTLEBELL_PRESS_GRIP, POWER_CATCH));
const cleanAndPress = cleanThen(pressPhases(KETTLEBELL_PRESS_GRIP, standingTall));

export const movements: Movements = {
  'kettlebell-jerk': [bellJerk, oneArm],
  'double-kettlebell-jerk': bellJerk,
  'kettlebell-clean-and-jerk': [cleanAndJerk, oneBell],
  'double-kettlebell-clean-and-jerk': [cleanAndJerk, twoBells],
  'kettlebell-clean-and-press': [cleanAndPress, oneBell],
  'double-kettlebell-clean-and-press': [cleanAndPress, twoBells],
};
