import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { station } from '../../gear/gear';
import { box, disc, onFloor, rod, tube } from '../../gear/shapes';
import { FORWARD, moved, point, UP } from '../../space';
import { bendsTo, form, keeps, moves } from '../../vocabulary/form';
import {
  adjustArms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { lasting } from '../../vocabulary/timing';

const ROPE_RADIUS_M = 0.019;
const PEG_PITCH_M = 0.15;
const PEG_OUT_M = 0.22;
const BOARD_AHEAD_M = 0.11;

const climbingRope = station('climbing rope', ({ bounds }) => {
  const top = point(0, bounds.max.y + 0.2, 0);
  return [rod(top, onFloor(top), ROPE_RADIUS_M, 'cord'), disc(top, UP, 0.07, 0.03, 'trim')];
});

/** Taut from the ceiling to the hands, and hanging slack from there down between the legs. */
const leaningRope = station('climbing rope pulled aside', ({ body }) => {
  const top = point(0, 2.2, 0.05);
  const grips = SIDES.map((side) => gripOf(body.arms[side])).sort(
    (first, second) => second.y - first.y,
  );
  const overHips = onJoint(body.trunk.hips, point(0, 0.02, 0.16));
  const overLegs = landmark(body, 'knees').add(point(0, 0.1, 0.15));
  return [
    tube([top, ...grips, overHips, overLegs, onFloor(overLegs)], ROPE_RADIUS_M, 'cord'),
    disc(top, UP, 0.07, 0.03, 'trim'),
  ];
});

const pegboard = station('pegboard', ({ body }) => {
  const holes = SIDES.flatMap((side) =>
    Array.from({ length: 7 }, (_, row) =>
      disc(
        point(OUTWARD[side] * PEG_OUT_M, 1.95 + row * PEG_PITCH_M, BOARD_AHEAD_M),
        FORWARD,
        0.022,
        0.054,
      ),
    ),
  );
  const pegs = SIDES.map((side) =>
    disc(moved(gripOf(body.arms[side]), FORWARD, 0.03), FORWARD, 0.016, 0.2, 'steel'),
  );
  return [box(point(0, 2.4, BOARD_AHEAD_M), [0.75, 1.15, 0.05], 'wood'), holes, pegs];
});

/** The heights of the chest and of each hand, which keeps its hold while its height repeats. */
const climbing = (chestUp: number[], leftUp: number[], rightUp: number[]): Recipe => [
  pin('chest', { up: chestUp, forward: -0.27 }),
  lean({ pitch: -8 }),
  neck({ bend: -14 }),
  hands({
    from: 'room',
    thumb: { up: 1, forward: -0.9 },
    elbowToward: { out: 0.7, up: -1, forward: 0.4 },
  }),
  left(adjustArms({ up: leftUp })),
  right(adjustArms({ up: rightUp })),
  lasting(3),
  form(moves('chest', 0.25), bendsTo('elbow', 90)),
  camera(122, 6),
];

/** Knees up, clamp, stand on the rope, then reach with each hand. */
const ropeClimb: Recipe = [
  climbing([1.62, 1.7, 2.08, 2.1, 2.1], [2.22, 2.22, 2.22, 2.22, 2.7], [2.1, 2.1, 2.1, 2.58, 2.58]),
  feet({
    from: 'hips',
    out: 0.065,
    up: [-0.92, -0.5, -0.88, -0.9, -0.9],
    forward: 0.17,
    toeOut: 0,
    tilt: -20,
    kneeOut: [0, 22, 0, 0, 0],
  }),
  climbingRope,
];

const pegboardClimb: Recipe = [
  climbing([1.82, 1.92, 2.04, 2.08, 2.2], [2.1, 2.25, 2.25, 2.4, 2.4], [2.1, 2.1, 2.25, 2.25, 2.4]),
  adjustArms({ out: PEG_OUT_M, thumb: 'back', elbowToward: { out: 0.5, up: -1, forward: 0.2 } }),
  left(adjustArms({ forward: [0, -0.07, 0, 0, 0, -0.07, 0, 0, 0] })),
  right(adjustArms({ forward: [0, 0, 0, -0.07, 0, 0, 0, -0.07, 0] })),
  legs({ hip: 8, knee: 45, ankle: 30 }),
  pegboard,
  camera(138, 6),
];

const pullToStand: Recipe = [
  lean({ pitch: [-86, -72, -58, -42, -22] }),
  legs({ spread: 6, ankle: [10, 20] }),
  pin('ankles'),
  restOn('feet'),
  hands({ from: 'room', palm: 'in', flare: 40 }),
  left(
    adjustArms({ up: [0.76, 0.76, 1.2, 1.2, 1.62], forward: [-1.05, -1.05, -0.75, -0.75, -0.25] }),
  ),
  right(
    adjustArms({
      up: [0.66, 0.98, 0.98, 1.42, 1.42],
      forward: [-1.12, -0.92, -0.92, -0.45, -0.32],
    }),
  ),
  leaningRope,
  lasting(3),
  form(keeps('hip', 0, 10), moves('chest', 1)),
  camera(112, 4),
];

export const movements: Movements = {
  'legless-rope-climb': [
    climbing(
      [1.66, 1.9, 1.96, 2.2, 2.26],
      [2.25, 2.25, 2.25, 2.25, 2.85],
      [1.98, 1.98, 2.55, 2.55, 2.55],
    ),
    legs({ hip: 45, spread: 16, knee: 35, ankle: 30 }),
    climbingRope,
  ],
  'rope-climb': ropeClimb,
  'rope-pull-to-stand': pullToStand,
  'pegboard-climb': pegboardClimb,
};
