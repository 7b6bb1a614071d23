import { rackedBar } from '../../gear/handholds';
import { onAssistMachine, onRings, uprightDip } from '../../vocabulary/dips';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const chestDip: Recipe = [
  uprightDip,
  lean({ pitch: [18, 42] }),
  neck({ bend: [-4, -14] }),
  adjustArms({ out: 0.33, forward: [-0.1, -0.2], reachUp: [-0.995, -0.48], flare: 30 }),
  adjustLegs({ hip: [26, 40] }),
  camera(48, 4),
];

export const movements: Movements = {
  'chest-dip': chestDip,
  'assisted-chest-dip': [chestDip, onAssistMachine([0, 9]), camera(62, 4)],
  'straight-bar-dip': [
    chestDip,
    lean({ pitch: [24, 56] }),
    hands({
      out: 0.29,
      forward: [-0.04, -0.1],
      reachUp: [-0.995, -0.32],
      thumb: 'in',
      elbowToward: { out: 0.6, up: -0.6, forward: -1 },
    }),
    legs({ plumb: true, hip: [6, 30], knee: 5, ankle: 30 }),
    rackedBar,
  ],
  'ring-dip': [chestDip, gripWidth(0.58), adjustArms({ flare: 15 }), onRings],
  'bulgarian-ring-dip': [
    chestDip,
    lean({ pitch: [10, 26] }),
    adjustArms({
      out: [0.3, 0.52],
      forward: [-0.04, -0.02],
      reachUp: [-0.995, -0.56],
      thumb: { out: [0, -1], forward: [1, 0.4] },
      flare: [20, 80],
    }),
    onRings,
    pin('hands', { up: 1.05 }),
    camera(25, 4),
  ],
  'gironda-dip': [
    chestDip,
    lean({ pitch: [0, 8] }),
    spine({ bend: 28 }),
    neck({ bend: 20 }),
    adjustArms({ out: 0.42, forward: [-0.02, 0], flare: 75 }),
    legs({ plumb: true, hip: 24, knee: 4, ankle: 35, spread: -2 }),
  ],
};
