import { Box3, Matrix4, Vector3 } from 'three';
import type { Body } from '../body/body';
import type { PosedPatch } from '../figure/regions';
import { skinNormal } from '../figure/skin';
import type { Shape } from '../gear/shapes';
import { moved, point, turned, undo, UP } from '../space';

/** Skin farther from a shape than this is not measured. */
const FAR_M = 0.05;
const THIN_ROD_M = 0.03;
const ROD_STEP_M = 0.03;
const FAR_BELOW_M = 100;
const UNSCALED = new Vector3(1, 1, 1);

export interface Clearance {
  /** Negative when the skin is inside the shape. */
  gap: number;
  patch: PosedPatch;
}

function distanceToSurface({ form, halfSize, rounding }: Shape, local: Vector3): number {
  const isBox = form === 'box';
  const across =
    (isBox ? Math.abs(local.x) : Math.sqrt(local.x ** 2 + local.z ** 2)) - halfSize.x + rounding;
  const along = Math.abs(local.y) - halfSize.y + rounding;
  const deep = isBox ? Math.abs(local.z) - halfSize.z + rounding : -Infinity;
  const outside = Math.sqrt(
    Math.max(across, 0) ** 2 + Math.max(along, 0) ** 2 + Math.max(deep, 0) ** 2,
  );
  return outside + Math.min(Math.max(across, along, deep), 0) - rounding;
}

/** Seen from far below, the nearest point of a shape is its lowest, however it is turned. */
export function bottomOf(shape: Shape): number {
  return (
    shape.centre.y -
    FAR_BELOW_M +
    distanceToSurface(shape, turned(point(0, -FAR_BELOW_M, 0), undo(shape.rotation)))
  );
}

/** How deep under the skin a point is, judged by the nearest probe. */
function burial(body: Body, patches: PosedPatch[], spot: Vector3): Clearance[] {
  if (!patches.some(({ bounds }) => bounds.containsPoint(spot))) return [];
  const skin = new Vector3();
  let nearest = { distanceSquared: Infinity, patch: patches[0], index: 0 };
  for (const patch of patches) {
    if (patch.bounds.distanceToPoint(spot) > FAR_M) continue;
    for (let index = 0; index < patch.vertices.length; index++) {
      const distanceSquared = skin.fromArray(patch.positions, index * 3).distanceToSquared(spot);
      if (distanceSquared < nearest.distanceSquared) nearest = { distanceSquared, patch, index };
    }
  }
  const { patch, index, distanceSquared } = nearest;
  const depth = skin
    .fromArray(patch.positions, index * 3)
    .sub(spot)
    .dot(skinNormal(body, patch.vertices[index]));
  return depth > Math.sqrt(distanceSquared) / 2 ? [{ gap: -depth, patch }] : [];
}

/** A thin bar can slip between probes, so points along it are tested against the skin as well. */
function burialAlong(
  body: Body,
  patches: PosedPatch[],
  { centre, rotation, halfSize }: Shape,
): Clearance[] {
  const axis = turned(UP, rotation);
  const found: Clearance[] = [];
  for (let along = -halfSize.y; along <= halfSize.y; along += ROD_STEP_M) {
    found.push(...burial(body, patches, moved(centre, axis, along)));
  }
  return found;
}

/** The gaps between a shape and the patches of skin near it. */
export function clearances(body: Body, patches: PosedPatch[], shape: Shape): Clearance[] {
  const toRoom = new Matrix4().compose(shape.centre, shape.rotation, UNSCALED);
  const reach = new Box3(shape.halfSize.clone().negate(), shape.halfSize.clone())
    .applyMatrix4(toRoom)
    .expandByScalar(FAR_M);
  const near = patches.filter(({ bounds }) => bounds.intersectsBox(reach));
  if (near.length === 0) return [];
  const toShape = toRoom.invert();
  const local = new Vector3();
  const gaps = near.map((patch) => {
    let gap = FAR_M;
    for (let start = 0; start < patch.positions.length; start += 3) {
      local.set(patch.positions[start], patch.positions[start + 1], patch.positions[start + 2]);
      if (reach.containsPoint(local)) {
        gap = Math.min(gap, distanceToSurface(shape, local.applyMatrix4(toShape)));
      }
    }
    return { gap, patch };
  });
  const isThinRod = shape.form === 'cylinder' && shape.halfSize.x < THIN_ROD_M;
  return isThinRod && gaps.some(({ gap }) => gap < ROD_STEP_M / 2)
    ? [...gaps, ...burialAlong(body, near, shape)]
    : gaps;
}
