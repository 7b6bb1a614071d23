import { cable } from '../../gear/cables';
import { footPlates } from '../../gear/supports';
import { levelRow } from '../../vocabulary/arm-actions';
import { camera, feet, lean } from '../../vocabulary/joints';
import { seated } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const rowingSeat: Recipe = [
  seated,
  feet({ up: 0.28, forward: 0.82, tilt: 62 }),
  lean({ pitch: [8, -6] }),
  footPlates,
];

export const movements: Movements = {
  'seated-cable-row': [rowingSeat, levelRow, cable('front', 0.66, 'v'), camera(118, 14)],
};
