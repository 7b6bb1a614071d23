import { gobletDumbbell, gobletKettlebell } from '../../gear/hand-weights';
import { handsAtChest } from '../../vocabulary/holds';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'dumbbell-goblet-squat': [squat(28), handsAtChest, gobletDumbbell],
  'kettlebell-goblet-squat': [squat(28), handsAtChest, gobletKettlebell],
};
