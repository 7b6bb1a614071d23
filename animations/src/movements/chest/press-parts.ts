import { onFloorKneesUp } from '../../vocabulary/floor-positions';
import { underhand } from '../../vocabulary/holds';
import { adjustArms } from '../../vocabulary/joints';
import { forwardPress, lyingPress, pressedFrom } from '../../vocabulary/presses';
import type { Recipe } from '../../vocabulary/recipe';

/** Palms towards the head, which the forearms allow only with the elbows fully tucked. */
export const reverseGrip: Recipe = [
  underhand,
  adjustArms({ elbowToward: { out: 0.1, up: -1, forward: -0.2 } }),
];

/** The floor stops the elbows, with the forearms upright. */
export const floorPress: Recipe = [
  onFloorKneesUp,
  lyingPress,
  pressedFrom(0.44),
  adjustArms({ out: [0.42, 0.37, 0.2], forward: [0.19, 0.02] }),
];

/** A forward press that finishes at head height. */
export const upwardPress: Recipe = [
  forwardPress,
  adjustArms({ out: [0.36, 0.12], up: [-0.12, 0.32] }),
];

/** A forward press that finishes at the waist. */
export const downwardPress: Recipe = [
  forwardPress,
  adjustArms({ out: [0.36, 0.12], up: [-0.14, -0.3] }),
];
