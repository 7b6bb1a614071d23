import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { mat } from '../../gear/supports';
import { point } from '../../space';
import { palmsDown } from '../../vocabulary/floor-positions';
import { FULL_PUSH } from '../../vocabulary/form';
import { camera, feet, lean, legs, neck, pin, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const handsOnBenchBehind: Recipe = [
  palmsDown({
    from: 'room',
    out: 0.33,
    up: BENCH_TOP_M,
    forward: -0.17,
    fingers: { out: 1, forward: 0.4 },
    elbowToward: { out: 0.15, forward: -1 },
  }),
  benchUnder('hands', 'across', point(0, 0, -0.09)),
  FULL_PUSH,
  camera(112, 14),
];

export const movements: Movements = {
  'bench-dip': [
    legs({ plumb: true, hip: [59, 80], ankle: 10 }),
    pin('ankles', { forward: 0.9 }),
    restOn('feet'),
    lean({ pitch: [-20, -2] }),
    handsOnBenchBehind,
  ],
  'bent-knee-bench-dip': [
    feet({ forward: 0.52 }),
    pin('hips', { up: [0.54, 0.24], forward: [0.07, 0.03] }),
    lean({ pitch: [-12, 0] }),
    handsOnBenchBehind,
  ],
  'feet-elevated-bench-dip': [
    legs({ plumb: true, hip: [87.3, 108], ankle: 10 }),
    pin('ankles', { forward: 0.95 }),
    restOn(['feet', BENCH_TOP_M]),
    lean({ pitch: [-13, -7] }),
    handsOnBenchBehind,
    benchUnder('feet', 'across', point(0, 0, 0.04)),
  ],
  'floor-triceps-dip': [
    feet({ forward: 0.55 }),
    pin('hips', { up: [0.265, 0.125] }),
    lean({ pitch: [-48, -57] }),
    neck({ bend: 25 }),
    palmsDown({ from: 'room', forward: -0.33, elbowToward: { out: 0.15, forward: -1 } }),
    mat,
    FULL_PUSH,
    camera(112),
  ],
};
