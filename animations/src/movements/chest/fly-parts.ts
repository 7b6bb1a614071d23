import { FLY_FORM } from '../../vocabulary/arm-actions';
import { arms } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

/** From shoulder height to in front of the waist. */
export const downwardFly: Recipe = [
  arms({
    raise: [92, 68, 56],
    plane: [98, -2],
    rotate: [12, -80],
    elbow: [32, 20],
    turn: -70,
    protract: [-10, 10],
  }),
  FLY_FORM,
];

/** From beside the hips to shoulder height. */
export const upwardFly: Recipe = [
  arms({
    raise: [36, 52, 90],
    plane: [108, 40, -2],
    rotate: [25, -45],
    elbow: 20,
    turn: -75,
    protract: [-8, 8],
  }),
  FLY_FORM,
];
