import { bySide, OTHER_SIDE } from '../body/body';
import type { Side } from '../body/body';
import { changeArms } from './joints';
import { changePose, follow, RELAXED_ARM } from './recipe';
import type { Recipe, Step } from './recipe';
import { atStart, bothSides } from './timing';

function onlyOn(side: Side, recipe: Recipe): Step {
  return (movement) => {
    const changed = follow(recipe, movement);
    const poses = movement.poses.map((pose, phase) => ({
      ...pose,
      arms: { ...pose.arms, [side]: changed.poses[phase].arms[side] },
      legs: { ...pose.legs, [side]: changed.poses[phase].legs[side] },
    }));
    return { ...movement, poses, rules: changed.rules, allowances: changed.allowances };
  };
}

/** Takes only what the steps do to the left arm and leg, and their form rules. */
export const left = (...steps: Recipe[]): Step => onlyOn('left', steps);
export const right = (...steps: Recipe[]): Step => onlyOn('right', steps);

/** Only this hand holds the load, and only this side's upper body is red. No pose changes. */
export function loadIn(side: Side): Step {
  return (movement) => ({ ...movement, workingArms: [side] });
}

/** The left arm works, being nearer the camera, and the right relaxes. */
export const oneArm: Recipe = [loadIn('left'), right(changeArms(() => RELAXED_ARM))];

/** Only the left leg takes a cuff or pad and is red. Pose the other with `right(...)`. */
export const oneLeg: Step = (movement) => ({ ...movement, workingLegs: ['left'] });

/** The left limbs move while the right wait at their start, and then they swap. */
export const alternating: Recipe = [right(atStart), bothSides];

/** The left arm and leg take the right's poses, and the other way round. The trunk is unchanged. */
export const limbsSwapped = changePose((pose) => ({
  arms: bySide((side) => pose.arms[OTHER_SIDE[side]]),
  legs: bySide((side) => pose.legs[OTHER_SIDE[side]]),
}));
