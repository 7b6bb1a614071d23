import { bySide, SIDES } from '../body/body';
import type { Body, Side } from '../body/body';
import type { ArmPose, Pose, SharedGrip } from '../body/pose';
import type { Timing } from '../body/timeline';
import type { Gear } from '../gear/gear';

export interface CameraAngle {
  /** 0 faces the figure, 90 is at its left and 180 behind it. */
  around: number;
  above: number;
}

/** Gives what a coach would object to, or nothing. */
export type FormRule = (bodies: Body[]) => string | undefined;

export interface Movement {
  /** One pose with keyframes in it, or several phases. */
  poses: Pose[];
  gear: Gear[];
  grip: SharedGrip;
  timing: Timing;
  workingArms: Side[];
  workingLegs: Side[];
  camera?: CameraAngle;
  rules: FormRule[];
  allowances: Partial<Record<string, number>>;
}

export type Step = (movement: Movement) => Movement;

/** Steps in order, nested freely. A later step overrides an earlier one. */
export type Recipe = Step | Recipe[];

/** What a movement file exports as `movements`: recipes by catalogue id. */
export type Movements = Record<string, Recipe>;

export const MID_FOOT_M = 0.07;
export const RELAXED_ARM: ArmPose = {
  by: 'angles',
  raise: 11,
  plane: 90,
  elbow: 12,
  hand: 'relaxed',
};

const STANDING_STILL: Movement = {
  poses: [
    {
      lean: {},
      spine: {},
      neck: {},
      arms: bySide(() => RELAXED_ARM),
      legs: bySide(() => ({ by: 'place', out: 0.14, toeOut: 8, knee: 6 })),
      pin: { landmark: 'weight', forward: 0.055 },
      contacts: [],
      tip: 0,
      travel: {},
    },
  ],
  gear: [],
  grip: {},
  timing: { kind: 'outAndBack' },
  workingArms: SIDES,
  workingLegs: SIDES,
  rules: [],
  allowances: {},
};

/** Every recipe starts from a figure standing in balance with its arms relaxed. */
export function follow(recipe: Recipe, from = STANDING_STILL): Movement {
  return Array.isArray(recipe)
    ? recipe.reduce((movement: Movement, step) => follow(step, movement), from)
    : recipe(from);
}

export function changePose(change: (pose: Pose) => Partial<Pose>): Step {
  return (movement) => ({
    ...movement,
    poses: movement.poses.map((pose) => ({ ...pose, ...change(pose) })),
  });
}
