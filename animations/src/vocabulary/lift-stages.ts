import { adjustLegs, feet, lean, neck, pin, spine, travel } from './joints';
import type { Recipe } from './recipe';
import { left, right } from './sides';

// What the legs and trunk do at each stage of a lift. The arms come from `lift-grips.ts`.

const OVER_BALLS_OF_FEET_M = 0.15;

const pullingStance = feet({ out: 0.15, toeOut: 12 });

/** Flat-backed over a weight held `heightM` up. The knees bend as far as that needs. */
export const overWeight = (
  heightM: number,
  pitchDegrees: number,
  forwardM = OVER_BALLS_OF_FEET_M,
): Recipe => [
  pullingStance,
  lean({ pitch: pitchDegrees }),
  spine({ bend: -6 }),
  neck({ bend: -pitchDegrees / 2.5 }),
  pin('leftHand', { up: heightM, forward: forwardM }),
];

export const belowKnees = overWeight(0.42, 56);
export const atKnees = overWeight(0.51, 53);
export const aboveKnees = overWeight(0.6, 43);

/** Knees bent under an upright trunk, ready to jump. */
export const powerPosition: Recipe = [pullingStance, adjustLegs({ knee: 48 }), lean({ pitch: 5 })];
export const standingTall: Recipe = [pullingStance, adjustLegs({ knee: 6 })];

export const dipped: Recipe = [
  pullingStance,
  adjustLegs({ knee: 58 }),
  pin('hips', { forward: -0.02 }),
];

export const onToes: Recipe = [standingTall, adjustLegs({ heel: 26 }), lean({ pitch: -5 })];
const dropping: Recipe = feet({ out: 0.17, toeOut: 16, heel: 14, knee: 30 });

/** On feet that have jumped out to squat width. */
export const squatting = (kneeDegrees: number): Recipe => [
  feet({ out: 0.2, toeOut: 22, knee: kneeDegrees }),
  lean({ pitch: kneeDegrees * 0.235 }),
  spine({ bend: -kneeDegrees * 0.06 }),
  neck({ bend: -kneeDegrees * 0.08 }),
];

const quarterSquat = squatting(70);
export const fullSquat = squatting(125);
export const recovered = squatting(6);

const splitFeet = (aheadM: number, behindM: number, heelDegrees: number): Recipe => [
  right(feet({ out: 0.17, forward: aheadM, toeOut: 0 })),
  left(feet({ out: 0.17, forward: -behindM, toeOut: 0, heel: heelDegrees })),
];

const splitting: Recipe = [
  splitFeet(0.22, 0.3, 32),
  pin('hips', { up: 0.92, forward: 0.03 }),
  travel({ up: 0.03 }),
];

const inSplit: Recipe = [
  splitFeet(0.44, 0.62, 50),
  pin('hips', { up: 0.76, forward: 0.03 }),
  lean({ pitch: 3 }),
];

const frontFootBack: Recipe = [
  splitFeet(0.05, 0.62, 40),
  pin('hips', { up: 0.91, forward: -0.13 }),
  lean({ pitch: 3 }),
];

const feetInLine: Recipe = [
  feet({ out: 0.17, forward: 0.05, toeOut: 0, knee: 6 }),
  pin('hips', { forward: 0.07 }),
];

/** A way to get under a weight and stand up with it. */
export interface Catch {
  /** While the weight is still rising. */
  leaving: Recipe;
  /** As the hands turn over or punch up. */
  meeting: Recipe;
  holding: Recipe[];
}

export const SQUAT_CATCH: Catch = {
  leaving: dropping,
  meeting: squatting(85),
  holding: [fullSquat, quarterSquat, recovered],
};

export const POWER_CATCH: Catch = {
  leaving: onToes,
  meeting: squatting(45),
  holding: [quarterSquat, recovered],
};

export const SPLIT_CATCH: Catch = {
  leaving: onToes,
  meeting: splitting,
  holding: [inSplit, inSplit, frontFootBack, feetInLine],
};

/** Rises out of the squat without stopping to stand, so that a press can follow at once. */
export const THRUSTER_CATCH: Catch = { ...SQUAT_CATCH, holding: [fullSquat, quarterSquat] };

/** The knees never bend again. */
export const MUSCLE_CATCH: Catch = {
  leaving: onToes,
  meeting: standingTall,
  holding: [standingTall],
};
