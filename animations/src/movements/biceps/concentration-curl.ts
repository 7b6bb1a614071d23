import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, feet, lean, neck, spine } from '../../vocabulary/joints';
import { bentOver, seated, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { otherHandOnKnee } from '../triceps/free-hand';
import { curlWithArmsAt } from './curl-parts';

const seatedOverKnees: Recipe = [
  seated,
  feet({ out: 0.36, forward: 0.4, toeOut: 30 }),
  lean({ pitch: 42 }),
  spine({ bend: 16 }),
  neck({ bend: -12 }),
];

const curlAcross: Recipe = [
  curlWithArmsAt(6),
  adjustArms({ plane: -60, rotate: -38, elbow: [12, 128] }),
  otherHandOnKnee,
  camera(8, 6),
];

export const movements: Movements = {
  'dumbbell-concentration-curl': [seatedOverKnees, curlAcross, dumbbells],
  'standing-concentration-curl': [
    bentOver(62, 36),
    stance(0.52, 16),
    curlAcross,
    dumbbells,
    camera(30, 4),
  ],
  'cable-concentration-curl': [
    seatedOverKnees,
    curlAcross,
    cable('right', 'low', 'handles', point(0, 0, 0.55)),
  ],
  'barbell-concentration-curl': [
    seatedOverKnees,
    curlWithArmsAt(10),
    gripWidth(0.24),
    lightBarbell,
    camera(24, 6),
  ],
};
