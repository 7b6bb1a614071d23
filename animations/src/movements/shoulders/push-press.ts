import { camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';
import { cycle, phases } from '../../vocabulary/timing';
import { KETTLEBELL_PRESS_GRIP } from '../kettlebell/bell-path';
import {
  behindNeckGrip,
  DUMBBELL_PRESS_GRIP,
  FRONT_RACK_GRIP,
  LANDMINE_PRESS_GRIP,
} from '../olympic-lifts/grips';
import type { PressGrip } from '../olympic-lifts/grips';
import { dipAndDrivePhases, LEGS_DRIVE_IT_OVERHEAD } from '../olympic-lifts/lift';
import { standingTall } from '../olympic-lifts/stages';

/** The legs stay straight once they have driven, and the weight is lowered under control. */
export const pushPress = (grip: PressGrip): Recipe => [
  phases(
    [standingTall, grip.racked],
    ...dipAndDrivePhases(grip),
    ...[grip.lockedOut, grip.lockedOut, grip.driven, grip.racked].map((held) => [
      standingTall,
      held,
    ]),
  ),
  camera(40, 18),
  grip.load,
  cycle(2.3),
  LEGS_DRIVE_IT_OVERHEAD,
];

export const movements: Movements = {
  'push-press': pushPress(FRONT_RACK_GRIP),
  'dumbbell-push-press': pushPress(DUMBBELL_PRESS_GRIP),
  'single-arm-dumbbell-push-press': [pushPress(DUMBBELL_PRESS_GRIP), oneArm, camera(58, 20)],
  'kettlebell-push-press': [pushPress(KETTLEBELL_PRESS_GRIP), oneArm, camera(52, 22)],
  'double-kettlebell-push-press': pushPress(KETTLEBELL_PRESS_GRIP),
  'behind-the-neck-push-press': pushPress(behindNeckGrip(0.8)),
  'landmine-push-press': pushPress(LANDMINE_PRESS_GRIP),
};
