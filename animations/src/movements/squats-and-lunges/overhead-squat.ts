import { barbell } from '../../gear/bars';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { armsOverhead, gripWidth } from '../../vocabulary/holds';
import { barOverMidFoot, squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn } from '../../vocabulary/sides';
import { freeArmOut } from './front-squat';

const overheadSquat: Recipe = [
  squat(28),
  stance(0.46, 24),
  armsOverhead,
  form(getsAbove('knees', 'hips', -0.08), straightensTo('knee'), keeps('elbow', 0, 15)),
];

const oneArmOverheadSquat: Recipe = [overheadSquat, gripWidth(0.5), loadIn('left'), freeArmOut];

export const movements: Movements = {
  'barbell-overhead-squat': [overheadSquat, gripWidth(1.04), barbell, barOverMidFoot],
  'single-arm-dumbbell-overhead-squat': [oneArmOverheadSquat, dumbbells],
  'kettlebell-overhead-squat': [oneArmOverheadSquat, kettlebells],
};
