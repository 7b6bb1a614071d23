import { SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { lowest } from '../../figure/regions';
import { bandShapes } from '../../gear/bands';
import { PAD_THICKNESS_M, trunkPadShape } from '../../gear/benches';
import { station } from '../../gear/gear';
import { beams, box, disc, onFloor, post, rod } from '../../gear/shapes';
import { between, FORWARD, LEFT, moved, point, towards, UNTURNED, UP } from '../../space';

export const captainsChair = station("captain's chair", ({ start }) => {
  const backRest = trunkPadShape(start, 'back', [0.08, 0.56], UNTURNED);
  const behind = backRest.centre.z - 0.06;
  const railHeight = lowest(start, 'forearms') - 0.075;
  const armRests = SIDES.flatMap((side) => {
    const grip = gripOf(start.arms[side]);
    const [rear, front] = [behind, grip.z].map((forward) => point(grip.x, railHeight, forward));
    return [
      box(point(grip.x, railHeight + 0.05, grip.z - 0.27), [0.13, PAD_THICKNESS_M, 0.34], 'pad'),
      rod(front, moved(grip, UP, 0.08), 0.016, 'iron'),
      ...beams(front, rear, onFloor(rear), onFloor(front)),
    ];
  });
  return [
    backRest,
    armRests,
    beams(point(-0.28, railHeight, behind), point(0.28, railHeight, behind)),
    beams(point(0, railHeight, behind), backRest.centre.clone().setZ(behind)),
  ];
});

/** Each sling hangs from the bar, passes through the hand and cradles the upper arm. */
export const abStraps = station('ab straps', ({ start }) => {
  const bar = moved(landmark(start, 'hands'), UP, 0.16);
  const slings = SIDES.flatMap((side) => {
    const { root, middle } = start.arms[side];
    const cradle = between(root, middle, 0.62);
    const hook = bar.clone().setX(cradle.x);
    return [
      disc(cradle, towards(root, middle), 0.066, 0.13, 'band'),
      ...bandShapes(moved(cradle, LEFT, 0.06), hook, moved(cradle, LEFT, -0.06)),
    ];
  });
  return [
    disc(bar, LEFT, 0.016, 1.3, 'trim'),
    slings,
    ...[-0.65, 0.65].map((sideways) => post(moved(bar, LEFT, sideways), 0.3, FORWARD)),
  ];
});
