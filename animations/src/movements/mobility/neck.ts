import { form, moves, staysStill } from '../../vocabulary/form';
import { adjustArms, camera, hands, lean, neck, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { cycle, hold, wave } from '../../vocabulary/timing';
import { hipsStill } from './stretch-positions';

/** The right hand draws the head away from the left side, which is stretched. */
function handOnHead(forward: number): Recipe {
  return [
    hipsStill,
    right(
      hands({
        from: 'head',
        out: -0.03,
        up: 0.115,
        forward,
        palm: 'down',
        wrist: 25,
        hand: 'relaxed',
        elbowToward: { out: 1, up: 0.3, forward: 0.5 },
      }),
    ),
    loadIn('left'),
    hold,
    form(moves('head', 0.05), staysStill('chest', 0.02)),
  ];
}

export const movements: Movements = {
  'upper-trap-stretch': [neck({ side: [-4, -40] }), handOnHead(0), camera(168)],
  'levator-scapulae-stretch': [
    neck({ twist: -42, bend: [2, 34], side: [0, -24] }),
    handOnHead(-0.04),
    camera(-148, 14),
  ],
  'neck-rotation-stretch': [
    hipsStill,
    neck({ twist: [0, 72] }),
    hold,
    form(staysStill('leftShoulder', 0.01)),
    camera(8),
  ],
  'neck-circles': [
    hipsStill,
    neck({ bend: wave(10, 34), side: wave(0, 34, 0.25) }),
    cycle(2.8),
    form(moves('head', 0.08), staysStill('chest', 0.01)),
    camera(24),
  ],
  'chin-tuck': [
    hipsStill,
    lean({ pitch: [-7, 1] }),
    spine({ bend: [20, -5] }),
    neck({ bend: [-20, 14] }),
    adjustArms({ plumb: true }),
    form(moves('head', 0.02), staysStill('chest', 0.07)),
    camera(78, 4),
  ],
};
