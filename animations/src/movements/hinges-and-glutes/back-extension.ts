import { OUTWARD, SIDES } from '../../body/body';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { load } from '../../gear/gear';
import { leverPad } from '../../gear/machines';
import { footPlates } from '../../gear/supports';
import { point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { sideDumbbells } from '../../vocabulary/carried-loads';
import { bendsTo, form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { armsCrossed, barOnBack, handsBehindHead } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';
import { hold, reversed } from '../../vocabulary/timing';
import { romanChair } from './roman-chair';
import { ballAt } from './shared-setups';

/** Face down with the legs locked `slopeDegrees` from upright, folding by `fold` at the hips. */
function hipFold(slopeDegrees: number, fold: number, hipHeightM: number): Recipe {
  return [
    pin('hips', { up: hipHeightM }),
    legs({ plumb: true, hip: -slopeDegrees, knee: 3 }),
    lean({ pitch: [slopeDegrees, slopeDegrees + fold] }),
    spine({ bend: [0, 10] }),
    armsCrossed,
    romanChair(0.42),
    form(straightensTo('hip', 10), bendsTo('hip', 55), staysStill('ankles')),
    camera(98, 24),
  ];
}

const backExtension = hipFold(45, 69, 0.92);
const shallowBackExtension = hipFold(45, 58, 0.95);
const horizontalBackExtension = hipFold(90, 68, 1.08);

const bandFromBase = load('band from the base', ({ body }) =>
  SIDES.map((side) => {
    const overShoulder = [
      point(0, 0.05, -0.11),
      point(OUTWARD[side] * 0.12, 0.11, -0.03),
      point(OUTWARD[side] * 0.13, 0.05, 0.1),
    ];
    return bandShapes(
      ...overShoulder.map((offset) => onJoint(body.trunk.chest, offset)),
      point(OUTWARD[side] * 0.25, 0.05, 0.09),
    );
  }),
);

const ballBackExtension: Recipe = [
  feet({ out: 0.2, forward: -0.8, heel: 62 }),
  pin('hips', { up: 0.71 }),
  lean({ pitch: [80, 56] }),
  spine({ bend: [36, -6] }),
  handsBehindHead,
  ballAt(0.09),
  form(moves('head', 0.4), staysStill('hips')),
  camera(98, 24),
];

const machineBackExtension: Recipe = [
  seated,
  pin('hips', { up: 0.66 }),
  feet({ out: 0.15, up: 0.14, forward: 0.64, tilt: 25 }),
  lean({ pitch: [30, -20] }),
  armsCrossed,
  footPlates,
  leverPad('trunk', 'back', 0.85),
  form(moves('chest', 0.35), staysStill('hips')),
  camera(122),
];

export const movements: Movements = {
  'back-extension': backExtension,
  'horizontal-back-extension': horizontalBackExtension,
  'dumbbell-back-extension': [shallowBackExtension, sideDumbbells],
  'barbell-back-extension': [shallowBackExtension, barOnBack, lightBarbell, camera(122, 16)],
  'band-back-extension': [backExtension, bandFromBase],
  'single-leg-back-extension': [
    backExtension,
    right(adjustLegs({ hip: -52, knee: 22, ankle: 25 })),
    oneLeg,
  ],
  'stability-ball-back-extension': ballBackExtension,
  'glute-focused-back-extension': [
    shallowBackExtension,
    adjustLegs({ rotate: 20 }),
    spine({ bend: 24 }),
    neck({ bend: 25 }),
  ],
  'machine-back-extension': machineBackExtension,
  'back-extension-hold': [horizontalBackExtension, reversed, hold],
};
