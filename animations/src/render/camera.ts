import { Box3, MathUtils, Matrix4, Vector3 } from 'three';
import type { Muscle } from '../catalogue/schema';
import { skinOf } from '../figure/regions';
import type { Shape } from '../gear/shapes';
import { shapesOf } from '../scene/scene';
import type { Scene } from '../scene/scene';
import { FORWARD, point, turned, UP } from '../space';
import type { CameraAngle } from '../vocabulary/recipe';

export const CAMERA_DISTANCE_M = 7;
const MARGIN = 1.12;
const NEAR_FLOOR_M = 0.04;
const EVERY_NTH_PROBE = 4;
const SEEN_FROM_BEHIND: Muscle[] = [
  'rear_delts',
  'rotator_cuff',
  'triceps',
  'traps',
  'upper_back',
  'lats',
  'lower_back',
  'glutes',
  'abductors',
  'hamstrings',
  'calves',
];
const BOX_RIM = [
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
];
const CYLINDER_RIM = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  ...BOX_RIM.map((corner) => corner.map((sign) => sign * Math.SQRT1_2)),
];

export interface Camera {
  /** From the room to the camera's own axes. */
  view: Matrix4;
  /** The square that is drawn, in sideways and upward offset per metre of depth. */
  window: { left: number; top: number; width: number };
  /** Holds everything that touches the floor. */
  footprint: Box3;
}

/** A three-quarter view of the side of the body that the first primary muscle is on. */
export function cameraAngleOf({ movement, exercise, frames }: Scene): CameraAngle {
  if (movement.camera) return movement.camera;
  const isBehind = SEEN_FROM_BEHIND.includes(exercise.primaryMuscles[0]);
  const chestUpward = turned(FORWARD, frames[0].body.trunk.chest.rotation).y;
  if (chestUpward > 0.6) return isBehind ? { around: 62, above: 14 } : { around: 42, above: 28 };
  if (chestUpward < -0.6) return isBehind ? { around: 125, above: 24 } : { around: 52, above: 10 };
  return { around: isBehind ? 132 : 40, above: 10 };
}

function rimOf({ form, centre, rotation, halfSize }: Shape): Vector3[] {
  return (form === 'box' ? BOX_RIM : CYLINDER_RIM).flatMap(([left, forward]) =>
    [1, -1].map((up) =>
      point(left, up, forward).multiply(halfSize).applyQuaternion(rotation).add(centre),
    ),
  );
}

function outerPoints({ frames }: Scene): Vector3[] {
  const points: Vector3[] = [];
  for (const frame of frames) {
    for (const shape of shapesOf(frame)) points.push(...rimOf(shape));
    for (const { positions } of skinOf(frame.body, 'body')) {
      for (let start = 0; start < positions.length; start += 3 * EVERY_NTH_PROBE) {
        points.push(new Vector3().fromArray(positions, start));
      }
    }
  }
  return points;
}

/** A still camera, cropped to all of the frames together. */
export function fitCamera(scene: Scene, { around, above } = cameraAngleOf(scene)): Camera {
  const points = outerPoints(scene);
  const footprint = new Box3().setFromPoints(points.filter((each) => each.y < NEAR_FLOOR_M));
  const target = new Box3().setFromPoints(points).getCenter(new Vector3());
  const eye = new Vector3()
    .setFromSphericalCoords(
      CAMERA_DISTANCE_M,
      MathUtils.degToRad(90 - above),
      MathUtils.degToRad(around),
    )
    .add(target);
  const view = new Matrix4().lookAt(eye, target, UP).setPosition(eye).invert();
  const { min, max } = new Box3().setFromPoints(
    points.map((each) => each.applyMatrix4(view).divideScalar(-each.z)),
  );
  const width = Math.max(max.x - min.x, max.y - min.y) * MARGIN;
  return {
    view,
    footprint,
    window: { left: (min.x + max.x - width) / 2, top: (min.y + max.y + width) / 2, width },
  };
}
