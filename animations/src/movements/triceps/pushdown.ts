import { band } from '../../gear/bands';
import { backPad } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { point } from '../../space';
import { pushdown } from '../../vocabulary/arm-actions';
import { kneeling } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, neutralGrip, underhand } from '../../vocabulary/holds';
import { adjustArms, arms, camera, feet, lean, pin } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';

const standingPushdown: Recipe = [bentOver(10, 14), pushdown, camera(122)];
const onStraightBar: Recipe = [gripWidth(0.34), cable('front', 'high', 'bar')];

/** The forearms fold across the chest, and straighten down and out. */
const crossBodyExtension = arms({
  plumb: true,
  raise: 34,
  plane: 35,
  rotate: -48,
  elbow: [112, 8],
});

export const movements: Movements = {
  'cable-triceps-pushdown': [standingPushdown, onStraightBar],
  'rope-triceps-pushdown': [
    standingPushdown,
    adjustArms({ out: [0.07, 0.2] }),
    cable('front', 'high', 'rope'),
  ],
  'v-bar-triceps-pushdown': [
    standingPushdown,
    adjustArms({ out: 0.1, turn: 50, raise: [12, 18] }),
    cable('front', 'high', 'v-bar'),
    camera(108),
  ],
  'reverse-grip-triceps-pushdown': [standingPushdown, underhand, onStraightBar, gripWidth(0.44)],
  'kneeling-triceps-pushdown': [kneeling, lean({ pitch: 6 }), pushdown, onStraightBar, camera(115)],
  'back-supported-triceps-pushdown': [
    feet({ forward: 0.16, knee: 12 }),
    pin('hips'),
    pushdown,
    gripWidth(0.34),
    backPad,
    cable('above', 'high', 'bar'),
    camera(100),
  ],
  'band-triceps-pushdown': [
    standingPushdown,
    neutralGrip,
    adjustArms({ out: [0.12, 0.2] }),
    band('front', 'high'),
  ],
  'dual-rope-triceps-pushdown': [
    bentOver(24, 20),
    pushdown,
    adjustArms({ raise: [4, -12], out: [0.16, 0.3] }),
    cable('front', 'high', 'long-rope'),
    camera(115),
  ],
  'cross-cable-triceps-extension': [
    standingPushdown,
    crossBodyExtension,
    left(adjustArms({ raise: 42 })),
    cable('crossed', 'high', 'handles', point(0.2, 0, 0.5)),
    camera(118, 24),
  ],
  'single-arm-triceps-pushdown': [standingPushdown, cable('front', 'high'), otherHandOnHip],
  'single-arm-reverse-grip-pushdown': [
    standingPushdown,
    underhand,
    cable('front', 'high'),
    otherHandOnHip,
  ],
  'cross-body-cable-triceps-extension': [
    standingPushdown,
    crossBodyExtension,
    adjustArms({ raise: 42, plane: 15, elbow: [122, 8] }),
    otherHandOnHip,
    cable('right', 'high', 'handles', point(0, 0, 0.15)),
    camera(62),
  ],
};
