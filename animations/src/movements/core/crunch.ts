import { ballUnder } from '../../gear/supports';
import { plate } from '../../gear/two-hand-weights';
import { onDeclineBench } from '../../vocabulary/bench-positions';
import { kneesUp } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { right } from '../../vocabulary/sides';
import {
  backOnMat,
  faceUp,
  handsBesideHead,
  solesTogether,
  straightArms,
  straightLegs,
  tabletopLegs,
} from './lying-parts';

const curlUp: Recipe = [
  spine({ bend: [0, 42] }),
  neck({ bend: [-4, 14] }),
  form(bendsTo('spine', 30), staysStill('hips')),
];

/** The pelvis tucks as the ribs lift, which keeps the lower back on the floor. */
export const crunch: Recipe = [
  faceUp,
  kneesUp,
  handsBesideHead,
  curlUp,
  lean({ pitch: [-90, -101] }),
  spine({ bend: [0, 52] }),
  backOnMat,
];

const backOnBall: Recipe = [
  pin('hips', { up: 0.6 }),
  lean({ pitch: -66 }),
  feet({ out: 0.2, forward: 0.5 }),
  ballUnder('trunk'),
  camera(72, 22),
];

const mcGillCurlUp: Recipe = [
  faceUp,
  right(kneesUp),
  hands({
    from: 'room',
    out: 0.06,
    up: 0,
    forward: -0.12,
    hand: 'flat',
    palm: 'down',
    fingers: { out: -1, forward: 0.6 },
    elbowToward: { out: 1, forward: -0.1 },
  }),
  spine({ bend: [0, 17] }),
  neck({ bend: [-10, -4] }),
  form(keeps('spine', 0, 20), moves('head', 0.1), staysStill('hips')),
];

export const movements: Movements = {
  crunch,
  'decline-crunch': [
    onDeclineBench,
    handsBesideHead,
    curlUp,
    lean({ pitch: [-107, -118] }),
    spine({ bend: [-4, 58] }),
    pin('hips', { up: [0.76, 0.74] }),
    adjustLegs({ hip: [108, 111] }),
    camera(88, 26),
  ],
  'stability-ball-crunch': [backOnBall, handsBesideHead, curlUp, spine({ bend: [-22, 32] })],
  'tabletop-crunch': [crunch, tabletopLegs, camera(92, 30)],
  'long-arm-crunch': [crunch, arms({ raise: 168, elbow: 5, out: 0.14, hand: 'flat' })],
  'plate-crunch': [crunch, straightArms(90, 84), plate],
  'frog-crunch': [crunch, solesTogether, camera(62, 34)],
  'toe-touch-crunch': [
    crunch,
    straightLegs(90),
    straightArms(80, 60),
    gripWidth(0.3),
    spine({ bend: [0, 62] }),
    camera(92, 24),
  ],
  'mcgill-curl-up': mcGillCurlUp,
};
