import { supportPole } from '../gear/handholds';
import { handsOnHips } from './holds';
import { hands } from './joints';
import type { Recipe } from './recipe';
import { loadIn, right } from './sides';

export const otherHandOnHip: Recipe = [loadIn('left'), right(handsOnHips)];

/** The left arm works while the right hand props the trunk on its knee. */
export const otherHandOnKnee: Recipe = [
  loadIn('left'),
  right(hands({ from: 'knee', up: 0.1, forward: 0.05, hand: 'relaxed', palm: 'back', flare: 45 })),
];

/** The right hand steadies the body on an upright, at this spot in the room. */
export function holdingPole(forwardM: number, upM = 1.15, outM = 0.36): Recipe {
  return [
    right(hands({ from: 'room', out: outM, up: upM, forward: forwardM, thumb: 'up' })),
    supportPole,
  ];
}
