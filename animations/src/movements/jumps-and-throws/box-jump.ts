import type { Vector3 } from 'three';
import { seat } from '../../gear/benches';
import { prop } from '../../gear/gear';
import { box } from '../../gear/shapes';
import { point } from '../../space';
import { armsForward } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, neck, pin, travel } from '../../vocabulary/joints';
import { MID_FOOT_M } from '../../vocabulary/recipe';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';
import {
  armsSwungBack,
  armsSwungUp,
  crouched,
  jumpForm,
  landed,
  loaded,
  onLeftLeg,
  onTiptoe,
  springingForward,
  springingUp,
  tucked,
  upright,
} from './jump-phases';

const BOX_SIDE_M = 0.52;
/** The middle of each box's top. */
const TALL_BOX = point(0, 0.5, 0.9);
const LOW_BOX = point(0, 0.25, 0.8);
const SIDE_BOX = point(0.72, 0.3, MID_FOOT_M);
const DROP_BOX = point(0, 0.36, -0.72);

export function plyoBox(top: Vector3): Step {
  return prop('plyo box', () => [
    box(top.clone().setY(top.y / 2), [0.62, top.y, BOX_SIDE_M], 'wood'),
  ]);
}

function onTopOf(top: Vector3): Step {
  return travel({ left: top.x, up: top.y, forward: top.z - MID_FOOT_M });
}

/** From leaving the floor to landing on a box ahead. */
export function leapOnto(top: Vector3): Recipe[] {
  return [
    [springingForward(8), travel({ up: 0.04 })],
    [tucked, travel({ up: top.y + 0.18, forward: top.z - 0.44 })],
    [landed, onTopOf(top)],
  ];
}

export const standingOn = (top: Vector3): Recipe => [upright, onTopOf(top)];

function boxJump(top: Vector3, ...windUp: Recipe[]): Recipe {
  return [
    phases(...windUp, ...leapOnto(top), standingOn(top)),
    plyoBox(top),
    oneWay,
    jumpForm(top.y),
    camera(75),
  ];
}

const sitting: Recipe = [upright, pin('hips', { up: 0.55, forward: -0.4 }), armsForward];
const rockedForward: Recipe = [sitting, lean({ pitch: 36 }), neck({ bend: -20 }), armsSwungBack];

const steppingOffFarSide: Recipe = [
  landed,
  left(feet({ out: 0.16, up: 0.52, forward: 1.36 })),
  right(
    feet({ out: 0.16, toeOut: 12, up: TALL_BOX.y, forward: TALL_BOX.z - MID_FOOT_M, heel: 25 }),
  ),
  pin('hips', { up: 1.18, forward: 0.92 }),
];
const reachingFloor: Recipe = [
  steppingOffFarSide,
  left(feet({ out: 0.16, forward: 1.5 })),
  right(adjustLegs({ heel: 82 })),
  lean({ pitch: 14 }),
  pin('hips', { up: 0.94, forward: 1.34 }),
];
const turningBack: Recipe = [
  crouched(25),
  right(adjustLegs({ up: 0.4, heel: 30 })),
  travel({ forward: 1.6, yaw: 70 }),
];

const steppingOff: Recipe = [
  standingOn(DROP_BOX),
  left(feet({ out: 0.16, up: 0.06, forward: 0.42 })),
  right(adjustLegs({ knee: 18 })),
  pin('hips', { forward: 0.12 }),
];
const falling: Recipe = [
  crouched(18),
  adjustLegs({ heel: 18 }),
  armsSwungBack,
  travel({ up: DROP_BOX.y - 0.03, forward: -0.26 }),
];

function dropFromBox(...afterwards: Recipe[]): Recipe {
  return [
    phases(standingOn(DROP_BOX), steppingOff, falling, ...afterwards),
    plyoBox(DROP_BOX),
    oneWay,
    jumpForm(DROP_BOX.y),
    camera(62),
  ];
}

export const movements: Movements = {
  'box-jump': boxJump(TALL_BOX, upright, loaded),
  'seated-box-jump': [boxJump(TALL_BOX, sitting, rockedForward), seat],
  'lateral-box-jump': [
    phases(
      upright,
      loaded,
      [
        springingUp,
        lean({ roll: 6 }),
        pin('hips', { left: 0.1, forward: 0.06 }),
        travel({ up: 0.06 }),
      ],
      [tucked, travel({ up: SIDE_BOX.y + 0.28, left: 0.38 })],
      [landed, onTopOf(SIDE_BOX)],
      standingOn(SIDE_BOX),
    ),
    plyoBox(SIDE_BOX),
    oneWay,
    jumpForm(SIDE_BOX.x),
    camera(14),
  ],
  'single-leg-box-jump': [boxJump(LOW_BOX, upright, loaded), onLeftLeg],
  'box-jump-over': [
    phases(loaded, ...leapOnto(TALL_BOX), steppingOffFarSide, reachingFloor, turningBack, [
      upright,
      travel({ forward: 1.75, yaw: 175 }),
    ]),
    plyoBox(TALL_BOX),
    oneWay,
    jumpForm(1.5),
    camera(80),
  ],
  'depth-jump': dropFromBox(
    [crouched(65), armsSwungBack],
    [springingUp, travel({ up: 0.1 })],
    [onTiptoe, armsSwungUp, travel({ up: 0.42 })],
    springingUp,
    landed,
  ),
  'depth-drop': dropFromBox([landed, crouched(60)], landed, landed),
};
