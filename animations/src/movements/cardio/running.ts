import { prop, station } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { point, UP } from '../../space';
import { pumpingArms } from '../../vocabulary/arm-actions';
import { bendsTo, form, getsAbove, moves } from '../../vocabulary/form';
import {
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
  travel,
} from '../../vocabulary/joints';
import { run } from '../../vocabulary/leg-actions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, limbsSwapped, right } from '../../vocabulary/sides';
import { cycle, phases, strides } from '../../vocabulary/timing';
import { runUphill, runUpstairs } from './gaits';
import { hill, LEVEL_DECK, slopeOf, stairShapes, treadmill } from './ground';

const STEEP_HILL = slopeOf(13);
const LANDING_STAIR = point(0, 0.36, 0.02);
/** From the middle of a shuttle run to where the runner stops. */
const SHUTTLE_TURN_M = 0.85;

const sprint: Recipe = [
  run,
  legs({
    plumb: true,
    hip: [28, 4, -26, -24, 8, 55, 80, 58],
    knee: [24, 36, 14, 62, 128, 132, 92, 36],
    ankle: [18, -10, 22, 34, 22, 5, -5, 2],
    toes: [10, 22, 45, 0, 0, 0, 0, 0],
  }),
  pumpingArms(62, 0.28),
  lean({ pitch: 14 }),
  travel({ up: [0, 0, 0.02, 0.12, 0, 0, 0.02, 0.12] }),
  strides(0.64),
  form(bendsTo('hip', 85), bendsTo('knee', 120)),
];

const leftFootReaching: Recipe = [
  left(legs({ plumb: true, hip: 48, knee: 45 }), arms({ raise: -45, elbow: 80, out: 0.27 })),
  right(
    legs({ plumb: true, hip: -24, knee: 35, ankle: 28 }),
    arms({ raise: 45, elbow: 95, out: 0.25 }),
  ),
  lean({ pitch: 18 }),
  pin('hips'),
];
const rightKneePassing: Recipe = [
  left(legs({ plumb: true, hip: 16, knee: 38, ankle: -20 })),
  right(legs({ plumb: true, hip: 28, knee: 110, ankle: 15 })),
  arms({ elbow: 90, out: 0.27 }),
  lean({ pitch: 14 }),
  pin('hips'),
];
const touchingFloor: Recipe = [
  right(feet({ out: 0.16, forward: 0.3 }), arms({ raise: -30, elbow: 60, out: 0.32 })),
  left(
    feet({ forward: -0.55, heel: 55 }),
    hands({ from: 'room', out: 0.16, up: 0.08, forward: 0.5, hand: 'relaxed' }),
  ),
  pin('hips', { up: 0.6 }),
  lean({ pitch: 62 }),
  spine({ bend: 18, twist: -20 }),
  neck({ bend: -20 }),
];
const pivoting: Recipe = [
  feet({ out: 0.34, toeOut: 20, knee: 65 }),
  lean({ pitch: 35 }),
  arms({ raise: 15, elbow: 85, out: 0.3 }),
];

/** One length of a shuttle run: forward for a `direction` of 1, and back for -1. */
function shuttleLength(direction: number): Recipe[] {
  const yaw = direction > 0 ? 0 : 180;
  const at = (share: number): Step => travel({ yaw, forward: direction * share * SHUTTLE_TURN_M });
  return [
    [leftFootReaching, at(-0.55)],
    [rightKneePassing, at(0)],
    [leftFootReaching, limbsSwapped, at(0.55)],
    [touchingFloor, at(1)],
    [pivoting, at(0.9), travel({ yaw: yaw + 90 })],
  ];
}

const markers = prop('markers', () =>
  [-1, 1].map((end) =>
    [0.1, 0.07, 0.055, 0.04, 0.025].map((radius, tier) =>
      disc(point(0, 0.02 + tier * 0.04, end * (SHUTTLE_TURN_M + 0.68)), UP, radius, 0.04, 'band'),
    ),
  ),
);

const stairs = station('stairs', ({ progress }) => stairShapes(LANDING_STAIR, progress, 'wood'));

export const movements: Movements = {
  running: [run, camera(62)],
  'treadmill-running': [
    run,
    restOn(['feet', LEVEL_DECK.height]),
    treadmill(LEVEL_DECK),
    camera(75),
  ],
  sprint: [sprint, camera(80)],
  'hill-sprint': [runUphill(STEEP_HILL), hill(STEEP_HILL), camera(85)],
  'shuttle-run': [
    phases(...shuttleLength(1), ...shuttleLength(-1)),
    cycle(2.8),
    markers,
    form(moves('hips', 1.2), getsAbove('knees', 'leftHand', 0.2)),
    camera(48, 14),
  ],
  'stair-running': [runUpstairs(LANDING_STAIR), stairs, camera(98)],
};
