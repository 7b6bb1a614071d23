import { onBench } from '../../vocabulary/bench-positions';
import { handsOnHips } from '../../vocabulary/holds';
import { camera, hands, neck } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import {
  bandRoundHead,
  benchToShoulders,
  holdingPlateOnHead,
  inNeckMachine,
  ONLY_THE_HEAD_MOVES,
} from './neck-setups';

const neckCurl: Recipe = [neck({ bend: [-10, 44] }), ONLY_THE_HEAD_MOVES, camera(62, 8)];

const faceUpOnBench: Recipe = [onBench(), benchToShoulders(0.75), neckCurl, camera(88, 22)];

const handsOnBelly = hands({
  from: 'hips',
  out: 0.07,
  up: 0.14,
  forward: 0.14,
  hand: 'relaxed',
  palm: 'back',
  flare: 70,
});

export const movements: Movements = {
  'plate-neck-curl': [faceUpOnBench, holdingPlateOnHead('front'), camera(100, 8)],
  'lying-neck-curl': [faceUpOnBench, handsOnBelly],
  'machine-neck-flexion': [inNeckMachine('front'), neckCurl],
  'band-neck-flexion': [staggered, handsOnHips, neckCurl, bandRoundHead(-0.7)],
};
