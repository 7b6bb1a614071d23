import { MathUtils } from 'three';
import type { Pose, Value } from './pose';

/** Level at a turning point, so that the curve never overshoots a keyframe. */
function slopeBetween(before: number, after: number): number {
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** A value at `progress` from 0 to 1. In a cycle the last keyframe leads back to the first. */
export function valueAt(value: Value, progress: number, isCycle = false): number {
  if (typeof value === 'number') return value;
  const spans = isCycle ? value.length : value.length - 1;
  if (spans === 0) return value[0];
  const riseOver = (span: number): number => {
    const index = isCycle
      ? MathUtils.euclideanModulo(span, spans)
      : MathUtils.clamp(span, 0, spans - 1);
    return value[(index + 1) % value.length] - value[index];
  };
  const span = Math.min(Math.floor(progress * spans), spans - 1);
  const share = progress * spans - span;
  const rise = riseOver(span);
  const leaving = slopeBetween(riseOver(span - 1), rise) - rise;
  const arriving = slopeBetween(rise, riseOver(span + 1)) - rise;
  return (
    value[span] + share * rise + share * (1 - share) * ((1 - share) * leaving - share * arriving)
  );
}

function isKeyframes(node: unknown): node is number[] {
  return Array.isArray(node) && typeof node[0] === 'number';
}

function mapNode(node: unknown, change: (keyframes: number[]) => Value): unknown {
  if (typeof node !== 'object' || node === null) return node;
  if (isKeyframes(node)) return change(node);
  if (Array.isArray(node)) return node.map((item) => mapNode(item, change));
  const copy: Record<string, unknown> = { ...node };
  for (const key in copy) copy[key] = mapNode(copy[key], change);
  return copy;
}

/** Replaces every list of keyframes in a pose. */
export function mapKeyframes<Amount extends Value>(
  pose: Pose,
  change: (keyframes: number[]) => Amount,
): Pose<Amount | number> {
  return mapNode(pose, change) as Pose<Amount | number>;
}

export function poseAt(pose: Pose, progress: number, isCycle = false): Pose<number> {
  return mapKeyframes(pose, (keyframes) => valueAt(keyframes, progress, isCycle));
}
