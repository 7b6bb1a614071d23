import { MathUtils } from 'three';
import { heldAt, load } from '../../gear/gear';
import { thrownBall } from '../../gear/loose-loads';
import { disc } from '../../gear/shapes';
import { BACK, moved, point, UP } from '../../space';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, hands, lean, neck, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneWay, phases } from '../../vocabulary/timing';
import { crouched, onTiptoe } from './jump-phases';
import { ballAt, shoulderWidth } from './throw';

const SANDBAG_RADIUS_M = 0.14;
const SANDBAG_HEIGHT_M = 0.38;
/** The share of the movement after which the sandbag has left the shoulder. */
const SANDBAG_RELEASE = 3 / 5;

const ballOverhead: Recipe = [onTiptoe, adjustLegs({ heel: 20 }), ballAt(0.72, 0.08)];
const slamForm = form(getsAbove('hands', 'head', 0.3), bendsTo('lean', 40));

const slam: Recipe = [
  phases(
    [crouched(120), lean({ pitch: 56 }), spine({ bend: 8 }), ballAt(-0.58, 0.25)],
    [crouched(25), ballAt(-0.3, 0.36)],
    [crouched(8), ballAt(0.35, 0.42)],
    ballOverhead,
    [crouched(25), spine({ bend: 8 }), ballAt(0.2, 0.66)],
    [crouched(70), spine({ bend: 18 }), ballAt(-0.55, 0.35)],
  ),
  stance(0.56, 24),
  thrownBall(0.85, point(0, -2, -0.25)),
  oneWay,
  slamForm,
];

/** Hips and chest share a turn of `degrees` to the left, with the ball before the breastbone. */
function turnedWithBall(degrees: number, up: number, forward: number): Recipe {
  return [
    lean({ yaw: degrees * 0.4 }),
    spine({ twist: degrees * 0.6 }),
    hands({ from: 'chest', up, forward }),
  ];
}

const rotationalSlam: Recipe = [
  phases(
    [crouched(30), turnedWithBall(-60, -0.38, 0.34)],
    [crouched(12), turnedWithBall(-50, 0.32, 0.52)],
    ballOverhead,
    [crouched(30), turnedWithBall(62, 0.25, 0.6)],
    [crouched(88), turnedWithBall(68, -0.3, 0.55)],
  ),
  shoulderWidth,
  thrownBall(0.85, point(0.08, -2, -0.15)),
  oneWay,
  slamForm,
];

/** Hugged until it is on the shoulder, from where it rolls back and drops. */
const sandbag = load(
  'sandbag',
  (view) => {
    const letGo = heldAt(view, view.bodies[Math.round(SANDBAG_RELEASE * (view.bodies.length - 1))]);
    const fallen = MathUtils.inverseLerp(SANDBAG_RELEASE, 1, view.progress);
    const dropping = moved(letGo, BACK, 0.75 * Math.sqrt(Math.max(0, fallen))).setY(
      MathUtils.lerp(letGo.y, SANDBAG_HEIGHT_M / 2, fallen ** 2),
    );
    const bag = disc(
      fallen > 0 ? dropping : heldAt(view),
      UP,
      SANDBAG_RADIUS_M,
      SANDBAG_HEIGHT_M,
      'pad',
    );
    return [{ ...bag, rounding: 0.06 }];
  },
  { width: SANDBAG_RADIUS_M * 2, isClasped: true, hand: 'relaxed' },
);

const handsFree: Recipe = [crouched(8), ballAt(-0.1, 0.35)];
const overShoulder: Recipe = [
  phases(
    [
      crouched(92),
      lean({ pitch: 62 }),
      spine({ bend: 8 }),
      hands({ from: 'room', up: SANDBAG_HEIGHT_M / 2, forward: 0.3, flare: 5 }),
    ],
    [crouched(100), lean({ pitch: 26 }), ballAt(-0.18, 0.3)],
    [crouched(10), lean({ pitch: -6 }), ballAt(0.02, 0.32, 0.1)],
    [
      onTiptoe,
      lean({ pitch: -8 }),
      spine({ bend: -12, twist: 25 }),
      neck({ side: -15 }),
      ballAt(0.32, 0.08, 0.27),
    ],
    handsFree,
    [handsFree, ballAt(-0.55, 0.25)],
  ),
  stance(0.72, 30),
  sandbag,
  oneWay,
  form(
    getsAbove('knees', 'hands', 0.2),
    getsAbove('hands', 'shoulders', 0.15),
    straightensTo('knee'),
  ),
];

export const movements: Movements = {
  'medicine-ball-slam': [slam, camera(62)],
  'medicine-ball-rotational-slam': [rotationalSlam, camera(8)],
  'sandbag-over-shoulder': [overShoulder, camera(105)],
};
