import type { Vector3 } from 'three';
import { prop } from '../../gear/gear';
import { thrownBall } from '../../gear/loose-loads';
import { box, disc } from '../../gear/shapes';
import { wall } from '../../gear/supports';
import { FORWARD, point } from '../../space';
import { kneesUp, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import {
  adjustLegs,
  arms,
  camera,
  hands,
  lean,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { staggered, stance } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { atEnd, oneWay, phases } from '../../vocabulary/timing';
import { crouched, onTiptoe } from './jump-phases';

// A ball leaves the hands at one of the phases, so each release is that phase's share of the way.

const wallAhead = (gap: number): Step => wall('front', 'feet', gap);

/** Both hands on the ball, this far above and ahead of the shoulders. */
export function ballAt(up: number, forward: number, leftward = 0): Step {
  return hands({ up, forward, left: leftward, flare: 25 });
}

export const shoulderWidth = stance(0.46, 18);
const stretchedTall: Recipe = [onTiptoe, shoulderWidth, adjustLegs({ heel: 22 })];
const pushForm = form(bendsTo('elbow', 100), straightensTo('elbow'));

const passed: Recipe = [lean({ pitch: 14 }), ballAt(-0.02, 0.7)];
const chestPass: Recipe = [
  staggered,
  phases(ballAt(-0.12, 0.36), [lean({ pitch: 3 }), ballAt(-0.1, 0.28)], passed, passed),
  thrownBall(2 / 3, point(0, 0.04, 0.5)),
  wallAhead(0.98),
  oneWay,
  pushForm,
];

const pressedUp = hands({ from: 'chest', up: -0.06, reachForward: 1 });
const supineThrow: Recipe = [
  supine,
  kneesUp,
  phases(hands({ from: 'chest', up: -0.1, forward: 0.27, flare: 45 }), pressedUp, pressedUp),
  thrownBall(1 / 2, point(0, 0.55, 0)),
  pushForm,
];

const wallTarget = prop('wall target', () => [
  box(point(0, 1.4, 0.92), [0.9, 2.8, 0.04], 'wall'),
  disc(point(0, 2.55, 0.9), FORWARD, 0.18, 0.012, 'band'),
]);
const ballUnderChin = hands({
  from: 'chest',
  up: -0.02,
  forward: 0.28,
  elbowToward: { out: 0.35, up: -1 },
});
const shotAtTarget: Recipe = [stretchedTall, neck({ bend: -22 }), ballAt(0.65, 0.28)];
const wallBall: Recipe = [
  phases(
    [squat(26), atEnd, shoulderWidth, ballUnderChin],
    [crouched(25), shoulderWidth, ballUnderChin],
    shotAtTarget,
    shotAtTarget,
  ),
  thrownBall(2 / 3, point(0, 0.42, 0.42)),
  wallTarget,
  form(getsAbove('knees', 'hips', -0.08), getsAbove('hands', 'head', 0.25)),
];

const ballBehindHead: Recipe = [
  lean({ pitch: -2 }),
  spine({ bend: -14 }),
  arms({ raise: 160, elbow: 85 }),
];
const overheadThrow: Recipe = [
  staggered,
  phases(
    arms({ raise: 155, elbow: 60 }),
    ballBehindHead,
    [lean({ pitch: 12 }), arms({ raise: 150, elbow: 12 })],
    [
      lean({ pitch: 20 }),
      spine({ bend: 14 }),
      neck({ bend: -20 }),
      arms({ raise: 100, elbow: 10 }),
    ],
  ),
  thrownBall(2 / 3, point(0, -0.15, 0.8)),
  wallAhead(1.1),
  oneWay,
  form(getsAbove('hands', 'head', 0.2), straightensTo('elbow')),
];

const ballSwungTo = (raise: number): Step => arms({ plumb: true, raise, elbow: 8 });
const ballBetweenKnees: Recipe = [
  crouched(88),
  stance(0.6, 22),
  lean({ pitch: 52 }),
  ballSwungTo(-6),
];

function scoopThrow(released: Recipe, flight: Vector3): Recipe {
  const finish: Recipe = [stretchedTall, released];
  return [
    phases(
      [crouched(10), ballSwungTo(22)],
      ballBetweenKnees,
      [crouched(35), ballSwungTo(50)],
      finish,
      finish,
    ),
    stance(0.6, 22),
    thrownBall(3 / 4, flight),
    oneWay,
    form(bendsTo('hip', 90), straightensTo('knee'), keeps('elbow', 0, 50)),
    camera(88),
  ];
}

const onSeat: Recipe = [pin('hips'), restOn('seat')];
const sitUpThrow: Recipe = [
  supine,
  kneesUp,
  phases(
    arms({ raise: 165, elbow: 20 }),
    [
      onSeat,
      lean({ pitch: -72 }),
      spine({ bend: 30 }),
      neck({ bend: 10 }),
      arms({ raise: 155, elbow: 45 }),
    ],
    [onSeat, lean({ pitch: -32 }), spine({ bend: 28 }), arms({ raise: 135, elbow: 12 })],
    [onSeat, lean({ pitch: -22 }), spine({ bend: 30 }), arms({ raise: 112, elbow: 10 })],
  ),
  thrownBall(2 / 3, point(0, 0.08, 0.72)),
  wallAhead(0.4),
  form(straightensTo('lean', 20), bendsTo('shoulder', 150)),
];

export const movements: Movements = {
  'wall-ball': [wallBall, camera(96)],
  'medicine-ball-chest-pass': [chestPass, camera(76)],
  'supine-medicine-ball-chest-throw': [supineThrow, camera(62, 26)],
  'medicine-ball-overhead-throw': [overheadThrow, camera(82)],
  'medicine-ball-scoop-toss': scoopThrow(ballSwungTo(108), point(0, 0.55, 0.55)),
  'medicine-ball-backward-throw': scoopThrow(
    [lean({ pitch: -10 }), spine({ bend: -16 }), neck({ bend: -15 }), ballSwungTo(178)],
    point(0, 0.3, -0.8),
  ),
  'medicine-ball-sit-up-throw': [sitUpThrow, camera(84, 22)],
};
