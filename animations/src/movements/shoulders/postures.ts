import { landmark } from '../../body/landmarks';
import { lowest } from '../../figure/regions';
import { straps } from '../../gear/bands';
import { PAD_GIVE_M } from '../../gear/benches';
import { prop } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { footPlates } from '../../gear/supports';
import { seated } from '../../vocabulary/bench-positions';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import { adjustLegs, camera, feet, hands, lean, legs, pin, restOn } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';

/** Tall on the floor with straight legs, each `spread` degrees out. */
export const zSit = (spread = 12): Recipe => [sittingOnFloor, adjustLegs({ hip: 90, spread })];

/** Fills the gap between a side-lying head and the surface `surfaceM` up. */
export const headCushion = (surfaceM: number): Recipe =>
  prop('head cushion', ({ start }) => {
    const heightM = lowest(start, 'head') + PAD_GIVE_M - surfaceM;
    const centre = landmark(start, 'head')
      .clone()
      .setY(surfaceM + heightM / 2);
    return [box(centre, [0.26, heightM, 0.2], 'pad')];
  });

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
