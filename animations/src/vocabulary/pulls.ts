import { FULL_ELBOW_RANGE } from './form';
import { hands } from './joints';
import type { Recipe } from './recipe';

/** From hanging arms to the lower ribs, for a bent-over or chest-supported body. */
export const hangingRow: Recipe = [
  hands({
    out: 0.28,
    forward: [0, -0.17],
    reachUp: [-0.995, -0.36],
    thumb: 'in',
    elbowToward: { out: 0.6, up: -0.5, forward: -1 },
    protract: [12, -14],
  }),
  FULL_ELBOW_RANGE,
];

/** From ahead to the waist, for an upright body. */
export const levelRow: Recipe = [
  hands({
    out: [0.2, 0.23],
    up: [-0.18, -0.26],
    reachForward: [0.995, 0.24],
    palm: 'in',
    elbowToward: { out: 0.7, up: -0.5, forward: [0, -0.9] },
    protract: [16, -16],
  }),
  FULL_ELBOW_RANGE,
];

/** From overhead to the collarbones: a pulldown, or a pull-up for a hanging body. */
export const verticalPull: Recipe = [
  hands({
    out: 0.38,
    forward: [0.03, 0.17, 0.15],
    reachUp: [0.995, 0.02],
    thumb: 'in',
    elbowToward: { out: 1, up: [0, -1.2], forward: [0.6, 0.1] },
    shrug: [4, -3],
    protract: [0, -8],
  }),
  FULL_ELBOW_RANGE,
];

/** The same pull with the elbows in front, for neutral and underhand grips. */
export const closeVerticalPull: Recipe = [
  hands({
    out: 0.23,
    forward: [0.04, 0.25, 0.24],
    reachUp: [0.995, 0],
    palm: 'in',
    elbowToward: { out: 0.15, up: [0, -1], forward: [1, 0.4] },
    shrug: [4, -3],
  }),
  FULL_ELBOW_RANGE,
];
