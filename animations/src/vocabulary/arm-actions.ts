import { bendsTo, form, getsAbove, keeps, moves, staysStill, straightensTo } from './form';
import { adjustArms, arms, camera } from './joints';
import type { Recipe, Step } from './recipe';
import { wave } from './timing';

// Each action carries its form rules, and works with any position and load that suit it.

export const FLY_FORM = form(keeps('elbow', 5, 45), moves('leftHand', 0.5));

/** From wide open to together in front of the chest, where the palms face each other. */
export const chestFly: Recipe = [
  arms({
    raise: 86,
    plane: [98, -2],
    rotate: [8, -92],
    elbow: [32, 20],
    turn: -80,
    protract: [-10, 8],
  }),
  FLY_FORM,
];

export const reverseFly: Recipe = [
  arms({ raise: [74, 86], plane: [6, 96], rotate: [-80, 0], elbow: 18, protract: [10, -14] }),
  FLY_FORM,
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

/** Added to any way of holding the arms. */
export const shrug: Recipe = [
  adjustArms({ shrug: [-2, 22] }),
  form(moves('leftShoulder', 0.05), keeps('elbow', 0, 30)),
];

/** Bent arms that swing `degrees` each way, the left reaching forward at `peakAt`. */
export function pumpingArms(degrees: number, peakAt: number): Step {
  return arms({ raise: wave(-4, degrees, peakAt), out: 0.26, elbow: wave(90, 12, peakAt) });
}
