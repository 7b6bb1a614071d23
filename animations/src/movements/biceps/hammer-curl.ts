import { bandUnderFeet } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { swissBar } from '../../gear/specialty-bars';
import { curl } from '../../vocabulary/arm-actions';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { neutralGrip } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { curlBesideSeat, curlInFront } from './curl-parts';

const hammerCurl: Recipe = [curl, neutralGrip, dumbbells];

export const movements: Movements = {
  'dumbbell-hammer-curl': hammerCurl,
  'cable-hammer-curl': [
    curlInFront,
    adjustArms({ out: [0.09, 0.13] }),
    cable('front', 'low', 'rope'),
    camera(62),
  ],
  'band-hammer-curl': [hammerCurl, bandUnderFeet],
  'seated-hammer-curl': [
    seated,
    curlBesideSeat,
    adjustArms({ rotate: 10 }),
    neutralGrip,
    dumbbells,
  ],
  'incline-hammer-curl': [
    onBench(55),
    curlBesideSeat,
    adjustArms({ rotate: 10 }),
    neutralGrip,
    dumbbells,
  ],
  'swiss-bar-hammer-curl': [
    hammerCurl,
    adjustArms({ raise: 18, elbow: [22, 128] }),
    swissBar(0.13),
  ],
  'alternating-hammer-curl': [hammerCurl, alternating],
  'cross-body-hammer-curl': [
    hammerCurl,
    adjustArms({ raise: [13, 28], plane: [55, 5], rotate: [0, -42, -50], elbow: [14, 120] }),
    alternating,
    camera(20),
  ],
  'single-arm-cable-hammer-curl': [
    hammerCurl,
    otherHandOnHip,
    cable('front', 'low', 'rope'),
    camera(66),
  ],
};
