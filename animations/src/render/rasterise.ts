import { CAMERA_DISTANCE_M } from './camera';
import type { Camera } from './camera';
import type { Mesh } from './shape-mesh';

export const EMPTY = 0;
/** A pixel's attributes: the normal in the camera's axes, then its place on the muscle map. */
export const ATTRIBUTES = { uv: 3, length: 5 };

/** What is nearest the camera at each pixel, before it is lit. */
export interface Surface {
  size: number;
  /** Inverse depth, scaled so that differences near the figure are about metres. 0 where empty. */
  nearness: Float32Array;
  paints: Uint8Array;
  attributes: Float32Array;
}

export function createSurface(size: number): Surface {
  const pixels = size * size;
  return {
    size,
    nearness: new Float32Array(pixels),
    paints: new Uint8Array(pixels),
    attributes: new Float32Array(pixels * ATTRIBUTES.length),
  };
}

/** Changes a mesh in place: positions become column, row and nearness, and normals face the camera. */
function project({ positions, normals }: Mesh, { view, window }: Camera, size: number): void {
  const matrix = view.elements;
  const scale = size / window.width;
  const rotated = (source: Float32Array, start: number, axis: number): number =>
    matrix[axis] * source[start] +
    matrix[axis + 4] * source[start + 1] +
    matrix[axis + 8] * source[start + 2];
  for (let start = 0; start < positions.length; start += 3) {
    const depth = -(rotated(positions, start, 2) + matrix[14]);
    const across = (rotated(positions, start, 0) + matrix[12]) / depth;
    const up = (rotated(positions, start, 1) + matrix[13]) / depth;
    positions[start] = (across - window.left) * scale;
    positions[start + 1] = (window.top - up) * scale;
    positions[start + 2] = CAMERA_DISTANCE_M ** 2 / depth;
    const normalAcross = rotated(normals, start, 0);
    const normalUp = rotated(normals, start, 1);
    normals[start + 2] = rotated(normals, start, 2);
    normals[start] = normalAcross;
    normals[start + 1] = normalUp;
  }
}

function fillTriangle(
  { size, nearness, paints, attributes }: Surface,
  { positions, normals, triangles, uvs }: Mesh,
  corner: number,
  paint: number,
): void {
  const first = triangles[corner] * 3;
  const second = triangles[corner + 1] * 3;
  const third = triangles[corner + 2] * 3;
  const originColumn = positions[first];
  const originRow = positions[first + 1];
  const secondAcross = positions[second] - originColumn;
  const secondDown = positions[second + 1] - originRow;
  const thirdAcross = positions[third] - originColumn;
  const thirdDown = positions[third + 1] - originRow;
  const area = secondAcross * thirdDown - thirdAcross * secondDown;
  const facesAway = area >= 0;
  if (facesAway) return;

  const top = Math.max(0, Math.ceil(originRow + Math.min(0, secondDown, thirdDown)));
  const bottom = Math.min(size - 1, originRow + Math.max(0, secondDown, thirdDown));
  const left = Math.max(0, Math.ceil(originColumn + Math.min(0, secondAcross, thirdAcross)));
  const right = Math.min(size - 1, originColumn + Math.max(0, secondAcross, thirdAcross));
  const perArea = 1 / area;
  for (let row = top; row <= bottom; row++) {
    let hasEntered = false;
    for (let column = left; column <= right; column++) {
      const ofSecond =
        ((column - originColumn) * thirdDown - (row - originRow) * thirdAcross) * perArea;
      const ofThird =
        ((row - originRow) * secondAcross - (column - originColumn) * secondDown) * perArea;
      const ofFirst = 1 - ofSecond - ofThird;
      const isOutside = ofFirst < 0 || ofSecond < 0 || ofThird < 0;
      if (isOutside && hasEntered) break;
      if (isOutside) continue;
      hasEntered = true;
      const pixel = row * size + column;
      const near =
        ofFirst * positions[first + 2] +
        ofSecond * positions[second + 2] +
        ofThird * positions[third + 2];
      if (near <= nearness[pixel]) continue;
      nearness[pixel] = near;
      paints[pixel] = paint;
      const start = pixel * ATTRIBUTES.length;
      for (let axis = 0; axis < 3; axis++) {
        attributes[start + axis] =
          ofFirst * normals[first + axis] +
          ofSecond * normals[second + axis] +
          ofThird * normals[third + axis];
      }
      for (let axis = 0; uvs && axis < 2; axis++) {
        const uv = corner * 2 + axis;
        attributes[start + ATTRIBUTES.uv + axis] =
          ofFirst * uvs[uv] + ofSecond * uvs[uv + 2] + ofThird * uvs[uv + 4];
      }
    }
  }
}

/** Draws a mesh with a depth test. This uses up its positions and normals. */
export function rasterise(surface: Surface, mesh: Mesh, camera: Camera, paint: number): void {
  project(mesh, camera, surface.size);
  for (let corner = 0; corner < mesh.triangles.length; corner += 3) {
    fillTriangle(surface, mesh, corner, paint);
  }
}
