import { sidePlank } from '../../vocabulary/floor-positions';
import { form, straightensTo } from '../../vocabulary/form';
import type { Movements } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';

export const movements: Movements = {
  'side-plank': [sidePlank, hold, form(straightensTo('hip', 10))],
};
