import { footStraps } from '../../gear/bands';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, feet, lean, legs, pin, restOn, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { strides, wave } from '../../vocabulary/timing';
import { hipsTurning } from './hips-turning';
import { onHands, toeSliders } from './plank-parts';

/** The hips ride high enough for a knee to pass under them. */
const climbing: Recipe = [
  onHands,
  lean({ pitch: 85 }),
  spine({ bend: 6 }),
  pin('hands', { forward: 1.34 }),
  restOn('hands'),
  form(bendsTo('hip', 110), straightensTo('knee', 25), staysStill('hips')),
  camera(80, -6),
];

const runningLegs = legs({
  plumb: true,
  hip: [-58, -8, 50, -8],
  knee: [4, 92, 128, 92],
  ankle: [0, 10, 25, 10],
  toes: [64, 10, 0, 10],
});

export const movements: Movements = {
  'mountain-climber': [climbing, runningLegs, strides(0.9)],
  'cross-body-mountain-climber': [
    climbing,
    runningLegs,
    adjustLegs({ spread: [0, 2, -26, 2] }),
    hipsTurning(...wave(0, 14)),
    pin('hands', { left: 0, forward: 1.34 }),
    strides(1.3),
    camera(56, -4),
  ],
  'slider-mountain-climber': [
    climbing,
    feet({ forward: wave(0.2, 0.31, 0.5), heel: wave(68, 4), toeOut: 3 }),
    toeSliders,
    strides(1.3),
  ],
  'suspension-mountain-climber': [
    climbing,
    legs({ plumb: true, hip: [-78, -16, 44], knee: [4, 92, 144], ankle: 35 }),
    footStraps,
    alternating,
  ],
};
