import type { Vector3 } from 'three';
import { gripOf, thumbOf } from '../../body/hand';
import { load } from '../../gear/gear';
import { disc, rod } from '../../gear/shapes';
import { moved } from '../../space';
import { form, staysStill } from '../../vocabulary/form';
import { armsHanging } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { forearmsOnThighs } from './wrist-curl';

/** Loaded at one end only, with the weight `offset` metres towards the thumb. */
const dumbbellByOneEnd = (offset: number): Recipe => [
  load('dumbbell by one end', ({ body }) => {
    const arm = body.arms.left;
    const at = (share: number): Vector3 => moved(gripOf(arm), thumbOf(arm), offset * share);
    return [rod(at(-0.3), at(1.25), 0.016), disc(at(1), thumbOf(arm), 0.064, 0.072)];
  }),
  loadIn('left'),
  form(staysStill('leftElbow')),
];

/** The thumb end of the handle tips through these slopes while the arm hangs still. */
const deviation = (slopes: number[]): Recipe => [
  left(armsHanging, adjustArms({ thumb: { forward: 1, up: slopes } })),
  camera(80),
];

export const movements: Movements = {
  'dumbbell-pronation-and-supination': [
    forearmsOnThighs,
    left(adjustArms({ out: 0.2, turn: [80, -80] })),
    right(adjustArms({ out: 0.2, turn: 40, hand: 'relaxed' })),
    dumbbellByOneEnd(0.2),
    camera(35, 14),
  ],
  'dumbbell-radial-deviation': [deviation([-0.5, 0.65]), dumbbellByOneEnd(0.2)],
  'dumbbell-ulnar-deviation': [deviation([0.6, -0.55]), dumbbellByOneEnd(-0.2)],
};
