import type { Value } from '../../body/pose';
import { parallettes } from '../../gear/handholds';
import { boxUnder } from '../../gear/supports';
import { point } from '../../space';
import { palmsDown } from '../../vocabulary/floor-positions';
import { adjustArms, feet, lean, legs, neck, pin } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

// Ways to be on the hands, for handstands, planches and their push-ups.

export const LOCKED_CHEST_HEIGHT_M = 0.685;
/** The chest's height when the crown is on the floor. */
export const HEAD_DOWN_CHEST_HEIGHT_M = 0.39;
export const PARALLETTE_HEIGHT_M = 0.16;

/** The hands stay at zero, and the chest is placed above and ahead of them. */
export const onHands = (chestUp: number[], chestAhead: number[]): Recipe => [
  palmsDown({ from: 'room', out: 0.29, elbowToward: { out: 0.5, up: -0.3, forward: 1 } }),
  pin('chest', { up: chestUp, forward: chestAhead }),
];

export const upsideDown = (pitchDegrees: Value): Recipe => [
  lean({ pitch: pitchDegrees }),
  neck({ bend: -15 }),
  legs({ ankle: 40, spread: -1 }),
];

/** Turns flat hands into fists on two low rails. */
export const onParallettes: Recipe = [
  adjustArms({ hand: 'fist', palm: undefined, fingers: undefined, thumb: 'forward' }),
  parallettes,
];

/** Hips over the shoulders, with the toes on a box `behind` metres from the hands. */
export const feetOnBox = (behind: number): Recipe => [
  feet({ out: 0.1, up: 0.6, forward: -behind, heel: 75 }),
  boxUnder('feet', 'start', point(0, 0, -0.06)),
];
