import type { Direction, FootPlace } from '../../body/pose';
import { palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { handsAtChest } from '../../vocabulary/holds';
import { adjustArms, camera, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { strides } from '../../vocabulary/timing';

// Each limb slides back along the floor for half of the cycle and is carried forward for the rest.

/** The left hand is on the floor while the left foot is in the air. */
function crawlingHands(centre: number, fingers: Direction): Recipe {
  return palmsDown({
    from: 'room',
    stay: false,
    forward: [centre - 0.11, centre, centre + 0.11, centre],
    up: [0, 0.08, 0, 0],
    hand: [0, 0.25, 0, 0],
    fingers,
  });
}

function crawlingFeet(hipHeightM: number, centre: number, place: FootPlace): Recipe {
  return [
    pin('hips', { up: hipHeightM }),
    feet({
      from: 'hips',
      forward: [centre + 0.14, centre, centre - 0.14, centre],
      up: [0, 0, 0, 0.06].map((lift) => lift - hipHeightM),
      ...place,
    }),
    strides(1.4),
    form(moves('leftAnkle', 0.18), staysStill('hips'), bendsTo('knee', 90)),
  ];
}

export const movements: Movements = {
  'bear-crawl': [
    lean({ pitch: 88 }),
    neck({ bend: -20 }),
    crawlingFeet(0.6, -0.56, { heel: 66 }),
    crawlingHands(0.6, 'forward'),
    camera(62, 4),
  ],
  'crab-walk': [
    lean({ pitch: -68 }),
    neck({ bend: 38 }),
    crawlingFeet(0.38, 0.5, { out: 0.15 }),
    crawlingHands(-0.53, { out: 1, forward: -0.2 }),
    adjustArms({ out: 0.33, elbowToward: { up: 1, forward: -0.4 } }),
    camera(105, 4),
  ],
  'duck-walk': [
    lean({ pitch: 28 }),
    neck({ bend: -14 }),
    crawlingFeet(0.48, 0.14, { out: 0.19, toeOut: 20, heel: [0, 14, 42, 26] }),
    handsAtChest,
    adjustArms({ up: 0.05, forward: 0.34, out: 0.04, elbowToward: { out: 1, up: -0.4 } }),
    camera(50),
  ],
};
