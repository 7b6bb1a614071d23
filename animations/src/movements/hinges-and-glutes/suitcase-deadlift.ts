import { barbellInHand } from '../../gear/bars';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { sideLoadedDeadlift } from './deadlift';

const suitcaseDeadlift = (knee: number): Recipe => [
  sideLoadedDeadlift(48, knee),
  loadIn('left'),
  right(arms({ plumb: true, raise: 28, plane: 90, elbow: 10 })),
  camera(58),
];

export const movements: Movements = {
  'kettlebell-suitcase-deadlift': [suitcaseDeadlift(91), kettlebells],
  'dumbbell-suitcase-deadlift': [suitcaseDeadlift(94), dumbbells],
  'barbell-suitcase-deadlift': [
    suitcaseDeadlift(96),
    left(adjustArms({ palm: undefined, thumb: 'forward' })),
    barbellInHand,
    camera(66),
  ],
};
