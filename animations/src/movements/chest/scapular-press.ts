import { bandRoundBack } from '../../gear/bands';
import { dumbbells } from '../../gear/hand-weights';
import { highPlank, onFloorKneesUp } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { adjustArms, arms, camera, spine, tip } from '../../vocabulary/joints';
import { pushUp } from '../../vocabulary/push-ups';
import type { Movements } from '../../vocabulary/recipe';
import { left, loadIn } from '../../vocabulary/sides';

const SHOULDERS_GLIDE = form(keeps('elbow', 0, 25), moves('leftShoulder', 0.04));

export const movements: Movements = {
  'scapular-push-up': [
    highPlank,
    adjustArms({ protract: [20, -18] }),
    form(keeps('elbow', 0, 25), moves('chest', 0.06)),
    camera(80, 6),
  ],
  'push-up-plus': [
    pushUp,
    adjustArms({ out: 0.28, forward: 0.1, protract: [22, 0, -5, -10] }),
    spine({ bend: [14, 0, 0, 0] }),
    tip([0, 0, 8, 14.5]),
    camera(62, 8),
  ],
  'dumbbell-serratus-punch': [
    onFloorKneesUp,
    left(arms({ raise: 92, elbow: 4, protract: [-8, 26] })),
    loadIn('left'),
    dumbbells,
    SHOULDERS_GLIDE,
    camera(72, 18),
  ],
  'band-dynamic-hug': [
    arms({
      raise: [62, 80],
      plane: [88, 14],
      rotate: [8, -72],
      elbow: [95, 42],
      turn: -30,
      protract: [-12, 22],
    }),
    bandRoundBack,
    form(keeps('elbow', 30, 100), moves('leftShoulder', 0.06)),
    camera(55),
  ],
};
