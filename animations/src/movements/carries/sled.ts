import { pushedSled, towedSled } from '../../gear/sleds';
import { camera, hands, lean, legs, neck } from '../../vocabulary/joints';
import { walk } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'sled-push': [
    walk,
    lean({ pitch: 55 }),
    neck({ bend: -20 }),
    legs({
      plumb: true,
      hip: [40, 10, -28, 20],
      knee: [75, 58, 14, 95],
      ankle: [-12, -16, 5, 0],
      toes: [23, 32, 47, 10],
    }),
    hands({ out: 0.26, up: -0.15, reachForward: 0.95, thumb: 'up', stay: true }),
    pushedSled,
    camera(75),
  ],
  'forward-sled-drag': [walk, lean({ pitch: 20 }), towedSled('behind', 'waist'), camera(65)],
};
