import type { Quaternion, Vector3 } from 'three';
import { skinOf } from '../figure/regions';
import type { Region } from '../figure/regions';
import { FORWARD, point, squareTo, turned } from '../space';
import { bySide, SIDES } from './body';
import type { Body } from './body';
import { handLine, landmark } from './landmarks';
import { ARM, nudgeLimb } from './limb';

/** Wider than a bar, so that it rides over the skin's probes and does not drop between them. */
const FEELER_RADIUS_M = 0.03;
const BAR_RADIUS_M = 0.012;
const LARGEST_PUSH_M = 0.13;

/** Parts of the body that a bar may meet, each with the way that it faces. */
function obstacles({ trunk, legs }: Body): [Region[], Quaternion][] {
  return [
    [['ribs', 'waist', 'head'], trunk.chest.rotation],
    [['seat'], trunk.hips.rotation.clone().slerp(legs.left.upper, 0.5)],
    ...SIDES.flatMap((side): [Region[], Quaternion][] => [
      [[`${side}Thigh`], legs[side].upper],
      [[`${side}Knee`, `${side}Shin`], legs[side].lower],
    ]),
  ];
}

/** The shorter way out of the skin along `forward`, or zero for a bar that is outside it. */
function wayOut(body: Body, regions: Region[], bar: Vector3, forward: Vector3): number {
  const up = forward.clone().cross(handLine(body));
  const offset = point(0, 0, 0);
  let [front, back] = [-Infinity, Infinity];
  for (const { positions } of regions.flatMap((region) => skinOf(body, region))) {
    for (let start = 0; start < positions.length; start += 3) {
      const height = offset.fromArray(positions, start).sub(bar).dot(up);
      if (Math.abs(height) > FEELER_RADIUS_M) continue;
      const margin = Math.sqrt(FEELER_RADIUS_M ** 2 - height ** 2) - FEELER_RADIUS_M + BAR_RADIUS_M;
      front = Math.max(front, offset.dot(forward) + margin);
      back = Math.min(back, offset.dot(forward) - margin);
    }
  }
  const depth = Math.min(front, -back);
  if (depth < 0 || depth > LARGEST_PUSH_M) return 0;
  return front < -back ? front : back;
}

/** Stops a bar at the skin, so that one path serves every bench angle and grip width. */
export function keepBarOutside(body: Body): Body {
  if (body.arms.left.hold === 'fixed') return body;
  const bar = landmark(body, 'hands');
  for (const [regions, rotation] of obstacles(body)) {
    const forward = squareTo(turned(FORWARD, rotation), handLine(body));
    bar.addScaledVector(forward, wayOut(body, regions, bar, forward));
  }
  const shift = bar.sub(landmark(body, 'hands'));
  return shift.lengthSq() === 0
    ? body
    : { ...body, arms: bySide((side) => nudgeLimb(ARM, body.arms[side], shift)) };
}
