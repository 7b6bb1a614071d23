import { limbsOf } from '../body/corrections';
import { spreadFrames } from '../scene/scene';
import type { Frame, Scene } from '../scene/scene';
import { degreesBetween, DOWN, turned } from '../space';
import { fitCamera } from './camera';
import { drawFrames, redShare } from './draw-frames';

const CANDIDATE_COUNT = 5;
const TRIAL_SIZE_PX = 144;
const LEAST_SHARE_OF_MOST_RED = 0.5;

/** How far the trunk and limbs are from plumb, added up. */
function degreesFromStanding({ body }: Frame): number {
  const limbs = limbsOf(body).flatMap(({ upper, lower }) => [upper, lower]);
  return [body.trunk.chest.rotation, ...limbs]
    .map((rotation) => degreesBetween(turned(DOWN, rotation), DOWN))
    .reduce((total, degrees) => total + degrees);
}

/**
 * Of the frames that show the muscles well, the one least like standing still.
 * A curl, a shrug and a lateral raise all start alike, so a list of starts would not tell them apart.
 */
export function stillFrameOf(scene: Scene, camera = fitCamera(scene)): Frame {
  const candidates = spreadFrames(scene, CANDIDATE_COUNT);
  const redShares = drawFrames(scene, candidates, TRIAL_SIZE_PX, camera).map(redShare);
  const leastRedShare = Math.max(...redShares) * LEAST_SHARE_OF_MOST_RED;
  return candidates
    .filter((_, index) => redShares[index] >= leastRedShare)
    .reduce((best, frame) =>
      degreesFromStanding(frame) > degreesFromStanding(best) ? frame : best,
    );
}
