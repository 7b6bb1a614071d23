import { bendsTo, form, getsAbove, keeps, moves, staysStill, straightensTo } from './form';
import { adjustArms, arms, camera, hands } from './joints';
import type { Recipe } from './recipe';

// Each action carries its form rules, and works with any position and load that suit it.

const FULL_ELBOW_RANGE = form(bendsTo('elbow', 85), straightensTo('elbow'));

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

/** From wide open to together in front of the chest. */
export const fly: Recipe = [
  arms({ raise: 86, plane: [92, -2], rotate: [0, -88], elbow: [28, 18], protract: [-10, 8] }),
  form(keeps('elbow', 5, 45), moves('leftHand', 0.5)),
];

export const reverseFly: Recipe = [
  arms({ raise: [74, 86], plane: [6, 96], rotate: [-80, 0], elbow: 18, protract: [10, -14] }),
  form(keeps('elbow', 5, 45), moves('leftHand', 0.5)),
];

const RAISED_LEVEL = form(keeps('elbow', 0, 35), getsAbove('leftHand', 'leftShoulder', -0.08));
export const lateralRaise: Recipe = [arms({ raise: [13, 88], plane: 78, elbow: 16 }), RAISED_LEVEL];
export const frontRaise: Recipe = [
  arms({ raise: [14, 90], plane: 8, elbow: 10, turn: 80 }),
  RAISED_LEVEL,
];

/** Underhand, with the upper arms hanging however the trunk leans. */
export const curl: Recipe = [
  arms({
    plumb: true,
    raise: [12, 18],
    plane: [45, 25],
    elbow: [14, 130],
    rotate: [8, 14],
    turn: -80,
  }),
  form(bendsTo('elbow', 115), straightensTo('elbow', 30), staysStill('leftElbow', 0.12)),
];

const ELBOW_EXTENSION = form(
  bendsTo('elbow', 85),
  straightensTo('elbow'),
  staysStill('leftElbow', 0.12),
);
export const pushdown: Recipe = [
  arms({ plumb: true, raise: [8, 14], plane: 20, elbow: [108, 8], rotate: -8, turn: 80 }),
  ELBOW_EXTENSION,
];
export const overheadExtension: Recipe = [
  arms({ raise: [162, 168], plane: 12, elbow: [120, 10], rotate: -12 }),
  ELBOW_EXTENSION,
  camera(55),
];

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

/** Added to any way of holding the arms. */
export const shrug: Recipe = [
  adjustArms({ shrug: [-2, 22] }),
  form(moves('leftShoulder', 0.05), keeps('elbow', 0, 30)),
];
