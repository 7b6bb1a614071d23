import { prone } from '../../vocabulary/floor-positions';
import { form, moves } from '../../vocabulary/form';
import { adjustLegs, arms, spine } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  superman: [
    prone,
    arms({ raise: [160, 172], plane: 25, hand: 'flat', palm: 'forward' }),
    spine({ bend: [0, -22] }),
    adjustLegs({ hip: [-84, -102] }),
    form(moves('hands', 0.2), moves('ankles', 0.2)),
  ],
};
