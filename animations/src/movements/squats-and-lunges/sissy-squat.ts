import { band } from '../../gear/bands';
import { station } from '../../gear/gear';
import { beams, box, crossFoot, disc } from '../../gear/shapes';
import { LEFT, point } from '../../space';
import { kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, staysStill } from '../../vocabulary/form';
import { holdingPole } from '../../vocabulary/free-hand';
import { armsCrossed, armsForward } from '../../vocabulary/holds';
import {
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
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';

const sissySquat: Recipe = [
  feet({ heel: [22, 52], knee: [8, 106] }),
  pin('hips', { forward: [0.1, 0.2] }),
  lean({ pitch: [0, -38] }),
  neck({ bend: [0, 18] }),
  left(armsCrossed),
  holdingPole(0.36, 1.08),
  form(bendsTo('knee', 95), keeps('hip', 0, 20)),
  camera(62),
];

/** Sits back while something behind the knees keeps the shins upright. */
const uprightShinSquat: Recipe = [
  legs({ plumb: true, hip: [4, 86], knee: [4, 86], spread: 2 }),
  pin('ankles'),
  restOn('feet'),
  lean({ pitch: [0, 10] }),
  form(bendsTo('knee', 80), staysStill('knees'), keeps('lean', 0, 20)),
  camera(62),
];

const sissyBench = station('sissy squat bench', () => [
  box(point(0, 0.36, -0.115), [0.42, 0.2, 0.066], 'pad'),
  beams(point(0, 0.36, -0.17), point(0, 0.03, -0.3)),
  disc(point(0, 0.13, 0.1), LEFT, 0.05, 0.46, 'pad'),
  beams(point(0, 0.13, 0.1), point(0, 0.03, 0.3), point(0, 0.03, -0.5)),
  crossFoot(point(0, 0, -0.5), 0.28),
]);

const reverseNordic: Recipe = [
  kneeling,
  adjustLegs({ hip: [0, 46], knee: [93, 139] }),
  lean({ pitch: [0, -46] }),
  neck({ bend: [0, 18] }),
  armsCrossed,
  form(bendsTo('knee', 130), keeps('hip', 0, 15)),
  camera(58),
];

const hinduSquat: Recipe = [
  squat(14, 138),
  adjustLegs({ out: 0.14, toeOut: 12, heel: [0, 14, 42] }),
  pin('weight', { forward: [0.055, 0.13] }),
  arms({ plumb: true, raise: [88, -28], out: 0.34, elbow: 10, turn: 70, hand: 'relaxed' }),
  camera(58),
];

export const movements: Movements = {
  'sissy-squat': sissySquat,
  'sissy-squat-machine': [uprightShinSquat, armsCrossed, sissyBench],
  'reverse-nordic-curl': reverseNordic,
  'spanish-squat': [uprightShinSquat, armsForward, band('front', 'level', 'knee')],
  'hindu-squat': hinduSquat,
};
