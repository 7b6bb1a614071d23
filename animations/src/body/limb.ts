import { MathUtils } from 'three';
import type { Quaternion, Vector3 } from 'three';
import { REST_ARMS, REST_LEGS } from '../figure/rest-pose';
import { about, aimed, chain, DOWN, LEFT, moved, swing, towards, turned } from '../space';
import type { Limb } from './body';

export interface LimbBuild {
  upperLength: number;
  lowerLength: number;
  /** Knees fold backwards (1) and elbows forwards (-1). */
  fold: number;
}

export type Segments = Pick<
  Limb,
  'root' | 'middle' | 'end' | 'upper' | 'lower' | 'bend' | 'shortfall'
>;

function measure(
  { root, middle, end }: Pick<Limb, 'root' | 'middle' | 'end'>,
  fold: number,
): LimbBuild {
  return { upperLength: root.distanceTo(middle), lowerLength: middle.distanceTo(end), fold };
}

export const ARM = measure(REST_ARMS.left, -1);
export const LEG = measure(REST_LEGS.left, 1);

/** From root to end when the limb is bent so far. */
export function spanAt({ upperLength, lowerLength }: LimbBuild, bendDegrees: number): number {
  const cosine = Math.cos(MathUtils.degToRad(bendDegrees));
  return Math.sqrt(upperLength ** 2 + lowerLength ** 2 + 2 * upperLength * lowerLength * cosine);
}

export function bendLimb(
  build: LimbBuild,
  root: Vector3,
  upper: Quaternion,
  bendDegrees: number,
): Segments {
  const lower = chain(upper, about(LEFT, build.fold * bendDegrees));
  const middle = moved(root, turned(DOWN, upper), build.upperLength);
  const end = moved(middle, turned(DOWN, lower), build.lowerLength);
  return { root, middle, end, upper, lower, bend: bendDegrees, shortfall: 0 };
}

function cornerDegrees(first: number, second: number, opposite: number): number {
  const cosine = (first ** 2 + second ** 2 - opposite ** 2) / (2 * first * second);
  return MathUtils.radToDeg(Math.acos(MathUtils.clamp(cosine, -1, 1)));
}

/** Two-bone inverse kinematics. The elbow or knee folds about `hinge`. */
export function reachLimb(
  build: LimbBuild,
  root: Vector3,
  target: Vector3,
  hinge: Vector3,
): Segments {
  const distance = root.distanceTo(target);
  const lift = cornerDegrees(build.upperLength, distance, build.lowerLength);
  const bend = 180 - cornerDegrees(build.upperLength, build.lowerLength, distance);
  const upper = chain(aimed(towards(root, target), hinge), about(LEFT, -build.fold * lift));
  const segments = bendLimb(build, root, upper, bend);
  segments.shortfall = segments.end.distanceTo(target);
  return segments;
}

/** Shifts a posed limb's wrist or ankle, disturbing the rest as little as possible. */
export function nudgeLimb<Posed extends Limb>(
  build: LimbBuild,
  limb: Posed,
  shift: Vector3,
): Posed {
  const target = moved(limb.end, shift);
  const turn = swing(towards(limb.root, limb.end), towards(limb.root, target));
  return { ...limb, ...reachLimb(build, limb.root, target, turned(LEFT, chain(turn, limb.upper))) };
}
