import { cable } from '../../gear/cables';
import { heelsOnWedges } from '../../gear/underfoot';
import { point } from '../../space';
import { chestDumbbell, chestKettlebell, chestLandmine } from '../../vocabulary/carried-loads';
import { handsAtChest } from '../../vocabulary/holds';
import { camera, lean, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** Leans into the bar at the top and sits back from it, as its end swings through an arc. */
export const landmineSquat: Recipe = [
  squat(),
  lean({ pitch: [13, 22] }),
  pin('hips', { forward: [0.14, -0.22] }),
  chestLandmine,
];

export const movements: Movements = {
  'dumbbell-goblet-squat': [squat(28), chestDumbbell],
  'kettlebell-goblet-squat': [squat(28), chestKettlebell],
  'heel-elevated-goblet-squat': [squat(16, 130), heelsOnWedges, chestDumbbell, camera(55)],
  'cable-goblet-squat': [
    squat(24),
    pin('hips', { forward: [-0.03, -0.22] }),
    handsAtChest,
    cable('front', 'low', 'v', point(0, 0, 0.5)),
    camera(62),
  ],
  'landmine-squat': landmineSquat,
};
