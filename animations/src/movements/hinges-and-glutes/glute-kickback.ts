import { cable } from '../../gear/cables';
import { form, moves, staysStill } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { legs, pin } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { left, oneLeg } from '../../vocabulary/sides';

export const movements: Movements = {
  'cable-glute-kickback': [
    bentOver(28, 14),
    handsOnHips,
    left(legs({ plumb: true, hip: [18, -36], knee: [40, 8] })),
    pin('hips', { forward: -0.06 }),
    oneLeg,
    cable('front', 'low', 'ankle'),
    form(moves('leftAnkle', 0.5), staysStill('chest')),
  ],
};
