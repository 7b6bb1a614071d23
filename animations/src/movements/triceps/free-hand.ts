import { hands } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';

/** The left arm works while the right hand props the trunk on its knee. */
export const otherHandOnKnee: Recipe = [
  loadIn('left'),
  right(hands({ from: 'knee', up: 0.1, forward: 0.05, hand: 'relaxed', palm: 'back', flare: 45 })),
];
