import sharp from 'sharp';
import type { Scene } from '../scene/scene';
import { fitCamera } from './camera';
import { drawFrames } from './draw-frames';
import { stillFrameOf } from './still-frame';

export const LOOP_SIZE_PX = 360;
export const STILL_SIZE_PX = 240;
const LOOP_OPTIONS = { quality: 38, effort: 3, minSize: true, loop: 0 };
const STILL_OPTIONS = { quality: 80 };
const RAW_FRAME = { width: LOOP_SIZE_PX, height: LOOP_SIZE_PX, channels: 3 } as const;

export function encodeLoop(scene: Scene): Promise<Buffer> {
  const { frames, playback } = scene;
  const pictures = drawFrames(scene, frames, LOOP_SIZE_PX);
  const strip = Buffer.concat(
    playback.map(({ moment }) => new Uint8Array(pictures[moment].pixels.buffer)),
  );
  const raw = { ...RAW_FRAME, height: LOOP_SIZE_PX * playback.length, pageHeight: LOOP_SIZE_PX };
  return sharp(strip, { raw })
    .webp({ ...LOOP_OPTIONS, delay: playback.map(({ delayMs }) => delayMs) })
    .toBuffer();
}

export function encodeStill(scene: Scene): Promise<Buffer> {
  const camera = fitCamera(scene);
  const [{ pixels }] = drawFrames(scene, [stillFrameOf(scene, camera)], LOOP_SIZE_PX, camera);
  return sharp(pixels, { raw: RAW_FRAME }).resize(STILL_SIZE_PX).webp(STILL_OPTIONS).toBuffer();
}
