import type { Value } from '../../body/pose';
import { cable } from '../../gear/cables';
import { kettlebells } from '../../gear/hand-weights';
import { landmine } from '../../gear/landmine';
import { point } from '../../space';
import { armsHanging, handsOnHips } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera, hands, legs } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, oneLeg, right } from '../../vocabulary/sides';
import { barAlongLegs, dumbbellsAlongLegs } from './romanian-deadlift';
import { fromBehindTheSide } from './shared-setups';

const singleLegHinge: Recipe = [
  hinge(82, 22),
  left(adjustLegs({ out: 0.07 })),
  right(legs({ hip: [-8, 2], knee: [32, 5] })),
  oneLeg,
  fromBehindTheSide,
];

/** The right hand, opposite the standing leg, hangs `forward` metres ahead of the shoulders. */
function inOppositeHand(forward: Value): Recipe {
  return [
    handsOnHips,
    right(hands({ out: [0.3, 0.2], forward, reachUp: -1, palm: 'in' })),
    loadIn('right'),
  ];
}

export const movements: Movements = {
  'dumbbell-single-leg-romanian-deadlift': [
    singleLegHinge,
    dumbbellsAlongLegs,
    adjustArms({ over: [0.14, 0.3] }),
  ],
  'barbell-single-leg-romanian-deadlift': [
    singleLegHinge,
    barAlongLegs,
    adjustArms({ over: [0.1, 0.26] }),
    camera(128),
  ],
  'kettlebell-single-leg-romanian-deadlift': [
    singleLegHinge,
    inOppositeHand([0.16, -0.04]),
    kettlebells,
    camera(100),
  ],
  'bodyweight-single-leg-romanian-deadlift': [
    singleLegHinge,
    armsHanging,
    adjustArms({ hand: 'relaxed' }),
  ],
  'cable-single-leg-romanian-deadlift': [
    singleLegHinge,
    inOppositeHand(0.3),
    cable('front', 'low', 'handles', point(0, 0, 0.1)),
  ],
  'landmine-single-leg-romanian-deadlift': [
    singleLegHinge,
    inOppositeHand([0.22, -0.14]),
    landmine(),
    camera(128),
  ],
};
