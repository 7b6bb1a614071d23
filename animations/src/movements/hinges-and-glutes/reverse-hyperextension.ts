import { loopBand } from '../../gear/bands';
import { chestPad } from '../../gear/benches';
import { also } from '../../gear/gear';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { palmsDown } from '../../vocabulary/floor-positions';
import { form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { camera, hands, lean, legs, neck, pin } from '../../vocabulary/joints';
import { stationOf } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { reverseHyperPendulum } from './glute-machines';
import { ballAt } from './shared-setups';

const legLiftForm: Recipe = [
  form(straightensTo('hip', 10), moves('ankles', 0.5), staysStill('chest')),
  camera(112, 16),
];

const reverseHyper: Recipe = [
  chestOnBench(0),
  pin('hips', { up: 1.12 }),
  legs({ plumb: true, hip: [-6, -90], knee: 5, ankle: 15, spread: -1 }),
  hands({ out: 0.16, up: -0.15, forward: 0.36, palm: 'in', elbowToward: { out: 1, forward: 0.3 } }),
  neck({ bend: -22 }),
  stationOf('high bench', chestPad(0.1, 0.9)),
  legLiftForm,
];

const ballReverseHyper: Recipe = [
  pin('hips', { up: 0.7 }),
  lean({ pitch: 98 }),
  neck({ bend: -15 }),
  legs({ plumb: true, hip: [-54, -100], knee: 4 }),
  palmsDown({ from: 'room', out: 0.28, up: 0.005, forward: 0.62 }),
  ballAt(0.05),
  legLiftForm,
];

export const movements: Movements = {
  'machine-reverse-hyperextension': [reverseHyper, reverseHyperPendulum, also(loopBand('ankles'))],
  'bench-reverse-hyperextension': reverseHyper,
  'stability-ball-reverse-hyperextension': ballReverseHyper,
};
