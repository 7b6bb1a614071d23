import { MathUtils } from 'three';
import { landmark } from '../../body/landmarks';
import { extent } from '../../figure/regions';
import { bandThrough } from '../../gear/bands';
import { benchUnder } from '../../gear/benches';
import { load, station } from '../../gear/gear';
import { box, disc } from '../../gear/shapes';
import { BACK, LEFT, point } from '../../space';
import { kneesUp, palmsDown, supine } from '../../vocabulary/floor-positions';
import { allow, bendsTo, form, getsAbove, keeps, moves, staysStill } from '../../vocabulary/form';
import { adjustArms, arms, camera, feet, hands, lean, neck, pin } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { cycle, phases, wave } from '../../vocabulary/timing';
import { hipsStill } from './stretch-positions';

/** Farther than the arm reaches, which keeps it straight. */
const BEYOND_REACH_M = 0.8;
const PASS_THROUGH_ARC = [24, 62, 100, 138, 176, 214, 252, 290, 328].map((degrees) =>
  MathUtils.degToRad(degrees),
);

const passThrough: Recipe = [
  hipsStill,
  hands({
    out: 0.64,
    up: PASS_THROUGH_ARC.map((angle) => -BEYOND_REACH_M * Math.cos(angle)),
    forward: PASS_THROUGH_ARC.map((angle) => BEYOND_REACH_M * Math.sin(angle)),
    thumb: 'in',
    elbowToward: 'out',
    protract: [0, 0, -14, -10],
  }),
  form(keeps('elbow', 0, 15), getsAbove('hands', 'head', 0.2)),
  camera(48),
];

const heldStick = load('stick', ({ body }) => [
  disc(landmark(body, 'hands'), LEFT, 0.014, 1.5, 'wood'),
]);

const angelArms: Recipe = [
  arms({
    raise: [58, 152],
    plane: [95, 88],
    rotate: [92, 98],
    elbow: [112, 26],
    hand: 'flat',
    turn: 85,
    protract: -12,
  }),
  form(bendsTo('shoulder', 145), bendsTo('elbow', 100), staysStill('chest', 0.02)),
];

const wideWall = station('wide wall', ({ start }) => [
  box(point(0, 1.12, -extent(start, 'trunk', BACK) - 0.02), [1.6, 2.24, 0.04], 'wall'),
]);

function leftArmAt(raise: number, plane: number, rotate: number): Step {
  return left(arms({ raise, plane, rotate, elbow: 3, hand: 'flat' }));
}

export const movements: Movements = {
  'arm-circles': [
    hipsStill,
    arms({
      raise: [...wave(88, 14, 0.25), ...wave(88, 32, 0.25)],
      plane: [...wave(78, 14, 0.5), ...wave(84, 28, 0.5)],
      elbow: 4,
      hand: 'flat',
    }),
    cycle(1.7),
    form(keeps('elbow', 0, 10), keeps('shoulder', 50, 125)),
    camera(42),
  ],
  'arm-swings': [
    hipsStill,
    arms({
      plane: [108, -32],
      elbow: [5, 8, 48],
      rotate: [0, -85],
      protract: [-12, 16],
      hand: 'relaxed',
    }),
    left(adjustArms({ raise: [88, 98] })),
    right(adjustArms({ raise: [88, 68] })),
    form(moves('leftHand', 1), keeps('shoulder', 75, 105)),
    camera(20),
  ],
  'shoulder-rolls': [
    hipsStill,
    adjustArms({ shrug: wave(11, 14), protract: wave(0, 19, 0.75) }),
    cycle(1.8),
    form(moves('leftShoulder', 0.06), keeps('elbow', 0, 20)),
    camera(138),
  ],
  'shoulder-cars': [
    hipsStill,
    phases(
      leftArmAt(10, 70, 0),
      leftArmAt(90, 0, 10),
      leftArmAt(170, 20, 0),
      leftArmAt(110, 118, 10),
      leftArmAt(52, 160, -60),
      leftArmAt(12, 110, -80),
    ),
    loadIn('left'),
    form(keeps('elbow', 0, 10), bendsTo('shoulder', 165), staysStill('chest', 0.01)),
    camera(112),
  ],
  'shoulder-dislocate': [passThrough, heldStick],
  'band-shoulder-dislocate': [
    passThrough,
    adjustArms({ out: [0.5, 0.58, 0.68, 0.62] }),
    bandThrough('leftHand', 'rightHand'),
  ],
  'wall-angel': [
    feet({ forward: 0.2, knee: 24 }),
    pin('hips'),
    lean({ pitch: -3 }),
    angelArms,
    wideWall,
    // The working muscles are against the wall, so only their edge can show.
    allow('red', 60),
    camera(38, 26),
  ],
  'floor-angel': [supine, kneesUp, angelArms, camera(140, 42)],
  'shoulder-pendulum': [
    staggered,
    lean({ pitch: 76 }),
    neck({ bend: -10 }),
    pin('hips', { left: wave(0, 0.02, 0.9), forward: wave(-0.1, 0.02, 0.15) }),
    right(palmsDown({ from: 'room', out: 0.36, up: 0.48, forward: 0.52 })),
    left(
      hands({
        out: wave(0.25, 0.13),
        forward: wave(0.02, 0.13, 0.25),
        reachUp: -1,
        hand: 'relaxed',
      }),
    ),
    benchUnder('rightHand', 'along', point(-0.07, 0, 0.1)),
    loadIn('left'),
    cycle(1.8),
    form(keeps('elbow', 0, 15), moves('leftHand', 0.2), keeps('lean', 60, 90)),
    camera(72, 26),
  ],
};
