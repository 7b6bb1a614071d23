import { dumbbells } from '../../gear/hand-weights';
import { curl } from '../../vocabulary/arm-actions';
import { preacherCurl } from '../../vocabulary/braced-curls';
import { adjustArms } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, frozenAt } from '../../vocabulary/timing';

/** Palms up on the way up, and palms down on the way down. */
const zottman = (straight: number, bent: number): Recipe => {
  const halfway = (straight + bent) / 2;
  return [
    frozenAt(0.5),
    adjustArms({
      elbow: [straight, halfway, bent, bent, halfway, straight],
      turn: [-80, -80, -80, 80, 80, 80],
    }),
    cycle(3),
    dumbbells,
  ];
};

export const movements: Movements = {
  'zottman-curl': [curl, zottman(14, 130)],
  'zottman-preacher-curl': [preacherCurl, zottman(18, 118)],
};
