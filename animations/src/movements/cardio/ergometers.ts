import { OUTWARD, SIDES } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { backPad } from '../../gear/benches';
import { prop, station } from '../../gear/gear';
import { beams, box, disc, post, rod, sphere, tube } from '../../gear/shapes';
import { DOWN, FORWARD, LEFT, moved, point, turned, UP } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { arms, camera, feet, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, strides, wave } from '../../vocabulary/timing';
import { displayShape } from './ground';

const ROWER_FLYWHEEL = point(0, 0.52, 0.62);
const ARM_CRANK = point(0, 0.98, 0.54);
const ARM_CRANK_LENGTH_M = 0.15;

/** From the catch: legs, trunk and arms, then back in the opposite order. */
const rowingStroke: Recipe = [
  feet({ out: 0.11, toeOut: 3, up: 0.2, tilt: 45, heel: [20, 0, 0, 0, 0, 0, 0, 6] }),
  pin('hips', { up: 0.5, forward: [-0.43, -0.68, -0.89, -0.91, -0.91, -0.89, -0.72, -0.54] }),
  lean({ pitch: [14, 11, -12, -28, -22, 6, 13, 14] }),
  spine({ bend: [16, 14, 10, 6, 10, 16, 16, 16] }),
  neck({ bend: [-22, -18, 0, 14, 8, -14, -20, -22] }),
  hands({
    out: 0.23,
    up: [-0.18, -0.2, -0.22, -0.17, -0.2, -0.22, -0.19, -0.18],
    reachForward: [1, 1, 0.95, 0.25, 0.9, 1, 1, 1],
    thumb: 'in',
    elbowToward: { out: 0.7, up: -0.6, forward: -0.6 },
    protract: [12, 12, 2, -14, 2, 10, 12, 12],
  }),
  cycle(2.4),
  form(bendsTo('knee', 110), straightensTo('knee'), bendsTo('elbow', 90)),
];

const rower = station('rower', ({ body, end }) => {
  const handle = landmark(body, 'hands');
  const [railEnd, railStart] = [point(0, 0.3, -1.2), point(0, 0.3, 0.35)];
  const footboards = SIDES.map((side) => {
    const leg = end.legs[side];
    return box(
      moved(soleOf(leg), turned(DOWN, leg.tip), 0.012),
      [0.16, 0.02, 0.32],
      'trim',
      leg.tip,
    );
  });
  return [
    box(landmark(body, 'hips').setY(0.365), [0.3, 0.06, 0.22], 'pad'),
    beams(railEnd, railStart, ROWER_FLYWHEEL),
    post(railEnd),
    post(ROWER_FLYWHEEL, 0.26),
    disc(ROWER_FLYWHEEL, LEFT, 0.23, 0.18),
    footboards,
    disc(handle, LEFT, 0.016, 0.56, 'trim'),
    rod(handle, moved(ROWER_FLYWHEEL, UP, 0.2), 0.006, 'cord'),
    beams(ROWER_FLYWHEEL, point(0, 0.95, 0.58)),
    displayShape(point(0, 1.02, 0.56)),
  ];
});

const doublePoling: Recipe = [
  feet({ knee: [8, 25, 50, 52, 28, 10], heel: [12, 0, 0, 0, 0, 4] }),
  lean({ pitch: [5, 22, 46, 52, 28, 8] }),
  spine({ bend: [0, 10, 16, 14, 6, 0] }),
  neck({ bend: [-5, -8, -18, -20, -12, -5] }),
  arms({
    plumb: true,
    raise: [114, 62, 5, -28, 30, 92],
    elbow: [42, 75, 55, 10, 35, 42],
    out: 0.3,
  }),
  cycle(1.7),
  form(getsAbove('hands', 'head', 0.1), getsAbove('hips', 'hands', 0.1), bendsTo('lean', 45)),
];

const skiErg = station('ski erg', ({ body }) => {
  const top = point(0, 2.15, 0.92);
  const pulleys = SIDES.map((side) => moved(top, LEFT, OUTWARD[side] * 0.32));
  const cords = SIDES.map((side, index) => {
    const arm = body.arms[side];
    return [
      disc(gripOf(arm), thumbOf(arm), 0.016, 0.14, 'trim'),
      rod(moved(gripOf(arm), thumbOf(arm), 0.07), pulleys[index], 0.005, 'cord'),
      sphere(pulleys[index], 0.045, 'iron'),
    ];
  });
  return [
    post(top, 0.3),
    beams(...pulleys),
    disc(point(0, 0.36, top.z), FORWARD, 0.25, 0.18),
    displayShape(point(0, 1.45, top.z - 0.05)),
    ...cords,
  ];
});

const armCranking: Recipe = [
  seated,
  hands({
    from: 'room',
    out: 0.2,
    up: wave(ARM_CRANK.y, ARM_CRANK_LENGTH_M),
    forward: wave(ARM_CRANK.z, ARM_CRANK_LENGTH_M, 0.25),
    thumb: 'in',
    flare: 40,
  }),
  strides(1.3),
  form(bendsTo('elbow', 90), straightensTo('elbow', 45)),
];

const armCranks = prop('arm cranks', ({ body }) => {
  const mast = point(0, 0.8, 0.85);
  const cranks = SIDES.map((side) => {
    const grip = gripOf(body.arms[side]);
    const crank = [ARM_CRANK, grip].map((end) => end.clone().setX(OUTWARD[side] * 0.1));
    return [...tube([ARM_CRANK, ...crank, grip], 0.012), disc(grip, LEFT, 0.017, 0.14, 'trim')];
  });
  return [disc(ARM_CRANK, LEFT, 0.13, 0.12), beams(ARM_CRANK, mast), post(mast, 0.3), ...cranks];
});

export const movements: Movements = {
  'rowing-machine': [rowingStroke, rower, camera(108, 16)],
  'ski-erg': [doublePoling, skiErg, camera(98)],
  'arm-ergometer': [armCranking, backPad, armCranks, camera(72)],
};
