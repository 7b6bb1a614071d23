import { supportPole } from '../../gear/handholds';
import { hands } from '../../vocabulary/joints';
import { calfRaise } from '../../vocabulary/leg-actions';
import { onOneLeg } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { right } from '../../vocabulary/sides';

const steadied: Recipe = [
  right(hands({ from: 'room', out: 0.25, up: 1.25, forward: 0.5, thumb: 'up' })),
  supportPole,
];

export const movements: Movements = {
  'single-leg-calf-raise': [onOneLeg(), calfRaise, steadied],
};
