import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { rackedBar } from '../../gear/handholds';
import { camera, feet, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { pullUp } from './pull-up-parts';

/** The trunk stays upright under a low bar while the heels rest in front. */
const legsOutInFront = (barUp: number, heelsUp: number, heelsAhead: number): Recipe => [
  pullUp,
  pin('leftHand', { up: barUp }),
  feet({ out: 0.1, up: heelsUp, forward: heelsAhead, tilt: 55 }),
  rackedBar,
  camera(125, 8),
];

export const movements: Movements = {
  'jackknife-pull-up': [legsOutInFront(1.5, BENCH_TOP_M, 0.79), benchUnder('feet', 'across')],
  'seated-pull-up': legsOutInFront(1.33, 0, 0.58),
};
