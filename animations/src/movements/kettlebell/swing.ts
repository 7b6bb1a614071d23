import type { Value } from '../../body/pose';
import { kettlebells } from '../../gear/hand-weights';
import { cuppedDumbbell, sharedKettlebell } from '../../gear/two-hand-weights';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { sumoHighPull } from '../../vocabulary/high-pulls';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { atEnd, atStart, bothSides, frozenAt, phases, reversed } from '../../vocabulary/timing';
import { HANDLE_HEIGHT_M, oneBell, SINGLE_SWING, twoBells } from './bell-path';

/** The hands pass above the knees, stay low until the hips have driven, then float to `topDegrees`. */
const swingTo = (topDegrees = 88, backswingDegrees = -32): Recipe => [
  stance(0.5, 15),
  hinge(68, 42),
  reversed,
  arms({ plumb: true, raise: [backswingDegrees, 14, topDegrees], elbow: 5 }),
  camera(115),
];

const palmDown = (out: Value): Step => adjustArms({ out, rotate: -40, turn: 45, wrist: 14 });

const handOver: Recipe = [
  swingTo(),
  reversed,
  palmDown(0.03),
  right(adjustArms({ raise: [86, 30, -35], out: [0.05, 0.36, 0.45], hand: 'relaxed' })),
  kettlebells,
  loadIn('left'),
  bothSides,
];

const elbowBack = arms({ raise: 88, plane: 88, elbow: 112, rotate: -2, wrist: 14, protract: -12 });

export const movements: Movements = {
  'kettlebell-swing': [swingTo(88, -42), sharedKettlebell],
  'single-arm-kettlebell-swing': [swingTo(), palmDown([0.04, 0.12]), oneBell, camera(115)],
  'double-kettlebell-swing': [swingTo(), palmDown([0.125, 0.13, 0.18]), twoBells, camera(125, 18)],
  'dumbbell-swing': [swingTo(), cuppedDumbbell],
  'alternating-kettlebell-swing': handOver,
  'american-kettlebell-swing': [
    swingTo(),
    phases(atStart, frozenAt(0.5), atEnd, [atEnd, adjustArms({ raise: 170 })]),
    sharedKettlebell,
  ],
  'kettlebell-high-pull': [
    phases(...SINGLE_SWING, elbowBack),
    oneBell,
    form(bendsTo('hip', 60), straightensTo('hip'), getsAbove('leftElbow', 'leftShoulder', -0.05)),
    camera(125),
  ],
  'kettlebell-sumo-high-pull': [sumoHighPull(HANDLE_HEIGHT_M), sharedKettlebell],
};
