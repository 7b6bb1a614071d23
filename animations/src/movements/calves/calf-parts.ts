import { landmark } from '../../body/landmarks';
import { prop } from '../../gear/gear';
import { box } from '../../gear/shapes';
import type { Material } from '../../gear/shapes';
import { point } from '../../space';
import { form, keeps, moves } from '../../vocabulary/form';
import { holdingPole } from '../../vocabulary/free-hand';
import { adjustLegs, camera, pin } from '../../vocabulary/joints';
import { calfRaise } from '../../vocabulary/leg-actions';
import type { Recipe } from '../../vocabulary/recipe';

/** How far behind the ball of the foot the edge of a step is. */
const EDGE_BEHIND_BALL_M = 0.02;
const BLOCK_DEPTH_M = 0.22;

/** The balls of the feet on a block, so that the heels drop below level before they rise. */
export function heelsOffBlock(heightM = 0.12, material: Material = 'wood'): Recipe {
  const block = prop('calf block', ({ start }) => {
    const edge = landmark(start, 'leftToes').z - EDGE_BEHIND_BALL_M;
    return [
      box(
        point(0, heightM / 2, edge + BLOCK_DEPTH_M / 2),
        [0.56, heightM, BLOCK_DEPTH_M],
        material,
      ),
    ];
  });
  return [adjustLegs({ up: heightM, heel: [-16, 38] }), block];
}

const straightKneeRules = form(moves('leftAnkle', 0.06), keeps('knee', 0, 12));

export const floorRaise: Recipe = [calfRaise, straightKneeRules, camera(118, 8)];

export function raiseOnBlock(heightM?: number, material?: Material): Recipe {
  return [floorRaise, heelsOffBlock(heightM, material), pin('weight', { forward: [0.08, 0.11] })];
}

export const holdingPoleAhead = holdingPole(0.6, 1.28, 0.25);
