import { landmark } from '../../body/landmarks';
import { station } from '../../gear/gear';
import { PULL_UP_BAR_M, towelsOverBar } from '../../gear/hanging-bars';
import { box } from '../../gear/shapes';
import { FORWARD, moved, point } from '../../space';
import { form, getsAbove, keeps } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera, lean, pin } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneArm } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';

const deadHang: Recipe = [
  hanging,
  adjustArms({ out: 0.25, shrug: [-8, 8] }),
  hold,
  form(keeps('elbow', 0, 15), getsAbove('leftHand', 'head', 0.4)),
  camera(35, 6),
];

/** The fingers lie on the lower edge of a board that is screwed to a beam. */
const hangboard = station('hangboard', ({ start }) => {
  const edge = moved(landmark(start, 'hands'), FORWARD, 0.02);
  const pockets = [-0.27, -0.09, 0.09, 0.27].map((across) =>
    box(point(across, 0.12, 0.03).add(edge), [0.12, 0.03, 0.03], 'iron'),
  );
  return [
    box(edge, [0.74, 0.03, 0.05], 'wood'),
    box(point(0, 0.08, 0.045).add(edge), [0.76, 0.22, 0.04], 'wood'),
    box(point(0, 0.1, 0.085).add(edge), [1.1, 0.32, 0.04], 'wall'),
    pockets,
  ];
});

export const movements: Movements = {
  'dead-hang': deadHang,
  'single-arm-dead-hang': [
    deadHang,
    gripWidth(0.2),
    lean({ roll: -7 }),
    pin('leftHand', { left: 0.05, up: PULL_UP_BAR_M }),
    oneArm,
  ],
  'towel-hang': [deadHang, adjustArms({ thumb: { up: 1, forward: -1 }, flare: 10 }), towelsOverBar],
  'hangboard-hang': [
    deadHang,
    adjustArms({ hand: 0.55, shrug: [6, -12] }),
    adjustLegs({ knee: 40 }),
    hangboard,
    camera(140, 6),
  ],
};
