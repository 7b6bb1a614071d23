import { ballUnder } from '../../gear/supports';
import { forwardPress, lyingPress } from '../../vocabulary/arm-actions';
import { kneesUp, supine } from '../../vocabulary/floor-positions';
import { underhand } from '../../vocabulary/holds';
import { adjustArms, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

/** A lying press with the elbows brushing the ribs, for close, neutral and underhand grips. */
export const tuckedPress: Recipe = [
  lyingPress,
  adjustArms({
    out: 0.24,
    forward: [0.23, 0.03],
    reachUp: [0.12, 0.995],
    elbowToward: { out: 0.35, up: -1, forward: -0.4 },
  }),
];

/** Palms towards the head, which the forearms allow only with the elbows fully tucked. */
export const reverseGrip: Recipe = [
  underhand,
  adjustArms({ elbowToward: { out: 0.1, up: -1, forward: -0.2 } }),
];

/** Follows a lying press, and starts it at this share of the full reach. */
export const pressedFrom = (share: number): Recipe => adjustArms({ reachUp: [share, 0.995] });

export const onFloorKneesUp: Recipe = [supine, kneesUp];

/** The floor stops the elbows, with the forearms upright. */
export const floorPress: Recipe = [
  onFloorKneesUp,
  lyingPress,
  pressedFrom(0.44),
  adjustArms({ out: [0.42, 0.37, 0.2], forward: [0.19, 0.02] }),
];

/** The upper back on a stability ball, with the hips held level. */
export const bridgedOnBall: Recipe = [
  lean({ pitch: -80 }),
  neck({ bend: -8 }),
  pin('hips', { up: 0.56 }),
  feet({ out: 0.2, forward: 0.47, toeOut: 10 }),
  ballUnder('ribs'),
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
