import { bandUnderFeet } from '../../gear/bands';
import { barbell, smithMachine } from '../../gear/bars';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import type { Material } from '../../gear/shapes';
import { trapBar } from '../../gear/specialty-bars';
import { wall } from '../../gear/supports';
import { palmsDown } from '../../vocabulary/floor-positions';
import { form, getsAbove, keeps, moves } from '../../vocabulary/form';
import {
  armsCrossed,
  barOnBack,
  gripWidth,
  handsOnHips,
  hangingPlumb,
  shoulderRack,
} from '../../vocabulary/holds';
import {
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
import { walk } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import {
  donkeyCalfMachine,
  hackSquatSled,
  holdingPadArms,
  MACHINE_STEP_M,
  standingCalfMachine,
} from './calf-machines';
import { floorRaise, holdingPoleAhead, raiseOnBlock } from './calf-parts';

const HACK_SQUAT_SLOPE_DEGREES = 38;

const loadAtSides: Recipe = [floorRaise, hangingPlumb];

export const machineRaise: Recipe = [
  raiseOnBlock(MACHINE_STEP_M, 'trim'),
  holdingPadArms,
  standingCalfMachine,
];

const hackSquatRaise: Recipe = [
  floorRaise,
  lean({ pitch: -HACK_SQUAT_SLOPE_DEGREES }),
  feet({ up: 0.24, tilt: HACK_SQUAT_SLOPE_DEGREES, heel: [-16, 38] }),
  pin('hips', { up: [0.985, 1.065, 1.125], forward: [-0.58, -0.6, -0.595] }),
  holdingPadArms,
  hackSquatSled,
  form(moves('leftAnkle', 0.06), keeps('knee', 0, 20)),
  camera(92, 8),
];

function donkeyRaise(heightM?: number, material?: Material): Recipe {
  return [
    raiseOnBlock(heightM, material),
    lean({ pitch: [80, 94] }),
    spine({ bend: -6 }),
    neck({ bend: -14 }),
    pin('hips', { forward: 0.04 }),
    camera(112, 10),
  ];
}

const bentKneeRules = form(moves('leftAnkle', 0.06), keeps('knee', 45, 115));

const bentKneeRaise: Recipe = [
  floorRaise,
  adjustLegs({ knee: 54 }),
  lean({ pitch: 16 }),
  holdingPoleAhead,
  bentKneeRules,
  camera(104, 8),
];

const wallSitRaise: Recipe = [
  pin('hips', { up: 0.56 }),
  feet({ out: 0.15, forward: 0.44, heel: [0, 40] }),
  armsCrossed,
  wall('behind', 'trunk'),
  bentKneeRules,
  camera(84, 4),
];

const toeWalk: Recipe = [
  walk,
  legs({
    plumb: true,
    hip: [18, 3, -11, 20],
    knee: [7, 5, 7, 38],
    ankle: [44, 35, 26, 24],
    toes: [33, 37, 44, 12],
  }),
  form(moves('leftAnkle', 0.3), getsAbove('ankles', 'toes', 0.11)),
  camera(112, 8),
];

export const movements: Movements = {
  'machine-standing-calf-raise': machineRaise,
  'barbell-standing-calf-raise': [
    floorRaise,
    barOnBack,
    pin('hands', { forward: [0.02, 0.08] }),
    lean({ pitch: 5 }),
    barbell,
    camera(132, 8),
  ],
  'dumbbell-standing-calf-raise': [loadAtSides, dumbbells],
  'smith-machine-standing-calf-raise': [raiseOnBlock(), barOnBack, smithMachine, camera(136, 8)],
  'bodyweight-standing-calf-raise': [floorRaise, handsOnHips],
  'calf-raise-on-step': [raiseOnBlock(), holdingPoleAhead],
  'kettlebell-calf-raise': [loadAtSides, kettlebells],
  'trap-bar-calf-raise': [loadAtSides, trapBar(), camera(140, 12)],
  'cable-calf-raise': [
    raiseOnBlock(),
    arms({ plumb: true, raise: 22, elbow: 5, turn: 85 }),
    cable('front', 'low', 'bar'),
  ],
  'band-calf-raise': [floorRaise, shoulderRack, gripWidth(0.56), bandUnderFeet],
  'hack-squat-calf-raise': hackSquatRaise,
  'machine-donkey-calf-raise': [
    donkeyRaise(MACHINE_STEP_M, 'trim'),
    arms({ plumb: true, elbow: 90, rotate: -8, stay: true }),
    donkeyCalfMachine,
  ],
  'donkey-calf-raise': [
    donkeyRaise(0.08),
    lean({ pitch: [88, 102] }),
    palmsDown({ from: 'room', up: BENCH_TOP_M, forward: 0.64 }),
    benchUnder('hands', 'across'),
  ],
  'bent-knee-calf-raise': bentKneeRaise,
  'wall-sit-calf-raise': wallSitRaise,
  'toe-walk': toeWalk,
};
