import type { Quaternion, Vector3 } from 'three';
import {
  about,
  aimed,
  between,
  LEFT,
  moved,
  point,
  squareTo,
  towards,
  turned,
  UNTURNED,
  UP,
} from '../space';

/** Skin may press into `pad`, `ball` and `cord`. A `band` wraps round it, so is not checked. */
export type Material =
  'steel' | 'frame' | 'iron' | 'trim' | 'wood' | 'wall' | 'mat' | 'pad' | 'ball' | 'cord' | 'band';

/** A box or an upright cylinder with rounded edges. */
export interface Shape {
  form: 'box' | 'cylinder';
  centre: Vector3;
  rotation: Quaternion;
  halfSize: Vector3;
  rounding: number;
  material: Material;
}

const BEAM_M = 0.05;
const FLOOR_BEAM_HEIGHT_M = 0.028;
const RING_PIECES = 14;

/** `size` is width, height and depth before it is turned. */
export function box(
  centre: Vector3,
  size: [number, number, number],
  material: Material,
  rotation = UNTURNED,
): Shape {
  const rounding = Math.min(material === 'pad' ? 0.022 : 0.006, Math.min(...size) / 2);
  return {
    form: 'box',
    centre,
    rotation,
    halfSize: point(...size).divideScalar(2),
    rounding,
    material,
  };
}

export function rod(
  from: Vector3,
  to: Vector3,
  radiusM: number,
  material: Material = 'steel',
): Shape {
  const length = from.distanceTo(to);
  return {
    form: 'cylinder',
    centre: between(from, to),
    rotation: length > 0 ? aimed(towards(from, to), LEFT) : UNTURNED,
    halfSize: point(radiusM, length / 2, radiusM),
    rounding: Math.min(radiusM / 4, length / 4, 0.012),
    material,
  };
}

export function sphere(centre: Vector3, radiusM: number, material: Material): Shape {
  return {
    form: 'cylinder',
    centre,
    rotation: UNTURNED,
    halfSize: point(radiusM, radiusM, radiusM),
    rounding: radiusM,
    material,
  };
}

/** A wheel, plate or roller. */
export function disc(
  centre: Vector3,
  axis: Vector3,
  radiusM: number,
  thicknessM: number,
  material: Material = 'iron',
): Shape {
  return rod(
    moved(centre, axis, -thicknessM / 2),
    moved(centre, axis, thicknessM / 2),
    radiusM,
    material,
  );
}

/** A bent rod through the given points. */
export function tube(points: Vector3[], radiusM: number, material: Material = 'steel'): Shape[] {
  return points.slice(1).map((to, index) => {
    const along = towards(points[index], to);
    return rod(
      moved(points[index], along, -radiusM / 2),
      moved(to, along, radiusM / 2),
      radiusM,
      material,
    );
  });
}

export function ring(
  centre: Vector3,
  axis: Vector3,
  radiusM: number,
  thicknessM: number,
  material: Material,
): Shape[] {
  const spoke = squareTo(UP, axis);
  const rim = Array.from({ length: RING_PIECES + 1 }, (_, piece) =>
    moved(centre, turned(spoke, about(axis, (360 * piece) / RING_PIECES)), radiusM),
  );
  return tube(rim, thicknessM / 2, material);
}

/** Square steel framing through the given points. */
export function beams(...points: Vector3[]): Shape[] {
  return points.slice(1).map((to, index) => {
    const { centre, rotation, halfSize } = rod(points[index], to, BEAM_M);
    return box(centre, [BEAM_M, halfSize.y * 2 + BEAM_M * 0.8, BEAM_M], 'frame', rotation);
  });
}

/** The spot below a point where framing lies on the floor. */
export function onFloor(above: Vector3): Vector3 {
  return point(above.x, FLOOR_BEAM_HEIGHT_M, above.z);
}

export function crossFoot(above: Vector3, halfWidthM: number, direction = LEFT): Shape[] {
  const ends = [-halfWidthM, halfWidthM].map((distance) =>
    moved(onFloor(above), direction, distance),
  );
  return [...beams(...ends), ...ends.map((end) => box(end, [0.062, 0.058, 0.062], 'iron'))];
}

/** An upright from a point down to a foot on the floor. */
export function post(top: Vector3, footHalfWidthM = 0.18, footDirection = LEFT): Shape[] {
  return [...beams(top, onFloor(top)), ...crossFoot(top, footHalfWidthM, footDirection)];
}
