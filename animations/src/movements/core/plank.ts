import { feetApart, palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
  restOn,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import {
  feetInCradles,
  forearmsOnBall,
  onForearms,
  onHands,
  raisedOnBench,
  straightBody,
} from './plank-parts';

const plankHold: Recipe = [hold, straightBody];

const kneePlank: Recipe = [
  onForearms,
  legs({ hip: 4, knee: 24, ankle: 55 }),
  restOn('knees', 'forearms'),
  hold,
  form(keeps('hip', 0, 12), keeps('spine', 0, 12)),
];

const bearPlank: Recipe = [
  onHands,
  feet({ forward: -0.14, heel: 78, toeOut: 3 }),
  pin('hands', { forward: 0.98 }),
  restOn('hands', ['knees', [0, 0.08]]),
  hold,
  form(keeps('knee', 70, 110), keeps('spine', 0, 10), moves('knees', 0.05)),
];

const reversePlank: Recipe = [
  lean({ pitch: -70 }),
  neck({ bend: 4 }),
  legs({ spread: -1, ankle: 50 }),
  palmsDown({ out: 0.28, forward: 0.08, elbowToward: 'up' }),
  pin('ankles'),
  restOn('feet', 'hands'),
  plankHold,
  camera(104, 0),
];

export const movements: Movements = {
  plank: [onForearms, plankHold],
  'high-plank': [onHands, plankHold],
  'knee-plank': kneePlank,
  'long-lever-plank': [
    onForearms,
    adjustArms({ raise: 38, elbow: 52 }),
    adjustLegs({ hip: 6, toes: 74 }),
    plankHold,
  ],
  'feet-elevated-plank': [
    onForearms,
    adjustLegs({ ankle: -20, toes: 72 }),
    raisedOnBench('feet', 'forearms'),
    plankHold,
    camera(72, -6),
  ],
  'incline-plank': [
    onForearms,
    adjustLegs({ toes: 56 }),
    raisedOnBench('forearms', 'feet'),
    plankHold,
    camera(76, 0),
  ],
  'single-leg-plank': [
    onForearms,
    left(legs({ hip: [0, -17], ankle: [-4, 15], toes: [68, 0] })),
    hold,
    form(keeps('hip', 0, 20), keeps('knee', 0, 10), moves('leftAnkle', 0.2)),
  ],
  'single-arm-plank': [
    onHands,
    feetApart,
    left(arms({ plumb: true, raise: [70, 98], hand: 'flat' })),
    plankHold,
  ],
  'stability-ball-plank': [forearmsOnBall, plankHold],
  'suspension-plank': [onForearms, feetInCradles('forearms', 0.18), plankHold],
  'bear-plank': bearPlank,
  'reverse-plank': reversePlank,
};
