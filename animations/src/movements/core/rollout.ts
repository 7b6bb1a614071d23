import { straps } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { heldAt, load, without } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { ballUnder } from '../../gear/supports';
import { LEFT } from '../../space';
import { feetApart, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import {
  adjustLegs,
  arms,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, wave } from '../../vocabulary/timing';
import { forearmsOnBall, fromFloorLevel } from './plank-parts';

const WHEEL_RADIUS_M = 0.1;
const SMALL_PLATE_RADIUS_M = 0.13;
/** From a handle to the lowest skin of the fist round it. */
const FIST_DEPTH_M = 0.035;

const abWheel = load(
  'ab wheel',
  (view) => [
    disc(heldAt(view), LEFT, WHEEL_RADIUS_M, 0.06),
    disc(heldAt(view), LEFT, 0.055, 0.066, 'steel'),
    disc(heldAt(view), LEFT, 0.015, 0.32, 'trim'),
  ],
  { isBar: true, width: 0.2 },
);

const rolloutRules = form(
  bendsTo('shoulder', 130),
  straightensTo('hip', 25),
  keeps('elbow', 0, 15),
);

/** The thighs tip forward by `degrees` while the shins stay on the floor. */
function tippingFromKnees(degrees: number): Recipe {
  return [
    kneeling,
    adjustLegs({ hip: [4, -degrees], knee: [97, 95 - degrees] }),
    lean({ pitch: 60 }),
    spine({ bend: [26, 10] }),
    neck({ bend: -10 }),
    without('station'),
    fromFloorLevel,
  ];
}

/** On a handle `heightM` above the floor. */
function kneelingRollout(heightM: number): Recipe {
  return [
    tippingFromKnees(60),
    arms({ plumb: true, raise: [20, 66], elbow: 5 }),
    restOn('knees', ['hands', heightM - FIST_DEPTH_M]),
    rolloutRules,
  ];
}

const standingRollout: Recipe = [
  legs({ plumb: true, hip: [0, -72], knee: [10, 3], ankle: [-10, -12, -6], toes: [0, 30, 68] }),
  lean({ pitch: 95 }),
  spine({ bend: [34, 10] }),
  arms({ plumb: true, raise: [2, 26, 62], elbow: 5 }),
  pin('toes'),
  restOn('feet', ['hands', WHEEL_RADIUS_M - FIST_DEPTH_M]),
  rolloutRules,
  fromFloorLevel,
];

const ballRollout: Recipe = [
  tippingFromKnees(48),
  spine({ bend: 8 }),
  lean({ pitch: 45 }),
  arms({ plumb: true, raise: [34, 76], plane: -20, elbow: [56, 16], rotate: -10 }),
  restOn('knees', ['forearms', 0.55]),
  ballUnder('forearms', 'rolling'),
  form(bendsTo('shoulder', 120), straightensTo('hip', 20), staysStill('knees')),
];

const fallout: Recipe = [
  lean({ pitch: [22, 46] }),
  legs({ hip: 3, ankle: [-12, -6], toes: [7, 37] }),
  pin('toes'),
  arms({ plumb: true, raise: [52, 106], elbow: 5, out: 0.25, turn: 85 }),
  straps(-0.55),
  rolloutRules,
  camera(48, 0),
];

const stirThePot: Recipe = [
  forearmsOnBall,
  feetApart,
  restOn('feet'),
  lean({ pitch: 60 }),
  hands({
    out: 0.05,
    left: wave(0, 0.1, 0.25),
    up: -0.24,
    forward: wave(0.43, 0.07),
    palm: 'in',
    elbowToward: { out: 0.1, up: -0.6, forward: 1 },
  }),
  cycle(2),
  form(moves('hands', 0.12), staysStill('hips'), keeps('hip', 0, 12)),
  fromFloorLevel,
];

export const movements: Movements = {
  'ab-wheel-rollout': [kneelingRollout(WHEEL_RADIUS_M), abWheel],
  'standing-ab-wheel-rollout': [standingRollout, abWheel],
  'barbell-rollout': [kneelingRollout(SMALL_PLATE_RADIUS_M), lightBarbell, camera(66, -12)],
  'stability-ball-rollout': ballRollout,
  'suspension-fallout': fallout,
  'stir-the-pot': stirThePot,
};
