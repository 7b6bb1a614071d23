import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { seated } from '../../vocabulary/bench-positions';
import { kneeling } from '../../vocabulary/floor-positions';
import { neutralGrip } from '../../vocabulary/holds';
import { adjustLegs, camera, hands, lean } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { roundingDown } from './machine-crunch';

const ropeBesideHead = hands({
  from: 'head',
  out: 0.14,
  up: -0.02,
  forward: 0.1,
  elbowToward: { out: 0.2, up: -1, forward: 0.6 },
});
const ropeBesideEars = hands({
  from: 'chest',
  out: 0.13,
  up: 0.21,
  forward: 0.05,
  elbowToward: { out: 0.2, up: -0.3, forward: 1 },
});

export const kneelingCrunch: Recipe = [
  kneeling,
  adjustLegs({ hip: 12, knee: 105 }),
  lean({ pitch: [24, 36] }),
  roundingDown,
  ropeBesideHead,
  camera(44, 2),
];

export const movements: Movements = {
  'cable-crunch': [kneelingCrunch, cable('front', 'high', 'rope')],
  'standing-cable-crunch': [
    adjustLegs({ knee: 18 }),
    lean({ pitch: 12 }),
    roundingDown,
    ropeBesideEars,
    cable('behind', 'high', 'rope'),
    camera(52, 4),
  ],
  'seated-cable-crunch': [
    seated,
    lean({ pitch: [0, 6] }),
    roundingDown,
    ropeBesideEars,
    cable('behind', 'high', 'rope'),
    camera(52, 8),
  ],
  'kneeling-band-crunch': [kneelingCrunch, neutralGrip, band('front', 'high')],
};
