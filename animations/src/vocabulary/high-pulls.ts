import { form, getsAbove, straightensTo } from './form';
import { adjustArms, adjustLegs, camera } from './joints';
import { CLEAN_GRIP, dumbbellSnatchGrip } from './lift-grips';
import type { PullGrip } from './lift-grips';
import { pullPhases } from './lift-phases';
import { onToes, overWeight } from './lift-stages';
import { stance } from './positions';
import type { Recipe } from './recipe';
import { phases } from './timing';

export const highPull = (grip: PullGrip, start: Recipe[]): Recipe => [
  phases(...pullPhases(grip, start), [onToes, grip.pulledHigh]),
  grip.load,
  form(straightensTo('lean', 10), straightensTo('knee'), getsAbove('elbows', 'shoulders', -0.06)),
  camera(40, 16),
];

const NARROW_GRIP: PullGrip = {
  ...dumbbellSnatchGrip(0.18),
  pulledHigh: [CLEAN_GRIP.pulledHigh, adjustArms({ up: -0.1, forward: 0.25 })],
};

/** With the hands between the knees, on a weight whose handle is `heightM` off the floor. */
export const sumoHighPull = (heightM: number): Recipe => [
  highPull(NARROW_GRIP, [overWeight(heightM, 54), overWeight(0.55, 34)]),
  stance(0.74, 32),
  adjustLegs({ heel: 0 }),
];
