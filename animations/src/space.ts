import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

/** A place in the room in metres. The figure stands at zero and faces forward. */
export function point(leftM: number, upM: number, forwardM: number): Vector3 {
  return new Vector3(leftM, upM, forwardM);
}

export const LEFT = point(1, 0, 0);
export const UP = point(0, 1, 0);
export const DOWN = point(0, -1, 0);
export const FORWARD = point(0, 0, 1);
export const BACK = point(0, 0, -1);
/** Signs for the two halves of anything that is symmetric. */
export const RIGHT_AND_LEFT = [-1, 1];
export const UNTURNED = new Quaternion();

// Three.js changes vectors in place. These return new ones, so a solved body can be shared.

export function moved(origin: Vector3, direction: Vector3, distanceM = 1): Vector3 {
  return origin.clone().addScaledVector(direction, distanceM);
}

export function between(from: Vector3, to: Vector3, share = 0.5): Vector3 {
  return from.clone().lerp(to, share);
}

export function towards(from: Vector3, to: Vector3): Vector3 {
  return to.clone().sub(from).normalize();
}

export function turned(vector: Vector3, rotation: Quaternion): Vector3 {
  return vector.clone().applyQuaternion(rotation);
}

/** The direction nearest to `vector` that is square to `axis`. */
export function squareTo(vector: Vector3, axis: Vector3): Vector3 {
  const rest = moved(vector, axis, -vector.dot(axis));
  const isParallel = rest.lengthSq() < 1e-10;
  return isParallel ? point(0.01, 0.02, 1).cross(axis).normalize() : rest.normalize();
}

export function degreesBetween(first: Vector3, second: Vector3): number {
  return MathUtils.radToDeg(first.angleTo(second));
}

export function about(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
}

/** Each rotation acts in the axes left by those before it. */
export function chain(...rotations: Quaternion[]): Quaternion {
  const total = new Quaternion();
  for (const rotation of rotations) total.multiply(rotation);
  return total;
}

export function undo(rotation: Quaternion): Quaternion {
  return rotation.clone().invert();
}

export function swing(from: Vector3, to: Vector3): Quaternion {
  return new Quaternion().setFromUnitVectors(from, to);
}

/** Turns DOWN to `direction`, and LEFT as near to `left` as that allows. */
export function aimed(direction: Vector3, left: Vector3): Quaternion {
  const up = direction.clone().negate();
  const across = squareTo(left, up);
  const basis = new Matrix4().makeBasis(across, up, across.clone().cross(up));
  return new Quaternion().setFromRotationMatrix(basis);
}

export function centreOf(points: Vector3[]): Vector3 {
  return points.reduce((sum, each) => sum.add(each), point(0, 0, 0)).divideScalar(points.length);
}
