import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { supportPole } from '../../gear/handholds';
import { kneeling, sideLying } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { handsOn } from './aimed-limbs';
import { hipsStill, kneelingBack, palmsOnFloor } from './stretch-positions';

const leftHandDownBack = left(
  arms({ raise: [152, 174], plane: 12, rotate: -28, elbow: [132, 146], turn: -60, hand: 'flat' }),
);

const crossBody: Recipe = [
  hipsStill,
  left(
    arms({
      raise: 84,
      plane: [-38, -66],
      rotate: -60,
      elbow: 5,
      protract: [10, 20],
      hand: 'relaxed',
    }),
  ),
  right(
    handsOn('leftElbow', {
      up: 0.17,
      left: 0.02,
      forward: 0.16,
      elbowToward: { up: -1, forward: 0.6 },
      hand: 'fist',
    }),
  ),
  loadIn('left'),
  form(keeps('elbow', 0, 10), keeps('shoulder', 75, 100)),
];

const sleeper: Recipe = [
  sideLying,
  adjustLegs({ hip: 50, knee: 75 }),
  right(arms({ raise: 88, plane: -10, elbow: 90, rotate: [-92, -142], turn: 80, hand: 'flat' })),
  left(handsOn((body) => body.arms.right.end, { forward: 0.04, up: 0.03, flare: 60 })),
  form(staysStill('rightElbow', 0.02), moves('rightHand', 0.2)),
];

const hangingBackFromPost: Recipe = [
  feet({ out: 0.17, knee: [18, 48] }),
  pin('hips', { forward: [-0.12, -0.36] }),
  lean({ pitch: [42, 78] }),
  right(hands({ from: 'room', out: 0.14, up: 1.1, forward: 0.86, thumb: 'up' })),
  left(hands({ from: 'knee', up: 0.1, forward: 0.05, palm: 'back', hand: 'relaxed' })),
  supportPole,
  loadIn('right'),
  form(bendsTo('shoulder', 150), moves('hips', 0.15)),
];

const elbowsOnBench: Recipe = [
  kneeling,
  kneelingBack([6, 22]),
  lean({ pitch: 75 }),
  spine({ bend: [4, -12] }),
  neck({ bend: -8 }),
  arms({
    plumb: true,
    raise: [48, 80],
    elbow: [100, 105],
    rotate: -28,
    hand: 'flat',
    out: 0.02,
    palm: 'in',
  }),
  restOn('knees', ['forearms', BENCH_TOP_M]),
  benchUnder('forearms', 'across'),
  form(bendsTo('shoulder', 145), staysStill('elbows', 0.06)),
];

export const movements: Movements = {
  'cross-body-shoulder-stretch': [crossBody, hold, camera(32, 14)],
  'overhead-triceps-stretch': [
    hipsStill,
    neck({ bend: 12 }),
    leftHandDownBack,
    right(
      handsOn('leftElbow', {
        up: 0.05,
        palm: 'down',
        wrist: 30,
        hand: 0.5,
        elbowToward: { out: 1, up: 0.6, forward: 0.2 },
      }),
    ),
    loadIn('left'),
    hold,
    form(bendsTo('shoulder', 165), keeps('elbow', 125, 150)),
    camera(58),
  ],
  'sleeper-stretch': [sleeper, loadIn('right'), hold, camera(24, 20)],
  'behind-the-back-shoulder-stretch': [
    hipsStill,
    leftHandDownBack,
    right(
      hands({
        from: 'chest',
        out: [0.04, 0],
        up: [-0.32, -0.14],
        forward: -0.18,
        palm: 'back',
        hand: 'relaxed',
        protract: -12,
        elbowToward: { out: 0.6, up: -1, forward: -0.3 },
      }),
    ),
    hold,
    form(bendsTo('shoulder', 165), getsAbove('rightHand', 'rightElbow')),
    camera(158),
  ],
  'standing-lat-stretch': [hangingBackFromPost, hold, camera(-98, 18)],
  'kneeling-bench-lat-stretch': [elbowsOnBench, hold, camera(104, 20)],
  'puppy-pose': [
    kneeling,
    lean({ pitch: [92, 126] }),
    spine({ bend: [0, -22] }),
    neck({ bend: [-8, -22] }),
    palmsOnFloor([0.82, 1.13]),
    adjustArms({ flare: 65 }),
    hold,
    form(bendsTo('shoulder', 155), staysStill('hips', 0.02)),
    camera(84, 18),
  ],
  'upper-back-stretch': [
    adjustLegs({ knee: [8, 20] }),
    lean({ pitch: [0, -10] }),
    spine({ bend: [2, 38] }),
    neck({ bend: [0, 20] }),
    hands({
      out: 0.025,
      up: -0.08,
      reachForward: [0.7, 1],
      palm: 'in',
      hand: 0.7,
      protract: [0, 22],
      flare: 70,
    }),
    hold,
    form(bendsTo('spine', 30), straightensTo('elbow')),
    camera(118, 16),
  ],
};
