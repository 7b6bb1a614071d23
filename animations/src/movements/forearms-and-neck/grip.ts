import { gripOf, knucklesOf, thumbOf } from '../../body/hand';
import { barbell } from '../../gear/bars';
import { load } from '../../gear/gear';
import { pinchedPlates } from '../../gear/hand-weights';
import { ring, rod } from '../../gear/shapes';
import { moved } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { sideDumbbells } from '../../vocabulary/carried-loads';
import { form, keeps, staysStill } from '../../vocabulary/form';
import { armsHangingInFront, hangingPlumb } from '../../vocabulary/holds';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';

const STANDING_HOLD: Recipe = [hold, form(keeps('elbow', 0, 20), keeps('lean', 0, 10))];

/** One handle lies in the palm, and the fingers close the other against a spring. */
const gripper = load('gripper', ({ body, progress }) => {
  const arm = body.arms.left;
  const spring = moved(gripOf(arm), thumbOf(arm), 0.09);
  const base = moved(gripOf(arm), thumbOf(arm), -0.08);
  const handles = [-0.02, 0.075 - 0.07 * progress].map((gap) =>
    rod(spring, moved(base, knucklesOf(arm), gap), 0.012, 'band'),
  );
  return [handles, ring(spring, knucklesOf(arm).cross(thumbOf(arm)), 0.024, 0.012, 'trim')];
});

export const movements: Movements = {
  'farmers-hold': [sideDumbbells, STANDING_HOLD],
  'barbell-static-hold': [armsHangingInFront(), barbell, STANDING_HOLD],
  'plate-pinch': [
    hangingPlumb,
    adjustArms({ hand: 0.4, wrist: 4 }),
    pinchedPlates,
    STANDING_HOLD,
    camera(55),
  ],
  'hand-gripper': [
    seated,
    arms({ raise: 18, plane: 30, elbow: 85, hand: [0.35, 1] }),
    oneArm,
    gripper,
    form(staysStill('leftElbow'), keeps('elbow', 70, 100)),
    camera(62),
  ],
};
