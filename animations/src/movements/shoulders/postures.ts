import { lowest } from '../../figure/regions';
import type { Region } from '../../figure/regions';
import { straps } from '../../gear/bands';
import { flatBenchShapes, PAD_THICKNESS_M, regionBounds } from '../../gear/benches';
import { station } from '../../gear/gear';
import { box, post } from '../../gear/shapes';
import { footPlates } from '../../gear/supports';
import { about, DOWN, FORWARD, LEFT, moved, point, turned } from '../../space';
import { sideLying, sittingOnFloor } from '../../vocabulary/floor-positions';
import { handsOnHips } from '../../vocabulary/holds';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  pin,
  restOn,
} from '../../vocabulary/joints';
import { seated } from '../../vocabulary/positions';
import type { Recipe, Step } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';

// Ways to stand, sit and lie that several shoulder exercises share.

export const otherHandOnHip: Recipe = [loadIn('left'), right(handsOnHips)];

/** Tall on the floor with straight legs, each `spread` degrees out. */
export const zSit = (spread = 12): Recipe => [sittingOnFloor, adjustLegs({ hip: 90, spread })];

/** Facing suspension straps on the heels, rising from a backward lean to `topPitch`. */
export const leaningOnStraps = (topPitch: number): Recipe => [
  lean({ pitch: [-36, topPitch] }),
  legs({ ankle: [26, -topPitch] }),
  pin('ankles'),
  restOn('feet'),
  straps(1.2),
  camera(135, 8),
];

/** On the low bench of a cable row, with the feet braced. */
export const atRowStation: Recipe = [
  seated,
  feet({ out: 0.14, up: 0.2, forward: 0.8, tilt: 55 }),
  footPlates,
];

/** Hanging out to the left from the right hand, with the feet together near what it holds. */
export const leaningAway: Recipe = [
  feet({ out: 0.08, knee: 6 }),
  lean({ roll: 17 }),
  pin('hips', { left: 0.24, forward: 0.03 }),
  right(hands({ from: 'room', out: 0.46, up: 1.3, forward: 0.06, thumb: 'up' })),
  loadIn('left'),
  camera(15),
];

/** On the right side along a flat bench, with the lower arm folded under the head. */
export const onSideOnBench: Recipe = [
  sideLying,
  pin('hips', { up: 0.62 }),
  adjustLegs({ hip: 12, knee: 28 }),
  right(arms({ raise: 150, plane: 5, elbow: 110, hand: 'relaxed' })),
  station('bench', () => flatBenchShapes(point(0, 0.44, 0), 1.8, FORWARD, 0.4)),
];

/** A bench stood on end, its top edge under a region as it starts. */
export function benchTopUnder(region: Region): Step {
  const slope = about(LEFT, -30);
  const length = 0.75;
  return station('incline bench ahead', ({ start }) => {
    const top = regionBounds(start, region)
      .getCenter(point(0, 0, 0))
      .setY(lowest(start, region));
    const down = turned(DOWN, slope);
    const middle = moved(top, down, length / 2);
    return [
      box(middle, [0.27, length, PAD_THICKNESS_M], 'pad', slope),
      post(moved(middle, DOWN, 0.08)),
      flatBenchShapes(moved(top, down, length).addScaledVector(FORWARD, 0.18), 0.34),
    ];
  });
}
