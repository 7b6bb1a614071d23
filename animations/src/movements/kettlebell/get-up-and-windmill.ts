import type { HandPlace, Value } from '../../body/pose';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { mat } from '../../gear/supports';
import { palmsDown, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { atEnd, atStart, frozenAt, hold, oneWay, phases } from '../../vocabulary/timing';
import { lasting } from '../shoulders/pace';

/** The left arm points at the ceiling whatever the trunk does. */
const weightAloft: Recipe = [
  left(arms({ plumb: true, raise: 180, elbow: 4, turn: 35 })),
  loadIn('left'),
];

const leftFootPlanted = left(feet({ out: 0.22, forward: 0.5, toeOut: 12 }));
const rightLegLong = right(feet({ out: 0.36, forward: 0.915, tilt: 68, toeOut: 15 }));
const rightHandDown = (place: HandPlace): Recipe =>
  right(palmsDown({ from: 'room', elbowToward: { out: 0.3, forward: -1 }, stay: false, ...place }));
const forearmDown = rightHandDown({ out: 0.62, forward: 0.03, fingers: { out: 0.6, forward: 1 } });
const postedHand = rightHandDown({ out: 0.67, forward: -0.34, fingers: 'out' });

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

const getUp = (...steps: Recipe[]): Recipe => [
  leftFootPlanted,
  phases(...steps),
  weightAloft,
  mat,
  lasting(steps.length * 0.9),
  form(keeps('elbow', 0, 15), moves('chest', 0.3)),
  camera(315, 16),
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

/** The feet point away from the weight, and the trunk folds that way as the chest turns up. */
const foldedAway = (knee: Value): Recipe => [
  left(feet({ out: 0.3, toeOut: -30, knee: 5 })),
  right(
    feet({ out: 0.2, forward: -0.03, toeOut: 48, knee }),
    arms({ plumb: true, raise: [14, 6], plane: [60, 0], elbow: 6, hand: 'flat' }),
  ),
  lean({ yaw: [-25, -48], pitch: [0, 72], spin: [0, 32] }),
  spine({ twist: [12, 46] }),
  neck({ twist: [35, 72], bend: [-28, -5] }),
  pin('hips', { left: [0.05, 0.16], forward: [0.03, -0.1] }),
  camera(8),
];

const windmill: Recipe = [
  foldedAway(6),
  weightAloft,
  form(keeps('elbow', 0, 15), keeps('knee', 0, 35), bendsTo('lean', 60)),
];

const forearmUpright = (raise: number): Recipe =>
  left(arms({ plumb: true, raise, plane: 115, rotate: 115, elbow: 180 - raise }));

const bentPress: Recipe = [
  foldedAway([6, 50]),
  phases(
    [atStart, forearmUpright(35)],
    [frozenAt(0.5), forearmUpright(85)],
    [atEnd, forearmUpright(176)],
    [frozenAt(0.5), forearmUpright(176)],
    [atStart, forearmUpright(176)],
  ),
  loadIn('left'),
  oneWay,
  lasting(3),
  form(bendsTo('elbow', 120), straightensTo('elbow'), bendsTo('lean', 60)),
];

const armBar: Recipe = [
  supine,
  lean({ spin: [0, -100] }),
  spine({ twist: [0, 12], side: [0, 14] }),
  neck({ side: [0, -20] }),
  pin('hips', { up: [0.105, 0.18, 0.19], left: [0, -0.2] }),
  left(legs({ hip: [52, 75, 85], knee: 105, spread: [0, 0, -20], ankle: 35 })),
  right(
    legs({ ankle: 25, spread: [0, -3] }),
    arms({ raise: 180, out: [0.25, 0.3], elbow: 6, hand: 'flat' }),
  ),
  weightAloft,
  hold,
  form(keeps('elbow', 0, 15), moves('leftShoulder', 0.3)),
  camera(115, 38),
];

export const movements: Movements = {
  'kettlebell-turkish-get-up': [fullGetUp, kettlebells],
  'dumbbell-turkish-get-up': [fullGetUp, dumbbells],
  'kettlebell-half-get-up': [getUp(lying, onElbow, onHand), kettlebells],
  'kettlebell-windmill': [windmill, kettlebells],
  'dumbbell-windmill': [windmill, dumbbells],
  'kettlebell-bent-press': [bentPress, kettlebells],
  'kettlebell-arm-bar': [armBar, kettlebells],
};
