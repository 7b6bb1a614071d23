import { barbell } from '../../gear/bars';
import { dumbbells, medicineBall } from '../../gear/hand-weights';
import {
  backBarbell,
  chestDumbbell,
  frontBarbell,
  sideDumbbells,
  sideKettlebells,
} from '../../vocabulary/carried-loads';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { armsOverhead, gripWidth, handsOnHips, neutralGrip } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, hands, lean, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';

const landed: Recipe = [
  left(feet({ forward: 1.04 })),
  right(adjustLegs({ heel: 35 })),
  pin('hips', { forward: 0.58, up: 0.8 }),
];
const lowered: Recipe = [
  landed,
  right(adjustLegs({ heel: 70 })),
  pin('hips', { forward: 0.66, up: 0.51 }),
  lean({ pitch: 8 }),
];
const stepping: Recipe = [left(feet({ up: 0.14, forward: 0.5 })), pin('hips', { forward: 0.2 })];

/** `afterwards` are any further phases at the bottom. */
const lunge = (...afterwards: Recipe[]): Recipe => [
  phases([], stepping, landed, lowered, ...afterwards),
  form(bendsTo('knee', 85), moves('hips', 0.5)),
  camera(58),
];

export const movements: Movements = {
  'dumbbell-lunge': [lunge(), sideDumbbells],
  'bodyweight-lunge': [lunge(), handsOnHips],
  'barbell-lunge': [lunge(), backBarbell],
  'kettlebell-lunge': [lunge(), sideKettlebells],
  'goblet-lunge': [lunge(), chestDumbbell],
  'barbell-front-rack-lunge': [pin('hips', { forward: -0.01 }), lunge(), frontBarbell, camera(50)],
  'barbell-overhead-lunge': [lunge(), armsOverhead, gripWidth(0.8), barbell],
  'dumbbell-overhead-lunge': [lunge(), armsOverhead, neutralGrip, gripWidth(0.5), dumbbells],
  'medicine-ball-lunge-with-twist': [
    lunge([lowered, spine({ twist: 58 })]),
    hands({ from: 'chest', up: -0.14, forward: 0.42 }),
    medicineBall,
    camera(50),
  ],
};
