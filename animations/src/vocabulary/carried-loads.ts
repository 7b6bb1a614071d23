import { straps } from '../gear/bands';
import { barbell, barbellInElbows } from '../gear/bars';
import { dumbbells, kettlebells } from '../gear/hand-weights';
import { landmine } from '../gear/landmine';
import { gobletDumbbell, gobletKettlebell, sharedKettlebell } from '../gear/two-hand-weights';
import { armsHanging, barOnBack, frontRack, gripWidth, handsAtChest } from './holds';
import { adjustArms, arms, camera, hands } from './joints';
import type { Recipe } from './recipe';

// A hold together with its load, to follow any squat, lunge or step.

export const backBarbell: Recipe = [barOnBack, barbell];
export const frontBarbell: Recipe = [frontRack, barbell];
export const sideDumbbells: Recipe = [armsHanging, dumbbells];
export const sideKettlebells: Recipe = [armsHanging, adjustArms({ raise: 13 }), kettlebells];
export const chestDumbbell: Recipe = [handsAtChest, gobletDumbbell];
export const chestKettlebell: Recipe = [handsAtChest, gobletKettlebell];
export const chestLandmine: Recipe = [handsAtChest, landmine(), camera(62)];
export const handsClasped: Recipe = [handsAtChest, gripWidth(0.06)];

/** The wrists give, so that the bell hangs plumb from arms that slope forward. */
export const hangingKettlebell: Recipe = [adjustArms({ wrist: 16 }), sharedKettlebell];

/** Fists under the chin and elbows tucked, so that each bell lies on a forearm. */
export const chestRackedKettlebells: Recipe = [
  hands({
    from: 'chest',
    out: 0.12,
    up: 0.02,
    forward: 0.22,
    palm: 'in',
    elbowToward: { out: 0.25, up: -1, forward: 0.3 },
  }),
  kettlebells,
];

export const zercherBarbell: Recipe = [
  arms({ raise: 30, elbow: 118, rotate: -18, turn: -50 }),
  barbellInElbows,
];

export const fistsAtShoulders = arms({ raise: 24, plane: 45, elbow: 142, rotate: 20, turn: 40 });

/** The handles start `forwardM` ahead of zero and swing down on taut straps. */
export function holdingStraps(forwardM: number): Recipe {
  return [
    hands({
      from: 'room',
      out: 0.18,
      up: [1.25, 1.1],
      forward: [forwardM, forwardM + 0.17],
      palm: 'in',
    }),
    straps(0.9),
    camera(62),
  ];
}
