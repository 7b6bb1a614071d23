import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { pumpingArms } from '../../vocabulary/arm-actions';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { adjustLegs, feet, lean, neck, pin, travel } from '../../vocabulary/joints';
import { run, walk } from '../../vocabulary/leg-actions';
import type { Recipe } from '../../vocabulary/recipe';
import { strides } from '../../vocabulary/timing';
import { STAIR } from './ground';
import type { Slope } from './ground';

// Keyframes here are ten to a cycle, starting as the left foot lands.

/** A tilted foot turns about a point this far behind its place. */
export const HEEL_BEHIND_M = 0.04;
const FLIGHT_BETWEEN_STEPS = travel({ up: [0, 0, 0, 0, 0.03, 0, 0, 0, 0, 0.03] });

interface FootPath {
  forward: number[];
  /** Above the ground. */
  lift: number[];
  heel: number[];
  /** Added to the ground's own tilt. */
  tilt: number[];
}

function feetOnSlope(slope: Slope, hipHeightM: number, path: FootPath): Recipe {
  const grade = Math.tan(MathUtils.degToRad(slope.degrees));
  return [
    pin('hips', { up: slope.height + hipHeightM }),
    feet({
      from: 'hips',
      out: 0.1,
      forward: path.forward,
      up: path.forward.map(
        (ahead, key) => (ahead - HEEL_BEHIND_M) * grade + path.lift[key] - hipHeightM,
      ),
      heel: path.heel,
      tilt: path.tilt.map((degrees) => degrees + slope.degrees),
    }),
  ];
}

export function walkUphill(slope: Slope): Recipe {
  return [
    walk,
    feetOnSlope(slope, 0.925, {
      forward: [0.29, 0.18, 0.07, -0.04, -0.15, -0.26, -0.37, -0.28, -0.02, 0.23],
      lift: [0, 0, 0, 0, 0, 0, 0, 0.05, 0.06, 0.04],
      heel: [0, 0, 0, 0, 6, 24, 48, 35, 10, 0],
      tilt: [4, 0, 0, 0, 0, 0, 0, -14, -12, 0],
    }),
    lean({ pitch: 10 }),
  ];
}

export function runUphill(slope: Slope): Recipe {
  return [
    run,
    feetOnSlope(slope, 0.85, {
      forward: [0.14, -0.07, -0.28, -0.49, -0.56, -0.44, -0.18, 0.1, 0.3, 0.28],
      lift: [0, 0, 0, 0, 0.26, 0.44, 0.44, 0.36, 0.22, 0.08],
      heel: [18, 22, 32, 58, 20, 0, 0, 0, 0, 8],
      tilt: [0, 0, 0, 0, -70, -105, -85, -50, -20, -8],
    }),
    FLIGHT_BETWEEN_STEPS,
    pumpingArms(52, 0.32),
    lean({ pitch: 22 }),
    neck({ bend: -14 }),
  ];
}

/** `ahead` and `above` count the stairs that the left foot has gained since it landed behind `nose`. */
function feetOnStairs(nose: Vector3, hipHeightM: number, ahead: number[], above: number[]): Recipe {
  const passedBy = (key: number): number => (2 * key) / ahead.length;
  return [
    pin('hips', { up: nose.y + hipHeightM }),
    feet({
      from: 'hips',
      out: 0.11,
      forward: ahead.map((stairs, key) => nose.z + 0.04 + (stairs - passedBy(key)) * STAIR.depth),
      up: above.map((stairs, key) => (stairs - passedBy(key)) * STAIR.rise - hipHeightM),
    }),
    form(bendsTo('hip', 55), straightensTo('knee', 40)),
  ];
}

export function walkUpstairs(nose: Vector3): Recipe {
  return [
    feetOnStairs(
      nose,
      0.8,
      [0, 0, 0, 0, 0, 0, 0, 0.25, 1, 1.75],
      [0, 0, 0, 0, 0, 0, 0.25, 1.25, 2.1, 2.25],
    ),
    adjustLegs({ heel: [0, 0, 0, 0, 0, 12, 32, 34, 22, 6] }),
    lean({ pitch: 12 }),
    strides(1.6),
  ];
}

export function runUpstairs(nose: Vector3): Recipe {
  return [
    feetOnStairs(
      nose,
      0.91,
      [0, 0, 0, 0, 0, 0.05, 0.45, 1, 1.65, 1.95],
      [0, 0, 0, 0, 0.3, 1, 1.8, 2.4, 2.6, 2.3],
    ),
    adjustLegs({ heel: [14, 12, 18, 34, 44, 44, 38, 28, 16, 14] }),
    FLIGHT_BETWEEN_STEPS,
    pumpingArms(40, 0.32),
    lean({ pitch: 15 }),
    strides(0.8),
  ];
}
