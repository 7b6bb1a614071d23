import { MathUtils, Vector3 } from 'three';
import type { Camera } from './camera';

const SHADOW = { darkness: 0.13, spreadM: 0.22 };

/** White, with one soft shadow that stays still so that it costs no bytes after the first frame. */
export function drawFloor({ view, window, footprint }: Camera, sizePx: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(sizePx * sizePx * 3).fill(255);
  if (footprint.isEmpty()) return pixels;
  const toRoom = view.clone().invert();
  const eye = new Vector3().setFromMatrixPosition(toRoom);
  const centre = footprint.getCenter(new Vector3()).setY(0);
  const radii = footprint.getSize(new Vector3()).divideScalar(2).addScalar(SHADOW.spreadM);
  const ray = new Vector3();
  for (let pixel = 0; pixel < sizePx * sizePx; pixel++) {
    const across = window.left + ((pixel % sizePx) / sizePx) * window.width;
    const up = window.top - (Math.floor(pixel / sizePx) / sizePx) * window.width;
    ray.set(across, up, -1).applyMatrix4(toRoom).sub(eye);
    const fromCentre = ray
      .multiplyScalar(-eye.y / ray.y)
      .add(eye)
      .sub(centre)
      .divide(radii)
      .length();
    if (fromCentre < 1) {
      pixels.fill(
        255 * (1 - SHADOW.darkness * (1 - MathUtils.smoothstep(fromCentre, 0.2, 1))),
        pixel * 3,
        pixel * 3 + 3,
      );
    }
  }
  return pixels;
}
