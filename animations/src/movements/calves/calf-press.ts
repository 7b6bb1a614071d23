import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import type { Body } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { ballOfFoot, soleOf } from '../../body/leg';
import { bandShapes } from '../../gear/bands';
import { weightStack } from '../../gear/cables';
import { load } from '../../gear/gear';
import type { View } from '../../gear/gear';
import { fixedHandles } from '../../gear/handholds';
import { beams, box, crossFoot, disc, onFloor } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { about, FORWARD, LEFT, moved, point, turned } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { handsBesideSeat } from '../../vocabulary/holds';
import { adjustLegs, arms, camera, lean, legs, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const SLED_SLOPE_DEGREES = 45;
/** From the ball of the foot to the middle of a plate under it. */
const PLATE_DEPTH_M = 0.036;

const pressRules = form(moves('leftToes', 0.1), keeps('knee', 0, 15), staysStill('hips'));

/** The legs point `slopeDegrees` up from level, and lift a little so that the toes do not slide. */
function calfPress(slopeDegrees: number): Recipe {
  return [
    legs({
      plumb: true,
      hip: [slopeDegrees + 92, slopeDegrees + 93.3, slopeDegrees + 96.5],
      spread: 1,
      knee: 8,
      ankle: [-18, 40],
      toes: [-16, 38],
    }),
    handsBesideSeat,
    fixedHandles,
    pressRules,
    camera(84, -6),
  ];
}

/** A spot from the ball of the left foot: `up` the face of the plate and `beyond` it. */
function onPlate(body: Body, slopeDegrees: number, up: number, beyond = 0): Vector3 {
  return moved(
    landmark(body, 'leftToes').setX(0),
    turned(point(0, up, PLATE_DEPTH_M + beyond), about(LEFT, -slopeDegrees)),
  );
}

/** Its lower edge is under the balls of the feet. */
function footPlate(body: Body, slopeDegrees: number, heightM: number): Shape {
  return box(
    onPlate(body, slopeDegrees, heightM / 2 - 0.02),
    [0.76, heightM, 0.04],
    'trim',
    about(LEFT, -slopeDegrees),
  );
}

const angledCalfSled = load('machine leg press', ({ body, start }) => {
  const sides = [-0.36, 0.36].flatMap((sideways) => {
    const at = (posed: Body, up: number, beyond: number): Vector3 =>
      onPlate(posed, SLED_SLOPE_DEGREES, up, beyond).setX(sideways);
    const [bottom, top] = [at(start, -0.48, -0.75), at(start, -0.48, 0.6)];
    return [
      beams(onFloor(bottom), bottom, top, onFloor(top), onFloor(bottom)),
      beams(at(body, 0.3, 0.04), at(body, -0.44, 0.36), at(body, -0.44, 0.1), at(body, 0.02, 0.04)),
      disc(moved(at(body, -0.2, 0.26), LEFT, sideways / 4), LEFT, 0.19, 0.09),
    ];
  });
  return [
    footPlate(body, SLED_SLOPE_DEGREES, 0.48),
    disc(onPlate(body, SLED_SLOPE_DEGREES, -0.2, 0.26), LEFT, 0.024, 1.1, 'steel'),
    ...sides,
  ];
});

function stackBeside({ body, start }: View): Shape[] {
  const lift = landmark(body, 'toes').distanceTo(landmark(start, 'toes'));
  const farEnd = moved(landmark(start, 'toes'), FORWARD, 0.35);
  return [
    ...weightStack(point(-0.55, 1.3, 0.1), FORWARD, lift),
    ...beams(onFloor(point(-0.55, 0, 0)), onFloor(point(0, 0, 0)), onFloor(farEnd)),
    ...crossFoot(farEnd, 0.3),
  ];
}

const levelCalfSled = load('machine seated leg press', (view) => {
  const mast = onPlate(view.body, 0, 0.25, 0.07);
  return [
    footPlate(view.body, 0, 0.46),
    beams(onFloor(mast), mast, onPlate(view.body, 0, 0.25, 0.03)),
    stackBeside(view),
  ];
});

/** Its plate swings with the feet about a hub in line with the ankles. */
const rotaryCalfMachine = load('machine rotary calf', (view) => {
  const leg = view.body.legs.left;
  const pedal = moved(soleOf(leg).setX(0), turned(point(0, -0.02, 0.08), leg.tip));
  const hub = landmark(view.start, 'ankles').setX(-0.3);
  return [
    box(pedal, [0.54, 0.04, 0.2], 'trim', leg.tip),
    beams(pedal.clone().setX(hub.x), hub, onFloor(hub), onFloor(hub).setX(0)),
    disc(hub, LEFT, 0.09, 0.06, 'trim'),
    stackBeside(view),
  ];
});

const bandRoundSoles = load('band round soles', ({ body }) => {
  const [leftEdge, rightEdge] = SIDES.map((side) =>
    moved(
      ballOfFoot(body.legs[side]),
      turned(point(OUTWARD[side] * 0.055, -0.02, 0), body.legs[side].tip),
    ),
  );
  return bandShapes(landmark(body, 'leftHand'), leftEdge, rightEdge, landmark(body, 'rightHand'));
});

const bandCalfPress: Recipe = [
  sittingOnFloor,
  lean({ pitch: -8 }),
  adjustLegs({ hip: 93, spread: 0, knee: 4, ankle: [-18, 48] }),
  arms({ raise: 12, elbow: 68, out: 0.22 }),
  bandRoundSoles,
  pressRules,
  camera(92, 6),
];

export const legPressCalfRaise: Recipe = [
  onBench(32),
  calfPress(SLED_SLOPE_DEGREES),
  angledCalfSled,
];

export const movements: Movements = {
  'leg-press-calf-raise': legPressCalfRaise,
  'seated-leg-press-calf-raise': [onBench(60), calfPress(0), levelCalfSled],
  'machine-calf-extension': [
    onBench(66),
    pin('hips', { up: 0.68 }),
    calfPress(0),
    adjustLegs({ hip: 72, toes: 0 }),
    rotaryCalfMachine,
  ],
  'band-calf-press': bandCalfPress,
};
