import type { Value } from '../../body/pose';
import { without } from '../../gear/gear';
import { palmsDown, sidePlank } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { hold, phases } from '../../vocabulary/timing';
import { handsBesideHead } from './lying-parts';
import { feetInCradles, raisedOnBench } from './plank-parts';

const stackedAndStraight = form(straightensTo('hip', 10), keeps('spine', 0, 12));

const sidePlankHold: Recipe = [sidePlank, hold, stackedAndStraight];

/** The lower upper arm stands upright, which takes `raise` degrees from the side of a tilted trunk. */
const elbowUnderShoulder = (raise: Value): Recipe => right(adjustArms({ raise }));

const topArmUp = left(arms({ raise: 100, plane: 90, elbow: 4, hand: 'flat', palm: 'forward' }));

const highSidePlank: Recipe = [
  sidePlankHold,
  right(palmsDown({ out: 0, forward: 0.2, elbowToward: 'down' })),
  topArmUp,
  restOn('rightFoot', 'rightHand'),
];

const raisedSidePlank: Recipe = [sidePlankHold, elbowUnderShoulder(88), without('station')];

const hipDip: Recipe = [
  sidePlank,
  spine({ side: [24, -8] }),
  left(legs({ spread: [14, -11] })),
  right(legs({ spread: [-21, 4] })),
  elbowUnderShoulder([44, 86]),
  pin('rightElbow'),
  form(moves('hips', 0.15), staysStill('rightElbow'), staysStill('rightAnkle', 0.06)),
];

const reachThrough: Recipe = [
  sidePlank,
  pin('rightElbow', { left: 0 }),
  phases(
    topArmUp,
    [
      spine({ twist: -14 }),
      lean({ yaw: 2.5 }),
      right(adjustArms({ plane: 76 })),
      left(hands({ from: 'chest', out: 0.1, up: -0.12, forward: 0.48, hand: 'flat' })),
    ],
    [
      spine({ twist: -42 }),
      lean({ yaw: 7 }),
      neck({ twist: -20, bend: 15 }),
      right(adjustArms({ plane: 48, rotate: -34 })),
      left(
        hands({
          from: 'chest',
          out: -0.34,
          up: -0.24,
          forward: 0.08,
          hand: 'flat',
          protract: 18,
          elbowToward: { out: 0.3, forward: 1 },
        }),
      ),
    ],
  ),
  form(bendsTo('spine', 35), moves('leftHand', 0.9), staysStill('hips', 0.1)),
];

const sidePlankCrunch: Recipe = [
  sidePlank,
  left(
    handsBesideHead,
    adjustArms({ elbowToward: { out: [1, 0.6], up: [0.2, -1], forward: [0.4, 0.7] } }),
    legs({ hip: [0, 132], spread: [4, 34], knee: [3, 118], ankle: 20 }),
  ),
  spine({ side: [0, 12], bend: [0, 14] }),
  neck({ side: [0, 14], bend: [0, 14] }),
  elbowUnderShoulder([74, 66]),
  pin('rightElbow', { left: 0 }),
  form(bendsTo('hip', 100), staysStill('hips', 0.12)),
  camera(88, 14),
];

export const movements: Movements = {
  'side-plank': sidePlankHold,
  'knee-side-plank': [
    sidePlankHold,
    adjustLegs({ knee: 88 }),
    elbowUnderShoulder(68),
    restOn('rightKnee', 'rightForearm'),
    camera(80, 28),
  ],
  'high-side-plank': highSidePlank,
  'feet-elevated-side-plank': [raisedSidePlank, raisedOnBench('rightFoot', 'rightForearm')],
  'suspension-side-plank': [raisedSidePlank, feetInCradles('rightForearm', 0.3)],
  'star-side-plank': [
    sidePlankHold,
    topArmUp,
    left(legs({ spread: [-3.5, 36] }), adjustArms({ raise: [30, 100] })),
  ],
  'copenhagen-plank': [
    raisedSidePlank,
    elbowUnderShoulder(84),
    left(legs({ spread: 2 })),
    right(legs({ spread: 12 })),
    raisedOnBench('leftFoot', 'rightForearm'),
    camera(72, 8),
  ],
  'short-lever-copenhagen-plank': [
    raisedSidePlank,
    elbowUnderShoulder(78),
    left(legs({ spread: 8, knee: 88 })),
    right(legs({ spread: 12, knee: 80, hip: 10 })),
    raisedOnBench('leftShin', 'rightForearm'),
    camera(66, 12),
  ],
  'side-plank-hip-dip': hipDip,
  'side-plank-reach-through': reachThrough,
  'side-plank-crunch': sidePlankCrunch,
};
