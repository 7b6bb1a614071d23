import { lightBarbell, smithMachine } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { bendsTo, form, moves, straightensTo } from '../../vocabulary/form';
import { adjustArms, camera, hands } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const dragCurl: Recipe = [
  hands({
    out: 0.26,
    forward: 0.15,
    up: [-0.7, -0.2],
    thumb: 'out',
    elbowToward: { out: 0.05, up: -0.4, forward: -1 },
  }),
  form(bendsTo('elbow', 115), straightensTo('elbow'), moves('leftElbow', 0.2)),
  camera(50),
];

export const movements: Movements = {
  'barbell-drag-curl': [dragCurl, lightBarbell],
  'dumbbell-drag-curl': [dragCurl, adjustArms({ out: 0.28, forward: 0.18 }), dumbbells],
  'smith-machine-drag-curl': [dragCurl, smithMachine, camera(36)],
};
