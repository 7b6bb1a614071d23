import { adjustArms, adjustLegs, camera, legs } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { assistBand, assistedPullUpMachine } from './hanging-gear';
import { chinUp, neutralPullUp, pullUp } from './pull-up-parts';

const onKneePad: Recipe = [
  legs({ plumb: true, hip: 4, knee: 96, ankle: 30 }),
  assistedPullUpMachine,
  camera(138, 6),
];

export const footInBand: Recipe = [
  left(adjustLegs({ knee: 4, ankle: 0, spread: -5 })),
  right(adjustLegs({ knee: 45 })),
  assistBand,
  camera(84, 4),
];
const bandAssisted: Recipe = [legs({ plumb: true, hip: [16, 14], ankle: 20 }), footInBand];

export const movements: Movements = {
  'assisted-pull-up': [pullUp, onKneePad],
  'assisted-chin-up': [chinUp, onKneePad],
  'assisted-neutral-grip-pull-up': [neutralPullUp, adjustArms({ thumb: 'back' }), onKneePad],
  'band-assisted-pull-up': [pullUp, bandAssisted],
  'band-assisted-chin-up': [chinUp, bandAssisted],
};
