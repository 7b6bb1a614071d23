import { dumbbells } from '../../gear/hand-weights';
import { gobletDumbbell, plateByItsSides } from '../../gear/two-hand-weights';
import { curl } from '../../vocabulary/arm-actions';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, getsAbove, keeps, staysStill } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, arms, camera, pin } from '../../vocabulary/joints';
import { shoulderPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { atEnd, atStart, frozenAt, hold, phases } from '../../vocabulary/timing';
import { curlBesideSeat, curlInFront, supinating } from './curl-parts';

const seatedCurl: Recipe = [seated, curlBesideSeat, dumbbells];
const inclineCurl: Recipe = [onBench(55), curlBesideSeat, dumbbells];

const curlToPress: Recipe = [
  phases(
    [curl, atStart],
    [curl, frozenAt(0.5)],
    [curl, atEnd],
    arms({ raise: 55, plane: 45, rotate: 40, elbow: 125 }),
    [shoulderPress, frozenAt(0.45)],
    [shoulderPress, atEnd],
  ),
  form(bendsTo('elbow', 115), getsAbove('hands', 'head', 0.35)),
];

export const movements: Movements = {
  'dumbbell-curl': [curl, dumbbells],
  'incline-dumbbell-curl': inclineCurl,
  'seated-dumbbell-curl': seatedCurl,
  'wide-dumbbell-curl': [curl, adjustArms({ plane: 70, rotate: 62 }), dumbbells, camera(18)],
  'lying-dumbbell-curl': [
    onBench(0),
    pin('hips', { up: 0.66 }),
    curl,
    adjustArms({ raise: 48, plane: 32, rotate: 32, elbow: [12, 122] }),
    dumbbells,
    camera(62, 26),
  ],
  'dumbbell-waiter-curl': [
    curlInFront,
    adjustArms({ elbow: [40, 118], hand: 'flat', palm: 'up', fingers: { out: -0.5, forward: 1 } }),
    gobletDumbbell,
    form(keeps('elbow', 30, 125), bendsTo('elbow', 115)),
  ],
  'plate-curl': [curlInFront, plateByItsSides, camera(52)],
  'dumbbell-curl-hold': [
    curl,
    adjustArms({ raise: 12, elbow: [14, 82] }),
    dumbbells,
    hold,
    form(bendsTo('elbow', 80), staysStill('leftElbow')),
  ],
  'single-arm-dumbbell-curl': [curl, dumbbells, otherHandOnHip],
  'dumbbell-curl-to-press': [curlToPress, dumbbells],
  'alternating-dumbbell-curl': [curl, supinating, dumbbells, alternating],
  'seated-alternating-dumbbell-curl': [seatedCurl, supinating, alternating],
  'alternating-incline-dumbbell-curl': [inclineCurl, supinating, alternating, camera(28)],
};
