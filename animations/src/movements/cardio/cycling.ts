import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { soleOf } from '../../body/leg';
import { prop, station } from '../../gear/gear';
import { fixedHandles } from '../../gear/handholds';
import { beams, box, crossFoot, disc, onFloor, post, rod, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { about, BACK, between, DOWN, FORWARD, LEFT, moved, point, turned, UP } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { camera, feet, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { strides, wave } from '../../vocabulary/timing';
import { HEEL_BEHIND_M } from './gaits';
import { displayShape } from './ground';
import { onSwingHandles, swingHandleShapes } from './swing-handles';

const CRANK_LENGTH_M = 0.165;
const HEEL_TO_BALL_M = 0.19;
const WHEEL_RADIUS_M = 0.34;
const WHEEL_PIECES = 32;
const UPRIGHT_CRANK = point(0, 0.29, 0.22);
const RECUMBENT_CRANK = point(0, 0.46, 0.83);
const SADDLE = point(0, 0.975, -0.06);

function pedalling(crank: Vector3, tilt: number): Recipe {
  const heel = moved(crank, turned(BACK, about(LEFT, -tilt)), HEEL_TO_BALL_M);
  const pedals = prop('pedals', ({ body }) =>
    SIDES.map((side) => {
      const leg = body.legs[side];
      const pedal = moved(soleOf(leg), turned(point(0, -0.012, 0.08), leg.tip));
      const [hub, spindle] = [crank, pedal].map((end) => end.clone().setX(OUTWARD[side] * 0.055));
      return [
        box(pedal, [0.12, 0.024, 0.09], 'iron', leg.tip),
        ...tube([crank, hub, spindle, pedal], 0.012),
      ];
    }),
  );
  return [
    feet({
      out: 0.135,
      toeOut: 2,
      tilt,
      up: wave(heel.y, CRANK_LENGTH_M),
      forward: wave(heel.z + HEEL_BEHIND_M, CRANK_LENGTH_M, 0.25),
    }),
    pedals,
    strides(1.1),
    form(keeps('knee', 15, 125), straightensTo('knee', 42), staysStill('hips')),
    camera(70),
  ];
}

function inSaddle(pitchDegrees: number): Recipe {
  return [
    pin('hips', { up: 1.1 }),
    lean({ pitch: pitchDegrees }),
    spine({ bend: pitchDegrees * 0.7 }),
    neck({ bend: -pitchDegrees }),
    pedalling(UPRIGHT_CRANK, -14),
    prop('saddle', () => [
      box(SADDLE, [0.15, 0.045, 0.13], 'pad'),
      box(moved(SADDLE, FORWARD, 0.1), [0.045, 0.04, 0.16], 'pad'),
      rod(SADDLE, UPRIGHT_CRANK, 0.02, 'frame'),
      disc(UPRIGHT_CRANK, LEFT, 0.1, 0.03),
    ]),
  ];
}

function onHandlebar(centre: Vector3): Recipe {
  return [
    hands({ from: 'room', out: 0.23, up: centre.y, forward: centre.z, thumb: 'in', flare: 45 }),
    prop('handlebar', () => [disc(centre, LEFT, 0.016, 0.6, 'trim')]),
  ];
}

/** The frame that carries an indoor bike's crank, and its flywheel or fan at `hub`. */
function indoorFrame(hub: Vector3): Shape[] {
  const rear = point(0, 0, -0.25);
  return [
    ...beams(onFloor(hub), onFloor(rear), UPRIGHT_CRANK, hub),
    ...crossFoot(rear, 0.26),
    ...post(hub, 0.26),
  ];
}

function wheelShapes(hub: Vector3, tyreRadius: number): Shape[] {
  const rim = Array.from({ length: WHEEL_PIECES + 1 }, (_, piece) =>
    moved(hub, turned(UP, about(LEFT, (360 * piece) / WHEEL_PIECES)), WHEEL_RADIUS_M - tyreRadius),
  );
  const spokes = rim.filter((_, piece) => piece % 2 === 1).map((end) => rod(hub, end, 0.003));
  return [...tube(rim, tyreRadius, 'cord'), ...spokes];
}

const SPIN_HANDLEBAR = point(0, 1.13, 0.72);
const spinBike = station('spin bike', () => {
  const hub = point(0, 0.34, 0.76);
  return [
    indoorFrame(hub),
    disc(hub, LEFT, 0.24, 0.07),
    beams(hub, point(0, 0.95, 0.62), moved(SPIN_HANDLEBAR, DOWN, 0.02)),
  ];
});

const ROAD_HANDLEBAR = point(0, 1, 0.76);
const bicycle = station('bicycle', () => {
  const [rearHub, frontHub] = [-0.22, 0.86].map((forward) => point(0, WHEEL_RADIUS_M, forward));
  const seatClamp = between(UPRIGHT_CRANK, SADDLE, 0.72);
  const stem = point(0, 0.96, 0.66);
  const [headTop, headBottom] = [0.15, 0.32].map((share) => between(stem, frontHub, share));
  return [
    wheelShapes(rearHub, 0.018),
    wheelShapes(frontHub, 0.018),
    tube([headTop, seatClamp, rearHub, UPRIGHT_CRANK, headBottom], 0.018, 'band'),
    tube([frontHub, stem, ROAD_HANDLEBAR], 0.018, 'frame'),
  ];
});

const airBike = station('air bike', ({ body, progress }) => {
  const hub = point(0, 0.42, 0.86);
  const blades = [0, 60, 120].map((degrees) =>
    box(hub, [0.06, 0.58, 0.07], 'trim', about(LEFT, degrees + 360 * progress)),
  );
  return [
    indoorFrame(hub),
    blades,
    ...[-0.06, 0.06].map((offset) => wheelShapes(moved(hub, LEFT, offset), 0.01)),
    swingHandleShapes(body, point(0, 0.55, 0.56)),
    beams(between(UPRIGHT_CRANK, hub), point(0, 1.05, 0.64)),
    displayShape(point(0, 1.13, 0.66)),
  ];
});

const recumbentFrame = prop('recumbent frame', () => {
  const mast = moved(RECUMBENT_CRANK, FORWARD, 0.12);
  return [
    disc(RECUMBENT_CRANK, LEFT, 0.25, 0.07, 'trim'),
    beams(onFloor(point(0, 0, -0.3)), onFloor(mast)),
    post(mast, 0.26),
    beams(mast, point(0, 1.02, 0.86)),
    displayShape(point(0, 1.1, 0.86), 0.3),
  ];
});

export const movements: Movements = {
  'stationary-bike': [inSaddle(22), onHandlebar(SPIN_HANDLEBAR), spinBike],
  cycling: [inSaddle(33), onHandlebar(ROAD_HANDLEBAR), bicycle],
  'recumbent-bike': [
    onBench(66),
    handsBesideSeat,
    fixedHandles,
    pedalling(RECUMBENT_CRANK, 54),
    recumbentFrame,
  ],
  'air-bike': [inSaddle(10), onSwingHandles(1.3, wave(0.56, 0.15, 0.75)), airBike],
};
