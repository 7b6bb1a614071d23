import { kettlebells } from '../../gear/hand-weights';
import { adjustLegs, arms, camera } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { overWeight } from '../../vocabulary/lift-stages';
import { stance } from '../../vocabulary/positions';
import type { Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { atEnd, frozenAt } from '../../vocabulary/timing';

// The places that a kettlebell passes through, as phases for the ballistic lifts.

/** The height of the handle when the bell stands on the floor. */
export const HANDLE_HEIGHT_M = 0.25;

const longArm = (raise: number, out: number): Recipe =>
  arms({ plumb: true, raise, out, elbow: 6, rotate: -40, turn: 45, wrist: 14 });

/** The backswing, then the snap of the hips. */
const swingPhases = (handOutM: number): Recipe[] => [
  [hinge(68, 42), atEnd, longArm(-24, handOutM)],
  [hinge(68, 42), frozenAt(0.15), longArm(32, handOutM + 0.02)],
];

export const SINGLE_SWING = swingPhases(0.09);

/** The hands are far enough apart for the bells to pass side by side. */
export const DOUBLE_SWING = swingPhases(0.125);

/** Hanging still between the legs, with the handle `heightM` up. */
export const deadHang = (heightM: number, pitchDegrees: number): Recipe => [
  overWeight(heightM, pitchDegrees),
  longArm(0, 0.03),
];

/** The elbow draws back past the ribs, so that the bell climbs close to the body. */
export const elbowTucked = arms({ raise: -18, plane: -20, elbow: 92, rotate: -12, turn: 30 });

/** The elbow leads, so that the hand can punch through at the top. */
export const elbowLeading = arms({
  raise: 100,
  plane: 62,
  elbow: 88,
  rotate: -30,
  turn: 0,
  wrist: 14,
});

/** Straight up the front of the body, for a lift with no swing. */
export const zippedUp: Recipe = [
  adjustLegs({ heel: 12 }),
  arms({ raise: 58, plane: 70, elbow: 88, rotate: -58, turn: 15, wrist: 50, shrug: 10 }),
];

/** The free arm is held out of the way. */
export const oneBell: Recipe = [
  stance(0.56, 16),
  kettlebells,
  loadIn('left'),
  right(arms({ raise: 28, plane: 105, elbow: 14, hand: 'relaxed' })),
  camera(106, 10),
];

export const twoBells: Recipe = [stance(0.76, 22), kettlebells, camera(106, 10)];
