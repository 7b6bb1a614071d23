import { ballUnder } from '../../gear/supports';
import { bendsTo, form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, lean, pin, restOn, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { bothSides } from '../../vocabulary/timing';
import { hipsTurning } from './hips-turning';
import { feetInCradles, onHands, toeSliders } from './plank-parts';

const BALL_TOP_M = 0.48;

const overHands: Recipe = [onHands, pin('hands'), restOn('hands', 'feet'), camera(62, -12)];

function pike(hip = 98): Recipe {
  return [
    overHands,
    lean({ pitch: [85, 150] }),
    adjustLegs({ hip: [0, hip], spread: -1 }),
    form(bendsTo('hip', 80), keeps('knee', 0, 10), staysStill('hands')),
  ];
}

const kneeTuck: Recipe = [
  overHands,
  lean({ pitch: 85 }),
  spine({ bend: [0, 24] }),
  adjustLegs({ hip: [0, 122], knee: [0, 122], spread: -1 }),
  form(bendsTo('hip', 100), bendsTo('knee', 100), straightensTo('hip', 10), staysStill('hands')),
];

const feetOnBall: Recipe = [
  adjustLegs({ ankle: [62, 48], toes: 0 }),
  restOn('hands', ['feet', BALL_TOP_M]),
  ballUnder('feet', 'rolling'),
];

/** The feet rise as they swing forward under the anchor. */
const swingingCradles = feetInCradles('hands', [0.25, 0.28, 0.4]);

export const movements: Movements = {
  'stability-ball-pike': [pike(90), feetOnBall, adjustLegs({ ankle: [62, 20] })],
  'suspension-pike': [pike(), swingingCradles],
  'slider-pike': [pike(106), adjustLegs({ ankle: [-4, 18], toes: [68, 48] }), toeSliders],
  'stability-ball-knee-tuck': [kneeTuck, feetOnBall],
  'suspension-knee-tuck': [kneeTuck, swingingCradles],
  'slider-knee-tuck': [
    kneeTuck,
    adjustLegs({ hip: [0, 80, 128], knee: [0, 70, 124], ankle: [-4, -16] }),
    toeSliders,
  ],
  'suspension-oblique-crunch': [
    kneeTuck,
    swingingCradles,
    hipsTurning(0, 38),
    spine({ bend: [0, 12], side: [0, -9] }),
    pin('hands', { left: 0 }),
    bothSides,
    camera(72, 2),
  ],
};
