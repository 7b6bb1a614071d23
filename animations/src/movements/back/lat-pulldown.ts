import { cable } from '../../gear/cables';
import { roller } from '../../gear/supports';
import { closeVerticalPull, verticalPull } from '../../vocabulary/arm-actions';
import { lean, spine } from '../../vocabulary/joints';
import { seated } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const pulldownSeat: Recipe = [
  seated,
  lean({ pitch: [-4, -14] }),
  spine({ bend: [0, -8] }),
  roller('thigh', 'front'),
];

export const movements: Movements = {
  'lat-pulldown': [pulldownSeat, verticalPull, cable('above', 'high', 'bar')],
  'close-grip-lat-pulldown': [pulldownSeat, closeVerticalPull, cable('above', 'high', 'v')],
};
