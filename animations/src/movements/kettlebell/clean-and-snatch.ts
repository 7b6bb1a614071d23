import { bottomsUpKettlebells } from '../../gear/hand-weights';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { arms, camera } from '../../vocabulary/joints';
import { KETTLEBELL_PRESS_GRIP } from '../../vocabulary/lift-grips';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, phases } from '../../vocabulary/timing';
import {
  deadHang,
  DOUBLE_SWING,
  elbowLeading,
  elbowTucked,
  HANDLE_HEIGHT_M,
  oneBell,
  SINGLE_SWING,
  twoBells,
  zippedUp,
} from './bell-path';

const { racked, driven, lockedOut } = KETTLEBELL_PRESS_GRIP;

export const SINGLE_CLEAN: Recipe[] = [...SINGLE_SWING, elbowTucked, racked];
export const DOUBLE_CLEAN: Recipe[] = [...DOUBLE_SWING, elbowTucked, racked];
const SINGLE_SNATCH: Recipe[] = [...SINGLE_SWING, elbowLeading, lockedOut];

const clean = (...path: Recipe[]): Recipe => [
  phases(...path),
  form(bendsTo('hip', 45), straightensTo('hip'), bendsTo('elbow', 115)),
];

const snatch = (...path: Recipe[]): Recipe => [
  phases(...path),
  form(bendsTo('hip', 60), straightensTo('hip'), getsAbove('leftHand', 'head', 0.4)),
];

/** From the side, the near leg would hide a bell that hangs still. */
const oneStillBell: Recipe = [oneBell, camera(62, 14)];
const fromFloor = deadHang(HANDLE_HEIGHT_M, 58);
const balancedUpsideDown = arms({ raise: 48, plane: 10, rotate: 6, elbow: 126, wrist: 12 });

export const movements: Movements = {
  'kettlebell-clean': [clean(...SINGLE_CLEAN), oneBell],
  'double-kettlebell-clean': [clean(...DOUBLE_CLEAN), twoBells],
  'kettlebell-dead-clean': [clean(fromFloor, deadHang(0.55, 38), zippedUp, racked), oneStillBell],
  'kettlebell-hang-clean': [clean(deadHang(0.58, 36), zippedUp, racked), oneStillBell],
  'kettlebell-bottoms-up-clean': [
    clean(...SINGLE_SWING, balancedUpsideDown),
    oneBell,
    bottomsUpKettlebells,
  ],
  'kettlebell-snatch': [snatch(...SINGLE_SNATCH), oneBell],
  'double-kettlebell-snatch': [snatch(...DOUBLE_SWING, elbowLeading, lockedOut), twoBells],
  'kettlebell-dead-snatch': [
    snatch(fromFloor, deadHang(0.55, 38), zippedUp, elbowLeading, lockedOut),
    oneStillBell,
  ],
  'kettlebell-half-snatch': [
    snatch(...SINGLE_SNATCH, lockedOut, driven, racked, elbowTucked),
    oneBell,
    cycle(2.8),
  ],
};
