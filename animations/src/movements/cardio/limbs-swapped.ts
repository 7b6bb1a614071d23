import { bySide, OTHER_SIDE } from '../../body/body';
import { changePose } from '../../vocabulary/recipe';

/** The left arm and leg take the right's poses, and the other way round. The trunk is unchanged. */
export const limbsSwapped = changePose((pose) => ({
  arms: bySide((side) => pose.arms[OTHER_SIDE[side]]),
  legs: bySide((side) => pose.legs[OTHER_SIDE[side]]),
}));
