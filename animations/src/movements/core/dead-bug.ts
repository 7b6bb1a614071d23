import { allFours } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill } from '../../vocabulary/form';
import { arms, camera, legs, pin, restOn } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, phases } from '../../vocabulary/timing';

export const movements: Movements = {
  'bird-dog': [
    allFours,
    phases(
      [],
      [
        left(arms({ raise: 172, hand: 'flat' })),
        right(legs({ hip: -6, ankle: 30 })),
        pin('leftKnee'),
        restOn('leftKnee', 'rightHand'),
      ],
    ),
    bothSides,
    form(bendsTo('shoulder', 160), staysStill('hips')),
    camera(100, 20),
  ],
};
