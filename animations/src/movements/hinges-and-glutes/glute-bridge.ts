import { loopBand } from '../../gear/bands';
import { supine } from '../../vocabulary/floor-positions';
import { form, moves, straightensTo } from '../../vocabulary/form';
import { arms, camera, feet, lean, neck, pin, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

export const bridge: Recipe = [
  supine,
  feet({ out: 0.15, forward: 0.45 }),
  lean({ pitch: [-90, -117] }),
  neck({ bend: [-10, 36] }),
  arms({ plumb: true, raise: 84, plane: 22, elbow: 6, hand: 'flat', palm: 'down' }),
  pin('chest', { forward: -0.47 }),
  restOn('trunk'),
  form(straightensTo('hip', 15), moves('hips', 0.15)),
];

export const movements: Movements = {
  'glute-bridge': [bridge, camera(80, 8)],
  'band-glute-bridge': [bridge, loopBand('knees'), camera(70, 12)],
};
