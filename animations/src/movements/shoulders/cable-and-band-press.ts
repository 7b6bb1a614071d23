import { bandUnderFeet } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { onBench } from '../../vocabulary/bench-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, camera } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { shoulderPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const cablePress: Recipe = [shoulderPress, cable('sides', 'low'), camera(20)];

export const movements: Movements = {
  'cable-shoulder-press': cablePress,
  'seated-cable-shoulder-press': [onBench(82), cablePress],
  'band-shoulder-press': [
    stance(0.44),
    shoulderPress,
    adjustArms({ out: [0.42, 0.42, 0.33], forward: [0.14, 0.1] }),
    bandUnderFeet,
    camera(28),
  ],
  'single-arm-cable-shoulder-press': [cablePress, otherHandOnHip],
};
