import { landmark } from '../../body/landmarks';
import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { MEDICINE_BALL_RADIUS_M } from '../../gear/hand-weights';
import { fixedHandles } from '../../gear/handholds';
import { leverPad } from '../../gear/machines';
import { sphere } from '../../gear/shapes';
import { kneesUp, supine } from '../../vocabulary/floor-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, legs } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { seatedThighSwing, standingLegSwing } from './hip-abduction';
import { holdingRail, restingOnSide } from './shared-setups';

const standingAdduction: Recipe = [standingLegSwing([32, -16], [6, 18]), camera(350)];

const sideLyingAdduction: Recipe = [
  restingOnSide,
  left(feet({ out: 0.3, forward: -0.42, toeOut: 120 })),
  right(legs({ spread: [-4, -24] })),
  form(moves('rightAnkle', 0.25), staysStill('hips')),
  camera(98, 20),
];

const ballSqueeze: Recipe = [
  supine,
  kneesUp,
  adjustLegs({ out: 0.16, kneeOut: [6, 2.5] }),
  load('medicine_ball between the knees', ({ body }) => [
    sphere(landmark(body, 'knees'), MEDICINE_BALL_RADIUS_M, 'pad'),
  ]),
  hold,
  form(staysStill('hips'), keeps('knee', 80, 125)),
  camera(20, 8),
];

export const movements: Movements = {
  'machine-hip-adduction': [
    seatedThighSwing([42, 10]),
    handsBesideSeat,
    fixedHandles,
    leverPad('thigh', 'inner', 0.9),
    camera(18, 22),
  ],
  'cable-hip-adduction': [standingAdduction, cable('left', 'low', 'ankle')],
  'band-hip-adduction': [standingAdduction, band('left', 'low', 'ankle')],
  'standing-machine-hip-adduction': [
    standingLegSwing([44, 4], [8, 22]),
    holdingRail(),
    leverPad('thigh', 'inner'),
    camera(5),
  ],
  'side-lying-hip-adduction': sideLyingAdduction,
  'adductor-ball-squeeze': ballSqueeze,
};
