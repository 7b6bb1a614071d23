import { allow } from './form';
import { adjustArms, arms, changeArms, hands } from './joints';
import type { Recipe, Step } from './recipe';

// Grips, which follow an arm action, and ways to keep the arms still.

function grip(turnDegrees: number, thumb: 'in' | 'out'): Step {
  return changeArms((arm) => ({
    ...arm,
    turn: turnDegrees,
    palm: undefined,
    thumb: arm.by === 'place' ? thumb : undefined,
  }));
}

export const overhand = grip(85, 'in');
export const underhand = grip(-85, 'out');
/** Palms facing each other. */
export const neutralGrip = changeArms((arm) => ({
  ...arm,
  turn: 0,
  thumb: undefined,
  palm: arm.by === 'place' ? 'in' : undefined,
}));
/** Metres between the hands all through the movement. Shoulder width is 0.45. */
export const gripWidth = (widthM: number): Step => adjustArms({ out: widthM / 2 });

/** Straight down beside the body however it leans: dumbbells in a lunge, a shrug or a carry. */
export const armsHanging = arms({ plumb: true, raise: 11, plane: 90, elbow: 8 });

/** Straight down with the load brushing the legs. `gapM` is its radius: 0.07 for dumbbells. */
export function armsHangingInFront(gapM = 0.02): Step {
  return hands({ out: 0.27, reachUp: -1, clearLegs: gapM, thumb: 'in', flare: 60 });
}

export const barOnBack = hands({
  from: 'chest',
  out: 0.43,
  up: 0.057,
  forward: -0.107,
  thumb: 'in',
  elbowToward: { out: 0.3, up: -1, forward: -0.45 },
  protract: -12,
  wrist: -11,
});

/** A barbell on the front of the shoulders with the elbows high. */
export const frontRack: Recipe = [
  hands({
    from: 'chest',
    out: 0.29,
    up: 0.1,
    forward: 0.09,
    thumb: 'in',
    elbowToward: { out: 0.15, up: -0.4, forward: 1 },
    wrist: -78,
    protract: 14,
  }),
  // A rack does bend the wrists right back.
  allow('wrist', 100),
];

/** Dumbbells or kettlebells at the shoulders. */
export const shoulderRack = arms({ raise: 28, plane: 15, elbow: 138, rotate: -5 });

/** Both hands in front of the breastbone, for a goblet load, plate or ball. */
export const handsAtChest = hands({
  from: 'chest',
  out: 0.06,
  up: -0.07,
  forward: 0.26,
  palm: 'in',
  elbowToward: { out: 0.35, up: -1 },
});

/** Locked out over the shoulders however the trunk leans. */
export const armsOverhead = hands({ out: 0.3, forward: -0.02, reachUp: 1, thumb: 'in', flare: 60 });

export const armsForward = arms({ plumb: true, raise: 88, elbow: 5, turn: 80, hand: 'relaxed' });

export const handsOnHips = hands({
  from: 'hips',
  out: 0.17,
  up: 0.08,
  forward: 0.07,
  hand: 'relaxed',
  palm: 'in',
  elbowToward: { out: 1, forward: -0.5 },
});

export const handsBehindHead = hands({
  from: 'head',
  out: 0.055,
  up: -0.01,
  forward: -0.095,
  hand: 'relaxed',
  palm: 'forward',
  elbowToward: { out: 1, up: 0.3, forward: 0.45 },
});

export const armsCrossed = hands({
  from: 'chest',
  out: -0.09,
  up: 0,
  forward: 0.15,
  hand: 'relaxed',
  palm: 'back',
  elbowToward: { out: 0.3, up: -1, forward: 0.9 },
});

/** Holding a bar, plate or dumbbell on the front of the hips. */
export const handsOnLap = hands({
  from: 'hips',
  out: 0.3,
  up: 0.01,
  forward: 0.145,
  thumb: 'in',
  flare: 60,
});

/** Gripping beside the seat of a machine. Add `fixedHandles`. */
export const handsBesideSeat = hands({
  from: 'hips',
  out: 0.29,
  up: -0.12,
  forward: 0.04,
  thumb: 'forward',
});

/** The wrists curl just enough for a load to hang straight down. */
export const hangingPlumb: Recipe = [armsHanging, adjustArms({ wrist: 16 })];
