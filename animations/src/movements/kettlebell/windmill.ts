import type { Value } from '../../body/pose';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, straightensTo } from '../../vocabulary/form';
import { arms, camera, feet, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { atEnd, atStart, frozenAt, hold, lasting, oneWay, phases } from '../../vocabulary/timing';
import { weightAloft } from './get-up';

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
  'kettlebell-windmill': [windmill, kettlebells],
  'dumbbell-windmill': [windmill, dumbbells],
  'kettlebell-bent-press': [bentPress, kettlebells],
  'kettlebell-arm-bar': [armBar, kettlebells],
};
