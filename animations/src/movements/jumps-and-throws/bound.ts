import { prop } from '../../gear/gear';
import { box, disc, onFloor, tube } from '../../gear/shapes';
import { FORWARD, LEFT, moved, point } from '../../space';
import { bendsTo, form, getsAbove, keeps, moves, straightensTo } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import {
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  travel,
} from '../../vocabulary/joints';
import { run } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { cycle, oneWay, phases, strides, wave } from '../../vocabulary/timing';
import { pumpingArms } from '../cardio/gaits';
import { limbsSwapped } from '../cardio/limbs-swapped';
import {
  crouched,
  jumpForm,
  landed,
  loaded,
  onLeftLeg,
  springingForward,
  tucked,
  upright,
} from './jump-phases';

const HURDLE_TOP = point(0, 0.4, 0.68);
const SKATER_REACH_M = 0.6;

/** From leaving the floor to landing `metres` ahead. */
export function leapForward(metres: number): Recipe[] {
  return [
    springingForward(26),
    [tucked, travel({ up: 0.55, forward: metres * 0.68 })],
    [landed, travel({ forward: metres })],
  ];
}

function broadJump(metres: number): Recipe {
  return [
    phases([upright, armsForward], loaded, ...leapForward(metres), [
      upright,
      travel({ forward: metres }),
    ]),
    oneWay,
    jumpForm(metres - 0.1),
    camera(98),
  ];
}

const frogStance = adjustLegs({ out: 0.29, toeOut: 30 });
const frogSquat: Recipe = [
  crouched(128),
  frogStance,
  lean({ pitch: 42 }),
  hands({ out: 0.08, forward: 0.08, reachUp: -1, hand: 'relaxed', palm: 'back' }),
];
const frogJump: Recipe = [
  phases(
    frogSquat,
    [springingForward(14), frogStance, travel({ up: 0.03 })],
    [crouched(55), frogStance, armsForward, travel({ up: 0.42, forward: 0.68 })],
    [landed, frogStance, travel({ forward: 1 })],
    [frogSquat, travel({ forward: 1 })],
  ),
  oneWay,
  form(getsAbove('knees', 'hips', -0.05), straightensTo('knee'), moves('ankles', 0.9)),
];

const skaterLanding: Recipe = [
  left(
    feet({ out: 0.04, knee: 72 }),
    arms({ plumb: true, raise: 60, plane: 140, elbow: 20, hand: 'relaxed' }),
  ),
  right(
    legs({ plumb: true, hip: -22, spread: -24, rotate: 20, knee: 55, ankle: 25 }),
    arms({ plumb: true, raise: 45, plane: -35, elbow: 35, hand: 'relaxed' }),
  ),
  lean({ pitch: 48 }),
  neck({ bend: -28 }),
];
const skaterPush: Recipe = [
  crouched(30),
  left(adjustLegs({ out: 0.4, heel: 20 })),
  right(legs({ plumb: true, hip: 25, spread: 14, knee: 65, ankle: 15 })),
  lean({ pitch: 32 }),
  arms({ plumb: true, raise: 25, plane: 60, elbow: 35, hand: 'relaxed' }),
];
const skaterFlight: Recipe = [
  skaterPush,
  legs({ plumb: true, hip: 16, spread: 20, knee: 38, ankle: 25 }),
  travel({ up: 0.18 }),
];
const onLeftSkate = (pose: Recipe, metres: number): Recipe => [pose, travel({ left: metres })];
const onRightSkate = (pose: Recipe, metres: number): Recipe => [
  pose,
  limbsSwapped,
  travel({ left: -metres }),
];

const skaterJump: Recipe = [
  phases(
    onLeftSkate(skaterLanding, SKATER_REACH_M),
    onLeftSkate(skaterPush, 0.24),
    skaterFlight,
    onRightSkate(skaterPush, 0.24),
    onRightSkate(skaterLanding, SKATER_REACH_M),
    onRightSkate(skaterPush, 0.24),
    skaterFlight,
    onLeftSkate(skaterPush, 0.24),
  ),
  cycle(1.8),
  form(moves('hips', 1), bendsTo('knee', 60)),
];

const bounding: Recipe = [
  run,
  legs({
    plumb: true,
    hip: [24, -8, -32, -28, 4, 62, 84, 62],
    knee: [26, 22, 14, 48, 105, 110, 88, 48],
    ankle: [-2, -12, 36, 32, 15, 0, -5, -5],
    toes: [0, 18, 10, 0, 0, 0, 0, 0],
  }),
  pumpingArms(60, 0.27),
  travel({ up: [0, 0, 0.24, 0.32, 0, 0, 0.24, 0.32] }),
  strides(1.4),
  form(bendsTo('hip', 85), moves('hips', 0.15)),
];

const hurdle = prop('hurdle', () => {
  const corners = [-0.36, 0.36].map((offset) => moved(HURDLE_TOP, LEFT, offset));
  return [
    tube([onFloor(corners[0]), ...corners, onFloor(corners[1])], 0.015, 'trim'),
    corners.map((corner) => disc(onFloor(corner), FORWARD, 0.015, 0.3, 'trim')),
  ];
});

const floorLine = prop('line', () => [box(point(0, 0, 0.1), [0.04, 0.004, 0.9], 'band')]);

const lateralHop: Recipe = [
  feet({ out: 0.08, knee: [34, 12, 34, 12], heel: [12, 30, 12, 30] }),
  pin('weight', { left: wave(0, 0.06, 0.5), forward: 0.1 }),
  travel({
    left: [0.22, 0.19, 0, -0.19, -0.22, -0.19, 0, 0.19],
    up: [0, 0.02, 0.11, 0.02, 0, 0.02, 0.11, 0.02],
  }),
  arms({ elbow: 85, out: 0.28 }),
  lean({ pitch: 8 }),
  cycle(1),
  form(moves('ankles', 0.4), keeps('knee', 0, 45)),
];

export const movements: Movements = {
  'broad-jump': broadJump(1.6),
  'single-leg-broad-jump': [broadJump(1.3), onLeftLeg],
  'frog-jump': [frogJump, camera(58)],
  'skater-jump': [skaterJump, camera(16)],
  bounding: [bounding, camera(82)],
  'hurdle-jump': [
    phases(
      upright,
      loaded,
      [springingForward(8), travel({ up: 0.08 })],
      [tucked, travel({ up: HURDLE_TOP.y + 0.32, forward: HURDLE_TOP.z - 0.06 })],
      [landed, crouched(40), travel({ up: 0.22, forward: 1.08 })],
      [landed, crouched(65), travel({ forward: 1.2 })],
    ),
    hurdle,
    oneWay,
    jumpForm(1),
    camera(66),
  ],
  'lateral-hop': [lateralHop, floorLine, camera(158, 14)],
};
