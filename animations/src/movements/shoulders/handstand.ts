import { wall } from '../../gear/supports';
import { handstand } from '../../vocabulary/floor-positions';
import { allow, form, keeps } from '../../vocabulary/form';
import { camera } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';

export const movements: Movements = {
  'wall-handstand-hold': [
    handstand,
    wall('front'),
    hold,
    form(keeps('lean', 165, 180)),
    camera(125, 0),
    // Raised arms hide most of the front delts from every side.
    allow('red', 80),
  ],
};
