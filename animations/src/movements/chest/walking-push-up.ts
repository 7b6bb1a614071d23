import { FULL_PUSH } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, feet, lean, pin, travel } from '../../vocabulary/joints';
import { palmsAt, plankAt, plankBottom, plankTop } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';

const SIDE_STEP_M = 0.17;
/** `steps` counts half-steps to the left: the body moves half as far as the stepping hand. */
const sidestepped = (steps: number, ...pose: Recipe[]): Recipe => {
  const openness = 1 - Math.abs(steps - 1);
  return [
    pose,
    adjustArms({ out: 0.14 + SIDE_STEP_M * openness }),
    adjustLegs({ spread: 10.5 * openness }),
    travel({ left: SIDE_STEP_M * steps }),
  ];
};
const liftedHand = adjustArms({ up: 0.08, hand: 0.1 });

const CRAWL_STEP_M = 0.28;
const LEADING_HAND_M = 1.58;

/** One hand leads, and the foot on the other side has stepped up. */
const crawling = (leading: typeof left, trailing: typeof left): Recipe => [
  leading(palmsAt({ forward: LEADING_HAND_M })),
  trailing(
    palmsAt({ forward: LEADING_HAND_M - CRAWL_STEP_M }),
    feet({ out: 0.2, forward: 0.18, toeOut: 55, heel: 55, kneeOut: 35 }),
  ),
];
const leftHandAhead = crawling(left, right);
const midStep: Recipe = [
  palmsAt({ forward: LEADING_HAND_M - CRAWL_STEP_M / 2 }),
  right(liftedHand),
  travel({ forward: CRAWL_STEP_M / 2 }),
];
const rightHandAhead: Recipe = [crawling(right, left), travel({ forward: CRAWL_STEP_M })];
const lowered: Recipe = [lean({ pitch: 83 }), pin('hips', { up: 0.26, forward: 0.92 })];
const pushUpFrom = (top: Recipe): Recipe[] => [top, [top, lowered], top];

const alligatorPushUp: Recipe = [
  plankAt(72.7),
  pin('hips', { up: 0.445, forward: 0.85 }),
  phases(...pushUpFrom(leftHandAhead), midStep, ...pushUpFrom(rightHandAhead)),
  oneWay,
  FULL_PUSH,
  camera(55, 18),
];

export const movements: Movements = {
  'lateral-walking-push-up': [
    plankTop,
    phases(
      sidestepped(0),
      sidestepped(0.5, left(liftedHand)),
      sidestepped(1),
      sidestepped(1, plankBottom),
      sidestepped(1),
      sidestepped(1.5, right(liftedHand)),
      sidestepped(2),
    ),
    camera(25, 12),
  ],
  'alligator-push-up': alligatorPushUp,
};
