import { OUTWARD, SIDES } from '../../body/body';
import { onJoint } from '../../body/trunk';
import { band, bandShapes } from '../../gear/bands';
import { lightBarbell, smithMachine } from '../../gear/bars';
import { benchUnder, flatBenchShapes } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { load, station } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { LEFT, point, UP } from '../../space';
import { backBarbell } from '../../vocabulary/carried-loads';
import { kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { armsCrossed, handsOnLap } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  camera,
  feet,
  lean,
  legs,
  neck,
  pin,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, oneLeg, right } from '../../vocabulary/sides';
import { dumbbellOnLap } from './glute-bridge';
import { hipThrustMachine } from './glute-machines';

const hipThrust: Recipe = [
  lean({ pitch: [-48, -90] }),
  neck({ bend: [5, 25] }),
  pin('chest', { up: [0.55, 0.52], forward: [-0.4, -0.44] }),
  feet({ out: 0.17, forward: 0.46, toeOut: 12 }),
  station('bench behind', () => flatBenchShapes(point(0, 0.4, -0.57), 1.1, LEFT)),
  form(straightensTo('hip', 15), moves('hips', 0.25)),
  camera(58, 4),
];

const barbellHipThrust: Recipe = [hipThrust, handsOnLap, lightBarbell];
const unloadedHipThrust: Recipe = [hipThrust, armsCrossed, camera(72, 6)];
const singleLegHipThrust: Recipe = [
  unloadedHipThrust,
  right(legs({ hip: [100, 80], knee: 95 })),
  left(adjustLegs({ out: 0.1 })),
  oneLeg,
];

const bandAcrossHips = load('band across the hips', ({ body }) =>
  SIDES.flatMap((side) => {
    const anchor = point(OUTWARD[side] * 0.42, 0.02, 0.05);
    const overLap = [point(0, 0.02, 0.125), point(OUTWARD[side] * 0.17, 0.02, 0.1)].map((offset) =>
      onJoint(body.trunk.hips, offset),
    );
    return [bandShapes(...overLap, anchor), disc(anchor, UP, 0.07, 0.04)];
  }),
);

/** The hips fold farther than in a bridge, so the thighs push the dumbbell higher. */
const dumbbellInHipCrease: Recipe = [dumbbellOnLap, adjustArms({ up: [0.22, 0.1] })];
const dumbbellOnLeftHip: Recipe = [
  dumbbellInHipCrease,
  adjustArms({ out: 0.16, forward: 0.25 }),
  right(armsCrossed),
  loadIn('left'),
];

/** From kneeling tall to sitting back towards the heels. */
const kneelingThrust: Recipe = [
  kneeling,
  adjustLegs({ hip: [0, 50], knee: [93, 143], spread: 5 }),
  lean({ pitch: [0, 36] }),
  neck({ bend: [0, -14] }),
  armsCrossed,
  form(straightensTo('hip', 10), bendsTo('hip', 75), staysStill('knees')),
  camera(102),
];

export const movements: Movements = {
  'barbell-hip-thrust': barbellHipThrust,
  'machine-hip-thrust': [
    hipThrust,
    handsOnLap,
    adjustArms({ up: [0.125, 0.02], forward: [0.21, 0.185] }),
    hipThrustMachine,
    camera(66, 8),
  ],
  'dumbbell-hip-thrust': [unloadedHipThrust, dumbbellInHipCrease, camera(68, 12)],
  'smith-machine-hip-thrust': [
    barbellHipThrust,
    pin('chest', { up: [0.55, 0.55, 0.52], forward: [-0.39, -0.46, -0.47] }),
    smithMachine,
  ],
  'bodyweight-hip-thrust': unloadedHipThrust,
  'band-hip-thrust': [unloadedHipThrust, bandAcrossHips],
  'b-stance-hip-thrust': [barbellHipThrust, right(adjustLegs({ forward: 0.7, tilt: 40 })), oneLeg],
  'feet-elevated-hip-thrust': [
    unloadedHipThrust,
    lean({ pitch: [-48, -108] }),
    feet({ up: 0.39, forward: 0.74, tilt: 45 }),
    benchUnder('feet', 'across'),
  ],
  'single-leg-hip-thrust': singleLegHipThrust,
  'dumbbell-single-leg-hip-thrust': [singleLegHipThrust, dumbbellOnLeftHip],
  'kneeling-band-hip-thrust': [kneelingThrust, band('behind', 'level', 'waist')],
  'kneeling-cable-hip-thrust': [kneelingThrust, cable('behind', 0.3, 'waist')],
  'barbell-kneeling-squat': [kneelingThrust, backBarbell, camera(128)],
};
