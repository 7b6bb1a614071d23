import { cable } from '../../gear/cables';
import { fly } from '../../vocabulary/arm-actions';
import { camera } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'standing-cable-fly': [staggered, fly, cable('sides', 'level'), camera(15)],
};
