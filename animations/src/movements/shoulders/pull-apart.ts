import { bandThrough } from '../../gear/bands';
import { form, keeps, moves } from '../../vocabulary/form';
import { adjustArms, arms, camera, neck } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides } from '../../vocabulary/timing';

const betweenHands: Recipe = [
  bandThrough('leftHand', 'rightHand'),
  form(keeps('elbow', 0, 25), moves('leftHand', 0.5)),
  camera(150, 36),
];

/** The hands stop a little ahead of the shoulders, where the band meets the chest. */
const pullApart = arms({
  raise: 84,
  plane: [0, 76],
  rotate: [-80, -5],
  elbow: 8,
  protract: [8, -12],
});

export const movements: Movements = {
  'band-pull-apart': [pullApart, betweenHands],
  'diagonal-band-pull-apart': [
    pullApart,
    left(adjustArms({ raise: [84, 125], plane: [0, 72], rotate: [-80, 15] })),
    right(adjustArms({ raise: [84, 50], plane: [0, 72] })),
    betweenHands,
    bothSides,
    camera(172, 26),
  ],
  'overhead-band-pull-apart': [
    arms({ raise: [168, 94], plane: [105, 108, 102], rotate: 70, elbow: 8, protract: [0, -12] }),
    neck({ bend: 8 }),
    betweenHands,
    camera(155),
  ],
};
