import { prone } from '../../vocabulary/floor-positions';
import { form, moves, staysStill } from '../../vocabulary/form';
import { handsBehindHead } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, arms, camera, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, hold } from '../../vocabulary/timing';

const superman: Recipe = [
  prone,
  arms({ raise: [160, 172], plane: 25, hand: 'flat', palm: 'forward' }),
  spine({ bend: [0, -22] }),
  adjustLegs({ hip: [-84, -102] }),
  form(moves('hands', 0.2), moves('ankles', 0.2)),
];

const alternatingSuperman: Recipe = [
  superman,
  spine({ bend: [0, -10] }),
  left(adjustArms({ raise: [160, 182] }), adjustLegs({ hip: -84 })),
  right(adjustArms({ raise: [160, 148] })),
  bothSides,
  form(moves('leftHand', 0.2), moves('rightAnkle', 0.2)),
];

export const movements: Movements = {
  superman,
  'superman-hold': [superman, hold],
  'alternating-superman': alternatingSuperman,
  'floor-back-extension': [
    prone,
    handsBehindHead,
    adjustArms({ elbowToward: { out: 1, up: 0.3 } }),
    spine({ bend: [0, -32] }),
    form(moves('head', 0.2), staysStill('ankles')),
    camera(110, 22),
  ],
};
