import { station } from '../../gear/gear';
import { box, disc } from '../../gear/shapes';
import { between, FORWARD, point } from '../../space';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { camera, hands, lean, legs, neck, pin, travel } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { strides, wave } from '../../vocabulary/timing';

const WATER_DEPTH_M = 0.72;
const LANE_FLOATS = 26;

/** The lane is cut away along the swimmer, so that the pull under water shows. */
const poolLane = station('pool lane', ({ bounds }) => {
  const [near, far] = [bounds.min.z - 0.05, bounds.max.z + 0.05].map((forward) =>
    point(-0.62, WATER_DEPTH_M, forward),
  );
  const [middle, length] = [between(near, far), far.z - near.z];
  const floats = Array.from({ length: LANE_FLOATS }, (_, index) =>
    disc(
      between(near, far, (index + 0.5) / LANE_FLOATS),
      FORWARD,
      0.035,
      0.08,
      index % 2 ? 'wall' : 'band',
    ),
  );
  return [
    box(middle.clone().setY(WATER_DEPTH_M / 2), [0.01, WATER_DEPTH_M, length], 'ball'),
    box(point(-0.1, 0, middle.z), [1.04, 0.01, length], 'ball'),
    floats,
  ];
});

/** The left hand enters at the start, pulls to the hip by halfway and returns over the water. */
const frontCrawl: Recipe = [
  lean({ pitch: 83, spin: wave(0, 32, 0.68) }),
  neck({ bend: -10, twist: [0, 0, 0, 0, 30, 55, 35, 0] }),
  pin('hips', { up: 0 }),
  travel({ up: WATER_DEPTH_M - 0.1 }),
  hands({
    forward: [0.72, 0.64, 0.32, -0.12, -0.6, -0.42, 0.05, 0.52],
    up: [-0.04, -0.2, -0.52, -0.48, -0.12, 0.14, 0.12, 0.08],
    out: [0.2, 0.2, 0.2, 0.16, 0.26, 0.42, 0.56, 0.36],
    elbowToward: { out: 1, forward: [-0.5, -0.5, -0.2, -0.2, -1, -1.5, -1.5, -1] },
    turn: 30,
    hand: 'flat',
  }),
  legs({ hip: [8, -8, 8, -8, 8, -8], knee: [6, 4, 18, 30, 6, 4, 18, 30, 6, 4, 18, 30], ankle: 55 }),
  strides(1.9),
  form(bendsTo('shoulder', 150), straightensTo('shoulder', 35), keeps('lean', 80, 100)),
];

export const movements: Movements = {
  swimming: [frontCrawl, poolLane, camera(75, 26)],
};
