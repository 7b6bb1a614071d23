import { camera } from '../../vocabulary/joints';
import { run } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  running: [run, camera(62)],
};
