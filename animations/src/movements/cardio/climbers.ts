import { OUTWARD, SIDES } from '../../body/body';
import type { Leg } from '../../body/body';
import { gripOf, thumbOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { station } from '../../gear/gear';
import { beams, box, crossFoot, disc, onFloor, post, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { between, DOWN, LEFT, moved, point, turned, UP } from '../../space';
import { form, keeps, moves } from '../../vocabulary/form';
import { camera, feet, hands, lean, neck, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { strides, wave } from '../../vocabulary/timing';
import { walkUpstairs } from './gaits';
import { consoleShapes, displayShape, stairShapes } from './ground';
import { onSwingHandles, swingHandleShapes } from './swing-handles';

const LANDING_STAIR = point(0, 0.52, 0.14);
const MAST_FOOT = point(0, 0.03, 0.24);
const MAST_TOP = point(0, 2.25, 0.62);

function pedalUnder(leg: Leg): Shape {
  return box(moved(soleOf(leg), turned(DOWN, leg.tip), 0.015), [0.15, 0.03, 0.32], 'iron', leg.tip);
}

const ellipticalStride: Recipe = [
  pin('hips', { up: 1.19 }),
  lean({ pitch: 5 }),
  feet({
    out: 0.13,
    toeOut: 3,
    up: wave(0.31, 0.07),
    forward: wave(0.02, 0.24, 0.25),
    tilt: wave(-8, 10, 0.35),
  }),
  onSwingHandles(1.45, wave(0.48, 0.14, 0.75)),
  strides(1.4),
  form(moves('leftAnkle', 0.2), moves('leftHand', 0.1), keeps('lean', 0, 15)),
];

/** Each pedal rides on a beam from the flywheel's crank to the foot of a swing handle. */
const elliptical = station('elliptical', ({ body }) => {
  const flywheel = point(0, 0.29, -0.72);
  const pivot = point(0, 1.05, 0.62);
  const linkages = SIDES.map((side) => {
    const pedal = pedalUnder(body.legs[side]);
    const under = moved(pedal.centre, DOWN, 0.04);
    const stroke = moved(landmark(body, `${side}Ankle`), landmark(body, 'ankles'), -1);
    const crankPin = point(under.x, stroke.y * 2.4, stroke.z * 0.75).add(flywheel);
    const leverFoot = point(OUTWARD[side] * 0.3, 0.3, pivot.z + stroke.z);
    const path = [
      crankPin,
      under,
      leverFoot.clone().setX(under.x),
      leverFoot,
      pivot.clone().setX(leverFoot.x),
    ];
    return [pedal, ...tube([flywheel, ...path], 0.018, 'frame')];
  });
  return [
    disc(flywheel, LEFT, 0.24, 0.1),
    post(flywheel, 0.28),
    beams(onFloor(flywheel), onFloor(pivot)),
    post(moved(pivot, UP, 0.3), 0.28),
    displayShape(moved(pivot, UP, 0.38)),
    swingHandleShapes(body, pivot),
    ...linkages,
  ];
});

const stairMill = station('stair mill', ({ start, progress }) => {
  const grip = landmark(start, 'hands');
  const railward = thumbOf(start.arms.left);
  return [
    stairShapes(LANDING_STAIR, progress, 'trim'),
    box(point(0, 0.07, 0.12), [0.8, 0.14, 1.16], 'frame'),
    box(point(0, 0.42, 0.66), [0.8, 0.84, 0.1], 'frame'),
    consoleShapes(moved(grip, railward, 0.35), railward.clone().multiplyScalar(-0.75)),
  ];
});

const handsOnRails = hands({
  from: 'room',
  out: 0.42,
  up: 1.42,
  forward: 0.42,
  thumb: { up: 0.6, forward: 0.8 },
  flare: 25,
});

const verticalClimb: Recipe = [
  pin('hips', { up: 1.09, forward: -0.14 }),
  lean({ pitch: 14 }),
  neck({ bend: -10 }),
  feet({ out: 0.14, toeOut: 3, up: wave(0.33, 0.17), forward: wave(0.1, 0.03) }),
  hands({
    from: 'room',
    out: 0.24,
    up: wave(1.78, 0.2),
    forward: wave(0.42, 0.035),
    thumb: 'in',
    flare: 35,
  }),
  strides(1.3),
  form(moves('leftAnkle', 0.3), moves('leftHand', 0.3)),
];

const climbingMast = station('climbing mast', ({ body }) => {
  const sliders = SIDES.flatMap((side) => {
    const grip = gripOf(body.arms[side]);
    const pedal = pedalUnder(body.legs[side]);
    const stems = [grip, moved(pedal.centre, DOWN, 0.02)].map((end) => {
      const onMast = between(MAST_FOOT, MAST_TOP, end.y / MAST_TOP.y);
      return tube([end, end.clone().setX(0), onMast], 0.014);
    });
    return [pedal, disc(grip, LEFT, 0.018, 0.16, 'trim'), ...stems];
  });
  const brace = onFloor(point(0, 0, 0.95));
  return [
    beams(MAST_TOP, MAST_FOOT, brace, between(MAST_FOOT, MAST_TOP)),
    crossFoot(MAST_FOOT, 0.45),
    crossFoot(brace, 0.45),
    ...sliders,
  ];
});

export const movements: Movements = {
  'elliptical-trainer': [ellipticalStride, elliptical, camera(78)],
  'stair-climber': [walkUpstairs(LANDING_STAIR), handsOnRails, stairMill, camera(108)],
  'vertical-climber': [verticalClimb, climbingMast, camera(100)],
};
