import { lightBarbell } from '../../gear/bars';
import { chestPad } from '../../gear/benches';
import { dumbbells } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { curlWithArmsAt } from '../../vocabulary/braced-curls';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { camera } from '../../vocabulary/joints';
import { stationOf } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const spiderCurl: Recipe = [
  chestOnBench(40),
  stationOf('prone bench', chestPad(0.02, 0.4)),
  curlWithArmsAt(8),
  camera(48, 6),
];

export const movements: Movements = {
  'dumbbell-spider-curl': [spiderCurl, dumbbells],
  'barbell-spider-curl': [spiderCurl, lightBarbell],
  'ez-bar-spider-curl': [spiderCurl, gripWidth(0.42), ezBar],
  'spider-hammer-curl': [spiderCurl, neutralGrip, dumbbells],
};
