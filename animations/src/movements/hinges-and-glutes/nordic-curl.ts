import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { load } from '../../gear/gear';
import { post } from '../../gear/shapes';
import { roller } from '../../gear/supports';
import { moved, point, UP } from '../../space';
import { kneeling } from '../../vocabulary/floor-positions';
import { form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { armsCrossed } from '../../vocabulary/holds';
import { adjustLegs, camera, hands, lean, pin, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { romanChair } from './roman-chair';

/** Tips forward from the knees by `pitchDegrees`, in one line from there to the head. */
function kneelingFall(pitchDegrees: number): Recipe {
  return [
    kneeling,
    adjustLegs({ hip: [0, -pitchDegrees], knee: [93, 93 - pitchDegrees] }),
    lean({ pitch: [3, pitchDegrees + 3] }),
    form(keeps('hip', 0, 15), straightensTo('knee', 30), staysStill('ankles')),
    camera(108, 16),
  ];
}

const ankleAnchor = roller('shin', 'back', 0.88);

const handsReadyToCatch = hands({
  out: 0.28,
  up: [-0.15, -0.28, -0.29],
  forward: [0.28, 0.28, 0.1],
  hand: 'flat',
  palm: { forward: [1, 0], up: [-0.4, -1] },
  fingers: { forward: [0.4, 1], up: [1, 0] },
});

const nordicCurl: Recipe = [kneelingFall(72), handsReadyToCatch, ankleAnchor];

const bandRoundChest = load('band round the chest', ({ body }) => {
  const anchor = point(0, 1.45, -0.75);
  const loop = [
    point(0.18, -0.14, -0.04),
    point(0.14, -0.12, 0.13),
    point(-0.14, -0.12, 0.13),
    point(-0.18, -0.14, -0.04),
  ];
  return [
    bandShapes(anchor, ...loop.map((offset) => onJoint(body.trunk.chest, offset)), anchor),
    post(moved(anchor, UP, 0.08)),
  ];
});

const razorCurl: Recipe = [
  nordicCurl,
  adjustLegs({ hip: [35, -58], knee: [128, 35] }),
  lean({ pitch: [68, 84] }),
  armsCrossed,
  form(keeps('lean', 60, 95), straightensTo('knee', 40), staysStill('ankles')),
];

export const movements: Movements = {
  'nordic-hamstring-curl': nordicCurl,
  'band-assisted-nordic-curl': [nordicCurl, bandRoundChest],
  'razor-curl': razorCurl,
  'glute-ham-raise': [
    kneelingFall(88),
    adjustLegs({ ankle: 0 }),
    restOn(),
    pin('knees', { up: 0.95 }),
    armsCrossed,
    romanChair(1, 'end'),
  ],
};
