import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { cycle, hold, wave } from '../../vocabulary/timing';
import { handsOn } from './aimed-limbs';
import { hipsStill, rockingOnAllFours } from './stretch-positions';

/** The left arm is straight ahead, and the right hand draws its fingers back to `wrist` degrees. */
function wristStretch(wrist: number[]): Recipe {
  return [
    hipsStill,
    left(arms({ raise: 82, plane: -16, elbow: 3, turn: 85, wrist, hand: 'flat', protract: -6 })),
    right(
      handsOn('leftHand', {
        forward: 0.025,
        up: -Math.sign(wrist[0]) * 0.03,
        palm: 'back',
        wrist: 35,
        hand: 0.5,
        protract: 20,
      }),
    ),
    loadIn('left'),
    hold,
    form(keeps('elbow', 0, 10), moves('leftHand', 0.04)),
    camera(72),
  ];
}

const CIRCLE_RISE = wave(0, 0.9);

export const movements: Movements = {
  'wrist-flexor-stretch': wristStretch([-40, -82]),
  'wrist-extensor-stretch': wristStretch([38, 80]),
  'wrist-circles': [
    hipsStill,
    arms({
      raise: 14,
      elbow: 78,
      fingers: { forward: 1, up: CIRCLE_RISE, out: wave(0, 0.6, 0.25) },
      palm: { up: -1, forward: CIRCLE_RISE },
      hand: 0.8,
    }),
    cycle(1.4),
    form(staysStill('leftElbow', 0.01), moves('leftHand', 0.1)),
    camera(52),
  ],
  'quadruped-wrist-rocks': [
    rockingOnAllFours([20, -11]),
    form(staysStill('hands', 0.01), moves('shoulders', 0.18), keeps('elbow', 0, 30)),
    camera(68),
  ],
};
