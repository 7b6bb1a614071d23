import { bySide } from '../body/body';
import type { Landmark } from '../body/landmarks';
import type {
  ArmAngles,
  ArmPose,
  Contact,
  Curve,
  FootPlace,
  HandPlace,
  Lean,
  LegAngles,
  LegPose,
  Place,
  Pose,
  Value,
} from '../body/pose';
import type { Region } from '../figure/regions';
import { changePose } from './recipe';
import type { Step } from './recipe';

export function changeArms(change: (arm: ArmPose) => ArmPose): Step {
  return changePose((pose) => ({ arms: bySide((side) => change(pose.arms[side])) }));
}

function changeLegs(change: (leg: LegPose) => LegPose): Step {
  return changePose((pose) => ({ legs: bySide((side) => change(pose.legs[side])) }));
}

// These four replace whatever the limbs were doing.
export const arms = (angles: ArmAngles): Step => changeArms(() => ({ by: 'angles', ...angles }));
export const hands = (place: HandPlace): Step => changeArms(() => ({ by: 'place', ...place }));
export const legs = (angles: LegAngles): Step => changeLegs(() => ({ by: 'angles', ...angles }));
export const feet = (place: FootPlace): Step => changeLegs(() => ({ by: 'place', ...place }));

// These change only the fields given.
export const adjustArms = (fields: ArmAngles | HandPlace): Step =>
  changeArms((arm) => ({ ...arm, ...fields }));
export const adjustLegs = (fields: LegAngles | FootPlace): Step =>
  changeLegs((leg) => ({ ...leg, ...fields }));
export const lean = (fields: Lean): Step =>
  changePose((pose) => ({ lean: { ...pose.lean, ...fields } }));
export const spine = (fields: Curve): Step =>
  changePose((pose) => ({ spine: { ...pose.spine, ...fields } }));
export const neck = (fields: Curve): Step =>
  changePose((pose) => ({ neck: { ...pose.neck, ...fields } }));

/** Moves the finished pose, planted feet and all. Any `up` makes the frame airborne. */
export const travel = (fields: Pose['travel']): Step =>
  changePose((pose) => ({ travel: { ...pose.travel, ...fields } }));

/**
 * Slides the body until a landmark is at a place. Without `up`, the height comes from `restOn`,
 * or else from planted feet, or else the lowest skin rests on the floor.
 */
export function pin(landmark: Landmark, place: Place = {}): Step {
  return changePose(() => ({ pin: { landmark, ...place } }));
}

/**
 * Rests a region on the floor, or at a height: `restOn('feet', ['hands', 0.45])`. With two
 * regions the body also tips until both touch, so its pitch need only be a rough guess.
 */
export function restOn(...regions: (Region | [Region, Value])[]): Step {
  const contacts = regions.map((each): Contact =>
    Array.isArray(each) ? { region: each[0], height: each[1] } : { region: each, height: 0 },
  );
  return changePose((pose) => ({ contacts, pin: { ...pose.pin, up: undefined } }));
}

/** Then tips the rested body forward about its first contact, while staying hands bend to follow. */
export const tip = (degrees: Value): Step => changePose(() => ({ tip: degrees }));

/** `aroundDegrees` is 0 from the front, 90 from the figure's left and 180 from behind. */
export function camera(aroundDegrees: number, aboveDegrees = 10): Step {
  return (movement) => ({ ...movement, camera: { around: aroundDegrees, above: aboveDegrees } });
}
