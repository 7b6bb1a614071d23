import { landmark } from '../../body/landmarks';
import { prop } from '../../gear/gear';
import { MEDICINE_BALL_RADIUS_M } from '../../gear/hand-weights';
import { sphere } from '../../gear/shapes';
import { allow } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, tip } from '../../vocabulary/joints';
import {
  declinePushUp,
  handsRaised,
  inclinePushUp,
  kneePushUp,
  pushUp,
} from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const closeHands: Recipe = [adjustArms({ out: 0.18, flare: 12 }), camera(68, 16)];
const diamondHands: Recipe = [
  adjustArms({ out: 0.07, forward: 0.02, fingers: { out: -0.7, forward: 1 }, flare: 40 }),
  // With the hands together under the chest, the wrists' sideways bend is measured as twist.
  allow('twist', 128),
  camera(48, 14),
];

const medicineBallUnderHands = prop('medicine_ball under hands', ({ start }) => [
  sphere(landmark(start, 'hands').setY(MEDICINE_BALL_RADIUS_M), MEDICINE_BALL_RADIUS_M, 'pad'),
]);

export const movements: Movements = {
  'close-grip-push-up': [pushUp, closeHands, tip([0, 14])],
  'diamond-push-up': [pushUp, diamondHands, tip([0, 14])],
  'knee-diamond-push-up': [kneePushUp, diamondHands, tip([0, 22])],
  'incline-close-grip-push-up': [inclinePushUp, closeHands, gripWidth(0.26), tip([0, 14])],
  'decline-diamond-push-up': [declinePushUp, diamondHands, tip([0, 13])],
  'medicine-ball-push-up': [
    pushUp,
    handsRaised(0.15),
    adjustArms({
      out: 0.09,
      palm: { out: -1, up: -1 },
      fingers: { out: 0.3, forward: 1 },
      flare: 20,
    }),
    tip([0, 12.5]),
    medicineBallUnderHands,
  ],
};
