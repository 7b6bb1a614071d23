import sharp from 'sharp';
import type { Scene } from '../scene/scene';
import { drawFrames, redShare } from './draw-frames';

export const LOOP_SIZE = 360;
const STILL_SIZE = 120;
const LOOP_OPTIONS = { quality: 38, effort: 3, minSize: true, loop: 0 };
const STILL_OPTIONS = { quality: 70 };

/** The looping WebP, and its reddest frame as a small still. */
export async function encodeScene(scene: Scene): Promise<{ loop: Buffer; still: Buffer }> {
  const pictures = drawFrames(scene, scene.frames, LOOP_SIZE);
  const shares = pictures.map(redShare);
  const reddest = pictures[shares.indexOf(Math.max(...shares))];
  const strip = Buffer.concat(
    scene.playback.map(({ moment }) => new Uint8Array(pictures[moment].pixels.buffer)),
  );
  const raw = { width: LOOP_SIZE, height: LOOP_SIZE, channels: 3 } as const;
  const [loop, still] = await Promise.all([
    sharp(strip, {
      raw: { ...raw, height: LOOP_SIZE * scene.playback.length, pageHeight: LOOP_SIZE },
    })
      .webp({ ...LOOP_OPTIONS, delay: scene.playback.map(({ delayMs }) => delayMs) })
      .toBuffer(),
    sharp(reddest.pixels, { raw }).resize(STILL_SIZE).webp(STILL_OPTIONS).toBuffer(),
  ]);
  return { loop, still };
}
