import { MathUtils } from 'three';
import { knucklesOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { load } from '../../gear/gear';
import { medicineBall } from '../../gear/hand-weights';
import { sphere } from '../../gear/shapes';
import { between, moved } from '../../space';
import { palmsDown, sittingOnFloor } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  camera,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { atEnd, atStart, bothSides, phases } from '../../vocabulary/timing';
import { backOnMat, faceUp, straightArms, straightLegs } from './lying-parts';

const PASSED_BALL_RADIUS_M = 0.25;

const foldUp: Recipe = [
  faceUp,
  backOnMat,
  lean({ pitch: [-90, -52] }),
  spine({ bend: [3, 34] }),
  neck({ bend: [-4, 4] }),
  form(bendsTo('hip', 90), moves('chest', 0.25), staysStill('hips')),
  camera(86, 24),
];

const vUp: Recipe = [
  foldUp,
  straightLegs(3, 62),
  straightArms(172, 36),
  adjustArms({ out: [0.22, 0.16] }),
];

const alternatingVUp: Recipe = [
  vUp,
  straightLegs(0, 62),
  left(straightLegs(0), adjustArms({ out: [0.22, 0.1] })),
  right(straightArms(172, -30), adjustArms({ out: [0.22, 0.45] })),
  spine({ twist: [0, -18] }),
  bothSides,
];

const tuckingLegs = legs({ plumb: true, hip: [97, 158], knee: [4, 118], spread: -1, ankle: 25 });

const seatedKneeTuck: Recipe = [
  sittingOnFloor,
  lean({ pitch: [-52, -46] }),
  spine({ bend: [16, 24] }),
  neck({ bend: 16 }),
  palmsDown({ from: 'room', out: 0.29, forward: -0.33, elbowToward: 'back' }),
  tuckingLegs,
  form(bendsTo('hip', 105), straightensTo('knee', 10), staysStill('hips')),
  camera(76, 22),
];

const seatedPikeLift: Recipe = [
  sittingOnFloor,
  pin('hips', { up: 0.085 }),
  lean({ pitch: -6 }),
  spine({ bend: 30 }),
  neck({ bend: -8 }),
  straightLegs(-1, 17),
  palmsDown({ from: 'room', out: 0.27, forward: 0.45 }),
  form(moves('ankles', 0.2), staysStill('chest'), keeps('knee', 0, 8)),
  camera(42, 16),
];

/** It changes from the hands to the feet at the top of the fold. */
const passedBall = load(
  'stability_ball passed',
  ({ body, progress }) => {
    const inHands = moved(landmark(body, 'hands'), knucklesOf(body.arms.left).setX(0), 0.06);
    const handedOver = MathUtils.smoothstep(progress, 0.42, 0.58);
    return [
      sphere(between(inHands, landmark(body, 'ankles'), handedOver), PASSED_BALL_RADIUS_M, 'ball'),
    ];
  },
  { width: PASSED_BALL_RADIUS_M * 2, isClasped: true, hand: 'flat' },
);

const ballPass: Recipe = [
  vUp,
  straightLegs(12, 70),
  adjustLegs({ spread: 11 }),
  straightArms(166, 44),
  phases(atStart, atEnd, atStart),
  passedBall,
  camera(76, 24),
];

export const movements: Movements = {
  'v-up': vUp,
  'alternating-v-up': alternatingVUp,
  'tuck-up': [foldUp, tuckingLegs, straightArms(172, -8), gripWidth(0.54)],
  'seated-knee-tuck': seatedKneeTuck,
  'stability-ball-pass': ballPass,
  'medicine-ball-v-up': [vUp, straightArms(170, 44), medicineBall],
  'seated-pike-leg-lift': seatedPikeLift,
};
