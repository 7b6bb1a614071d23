import type { Value } from '../../body/pose';
import { palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, moves, straightensTo } from '../../vocabulary/form';
import {
  adjustArms,
  adjustLegs,
  camera,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';
import { onParallettes, PARALLETTE_HEIGHT_M } from './inverted';

const FLOATING = form(keeps('elbow', 0, 25), getsAbove('hips', 'shoulders', -0.12));

/** The shoulders are `ahead` metres past the hands, and the feet `feetUp` metres off the floor. */
const leaningOnHands = (ahead: number[], feetUp: Value): Recipe => [
  lean({ pitch: 80 }),
  neck({ bend: -22 }),
  legs({ ankle: 45, spread: -1 }),
  palmsDown({
    out: 0.33,
    forward: ahead.map((metres) => -metres),
    fingers: { out: 1, forward: -0.2 },
    protract: 14,
    flare: 10,
  }),
  pin('hands'),
  restOn('hands', ['feet', feetUp]),
  camera(58, 8),
];

const planche: Recipe = [leaningOnHands([0.18, 0.36], [0, 0.42]), hold, FLOATING];

const tucked: Recipe = [
  lean({ pitch: 60 }),
  spine({ bend: 32 }),
  legs({ hip: 122, knee: 140, ankle: 45 }),
];

const plancheLean: Recipe = [
  leaningOnHands([0, 0.24], 0),
  spine({ bend: 10 }),
  adjustLegs({ ankle: [-15, 35], toes: [55, 80] }),
  hold,
  form(keeps('elbow', 0, 25), moves('shoulders', 0.18)),
];

const frogStand: Recipe = [
  palmsDown({ from: 'room', out: 0.22, elbowToward: { out: 0.25, up: -1 } }),
  pin('chest', { up: [0.54, 0.5], forward: [0, 0.14] }),
  lean({ pitch: [78, 102] }),
  spine({ bend: 28 }),
  neck({ bend: -38 }),
  legs({ hip: 128, spread: 22, knee: [128, 138], ankle: [0, 40] }),
  hold,
  form(keeps('elbow', 30, 100), getsAbove('ankles', 'hands', 0.25)),
  camera(58, 8),
];

/** The chest sinks from `top` to `bottom` metres above the hands. */
const bendingArms = (top: number, bottom: number): Recipe => [
  adjustArms({ reachUp: [-top, -bottom], protract: [14, -4] }),
  form(straightensTo('elbow'), bendsTo('elbow', 80)),
];

export const movements: Movements = {
  'tuck-planche': [planche, leaningOnHands([0.05, 0.2], [0, 0.27]), tucked],
  'advanced-tuck-planche': [
    planche,
    leaningOnHands([0.08, 0.27], [0, 0.42]),
    legs({ hip: [120, 88], knee: 135, ankle: 45 }),
  ],
  'straddle-planche': [planche, adjustLegs({ spread: 38 }), camera(45, 16)],
  'full-planche': planche,
  'planche-lean': plancheLean,
  'frog-stand': frogStand,
  'pseudo-planche-push-up': [
    leaningOnHands([0.22, 0.28], 0),
    adjustLegs({ ankle: 15, toes: 75 }),
    bendingArms(0.995, 0.42),
  ],
  'tuck-planche-push-up': [
    leaningOnHands([0.2, 0.24], 0),
    tucked,
    lean({ pitch: [68, 76] }),
    restOn(['hands', PARALLETTE_HEIGHT_M]),
    bendingArms(0.995, 0.5),
    onParallettes,
  ],
  'planche-push-up': [leaningOnHands([0.36, 0.34], [0.42, 0.24]), bendingArms(0.995, 0.45)],
};
