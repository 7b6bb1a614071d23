import { landmine } from '../../gear/landmine';
import { pushedSled } from '../../gear/sleds';
import { kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
} from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { oneWay } from '../../vocabulary/timing';

const landmineChestPress: Recipe = [
  lean({ pitch: 10 }),
  hands({
    up: [-0.1, 0.34],
    reachForward: [0.32, 0.995],
    elbowToward: { out: 0.45, up: -1 },
    protract: [0, 12],
  }),
  landmine('front'),
  form(bendsTo('elbow', 100), straightensTo('elbow')),
  camera(52),
];

export const movements: Movements = {
  'landmine-chest-press': [stance(0.4), adjustLegs({ knee: 14 }), landmineChestPress],
  'kneeling-landmine-chest-press': [kneeling, landmineChestPress, adjustArms({ up: [-0.1, 0.44] })],
  'sled-chest-press': [
    right(feet({ forward: 0.26, knee: 50 })),
    left(feet({ forward: -0.55, heel: 35, knee: 20 })),
    lean({ pitch: 32 }),
    neck({ bend: -18 }),
    pin('hips', { forward: 0.05 }),
    hands({
      out: 0.28,
      up: -0.2,
      reachForward: [0.12, 0.995],
      thumb: 'up',
      flare: 20,
      protract: [-10, 10],
    }),
    pushedSled,
    oneWay,
    form(bendsTo('elbow', 90), straightensTo('elbow')),
    camera(55),
  ],
};
