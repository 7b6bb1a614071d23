import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { bandShapes } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { load } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { bendsTo, form, getsAbove, keeps } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';

const swordDraw: Recipe = [
  arms({
    raise: [30, 72, 140],
    plane: [-48, 15, 78],
    rotate: [-60, 0, 100],
    turn: [20, -40],
    elbow: [22, 12],
  }),
  otherHandOnHip,
  form(keeps('elbow', 0, 35), getsAbove('leftHand', 'head', 0.2)),
];

/** Keeps a band from the foot in front of the thighs. */
const finishingAhead = left(adjustArms({ raise: [30, 72, 134], plane: [-48, 10, 56] }));

const bandUnderRightFoot = load('band under far foot', ({ body }) =>
  bandShapes(
    landmark(body, 'leftHand'),
    point(0.06, 0, 0).add(landmark(body, 'rightToes')),
    soleOf(body.legs.right),
  ),
);

export const movements: Movements = {
  'band-sword-draw': [swordDraw, finishingAhead, bandUnderRightFoot, camera(48, 16)],
  'cable-sword-draw': [swordDraw, cable('right', 'low'), camera(30)],
  'dumbbell-empty-can-raise': [
    arms({ raise: [20, 80], plane: 50, rotate: -45, turn: [45, 70], elbow: 6 }),
    dumbbells,
    form(keeps('elbow', 0, 20), keeps('shoulder', 0, 88), bendsTo('shoulder', 70)),
    camera(35, 16),
  ],
};
