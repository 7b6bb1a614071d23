import type { Vector3 } from 'three';
import { soleOf } from '../../body/leg';
import { station } from '../../gear/gear';
import { ROLLER_RADIUS_M } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { beams, box, disc, onFloor, post } from '../../gear/shapes';
import { aimed, DOWN, LEFT, moved, turned } from '../../space';
import type { Step } from '../../vocabulary/recipe';

/**
 * A pad under the thighs, `padAlong` of the way from the hips to the knees, with a roller behind
 * the ankles and a plate under the feet. It takes the angle of the left leg as it starts.
 */
export function romanChair(padAlong: number, moment: 'start' | 'end' = 'start'): Step {
  return station('roman chair', (view) => {
    const body = view[moment];
    const leg = body.legs.left;
    // A thigh is thickest at the hip.
    const bulge = 0.075 - 0.105 * padAlong;
    const underThighs = (gap: number): Vector3 =>
      offSkin(body, { segment: 'thigh', face: 'front', along: padAlong }, 'left', bulge + gap).setX(
        0,
      );
    const hook = offSkin(body, { segment: 'shin', face: 'back', along: 0.85 }, 'left', 0.045).setX(
      0,
    );
    const underSoles = (gap: number): Vector3 =>
      moved(soleOf(leg), turned(DOWN, leg.tip), gap).setX(0);
    const [head, foot] = [underThighs(0.2), underSoles(0.05)];
    return [
      disc(underThighs(0.085), LEFT, 0.09, 0.46, 'pad'),
      disc(hook, LEFT, ROLLER_RADIUS_M, 0.42, 'pad'),
      box(
        underSoles(0.012),
        [0.44, 0.024, 0.3],
        'trim',
        aimed(turned(DOWN, leg.tip).setX(0).normalize(), LEFT),
      ),
      beams(underThighs(0.1), head, foot, hook),
      post(head, 0.28),
      post(foot, 0.22),
      beams(onFloor(head), onFloor(foot)),
    ];
  });
}
