import { MathUtils, Vector3 } from 'three';
import { MAP_SIZE } from '../figure/bake/muscle-map';
import { UNDER_SHORTS } from '../figure/bake/muscle-outlines';
import { figure } from '../figure/figure';
import { MATERIAL_COLOURS } from './palette';
import type { Colour } from './palette';
import { ATTRIBUTES } from './rasterise';
import type { Surface } from './rasterise';

export const SKIN_PAINT = 1;
export const FIRST_MATERIAL_PAINT = 2;

// The lights are fixed to the camera.
const KEY_LIGHT = new Vector3(-0.45, 0.65, 0.62).normalize();
const FILL_LIGHT = new Vector3(0.08, -0.01, 0.05);
const GLINT = new Vector3(0, 0, 1).add(KEY_LIGHT).normalize();
const GLINT_STRENGTH = 28;
const MUSCLE_HEIGHT_M = 0.0032;
const GROOVE = { darkness: 0.26, width: 0.4 };
const SAME_SURFACE_M = 0.02;
const MATERIALS = Object.values(MATERIAL_COLOURS);
const { labels, leads } = figure;

export interface Lighting {
  surface: Surface;
  labelColours: Colour[];
  metresPerPixel: number;
}

function mapPlace({ attributes }: Surface, pixel: number, axis: number): number {
  return attributes[pixel * ATTRIBUTES.length + ATTRIBUTES.uv + axis] * MAP_SIZE;
}

/** From 0 in a groove to 1 well inside a muscle. */
function leadAt(surface: Surface, pixel: number): number {
  const across = mapPlace(surface, pixel, 0);
  const up = mapPlace(surface, pixel, 1);
  const column = Math.floor(across);
  const row = Math.floor(up);
  const texel = row * MAP_SIZE + column;
  const lower = MathUtils.lerp(leads[texel], leads[texel + 1], across - column);
  const upper = MathUtils.lerp(
    leads[texel + MAP_SIZE],
    leads[texel + MAP_SIZE + 1],
    across - column,
  );
  return MathUtils.lerp(lower, upper, up - row) / 255;
}

function leadChange(surface: Surface, pixel: number, neighbour: number, lead: number): number {
  const isSameSkin =
    surface.paints[neighbour] === SKIN_PAINT &&
    Math.abs(surface.nearness[neighbour] - surface.nearness[pixel]) < SAME_SURFACE_M;
  return isSameSkin ? leadAt(surface, neighbour) - lead : 0;
}

const normal = new Vector3();

function addColour(sum: Vector3, colour: Colour, brightness: number): void {
  const alignment = normal.dot(GLINT);
  const glint = alignment > 0.85 ? GLINT_STRENGTH * ((alignment - 0.85) / 0.15) ** 2 : 0;
  sum.x += colour[0] * brightness + glint;
  sum.y += colour[1] * brightness + glint;
  sum.z += colour[2] * brightness + glint;
}

function keyLight(): number {
  return (normal.dot(KEY_LIGHT) / 2 + 0.5) ** 2;
}

function addSkin(
  sum: Vector3,
  { surface, labelColours, metresPerPixel }: Lighting,
  pixel: number,
): void {
  const label =
    labels[
      Math.round(mapPlace(surface, pixel, 1)) * MAP_SIZE + Math.round(mapPlace(surface, pixel, 0))
    ];
  const lead = leadAt(surface, pixel);
  const relief = label & UNDER_SHORTS ? 0.35 : 1;
  const rimShade = 0.78 + 0.22 * MathUtils.smoothstep(normal.z, 0, 0.6);
  if (label % UNDER_SHORTS > 0 && lead < 1) {
    // Each muscle rises from its groove as a low dome.
    const slope = (relief * MUSCLE_HEIGHT_M * 2 * (1 - lead)) / metresPerPixel;
    normal.x -= slope * leadChange(surface, pixel, pixel + 1, lead);
    normal.y += slope * leadChange(surface, pixel, pixel + surface.size, lead);
    normal.normalize();
  }
  const grooveShade =
    1 - relief * GROOVE.darkness * (1 - MathUtils.smoothstep(lead, 0, GROOVE.width));
  addColour(
    sum,
    labelColours[label],
    grooveShade * ((0.46 + 0.65 * keyLight()) * rimShade + Math.max(0, normal.dot(FILL_LIGHT))),
  );
}

/** Adds the lit colour of a drawn pixel to a running sum of red, green and blue. */
export function addLitPixel(sum: Vector3, lighting: Lighting, pixel: number): void {
  const { paints, attributes } = lighting.surface;
  const start = pixel * ATTRIBUTES.length;
  normal.set(attributes[start], attributes[start + 1], attributes[start + 2]).normalize();
  if (paints[pixel] === SKIN_PAINT) addSkin(sum, lighting, pixel);
  else addColour(sum, MATERIALS[paints[pixel] - FIRST_MATERIAL_PAINT], 0.62 + 0.5 * keyLight());
}
