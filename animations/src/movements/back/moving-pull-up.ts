import { rackedBar } from '../../gear/handholds';
import { PULL_UP_BAR_M } from '../../gear/hanging-bars';
import { form, getsAbove, straightensTo } from '../../vocabulary/form';
import { adjustArms, camera, lean, legs, neck, pin, spine, travel } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, cycle, lasting } from '../../vocabulary/timing';
import { legsHanging, pullUp } from './pull-up-parts';

// Pull-ups in which the body also swings, leaps or slides along the bar.

const ARCHER_OUT_M = 0.55;
const ARCHER_SLIDE_M = 0.3;

/** The hand turns on the bar as its arm straightens out to the side. */
const openingGrip = (straightness: number[]): Step =>
  adjustArms({
    thumb: { out: -1, forward: straightness.map((share) => Math.max(0, share) * 1.2) },
  });

/**
 * A very wide pull-up. `rise` runs from 0 in the hang to 1 at the top, and `slide` from 0 in the
 * middle to 1 at the left hand, where the right arm lies straight along the bar, or -1 at the right.
 */
function slidingPullUp(rise: number[], slide: number[]): Recipe {
  const rising = (from: number, to: number): number[] =>
    rise.map((share) => from + (to - from) * share);
  return [
    pullUp,
    pin('leftHand', { left: ARCHER_OUT_M, up: PULL_UP_BAR_M }),
    adjustArms({
      out: ARCHER_OUT_M,
      left: slide.map((share) => -share * ARCHER_SLIDE_M),
      reachUp: undefined,
      up: rising(0.665, 0.09),
      forward: rise.map((share) => (share > 0 ? 0.18 : 0.03)),
      elbowToward: { out: rising(1, 0.3), up: rising(-0.2, -1.2), forward: rising(0.6, 0.1) },
    }),
    left(openingGrip(slide.map((share) => -share))),
    right(openingGrip(slide)),
    camera(168, 6),
  ];
}

const explosivePullUp: Recipe = [
  pullUp,
  legs({ hip: [16, 24], knee: 4, ankle: 30, spread: -2 }),
  lean({ pitch: [0, -20, -14] }),
  spine({ bend: [0, 6] }),
  adjustArms({
    out: 0.32,
    forward: [0.03, 0.3, 0.28],
    reachUp: [0.995, -0.36],
    elbowToward: { out: 0.8, up: [0, -1, -0.7], forward: [0.6, 0.2, -0.8] },
  }),
  lasting(1.3),
  form(getsAbove('chest', 'hands', 0.18), straightensTo('elbow')),
  camera(122, 6),
];

/** The hands let go and meet at the fourth keyframe, while the body is airborne. */
const clappingPullUp: Recipe = [
  pullUp,
  legsHanging,
  lean({ pitch: [0, -10, -10, -8, -6, -4] }),
  spine({ bend: 0 }),
  pin('chest', {
    up: [1.605, 1.95, 2.27, 2.38, 2.2, 1.85],
    forward: [-0.03, -0.19, -0.24, -0.3, -0.24, -0.16],
  }),
  adjustArms({
    from: 'room',
    out: [0.34, 0.34, 0.34, 0.025, 0.34, 0.34],
    up: [0, 0, 0, 0.17, 0, 0].map((above) => PULL_UP_BAR_M + above),
    forward: [0, 0, 0, -0.04, 0, 0],
    reachUp: undefined,
    hand: [1, 1, 1, 0.05, 1, 1],
    thumb: { out: [-1, -1, -1, 0, -1, -1], forward: [0, 0, 0, -1, 0, 0] },
    elbowToward: { out: 0.8, up: -1, forward: 0.4 },
    shrug: 0,
  }),
  travel({ up: [0, 0, 0, 0.02, 0, 0] }),
  cycle(1.8),
  camera(128, 10),
];

/** Hang, arch, hollow, chin over the bar, and the push away into the next swing. */
const kippingPullUp: Recipe = [
  pullUp,
  adjustArms({
    out: 0.34,
    forward: [0.03, -0.2, 0.1, 0.42, 0.2, 0.4],
    reachUp: [0.995, 0.995, 0.995, 0.8, 0.02, 0.7],
    elbowToward: { out: 1, up: [0, 0, 0, -0.6, -1.2, -0.6], forward: 0.4 },
  }),
  lean({ pitch: [0, 16, -6, -38, -14, -20] }),
  spine({ bend: [0, -22, 4, 14, -6, 12] }),
  legs({ hip: [8, -16, 24, 42, 0, 24], knee: [6, 40, 8, 14, 6, 4], ankle: 30, spread: -2 }),
  cycle(2),
  camera(112, 6),
];

/** The shoulders circle: up behind the bar, then forward and down under it. */
const butterflyPullUp: Recipe = [
  kippingPullUp,
  adjustArms({
    forward: [-0.16, 0.18, 0.4, 0.2, 0.11, -0.06],
    reachUp: [0.995, 0.995, 0.7, 0.08, 0.45, 0.85],
    elbowToward: { out: 1, up: [0, 0, -0.6, -1.2, -0.8, -0.2], forward: 0.3 },
  }),
  lean({ pitch: [16, -10, -32, -12, 4, 16] }),
  spine({ bend: [-18, 8, 10, -8, -22, -24] }),
  neck({ bend: [0, 0, 0, -15, -28, -12] }),
  legs({ hip: [-8, 36, 34, 0, -12, -16], knee: [20, 6, 10, 10, 30, 44], ankle: 30, spread: -2 }),
  cycle(1.6),
];

const JUMPING_BAR_M = 2.02;

const jumpingPullUp: Recipe = [
  pullUp,
  pin('leftHand', { up: JUMPING_BAR_M }),
  legs({
    plumb: true,
    hip: [36, 4, 4, 4],
    knee: [70, 6, 6, 8],
    ankle: [-34, 22, 32, 32],
    toes: [0, 22, 0, 0],
  }),
  rackedBar,
  camera(128, 6),
];

export const movements: Movements = {
  'archer-pull-up': [slidingPullUp([0, 0.5, 1], [0, 0.68, 1]), bothSides],
  'typewriter-pull-up': [
    slidingPullUp([0, 0.5, 1, 1, 1, 1, 1, 1, 1, 0.5], [0, 0, 0, 1, 0.7, 0, -0.7, -1, 0, 0]),
    cycle(3.2),
  ],
  'explosive-pull-up': explosivePullUp,
  'clapping-pull-up': clappingPullUp,
  'kipping-pull-up': kippingPullUp,
  'butterfly-pull-up': butterflyPullUp,
  'jumping-pull-up': jumpingPullUp,
};
