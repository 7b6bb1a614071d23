import { pumpingArms } from '../../vocabulary/arm-actions';
import { bendsTo, form, getsAbove, keeps, moves } from '../../vocabulary/form';
import { arms, camera, feet, lean, legs, pin, travel } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, strides } from '../../vocabulary/timing';

const jumpingJack: Recipe = [
  feet({
    out: [0.08, 0.25, 0.42, 0.25],
    toeOut: [4, 10, 18, 10],
    heel: [6, 28, 6, 28],
    knee: [22, 6, 24, 6],
  }),
  travel({ up: [0, 0, 0.07, 0, 0, 0, 0.07, 0] }),
  arms({
    raise: [10, 88, 162, 88],
    plane: 88,
    rotate: [0, 40, 85, 40],
    elbow: [8, 10, 25, 10],
    hand: 'flat',
  }),
  cycle(1.1),
  form(getsAbove('hands', 'head', 0.25), moves('leftAnkle', 0.3)),
];

/** Bouncing from foot to foot. The left leg is on the floor at the start and highest halfway. */
const onTheSpot: Recipe = [
  pin('hips'),
  lean({ pitch: 3 }),
  travel({ up: [0, 0, 0.05, 0, 0, 0, 0.05, 0] }),
  pumpingArms(38, 0),
  strides(0.8),
];

const highKnees: Recipe = [
  onTheSpot,
  legs({
    plumb: true,
    hip: [8, 4, 22, 68, 94, 68, 22, 8],
    knee: [18, 10, 36, 85, 102, 78, 28, 14],
    ankle: [6, 20, 24, 10, 4, 8, 18, 16],
    toes: [16, 26, 10, 0, 0, 0, 8, 22],
  }),
  form(getsAbove('leftKnee', 'hips')),
];

const buttKicks: Recipe = [
  onTheSpot,
  legs({
    plumb: true,
    hip: [8, 2, 0, 4, 10, 14, 14, 10],
    knee: [18, 10, 36, 105, 146, 105, 38, 16],
    ankle: [6, 18, 20, 28, 32, 22, 12, 16],
    toes: [16, 26, 10, 0, 0, 0, 8, 22],
  }),
  lean({ pitch: 7 }),
  form(bendsTo('knee', 140), keeps('hip', 0, 30)),
];

/** Each foot hops once while the other knee is up. */
const aSkip: Recipe = [
  highKnees,
  legs({
    plumb: true,
    hip: [-2, 2, -4, 50, 94, 60, 12, 6],
    knee: [4, 16, 16, 80, 104, 58, 18, 16],
    ankle: [26, 2, 0, -5, -10, -4, 10, 6],
    toes: [10, 16, 20, 0, 0, 0, 16, 16],
  }),
  travel({ up: [0.08, 0, 0, 0, 0.08, 0, 0, 0] }),
  pumpingArms(48, 0),
  strides(1.3),
];

export const movements: Movements = {
  'jumping-jack': [jumpingJack, camera(28)],
  'high-knees': [highKnees, camera(58)],
  'butt-kicks': [buttKicks, camera(108)],
  'a-skip': [aSkip, camera(68)],
};
