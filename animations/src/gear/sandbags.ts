import { onJoint } from '../body/trunk';
import { LEFT, point } from '../space';
import { barOnBack } from '../vocabulary/holds';
import { hands } from '../vocabulary/joints';
import type { Recipe } from '../vocabulary/recipe';
import { load } from './gear';
import { disc, rod } from './shapes';

export const huggedSandbag: Recipe = [
  hands({
    from: 'chest',
    out: 0.05,
    up: -0.13,
    forward: 0.39,
    hand: 'relaxed',
    palm: 'back',
    elbowToward: { out: 1, up: -0.3 },
  }),
  load('sandbag hugged', ({ body: { trunk } }) => {
    const [bottom, top] = [-0.33, 0.1].map((up) => onJoint(trunk.chest, point(0, up, 0.25)));
    return [{ ...rod(bottom, top, 0.125, 'pad'), rounding: 0.07 }];
  }),
];

export const sandbagOnBack: Recipe = [
  barOnBack,
  load('sandbag on the back', ({ body: { trunk } }) => {
    const centre = onJoint(trunk.chest, point(0, 0.11, -0.15));
    return [{ ...disc(centre, LEFT, 0.1, 0.82, 'pad'), rounding: 0.06 }];
  }),
];
