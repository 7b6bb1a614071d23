import { LEFT, point } from '../../space';
import { onSideOnBench } from '../../vocabulary/bench-positions';
import { arms, camera, hands, neck } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { benchToShoulders, inNeckMachine, ONLY_THE_HEAD_MOVES, plateOnHead } from './neck-setups';

const sideFlexion: Recipe = [neck({ side: [-26, 28] }), ONLY_THE_HEAD_MOVES];

export const movements: Movements = {
  'plate-lateral-neck-flexion': [
    onSideOnBench,
    benchToShoulders(1.4),
    right(arms({ raise: 88, plane: 35, elbow: 25, hand: 'relaxed' })),
    left(
      hands({
        from: 'head',
        out: 0.135,
        up: 0.07,
        hand: 'relaxed',
        palm: 'in',
        elbowToward: { out: 1, forward: 0.3 },
      }),
    ),
    sideFlexion,
    plateOnHead(point(0.1, 0.03, 0), LEFT),
  ],
  'machine-lateral-neck-flexion': [inNeckMachine('outer'), sideFlexion, camera(15)],
};
