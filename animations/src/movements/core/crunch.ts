import { kneesUp, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { armsCrossed } from '../../vocabulary/holds';
import { camera, neck, spine } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  crunch: [
    supine,
    kneesUp,
    armsCrossed,
    spine({ bend: [0, 42] }),
    neck({ bend: [-8, 14] }),
    form(bendsTo('spine', 30), staysStill('hips')),
    camera(75, 28),
  ],
};
