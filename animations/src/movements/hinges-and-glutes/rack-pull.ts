import { lowestBarSpot, rackPins } from '../../gear/bar-rigging';
import { barbell, PLATE_RADIUS_M } from '../../gear/bars';
import { prop } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { point } from '../../space';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { camera, pin } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';
import { deadliftFrom } from './deadlift';
import { sumoDeadlift } from './sumo-deadlift';

/** A block under each plate at the bar's lowest. */
const blocks = prop('blocks', ({ bodies }) => {
  const bar = lowestBarSpot(bodies);
  const height = bar.y - PLATE_RADIUS_M;
  return [-0.76, 0.76].map((across) =>
    box(point(across, height / 2, bar.z), [0.26, height, 0.45], 'wood'),
  );
});

export const movements: Movements = {
  'barbell-rack-pull': [
    deadliftFrom(46, 30),
    pin('hips', { forward: [-0.2, -0.14, 0.01] }),
    barbell,
    rackPins,
    form(getsAbove('knees', 'hands', -0.03), straightensTo('hip', 10), keeps('spine', 0, 15)),
  ],
  'barbell-block-pull': [deadliftFrom(60, 54), barbell, blocks],
  'sumo-block-pull': [sumoDeadlift(48, 62), barbell, blocks, camera(145)],
};
