import { bandUnderFeet } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { shoulderPress } from '../../vocabulary/arm-actions';
import { adjustArms, camera } from '../../vocabulary/joints';
import { onBench, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { otherHandOnHip } from './postures';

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
