import { limbPad } from '../gear/supports';
import { curl } from './arm-actions';
import { seated } from './bench-positions';
import { otherHandOnKnee } from './free-hand';
import { adjustArms, camera, feet, lean, neck, spine } from './joints';
import type { Recipe } from './recipe';

/** A curl with the upper arms held `raiseDegrees` forward of hanging, or behind if negative. */
export const curlWithArmsAt = (raiseDegrees: number): Recipe => [
  curl,
  adjustArms({
    raise: raiseDegrees,
    plane: raiseDegrees < 0 ? -22 : 0,
    rotate: 0,
    elbow: [12, 122],
  }),
];

export const preacherCurl: Recipe = [
  seated,
  lean({ pitch: 12 }),
  curlWithArmsAt(48),
  adjustArms({ elbow: [18, 118] }),
  limbPad('upperArm', 'back', 0.7),
];

export const seatedOverKnees: Recipe = [
  seated,
  feet({ out: 0.36, forward: 0.4, toeOut: 30 }),
  lean({ pitch: 42 }),
  spine({ bend: 16 }),
  neck({ bend: -12 }),
];

export const curlAcross: Recipe = [
  curlWithArmsAt(6),
  adjustArms({ plane: -60, rotate: -38, elbow: [12, 128] }),
  otherHandOnKnee,
  camera(8, 6),
];

export const concentrationCurl: Recipe = [seatedOverKnees, curlAcross];
