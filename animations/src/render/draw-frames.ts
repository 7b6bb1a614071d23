import { Vector3 } from 'three';
import { figure } from '../figure/figure';
import { vertexNormals } from '../figure/normals';
import { skinVertices } from '../figure/skin';
import { remember } from '../remember';
import { shapesOf } from '../scene/scene';
import type { Frame, Scene } from '../scene/scene';
import { CAMERA_DISTANCE_M, fitCamera } from './camera';
import type { Camera } from './camera';
import { drawFloor } from './floor';
import { addLitPixel, FIRST_MATERIAL_PAINT, SKIN_PAINT } from './light';
import type { Lighting } from './light';
import { labelColours, MATERIAL_COLOURS, OUTLINE } from './palette';
import { createSurface, EMPTY, rasterise } from './rasterise';
import type { Surface } from './rasterise';
import { shapeMesh } from './shape-mesh';

/** Each pixel is the mean of this many samples a side. */
const SAMPLES_A_SIDE = 2;
/** Skin is outlined where it stands this far in front of what is beside it. */
const OUTLINE_STEP_M = 0.035;
/** Just beyond the pale red of a secondary muscle. */
const RED_OVER_GREEN = 1.6;
const OUTLINE_COLOUR = new Vector3(...OUTLINE);
const MATERIAL_NAMES = Object.keys(MATERIAL_COLOURS);

/** A square of red, green and blue bytes. */
export interface Picture {
  size: number;
  pixels: Uint8ClampedArray;
}

function rasteriseFrame(surface: Surface, frame: Frame, camera: Camera): void {
  surface.nearness.fill(0);
  surface.paints.fill(EMPTY);
  const { triangles, uvs } = figure;
  const positions = skinVertices(frame.body);
  rasterise(
    surface,
    { positions, normals: vertexNormals(positions, triangles), triangles, uvs },
    camera,
    SKIN_PAINT,
  );
  for (const shape of shapesOf(frame)) {
    rasterise(
      surface,
      shapeMesh(shape),
      camera,
      FIRST_MATERIAL_PAINT + MATERIAL_NAMES.indexOf(shape.material),
    );
  }
}

function isBehindSkin({ paints, nearness }: Surface, sample: number, neighbour: number): boolean {
  return (
    paints[neighbour] === SKIN_PAINT && nearness[neighbour] - nearness[sample] > OUTLINE_STEP_M
  );
}

function isOutline(surface: Surface, sample: number): boolean {
  return (
    isBehindSkin(surface, sample, sample - 1) ||
    isBehindSkin(surface, sample, sample + 1) ||
    isBehindSkin(surface, sample, sample - surface.size) ||
    isBehindSkin(surface, sample, sample + surface.size)
  );
}

const sum = new Vector3();

function paintPixel(
  { size, pixels }: Picture,
  lighting: Lighting,
  row: number,
  column: number,
): void {
  const { surface } = lighting;
  const start = (row * size + column) * 3;
  sum.set(0, 0, 0);
  for (let down = 0; down < SAMPLES_A_SIDE; down++) {
    for (let across = 0; across < SAMPLES_A_SIDE; across++) {
      const sample =
        (row * SAMPLES_A_SIDE + down) * surface.size + column * SAMPLES_A_SIDE + across;
      if (isOutline(surface, sample)) sum.add(OUTLINE_COLOUR);
      else if (surface.paints[sample] === EMPTY) sum.addScalar(pixels[start]);
      else addLitPixel(sum, lighting, sample);
    }
  }
  pixels[start] = sum.x / SAMPLES_A_SIDE ** 2;
  pixels[start + 1] = sum.y / SAMPLES_A_SIDE ** 2;
  pixels[start + 2] = sum.z / SAMPLES_A_SIDE ** 2;
}

function paintOver(floor: Picture, lighting: Lighting): Picture {
  const { size } = floor;
  const picture = { size, pixels: floor.pixels.slice() };
  // Most pixels are bare floor. Reading two samples at once finds those quickly.
  const pairs = new Uint16Array(lighting.surface.paints.buffer);
  for (let row = 1; row < size - 1; row++) {
    for (let column = 1; column < size - 1; column++) {
      const upper = row * SAMPLES_A_SIDE * size + column;
      const lower = upper + size;
      const nearby =
        pairs[upper] |
        pairs[lower] |
        pairs[upper - size] |
        pairs[lower + size] |
        pairs[upper - 1] |
        pairs[lower + 1];
      if (nearby !== EMPTY) paintPixel(picture, lighting, row, column);
    }
  }
  return picture;
}

const surfaces = new Map<number, Surface>();

export function drawFrames(
  scene: Scene,
  frames: Frame[],
  sizePx: number,
  camera = fitCamera(scene),
): Picture[] {
  const surface = remember(surfaces, sizePx, () => createSurface(sizePx * SAMPLES_A_SIDE));
  const floor = { size: sizePx, pixels: drawFloor(camera, sizePx) };
  const lighting = {
    surface,
    labelColours: labelColours(scene),
    metresPerPixel: (camera.window.width * CAMERA_DISTANCE_M) / surface.size,
  };
  return frames.map((frame) => {
    rasteriseFrame(surface, frame, camera);
    return paintOver(floor, lighting);
  });
}

/** The share of a picture that shows primary muscle. */
export function redShare({ size, pixels }: Picture): number {
  let count = 0;
  for (let start = 0; start < pixels.length; start += 3) {
    if (pixels[start] > RED_OVER_GREEN * pixels[start + 1]) count++;
  }
  return count / size ** 2;
}
