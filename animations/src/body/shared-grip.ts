import { bySide } from './body';
import { valueAt } from './keyframes';
import type { ArmPose, Pose, SharedGrip } from './pose';

const SHOULDER_WIDTH_OUT_M = 0.25;

function onBar(arm: ArmPose): ArmPose {
  const isUnderhand = arm.thumb === 'out' || valueAt(arm.turn ?? 0, 1) < 0;
  return {
    ...arm,
    out: valueAt(arm.out ?? SHOULDER_WIDTH_OUT_M, 0),
    thumb: isUnderhand ? 'out' : 'in',
    hand: 'fist',
  };
}

function holding(arm: ArmPose, { width, isBar, isClasped, hand }: SharedGrip): ArmPose {
  const spaced = width === undefined ? arm : { ...arm, out: width / 2 };
  if (isBar) return onBar(spaced);
  if (isClasped && !arm.fingers) return { ...spaced, thumb: undefined, palm: 'in', hand };
  return spaced;
}

/** Fits any arm action to a load that both hands hold, so that they cannot slide along it. */
export function withSharedGrip(pose: Pose, grip: SharedGrip): Pose {
  return { ...pose, arms: bySide((side) => holding(pose.arms[side], grip)) };
}
