import { MathUtils } from 'three';
import { OUTWARD } from '../../body/body';
import { gripOf } from '../../body/hand';
import { bandShapes } from '../../gear/bands';
import { load, loadedArms } from '../../gear/gear';
import { post, sphere } from '../../gear/shapes';
import { between, moved, point, UP } from '../../space';
import type { Step } from '../../vocabulary/recipe';

const ANCHOR_BEHIND_M = 0.85;
const ROUND_SHOULDER_M = 0.28;

/** A band tied to a post `heightM` up, which bends round the body on its way to the hands. */
export function bandFromBehind(heightM: number): Step {
  const anchor = point(0, heightM, -ANCHOR_BEHIND_M);
  return load(`band behind ${heightM}`, (view) => [
    post(moved(anchor, UP, 0.15)),
    sphere(anchor, 0.042, 'band'),
    ...loadedArms(view).map((arm) => {
      const grip = gripOf(arm);
      const share = Math.min(0.95, MathUtils.inverseLerp(anchor.z, grip.z, arm.root.z));
      const passing = between(anchor, grip, share);
      passing.x = OUTWARD[arm.side] * Math.max(Math.abs(passing.x), ROUND_SHOULDER_M);
      return bandShapes(anchor, passing, grip);
    }),
  ]);
}
