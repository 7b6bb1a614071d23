import { camera } from '../../vocabulary/joints';
import {
  behindNeckGrip,
  DUMBBELL_PRESS_GRIP,
  FRONT_RACK_GRIP,
  KETTLEBELL_PRESS_GRIP,
  LANDMINE_PRESS_GRIP,
} from '../../vocabulary/lift-grips';
import { pushPress } from '../../vocabulary/lift-phases';
import type { Movements } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';

export const movements: Movements = {
  'push-press': pushPress(FRONT_RACK_GRIP),
  'dumbbell-push-press': pushPress(DUMBBELL_PRESS_GRIP),
  'single-arm-dumbbell-push-press': [pushPress(DUMBBELL_PRESS_GRIP), oneArm, camera(58, 20)],
  'kettlebell-push-press': [pushPress(KETTLEBELL_PRESS_GRIP), oneArm, camera(52, 22)],
  'double-kettlebell-push-press': pushPress(KETTLEBELL_PRESS_GRIP),
  'behind-the-neck-push-press': pushPress(behindNeckGrip(0.8)),
  'landmine-push-press': pushPress(LANDMINE_PRESS_GRIP),
};
