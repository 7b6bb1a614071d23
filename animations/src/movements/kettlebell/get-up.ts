import type { HandPlace } from '../../body/pose';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { mat } from '../../gear/supports';
import { palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { lasting, phases } from '../../vocabulary/timing';

const leftFootPlanted = left(feet({ out: 0.22, forward: 0.5, toeOut: 12 }));

/** The left arm points at the ceiling whatever the trunk does. */
export const weightAloft: Recipe = [
  left(arms({ plumb: true, raise: 180, elbow: 4, turn: 35 })),
  loadIn('left'),
];

const getUp = (...steps: Recipe[]): Recipe => [
  leftFootPlanted,
  phases(...steps),
  weightAloft,
  mat,
  lasting(steps.length * 0.9),
  form(keeps('elbow', 0, 15), moves('chest', 0.3)),
  camera(315, 16),
];

const rightLegLong = right(feet({ out: 0.36, forward: 0.915, tilt: 68, toeOut: 15 }));

const rightHandDown = (place: HandPlace): Recipe =>
  right(palmsDown({ from: 'room', elbowToward: { out: 0.3, forward: -1 }, stay: false, ...place }));

const forearmDown = rightHandDown({ out: 0.62, forward: 0.03, fingers: { out: 0.6, forward: 1 } });

const lying: Recipe = [
  lean({ pitch: -90 }),
  neck({ bend: -10 }),
  pin('hips', { up: 0.105 }),
  rightLegLong,
  forearmDown,
  right(adjustArms({ elbowToward: { out: 1, forward: -0.5 } })),
];

const onElbow: Recipe = [
  lean({ pitch: -59, roll: -12, spin: -18 }),
  spine({ bend: 16, twist: -22 }),
  neck({ twist: 35 }),
  pin('hips', { up: 0.13 }),
  rightLegLong,
  forearmDown,
];

const postedHand = rightHandDown({ out: 0.67, forward: -0.34, fingers: 'out' });

const onHand: Recipe = [
  onElbow,
  lean({ pitch: -32, roll: -5, spin: -10 }),
  spine({ side: -7 }),
  postedHand,
];

const bridged: Recipe = [
  onHand,
  lean({ pitch: -50, roll: -22, spin: -20 }),
  spine({ bend: 0, twist: -20, side: -8 }),
  pin('hips', { up: 0.42, forward: 0.08, left: -0.1 }),
];

const legSweeping: Recipe = [
  bridged,
  lean({ pitch: -32, roll: -40 }),
  spine({ side: -18 }),
  pin('hips', { up: 0.52, forward: 0.04, left: -0.1 }),
  right(feet({ out: 0.2, forward: -0.05, heel: 52 })),
];

const rightKneeDown = right(feet({ out: 0.14, forward: -0.6, heel: 72 }));

const legSwept: Recipe = [
  lean({ roll: -42, yaw: -28, pitch: 5 }),
  spine({ side: -26 }),
  neck({ twist: 45 }),
  pin('hips', { up: 0.54, forward: -0.02, left: -0.08 }),
  rightKneeDown,
  postedHand,
];

const kneelingTall: Recipe = [rightKneeDown, pin('hips', { up: 0.5, forward: 0.04 })];

const lungingUp: Recipe = [
  rightKneeDown,
  right(adjustLegs({ heel: 50 })),
  lean({ pitch: 8 }),
  pin('hips', { up: 0.8, forward: 0.14 }),
];

const stood: Recipe = [
  feet({ out: 0.22, forward: 0.5, toeOut: 12, knee: 6 }),
  pin('weight', { forward: 0.555 }),
];

const fullGetUp = getUp(
  lying,
  onElbow,
  onHand,
  bridged,
  legSweeping,
  legSwept,
  kneelingTall,
  lungingUp,
  stood,
);

export const movements: Movements = {
  'kettlebell-turkish-get-up': [fullGetUp, kettlebells],
  'dumbbell-turkish-get-up': [fullGetUp, dumbbells],
  'kettlebell-half-get-up': [getUp(lying, onElbow, onHand), kettlebells],
};
