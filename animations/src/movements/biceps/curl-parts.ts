import { curl } from '../../vocabulary/arm-actions';
import { adjustArms } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Recipe } from '../../vocabulary/recipe';
import { atEnd } from '../../vocabulary/timing';

/** The arms hang wide enough to pass a seat or the thighs. */
export const curlBesideSeat: Recipe = [
  curl,
  adjustArms({ raise: [13, 14], plane: [85, 60], rotate: 22, elbow: [14, 136] }),
];

/** The palms start facing in and turn up on the way. */
export const supinating = adjustArms({ turn: [0, -70, -85] });

/** For one load in both hands, which has to pass in front of the thighs. */
export const curlInFront: Recipe = [
  curl,
  adjustArms({ raise: [14, 20], plane: 0, rotate: -15, elbow: [22, 122] }),
];

export const inDeepSquat: Recipe = [squat(32, 132), atEnd];
