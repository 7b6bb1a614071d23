import { station } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { point } from '../../space';
import { pumpingArms } from '../../vocabulary/arm-actions';
import { bendsTo, form, keeps, moves, staysStill } from '../../vocabulary/form';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  lean,
  neck,
  pin,
  spine,
  travel,
} from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases, strides } from '../../vocabulary/timing';

const SHUFFLE_STEP_M = 0.44;
const LADDER_SQUARES = 4;
const LADDER_SQUARE_M = 0.46;

export const quarterSquat: Recipe = [
  feet({ out: 0.26, toeOut: 14, knee: 58 }),
  lean({ pitch: 28 }),
  neck({ bend: -18 }),
];

const handsReady = arms({ plumb: true, raise: 12, elbow: 85, out: 0.27, hand: 'relaxed' });

/** A low stance with the feet `widthM` apart, `steps` shuffles to the left. */
function shuffled(steps: number, widthM: number): Recipe {
  return [quarterSquat, handsReady, stance(widthM), travel({ left: steps * SHUFFLE_STEP_M })];
}

const feetWide = (steps: number): Recipe => shuffled(steps, 0.3 + SHUFFLE_STEP_M);

const feetGathered = (steps: number): Recipe => [
  shuffled(steps, 0.3),
  adjustLegs({ heel: 14 }),
  travel({ up: 0.03 }),
];

/** Each foot is given as [left, forward] in the room. The hips turn by `spin` under square shoulders. */
function cariocaStep(leftFoot: number[], rightFoot: number[], spin = 0): Recipe {
  const onToes = { heel: 16, knee: 28 };
  return [
    left(feet({ ...onToes, out: leftFoot[0], forward: leftFoot[1], toeOut: spin / 2 })),
    right(feet({ ...onToes, out: -rightFoot[0], forward: rightFoot[1], toeOut: -spin / 2 })),
    pin('hips', { left: (leftFoot[0] + rightFoot[0]) / 2, forward: 0.04 }),
    lean({ pitch: 6, spin }),
    spine({ twist: -spin }),
  ];
}

const carioca: Recipe = [
  phases(
    cariocaStep([0.28, -0.12], [-0.28, 0.12]),
    cariocaStep([0.28, -0.12], [0.48, 0.24], 40),
    cariocaStep([1, 0.12], [0.48, -0.04]),
    cariocaStep([1, 0.12], [1.2, -0.3], -40),
    cariocaStep([1.72, 0], [1.2, -0.2]),
  ),
  arms({ raise: 55, plane: 80, elbow: 45, hand: 'relaxed' }),
  form(moves('hips', 1), bendsTo('spine', 30)),
];

const fastFeet: Recipe = [
  quarterSquat,
  pin('hips', { up: 0.87 }),
  feet({
    from: 'hips',
    out: 0.26,
    toeOut: 12,
    forward: 0.08,
    heel: 20,
    up: [-0.87, -0.87, -0.87, -0.77],
  }),
  pumpingArms(12, 0.25),
  strides(0.5),
  form(keeps('knee', 40, 100), staysStill('hips')),
];

const ladderRun: Recipe = [
  pin('hips', { up: 0.96, forward: -0.12 }),
  lean({ pitch: 12 }),
  neck({ bend: 10 }),
  feet({
    from: 'hips',
    out: 0.1,
    heel: [18, 18, 22, 30, 35, 22],
    forward: [0.06, -0.02, -0.09, -0.17, -0.08, 0.1],
    up: [-0.96, -0.96, -0.96, -0.96, -0.78, -0.76],
  }),
  pumpingArms(30, 0.3),
  strides(0.6),
  form(bendsTo('knee', 70), staysStill('hips')),
];

/** The ladder passes under the runner by one square a cycle. */
const agilityLadder = station('agility ladder', ({ progress }) => {
  const length = LADDER_SQUARES * LADDER_SQUARE_M;
  const rungs = Array.from({ length: LADDER_SQUARES }, (_, rung) =>
    box(
      point(0, 0.004, (rung + 1 - progress) * LADDER_SQUARE_M - length / 2),
      [0.5, 0.008, 0.035],
      'band',
    ),
  );
  return [
    rungs,
    [-0.25, 0.25].map((offset) => box(point(offset, 0.004, 0), [0.025, 0.008, length], 'cord')),
  ];
});

export const movements: Movements = {
  'lateral-shuffle': [
    phases(feetWide(0), feetGathered(0.5), feetWide(1), feetGathered(1.5), feetWide(2)),
    form(keeps('knee', 40, 80), moves('hips', 0.8)),
    camera(20),
  ],
  carioca: [carioca, camera(24)],
  'fast-feet': [fastFeet, camera(42)],
  'agility-ladder-run': [ladderRun, agilityLadder, camera(55, 20)],
};
