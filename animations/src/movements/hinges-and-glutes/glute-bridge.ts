import { loopBand } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { benchUnder } from '../../gear/benches';
import { heldAt, load } from '../../gear/gear';
import { dumbbellShapes } from '../../gear/hand-weights';
import { ballUnder } from '../../gear/supports';
import { LEFT, moved, point, turned } from '../../space';
import { supine } from '../../vocabulary/floor-positions';
import { form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { handsOnLap } from '../../vocabulary/holds';
import { arms, camera, feet, hands, lean, legs, neck, pin, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { bothSides, hold, phases } from '../../vocabulary/timing';

const bridge: Recipe = [
  supine,
  feet({ out: 0.15, forward: 0.45 }),
  lean({ pitch: [-90, -117] }),
  neck({ bend: [-10, 36] }),
  arms({ plumb: true, raise: 84, plane: 22, elbow: 6, hand: 'flat', palm: 'down' }),
  pin('chest', { forward: -0.47 }),
  restOn('trunk'),
  form(straightensTo('hip', 15), moves('hips', 0.15)),
];

/** Degrees of neck bend, for each degree of the trunk's slope, that leave the head on the floor. */
const NECK_BEND_RATE = 1.7;

/** A bridge whose trunk goes through these slopes, in degrees up from the floor. */
export function bridgeThrough(...slopes: number[]): Recipe {
  return [
    bridge,
    lean({ pitch: slopes.map((slope) => -90 - slope) }),
    neck({ bend: slopes.map((slope) => slope * NECK_BEND_RATE - 10) }),
    camera(80, 8),
  ];
}

export const dumbbellOnLap: Recipe = [
  hands({
    from: 'hips',
    out: 0.11,
    up: [0.19, 0.1],
    forward: [0.26, 0.23],
    hand: 'relaxed',
    palm: 'back',
    flare: 70,
  }),
  load('dumbbell on the hips', (view) =>
    dumbbellShapes(
      moved(heldAt(view), turned(point(0, -0.065, -0.035), view.body.trunk.hips.rotation)),
      LEFT,
    ),
  ),
];

const gluteBridge: Recipe = [bridge, camera(80, 8)];

const frogPump: Recipe = [
  bridgeThrough(0, 24),
  legs({ plumb: true, hip: 125, spread: 41, rotate: 44, knee: 120, ankle: 25, stay: true }),
  form(moves('hips', 0.15), staysStill('ankles')),
  camera(46, 16),
];

const marchingBridge: Recipe = [
  bridgeThrough(27),
  phases([], left(legs({ plumb: true, hip: 178, knee: 92 }))),
  bothSides,
  form(staysStill('hips'), moves('leftKnee', 0.3)),
];

export const rightLegInAir: Recipe = [right(legs({ plumb: true, hip: 165, knee: 25 })), oneLeg];

export const movements: Movements = {
  'glute-bridge': gluteBridge,
  'barbell-glute-bridge': [bridge, handsOnLap, lightBarbell, camera(56, 14)],
  'dumbbell-glute-bridge': [gluteBridge, dumbbellOnLap, camera(76, 12)],
  'band-glute-bridge': [bridge, loopBand('knees'), camera(70, 12)],
  'single-leg-glute-bridge': [
    gluteBridge,
    right(legs({ plumb: true, hip: [148, 120], knee: 4 })),
    oneLeg,
  ],
  'feet-elevated-glute-bridge': [
    bridgeThrough(0, 44),
    feet({ up: 0.42, forward: 0.56, tilt: 60 }),
    benchUnder('feet', 'across'),
  ],
  'stability-ball-glute-bridge': [
    bridgeThrough(0, 44),
    feet({ out: 0.08, up: 0.48, forward: 0.57, tilt: 50 }),
    ballUnder('feet'),
  ],
  'frog-pump': frogPump,
  'dumbbell-frog-pump': [frogPump, dumbbellOnLap],
  'hamstring-bridge': [bridgeThrough(0, 21), feet({ forward: 0.8, tilt: 50 }), camera(62, 3)],
  'single-leg-hamstring-bridge': [
    bridgeThrough(0, 30),
    feet({ up: 0.42, forward: 0.8, tilt: 70 }),
    rightLegInAir,
    benchUnder('leftFoot', 'across'),
  ],
  'glute-bridge-march': marchingBridge,
  'glute-bridge-hold': [gluteBridge, hold],
};
