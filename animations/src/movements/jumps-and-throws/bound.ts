import { prop } from '../../gear/gear';
import { disc, onFloor, tube } from '../../gear/shapes';
import { FORWARD, LEFT, moved, point } from '../../space';
import { pumpingArms } from '../../vocabulary/arm-actions';
import { bendsTo, form, getsAbove, moves, straightensTo } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import { adjustLegs, camera, hands, lean, legs, travel } from '../../vocabulary/joints';
import { run } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneWay, phases, strides } from '../../vocabulary/timing';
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

export const movements: Movements = {
  'broad-jump': broadJump(1.6),
  'single-leg-broad-jump': [broadJump(1.3), onLeftLeg],
  'frog-jump': [frogJump, camera(58)],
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
};
