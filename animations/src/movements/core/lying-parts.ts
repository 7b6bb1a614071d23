import { bench, trunkPadShape } from '../../gear/benches';
import { station } from '../../gear/gear';
import { beams, post } from '../../gear/shapes';
import { about, LEFT, moved, point, turned } from '../../space';
import { supine } from '../../vocabulary/floor-positions';
import { arms, camera, hands, lean, legs, pin, restOn } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

const SLOPE_DEGREES = 22;

/** Seen from high enough that the arms and thighs do not hide the abs. */
export const faceUp: Recipe = [supine, camera(82, 30)];

/** Sinks the body into the mat by whichever part of the back or seat is lowest. */
export const backOnMat = restOn(['trunk', -0.012]);

/** The shoulder blades stay where they lie, so that the hips are free to lift. */
export const onShoulderBlades = pin('chest', { left: 0, up: 0.125, forward: -0.47 });

export const handsBesideHead = hands({
  from: 'head',
  out: 0.085,
  up: -0.02,
  forward: -0.04,
  hand: 'relaxed',
  palm: 'in',
  elbowToward: { out: 1, up: 0.2, forward: 0.4 },
});

export const tabletopLegs = legs({ plumb: true, hip: 176, knee: 88, ankle: 15 });

export const solesTogether = legs({
  plumb: true,
  hip: 122,
  spread: 45,
  rotate: 45,
  knee: 118,
  ankle: 20,
});

/** Together and straight, at an angle from the floor: 0 is level and 90 points up. */
export function straightLegs(...degrees: number[]): Recipe {
  return legs({
    plumb: true,
    hip: degrees.map((each) => each + 90),
    spread: -2,
    knee: 3,
    ankle: 30,
  });
}

/** Straight, at an angle from the floor: 0 points past the feet, 90 up and 180 past the head. */
export function straightArms(...degrees: number[]): Recipe {
  return arms({ plumb: true, raise: degrees.map((each) => each + 90), elbow: 5, hand: 'flat' });
}

const grippingBehindHead = hands({
  from: 'chest',
  out: 0.15,
  up: 0.33,
  forward: -0.13,
  palm: 'in',
  elbowToward: { out: 0.35, up: 0.4, forward: 1 },
  stay: true,
});

export const holdingFlatBench: Recipe = [
  faceUp,
  pin('chest', { up: 0.56 }),
  grippingBehindHead,
  bench(0),
  camera(72, 24),
];

const slantBoard = station('slant board', ({ start }) => {
  const pad = trunkPadShape(start, 'back', [-0.3, 0.92], about(LEFT, SLOPE_DEGREES - 90));
  const ends = [-0.45, 0.45].map((along) =>
    moved(pad.centre, turned(point(0, along, -0.07), pad.rotation)),
  );
  return [pad, beams(...ends), ...ends.map((end) => post(end))];
});

export const holdingSlantBoard: Recipe = [
  holdingFlatBench,
  lean({ pitch: SLOPE_DEGREES - 90 }),
  pin('chest', { up: 0.76 }),
  slantBoard,
];
