import { MathUtils } from 'three';
import type { Vector3 } from 'three';
import { station } from '../../gear/gear';
import { beams, box, onFloor, rod } from '../../gear/shapes';
import type { Material, Shape } from '../../gear/shapes';
import { about, DOWN, LEFT, moved, point, turned, UP } from '../../space';
import type { Step } from '../../vocabulary/recipe';

// What the figure walks and runs on. It stays on the spot, as if the camera kept pace.

const SLOPE_LENGTH_M = 1.8;
const DECK_THICKNESS_M = 0.1;
export const STAIR = { depth: 0.29, rise: 0.17 };

/** A surface that rises ahead, and is `height` above the floor under the hips. */
export interface Slope {
  degrees: number;
  height: number;
}

export function slopeOf(degrees: number): Slope {
  const rise = (SLOPE_LENGTH_M / 2) * Math.sin(MathUtils.degToRad(degrees));
  return { degrees, height: DECK_THICKNESS_M + rise };
}

export const LEVEL_DECK = slopeOf(0);

function slab({ degrees, height }: Slope, left: number, widthM: number, material: Material): Shape {
  const rotation = about(LEFT, -degrees);
  const centre = moved(point(left, height, 0), turned(DOWN, rotation), DECK_THICKNESS_M / 2);
  return box(centre, [widthM, DECK_THICKNESS_M, SLOPE_LENGTH_M], material, rotation);
}

export function displayShape(centre: Vector3, widthM = 0.22): Shape {
  return box(centre, [widthM, 0.18, 0.04], 'iron', about(LEFT, 30));
}

/** Two uprights with a display between them and a handrail running back from each. */
export function consoleShapes(top: Vector3, railReach: Vector3): Shape[] {
  const corners = [-0.42, 0.42].map((offset) => moved(top, LEFT, offset));
  return [
    ...beams(onFloor(corners[0]), ...corners, onFloor(corners[1])),
    ...corners.map((corner) => rod(corner, moved(corner, railReach), 0.02, 'trim')),
    displayShape(moved(top, UP, 0.11), 0.5),
  ];
}

export function hill(slope: Slope): Step {
  return station('hill', () => [slab(slope, 0, 0.8, 'wood')]);
}

export function treadmill(slope: Slope): Step {
  return station('treadmill', () => [
    slab(slope, 0, 0.6, 'pad'),
    [-0.35, 0.35].map((offset) => slab(slope, offset, 0.1, 'frame')),
    consoleShapes(point(0, slope.height + 1.02, 0.82), point(0, -0.04, -0.45)),
  ]);
}

/** Stairs that pass by two a cycle. `nose` is the front edge of one as the cycle starts. */
export function stairShapes(nose: Vector3, progress: number, material: Material): Shape[] {
  const [rearmost, foremost] = [-0.42, 0.62];
  return [-2, -1, 0, 1, 2, 3, 4].flatMap((index) => {
    const stairsUp = index - 2 * progress;
    const [near, far] = [stairsUp, stairsUp + 1].map((count) =>
      MathUtils.clamp(nose.z + count * STAIR.depth, rearmost, foremost),
    );
    const height = nose.y + stairsUp * STAIR.rise;
    if (near === far || height <= 0) return [];
    return box(point(0, height / 2, (near + far) / 2), [0.7, height, far - near], material);
  });
}
