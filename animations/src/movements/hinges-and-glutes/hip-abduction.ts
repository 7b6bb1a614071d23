import { leverPad } from '../../gear/machines';
import { sideLying } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { armsCrossed } from '../../vocabulary/holds';
import { camera, legs, pin } from '../../vocabulary/joints';
import { onBench } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { left, oneLeg } from '../../vocabulary/sides';

export const movements: Movements = {
  'machine-hip-abduction': [
    onBench(78),
    pin('hips', { up: 0.66 }),
    legs({ plumb: true, hip: 90, knee: 85, spread: [2, 38] }),
    armsCrossed,
    leverPad('thigh', 'outer'),
    form(moves('leftKnee', 0.2)),
    camera(55, 24),
  ],
  'side-lying-hip-abduction': [
    sideLying,
    left(legs({ spread: [-6, 40] })),
    oneLeg,
    form(moves('leftAnkle', 0.5), keeps('knee', 0, 10)),
    camera(80, 30),
  ],
};
