import sharp from 'sharp';
import type { Scene } from '../scene/scene';
import { drawFrames, redShare } from './draw-frames';

export const LOOP_SIZE_PX = 360;
const STILL_SIZE_PX = 120;
const LOOP_OPTIONS = { quality: 38, effort: 3, minSize: true, loop: 0 };
const STILL_OPTIONS = { quality: 70 };

/** The looping WebP, and its reddest frame as a small still. */
export async function encodeScene(scene: Scene): Promise<{ loop: Buffer; still: Buffer }> {
  const pictures = drawFrames(scene, scene.frames, LOOP_SIZE_PX);
  const shares = pictures.map(redShare);
  const reddest = pictures[shares.indexOf(Math.max(...shares))];
  const strip = Buffer.concat(
    scene.playback.map(({ moment }) => new Uint8Array(pictures[moment].pixels.buffer)),
  );
  const raw = { width: LOOP_SIZE_PX, height: LOOP_SIZE_PX, channels: 3 } as const;
  const [loop, still] = await Promise.all([
    sharp(strip, {
      raw: { ...raw, height: LOOP_SIZE_PX * scene.playback.length, pageHeight: LOOP_SIZE_PX },
    })
      .webp({ ...LOOP_OPTIONS, delay: scene.playback.map(({ delayMs }) => delayMs) })
      .toBuffer(),
    sharp(reddest.pixels, { raw }).resize(STILL_SIZE_PX).webp(STILL_OPTIONS).toBuffer(),
  ]);
  return { loop, still };
}
