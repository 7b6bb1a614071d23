import { landmark } from '../../body/landmarks';
import { prop } from '../../gear/gear';
import { supportPole } from '../../gear/handholds';
import { box } from '../../gear/shapes';
import type { Material } from '../../gear/shapes';
import { point } from '../../space';
import { form, keeps, moves } from '../../vocabulary/form';
import { adjustLegs, camera, hands, pin } from '../../vocabulary/joints';
import { calfRaise } from '../../vocabulary/leg-actions';
import type { Recipe } from '../../vocabulary/recipe';
import { right } from '../../vocabulary/sides';

/** How far behind the ball of the foot the edge of a step is. */
const EDGE_BEHIND_BALL_M = 0.02;
const BLOCK_DEPTH_M = 0.22;

/** The balls of the feet on a block, so that the heels drop below level before they rise. */
export function heelsOffBlock(height = 0.12, material: Material = 'wood'): Recipe {
  const block = prop('calf block', ({ start }) => {
    const edge = landmark(start, 'leftToes').z - EDGE_BEHIND_BALL_M;
    return [
      box(point(0, height / 2, edge + BLOCK_DEPTH_M / 2), [0.56, height, BLOCK_DEPTH_M], material),
    ];
  });
  return [adjustLegs({ up: height, heel: [-16, 38] }), block];
}

const straightKneeRules = form(moves('leftAnkle', 0.06), keeps('knee', 0, 12));

export const floorRaise: Recipe = [calfRaise, straightKneeRules, camera(118, 8)];

export function raiseOnBlock(height?: number, material?: Material): Recipe {
  return [floorRaise, heelsOffBlock(height, material), pin('weight', { forward: [0.08, 0.11] })];
}

export const holdingPole: Recipe = [
  right(hands({ from: 'room', out: 0.25, up: 1.28, forward: 0.6, thumb: 'up' })),
  supportPole,
];
