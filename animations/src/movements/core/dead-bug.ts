import { load } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { sphere } from '../../gear/shapes';
import { point } from '../../space';
import { allFours } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustArms, arms, camera, legs, neck, pin, restOn, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, phases } from '../../vocabulary/timing';
import { faceUp, straightArms, tabletopLegs } from './lying-parts';

const deadBug: Recipe = [
  faceUp,
  left(straightArms(90, 172), tabletopLegs),
  right(straightArms(90), legs({ plumb: true, hip: [176, 96], knee: [88, 4], ankle: 15 })),
  bothSides,
  form(
    bendsTo('shoulder', 155),
    straightensTo('hip', 15),
    staysStill('hips'),
    keeps('spine', 0, 5),
  ),
];

/** It rests between the hands and knees that are not moving. */
const pressedBall = load('stability_ball pressed', () => [
  sphere(point(0, 0.64, -0.215), 0.245, 'ball'),
]);

const armAndLegOut: Recipe = [
  left(arms({ raise: 172, hand: 'flat' })),
  right(legs({ plumb: true, hip: -91, ankle: 30 })),
  pin('leftKnee'),
  restOn('leftKnee', 'rightHand'),
];

const birdDogCrunch: Recipe = [
  allFours,
  armAndLegOut,
  spine({ bend: [0, 44] }),
  neck({ bend: [-8, 18] }),
  left(arms({ raise: [172, 58], plane: [0, -25], elbow: [4, 105, 130], hand: 'relaxed' })),
  right(legs({ plumb: true, hip: [-84, 48], spread: [0, -4], knee: [3, 100, 142], ankle: 45 })),
  form(bendsTo('shoulder', 160), bendsTo('spine', 30), staysStill('leftKnee')),
  camera(104, 26),
];

export const movements: Movements = {
  'dead-bug': deadBug,
  'stability-ball-dead-bug': [
    deadBug,
    adjustArms({ out: 0.13, turn: 70 }),
    pressedBall,
    camera(86, 16),
  ],
  'dumbbell-dead-bug': [
    deadBug,
    left(straightArms(90, 168)),
    adjustArms({ hand: 'fist' }),
    dumbbells,
  ],
  'bird-dog': [
    allFours,
    phases([], armAndLegOut),
    bothSides,
    form(bendsTo('shoulder', 160), staysStill('hips')),
    camera(100, 20),
  ],
  'bird-dog-crunch': birdDogCrunch,
};
