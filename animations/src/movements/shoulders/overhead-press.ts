import type { Vector3 } from 'three';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import type { Value } from '../../body/pose';
import { barbell, lightBarbell, smithMachine } from '../../gear/bars';
import { heldAt, load, loadedArms, prop } from '../../gear/gear';
import { disc, post, rod } from '../../gear/shapes';
import { swissBar } from '../../gear/specialty-bars';
import { BACK, FORWARD, LEFT, moved, point, UP } from '../../space';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { form, getsAbove, keeps } from '../../vocabulary/form';
import { adjustArms, camera, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import { frontPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';
import { zSit } from './postures';

const LOG_RADIUS_M = 0.115;

/** The trunk sways back to let the bar pass the face, then comes through under it. */
const headThrough: Recipe = [lean({ pitch: [-4, -7, 1] }), neck({ bend: [-4, -8, 3] })];
const strictPress: Recipe = [frontPress, adjustArms({ forward: [0.15, 0.13, 0] }), headThrough];

const behindNeckPress: Recipe = [
  frontPress,
  hands({
    out: 0.43,
    forward: [-0.11, -0.11, -0.02],
    reachUp: [0, 0.995],
    thumb: 'in',
    elbowToward: { out: [0.5, 1], up: [-1, -0.2] },
    protract: [-12, 0],
  }),
  neck({ bend: [14, 14, 3] }),
  camera(25),
];

const bradfordPress: Recipe = [
  hands({
    out: 0.39,
    forward: [0.16, 0.17, 0.02, -0.11, -0.11],
    up: [0.07, 0.32, 0.45, 0.32, 0.09],
    thumb: 'in',
    elbowToward: { out: 0.7, up: -1, forward: [0.6, 0] },
    protract: [0, -12],
  }),
  neck({ bend: [-6, -6, 6, 14, 14] }),
  form(keeps('elbow', 45, 150), getsAbove('hands', 'head', 0.14)),
];

const parallelGripPress = (forward: Value): Recipe => [
  frontPress,
  hands({
    out: 0.26,
    forward,
    reachUp: [0, 0.995],
    thumb: 'back',
    elbowToward: { out: 0.3, up: [-1, -0.2], forward: 1 },
  }),
  headThrough,
];

/** Each handle sits in a cut-out between the middle of the log and one end. */
const log = load('log', (view) => {
  const at = (sideways: number): Vector3 => moved(heldAt(view), LEFT, sideways);
  return [
    rod(at(-0.2), at(0.2), LOG_RADIUS_M, 'wood'),
    disc(moved(at(0), UP, 0.05), LEFT, 0.064, 0.7, 'wood'),
    [-1, 1].map((end) => rod(at(end * 0.32), at(end * 0.68), LOG_RADIUS_M, 'wood')),
    [-1, 1].map((end) => rod(at(end * 0.68), at(end * 0.9), 0.025)),
    loadedArms(view).map((arm) => disc(gripOf(arm), thumbOf(arm), 0.016, LOG_RADIUS_M * 2)),
  ];
});

/** Two uprights with an arm each under the bar as it starts. */
const spotterArms = prop('spotter arms', ({ start }) =>
  [-0.55, 0.55].flatMap((sideways) => {
    const rest = point(sideways, -0.035, 0).add(landmark(start, 'hands'));
    const upright = moved(rest, BACK, 0.4);
    return [
      rod(upright, moved(rest, FORWARD, 0.2), 0.02, 'trim'),
      post(moved(upright, UP, 0.4), 0.4, FORWARD),
    ];
  }),
);

export const movements: Movements = {
  'barbell-overhead-press': [strictPress, barbell, camera(14, 24)],
  'seated-barbell-overhead-press': [onBench(82), frontPress, barbell, camera(30, 18)],
  'smith-machine-overhead-press': [onBench(78), frontPress, smithMachine, camera(24, 20)],
  'standing-smith-machine-overhead-press': [
    strictPress,
    lean({ pitch: [-4, -6, 5] }),
    pin('chest', { forward: [0.02, 0.02, 0.12] }),
    smithMachine,
    camera(22, 22),
  ],
  'barbell-z-press': [zSit(), frontPress, barbell, camera(30, 18)],
  'swiss-bar-overhead-press': [parallelGripPress([0.22, 0.23, 0]), swissBar(), camera(30, 28)],
  'log-press': [
    parallelGripPress([0.16, 0.2, 0]),
    adjustArms({ reachUp: [0.09, 0.995], elbowToward: { out: 0.3, up: -0.4, forward: 1 } }),
    spine({ bend: [-16, -12, 0] }),
    neck({ bend: [-18, -14, 3] }),
    log,
    camera(45, 0),
  ],
  'overhead-pin-press': [
    strictPress,
    adjustArms({ reachUp: [0.12, 0.995] }),
    barbell,
    spotterArms,
    camera(28),
  ],
  'bradford-press': [bradfordPress, lightBarbell],
  'barbell-overhead-hold': [strictPress, barbell, hold, camera(30, 18)],
  'behind-the-neck-press': [behindNeckPress, barbell],
  'seated-behind-the-neck-press': [seated, behindNeckPress, barbell],
  'smith-machine-behind-the-neck-press': [seated, behindNeckPress, smithMachine],
};
