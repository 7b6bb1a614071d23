import { band } from '../../gear/bands';
import { BENCH_TOP_M } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { onSideOnBench } from '../../vocabulary/bench-positions';
import { form, moves, staysStill } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { rotationAtSide } from './external-rotation';
import { headCushion } from './postures';

const standingRotation: Recipe = [rotationAtSide(50, -50), otherHandOnHip, camera(140, 22)];

/** The lower arm lies on the bench just ahead of the ribs, and its forearm lifts to the belly. */
const lowerArmRotation: Recipe = [
  right(arms({ raise: 42, plane: -12, elbow: 88, rotate: [0, -75] })),
  loadIn('right'),
  form(staysStill('rightElbow'), moves('rightHand', 0.25)),
];

export const movements: Movements = {
  'cable-internal-rotation': [standingRotation, cable('left', 'level')],
  'band-internal-rotation': [standingRotation, band('left', 'level')],
  'side-lying-dumbbell-internal-rotation': [
    onSideOnBench,
    headCushion(BENCH_TOP_M),
    lowerArmRotation,
    dumbbells,
    camera(320, 16),
  ],
};
