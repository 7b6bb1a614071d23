import { lowest } from '../../figure/regions';
import { prop } from '../../gear/gear';
import { safetyBar } from '../../gear/safety-bar';
import { box } from '../../gear/shapes';
import { point } from '../../space';
import { backBarbell, chestDumbbell, frontBarbell } from '../../vocabulary/carried-loads';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import { camera, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** A box that the seat meets at the end of the movement. */
export const boxBehind = prop('box', ({ end }) => {
  const height = lowest(end, 'seat');
  return [box(point(0, height / 2, -0.43), [0.45, height, 0.38], 'wood')];
});

/** Sits far back, so that the shins stay nearly upright. */
function boxSquat(pitchDegrees: number): Recipe {
  return [
    squat(pitchDegrees, 104),
    stance(0.48, 22),
    pin('hips', { forward: [0.02, -0.26] }),
    boxBehind,
    form(bendsTo('knee', 95), straightensTo('knee')),
    camera(48),
  ];
}

export const movements: Movements = {
  'barbell-box-squat': [boxSquat(44), backBarbell],
  'barbell-front-box-squat': [boxSquat(26), frontBarbell],
  'safety-bar-box-squat': [boxSquat(38), safetyBar],
  'dumbbell-goblet-box-squat': [boxSquat(30), chestDumbbell],
  'bodyweight-box-squat': [boxSquat(34), armsForward],
};
