import sharp from 'sharp';
import type { OverlayOptions } from 'sharp';
import { spreadFrames } from '../scene/scene';
import type { Scene } from '../scene/scene';
import { cameraAngleOf, fitCamera } from './camera';
import { drawFrames } from './draw-frames';
import type { Picture } from './draw-frames';

const SHEET_WIDTH_PX = 1536;
const SHEET_HEIGHT_PX = 1300;
const LABEL_HEIGHT_PX = 20;

export interface Strip {
  label: string;
  pictures: Picture[];
}

export interface PlacedStrip extends Strip {
  left: number;
  top: number;
}

function framesToShow({ movement }: Scene): number {
  if (movement.poses.length > 2) return Math.min(movement.poses.length, 8);
  return movement.timing.kind === 'cycle' || movement.timing.kind === 'oneWay' ? 4 : 2;
}

/** An exercise's start and end, or each of its phases. Two sides adds a view square to the body. */
export function stripsOf(
  scene: Scene,
  sizePx: number,
  isTwoSides: boolean,
  frameCount = framesToShow(scene),
): Strip[] {
  const frames = spreadFrames(scene, frameCount);
  const own = { label: scene.exercise.id, pictures: drawFrames(scene, frames, sizePx) };
  if (!isTwoSides) return [own];
  const { around, above } = cameraAngleOf(scene);
  const isSideOn = Math.abs(around - 90) < 20 && above < 12;
  const camera = fitCamera(scene, isSideOn ? { around: 20, above: 15 } : { around: 90, above: 1 });
  return [
    own,
    { label: isSideOn ? '(front)' : '(side)', pictures: drawFrames(scene, frames, sizePx, camera) },
  ];
}

/** Flows strips into rows, and rows into sheets. */
export function layOutSheets(strips: Strip[], sizePx: number): PlacedStrip[][] {
  const sheets: PlacedStrip[][] = [];
  const rowHeight = sizePx + LABEL_HEIGHT_PX;
  let [left, top] = [0, SHEET_HEIGHT_PX];
  for (const strip of strips) {
    const width = strip.pictures.length * sizePx;
    if (left + width > SHEET_WIDTH_PX) [left, top] = [0, top + rowHeight];
    if (top + rowHeight > SHEET_HEIGHT_PX) {
      sheets.push([]);
      top = 0;
    }
    sheets[sheets.length - 1].push({ ...strip, left, top });
    left += width;
  }
  return sheets;
}

export async function writeSheet(
  strips: PlacedStrip[],
  sizePx: number,
  file: string,
): Promise<void> {
  const width = Math.max(...strips.map(({ left, pictures }) => left + pictures.length * sizePx));
  const height = strips[strips.length - 1].top + sizePx + LABEL_HEIGHT_PX;
  const tiles = strips.flatMap(({ pictures, left, top }) =>
    pictures.map(({ pixels }, index): OverlayOptions => ({
      input: Buffer.from(pixels.buffer),
      raw: { width: sizePx, height: sizePx, channels: 3 },
      left: left + index * sizePx,
      top: top + LABEL_HEIGHT_PX,
    })),
  );
  const labels = strips.map(
    ({ label, pictures, left, top }) =>
      `<rect x="${left}" y="${top}" width="${pictures.length * sizePx}" height="${sizePx + LABEL_HEIGHT_PX}" fill="none" stroke="#bbb"/>` +
      `<text x="${left + 5}" y="${top + 16}" font-family="sans-serif" font-size="15">${label}</text>`,
  );
  const overlay = Buffer.from(`<svg width="${width}" height="${height}">${labels.join('')}</svg>`);
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite([...tiles, { input: overlay }])
    .png({ compressionLevel: 2 })
    .toFile(file);
}
