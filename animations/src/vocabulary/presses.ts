import { landmine } from '../gear/landmine';
import { bendsTo, form, FULL_ELBOW_RANGE, getsAbove, straightensTo } from './form';
import { adjustArms, arms, camera, hands } from './joints';
import type { Recipe } from './recipe';
import { oneArm } from './sides';

/** Straight up from the chest, lying at any angle. On a bar the hands keep their first width. */
export const lyingPress: Recipe = [
  hands({
    out: [0.4, 0.38, 0.2],
    forward: [0.13, 0.02],
    reachUp: [0.1, 0.995],
    thumb: 'in',
    elbowToward: { out: 1, up: -0.6, forward: -0.5 },
    protract: [-10, 0],
  }),
  FULL_ELBOW_RANGE,
];

/** Away from the chest, square to the trunk: machines, cables and bands. */
export const forwardPress: Recipe = [
  hands({
    from: 'chest',
    out: [0.36, 0.2],
    up: [-0.1, -0.04],
    reachForward: [0.15, 0.995],
    thumb: 'in',
    flare: 60,
    protract: [-10, 8],
  }),
  FULL_ELBOW_RANGE,
];

/** From beside the ears, for dumbbells and handles. */
export const shoulderPress: Recipe = [
  hands({
    out: [0.43, 0.42, 0.22],
    forward: [0.1, 0.02],
    reachUp: [0.1, 0.995],
    thumb: 'in',
    elbowToward: { out: 1, up: [-1.5, -0.2], forward: 0.5 },
  }),
  FULL_ELBOW_RANGE,
];

/** From the collarbones and round the face, for a bar. */
export const frontPress: Recipe = [
  hands({
    out: 0.31,
    forward: [0.17, 0.18, 0],
    reachUp: [-0.03, 0.995],
    thumb: 'in',
    elbowToward: { out: [0.3, 1], up: [-1, -0.2], forward: 0.6 },
  }),
  FULL_ELBOW_RANGE,
];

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

/** Follows a lying press, and starts it at this share of the full reach. */
export const pressedFrom = (share: number): Recipe => adjustArms({ reachUp: [share, 0.995] });

/** Palms facing each other, with the elbows in front. */
export const neutralPress: Recipe = [
  shoulderPress,
  hands({
    out: [0.29, 0.3, 0.23],
    forward: [0.22, 0.2, 0.02],
    reachUp: [0.06, 0.995],
    thumb: 'back',
    elbowToward: { out: 0.35, up: [-1, -0.2], forward: 1 },
  }),
];

/** One weight in both hands, from the upper chest and past the face. */
export const twoHandPress: Recipe = [
  frontPress,
  hands({
    forward: [0.28, 0.28, 0.06],
    reachUp: [-0.15, 0.995],
    elbowToward: { out: 0.5, up: [-1, -0.2], forward: 0.6 },
  }),
];

/** From the rack, with the fist at the collarbone, and up on an upright forearm. */
export const pressFromRack: Recipe = [
  arms({
    raise: [26, 88, 176],
    plane: [12, 40, 55],
    rotate: [-18, 38, 55],
    elbow: [138, 92, 5],
    turn: [10, 0, 15],
  }),
  form(bendsTo('elbow', 120), straightensTo('elbow'), getsAbove('leftHand', 'head', 0.35)),
];

export const landminePress: Recipe = [
  arms({ raise: [15, 125], elbow: [130, 8], out: 0.22 }),
  landmine(),
  oneArm,
  form(bendsTo('elbow', 110), straightensTo('elbow')),
  camera(65),
];
