import { lightBarbell } from '../../gear/bars';
import { flatBenchShapes } from '../../gear/benches';
import { station } from '../../gear/gear';
import { LEFT, point } from '../../space';
import { form, moves, straightensTo } from '../../vocabulary/form';
import { handsOnLap } from '../../vocabulary/holds';
import { camera, feet, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const hipThrust: Recipe = [
  lean({ pitch: [-48, -90] }),
  neck({ bend: [5, 25] }),
  pin('chest', { up: [0.55, 0.52], forward: [-0.4, -0.44] }),
  feet({ out: 0.17, forward: 0.46, toeOut: 12 }),
  station('bench behind', () => flatBenchShapes(point(0, 0.4, -0.57), 1.1, LEFT)),
  form(straightensTo('hip', 15), moves('hips', 0.25)),
  camera(58, 4),
];

export const movements: Movements = {
  'barbell-hip-thrust': [hipThrust, handsOnLap, lightBarbell],
};
