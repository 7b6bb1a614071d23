import { landmark } from '../body/landmarks';
import { PLATE_RADIUS_M } from '../gear/bars';
import { prop } from '../gear/gear';
import { box } from '../gear/shapes';
import { point } from '../space';
import { bendsTo, form, getsAbove, straightensTo } from './form';
import { adjustArms, camera, travel } from './joints';
import type { PressGrip, PullGrip } from './lift-grips';
import {
  aboveKnees,
  atKnees,
  belowKnees,
  dipped,
  onToes,
  overWeight,
  powerPosition,
  standingTall,
} from './lift-stages';
import type { Catch } from './lift-stages';
import type { Recipe } from './recipe';
import { cycle, oneWay, phases } from './timing';

// Joins the stages of the body to those of the arms.

const BLOCK_OUT_M = 0.72;
const RISER_HEIGHT_M = 0.08;

export const FROM_FLOOR: Recipe[] = [overWeight(PLATE_RADIUS_M, 60), atKnees];
export const FROM_HANG: Recipe[] = [standingTall, aboveKnees, powerPosition];
export const FROM_HIGH_HANG: Recipe[] = [standingTall, powerPosition];
export const FROM_LOW_HANG: Recipe[] = [standingTall, aboveKnees, belowKnees, powerPosition];
export const FROM_BLOCKS: Recipe[] = [atKnees, powerPosition];
export const FROM_RISER: Recipe[] = [overWeight(PLATE_RADIUS_M - RISER_HEIGHT_M, 63), atKnees];
export const DUMBBELLS_FROM_FLOOR: Recipe[] = [overWeight(0.066, 68), belowKnees];

/** A block under each plate as the bar starts. */
export const liftingBlocks = prop('lifting blocks', ({ start }) => {
  const bar = landmark(start, 'hands');
  const height = bar.y - PLATE_RADIUS_M;
  return [-BLOCK_OUT_M, BLOCK_OUT_M].map((out) =>
    box(point(out, height / 2, bar.z), [0.34, height, 0.6], 'wood'),
  );
});

export const onRiser: Recipe = [
  travel({ up: RISER_HEIGHT_M }),
  prop('riser', () => [
    box(point(0, RISER_HEIGHT_M / 2, 0.06), [0.95, RISER_HEIGHT_M, 0.65], 'wood'),
  ]),
];

/** From the start to full extension, on straight arms. */
export function pullPhases(grip: PullGrip, start: Recipe[]): Recipe[] {
  return [
    ...start.map((stage) => [stage, grip.hanging]),
    [onToes, grip.hanging, adjustArms({ shrug: 18 })],
  ];
}

/** A whole clean or snatch. */
export function liftPhases(grip: PullGrip, start: Recipe[], under: Catch): Recipe[] {
  return [
    ...pullPhases(grip, start),
    [under.leaving, grip.pulledHigh],
    [under.meeting, grip.turningOver],
    ...under.holding.map((stage) => [stage, grip.caught]),
  ];
}

function dipAndDrivePhases(grip: PressGrip): Recipe[] {
  return [
    [dipped, grip.racked],
    [onToes, grip.driven],
  ];
}

/** A jerk, from the dip on. */
export function jerkPhases(grip: PressGrip, under: Catch): Recipe[] {
  return [...dipAndDrivePhases(grip), ...under.holding.map((stage) => [stage, grip.lockedOut])];
}

/** A strict press, with the body still. After a clean, its first phase is a pause. */
export function pressPhases(grip: PressGrip, stand: Recipe): Recipe[] {
  return [grip.racked, grip.driven, grip.lockedOut].map((held) => [stand, held]);
}

export const LEGS_DRIVE_IT_OVERHEAD = form(
  bendsTo('knee', 40),
  straightensTo('knee'),
  straightensTo('elbow'),
  getsAbove('leftHand', 'head', 0.05),
);

export const jerk = (grip: PressGrip, under: Catch): Recipe => [
  phases([standingTall, grip.racked], ...jerkPhases(grip, under)),
  grip.load,
  oneWay,
  LEGS_DRIVE_IT_OVERHEAD,
];

/** The legs stay straight once they have driven, and the weight is lowered under control. */
export const pushPress = (grip: PressGrip): Recipe => [
  phases(
    [standingTall, grip.racked],
    ...dipAndDrivePhases(grip),
    ...[grip.lockedOut, grip.lockedOut, grip.driven, grip.racked].map((held) => [
      standingTall,
      held,
    ]),
  ),
  camera(40, 18),
  grip.load,
  cycle(2.3),
  LEGS_DRIVE_IT_OVERHEAD,
];
