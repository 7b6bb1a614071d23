import type { HandPlace } from '../body/pose';
import { mat } from '../gear/supports';
import { handsOnHips } from './holds';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from './joints';
import type { Recipe } from './recipe';
import { left, right } from './sides';

/** Flat hands that bear weight, placed from the shoulders unless told otherwise. They never slide. */
export function palmsDown(place: HandPlace = {}): Recipe {
  const straightArms = place.from === 'room' || place.up !== undefined ? {} : { reachUp: -0.995 };
  return hands({
    out: 0.25,
    ...straightArms,
    hand: 'flat',
    palm: 'down',
    fingers: 'forward',
    stay: true,
    ...place,
  });
}

/** On the back with straight legs. The hips are at zero and the head is behind them. */
export const supine: Recipe = [
  lean({ pitch: -90 }),
  neck({ bend: -10 }),
  pin('hips', { up: 0.105 }),
  legs({ plumb: true, hip: 87, ankle: 20 }),
  arms({ raise: 22, plane: 125, elbow: 8, hand: 'flat', palm: 'back' }),
  mat,
];

/** Soles on the floor with the knees up, for a body lying or sitting on the floor. */
export const kneesUp = feet({ out: 0.13, forward: 0.52 });

/** Face down. The hips are at zero and the head is ahead of them. */
export const prone: Recipe = [
  lean({ pitch: 88 }),
  neck({ bend: -15 }),
  pin('hips'),
  restOn(['trunk', -0.012]),
  legs({ plumb: true, hip: -84, knee: 6, ankle: 55 }),
  arms({ raise: 16, plane: 60, elbow: 8, hand: 'relaxed' }),
  mat,
];

const ON_RIGHT_SIDE: Recipe = [lean({ pitch: 82, spin: 90 }), mat, camera(75, 16)];

/** On the right side, facing the camera, with the lower arm on the floor in front. */
export const sideLying: Recipe = [
  ON_RIGHT_SIDE,
  lean({ pitch: 86 }),
  spine({ side: 14 }),
  neck({ side: -14 }),
  pin('hips', { up: 0.18 }),
  left(legs({ spread: -5 }), handsOnHips),
  right(legs({ spread: -4 }), arms({ raise: 95, plane: -14, elbow: 60, hand: 'relaxed' })),
];

/** Sitting on the floor with the legs out in front. */
export const sittingOnFloor: Recipe = [
  pin('hips'),
  restOn('seat'),
  legs({ plumb: true, hip: 88, spread: 4, ankle: 10 }),
  arms({ raise: 20, plane: 40, elbow: 50, turn: 70, hand: 'relaxed' }),
  mat,
];

const KNEELING_LEG = legs({ plumb: true, spread: 2, knee: 93, ankle: 60 });

/** Tall on both knees, which are at zero. */
export const kneeling: Recipe = [KNEELING_LEG, pin('knees'), restOn('knees'), mat];

/** On the left knee, with the right foot ahead. */
export const halfKneeling: Recipe = [
  left(KNEELING_LEG),
  right(feet({ forward: 0.46 })),
  pin('leftKnee'),
  restOn('leftKnee'),
  mat,
];

/** The right knee and hand carry the body, so that the left limbs are free to move. */
export const allFours: Recipe = [
  KNEELING_LEG,
  lean({ pitch: 80 }),
  neck({ bend: -8 }),
  palmsDown({ out: 0.22, forward: 0.1 }),
  pin('rightKnee'),
  restOn('rightKnee', 'rightHand'),
  mat,
];

/** The top of a push-up. The toes are at zero. */
export const highPlank: Recipe = [
  lean({ pitch: 70 }),
  neck({ bend: -8 }),
  legs({ ankle: -4, toes: 68 }),
  palmsDown({ forward: 0.06 }),
  pin('rightToes'),
  restOn('rightFoot', 'rightHand'),
];

export const forearmPlank: Recipe = [
  highPlank,
  lean({ pitch: 82 }),
  arms({ plumb: true, elbow: 90, rotate: -12 }),
  restOn('rightFoot', 'rightForearm'),
];

/** On the right forearm and foot, facing the camera. */
export const sidePlank: Recipe = [
  ON_RIGHT_SIDE,
  legs({ spread: -3.5 }),
  left(handsOnHips),
  right(arms({ raise: 74, plane: 90, elbow: 90, turn: 0 })),
  pin('rightAnkle'),
  restOn('rightFoot', 'rightForearm'),
];

/** Upside down on straight arms, with the back towards the room's front. */
export const handstand: Recipe = [
  lean({ pitch: 180 }),
  neck({ bend: -20 }),
  legs({ ankle: 40, spread: -1 }),
  palmsDown({ out: 0.28, forward: 0.08 }),
  pin('hands'),
  restOn('hands'),
];

export const onFloorKneesUp: Recipe = [supine, kneesUp];

export const feetApart = adjustLegs({ spread: 9 });
