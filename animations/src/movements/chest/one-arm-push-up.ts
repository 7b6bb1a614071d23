import type { HandPlace } from '../../body/pose';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { FULL_PUSH } from '../../vocabulary/form';
import { adjustLegs, camera, hands, lean, pin } from '../../vocabulary/joints';
import { palmsAt, plankAt } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { bothSides } from '../../vocabulary/timing';

/** On the left hand, with the feet wide and the right hand in the small of the back. */
const onOneHand = (place: HandPlace): Recipe => [
  adjustLegs({ spread: 20 }),
  left(palmsAt({ out: 0.17, flare: 20, ...place })),
  right(
    hands({
      from: 'hips',
      out: 0.02,
      up: 0.1,
      forward: -0.16,
      hand: 'relaxed',
      palm: 'back',
      elbowToward: 'out',
    }),
  ),
  loadIn('left'),
  FULL_PUSH,
  camera(35, 14),
];

export const movements: Movements = {
  'one-arm-push-up': [plankAt([70, 83]), onOneHand({ forward: 1.27 })],
  'incline-one-arm-push-up': [
    plankAt([47.7, 64]),
    onOneHand({ up: BENCH_TOP_M, forward: 1.12 }),
    adjustLegs({ toes: [46, 60] }),
    benchUnder('leftHand', 'across'),
  ],
  'archer-push-up': [
    plankAt([76.5, 84.5]),
    lean({ yaw: [0, 6] }),
    pin('toes', { left: 0 }),
    palmsAt({ out: 0.69, forward: 1.36, fingers: 'out', flare: 55 }),
    bothSides,
    camera(22, 12),
  ],
};
