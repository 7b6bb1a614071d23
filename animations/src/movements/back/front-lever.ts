import { ceilingBar } from '../../gear/hanging-bars';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, lean, legs, spine } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';

export const legsLong = legs({ ankle: 45, spread: -2 });
export const legsStraddled = legs({ ankle: 45, spread: 34 });
export const legsTucked: Recipe = [legs({ hip: 118, knee: 135, ankle: 40 }), spine({ bend: 22 })];
export const LEVEL_ON_STRAIGHT_ARMS = form(
  keeps('elbow', 0, 15),
  bendsTo('lean', 85),
  straightensTo('lean', 95),
);

/** How far towards the feet the hands are from the shoulders: over the centre of mass of each shape. */
const BALANCE_M = { full: 0.4, straddle: 0.37, oneLeg: 0.34, openTuck: 0.3, tuck: 0.22 };

const underBar: Recipe = [hanging, ceilingBar, camera(112, -8)];

/** Rising from `startPitch` to level. A rounded back needs the pelvis tipped past -90. */
const toLevel = (balance: number, startPitch = -55, endPitch = -92): Recipe => [
  underBar,
  lean({ pitch: [startPitch, endPitch] }),
  adjustArms({ forward: [0.03 - (balance * startPitch) / 85, balance] }),
  LEVEL_ON_STRAIGHT_ARMS,
];

const leverRow = (balance: number, pitchDegrees: number, topReach: number): Recipe => [
  underBar,
  lean({ pitch: pitchDegrees }),
  adjustArms({
    out: 0.33,
    forward: balance,
    reachUp: [0.995, topReach],
    elbowToward: { out: 0.6, up: -0.5, forward: -1 },
  }),
  form(keeps('lean', 80, 100), straightensTo('elbow'), bendsTo('elbow', 80)),
];

export const movements: Movements = {
  'front-lever': [toLevel(BALANCE_M.full), legsLong, hold],
  'tuck-front-lever': [toLevel(BALANCE_M.tuck, -60, -104), legsTucked, hold],
  'advanced-tuck-front-lever': [
    toLevel(BALANCE_M.openTuck),
    legs({ hip: 86, knee: 94, ankle: 40 }),
    hold,
  ],
  'single-leg-front-lever': [
    toLevel(BALANCE_M.oneLeg),
    legsLong,
    right(adjustLegs({ hip: 115, knee: 135 })),
    hold,
  ],
  'straddle-front-lever': [toLevel(BALANCE_M.straddle), legsStraddled, hold, camera(128, -16)],
  'front-lever-raise': [toLevel(BALANCE_M.full, 0), legsLong],
  'tuck-front-lever-row': [
    leverRow(BALANCE_M.tuck - 0.04, -104, 0.34),
    legsTucked,
    adjustLegs({ hip: 92 }),
  ],
  'front-lever-row': [leverRow(BALANCE_M.full, -92, 0.2), legsLong],
  'ice-cream-maker': [
    underBar,
    legsLong,
    lean({ pitch: [-8, -90] }),
    adjustArms({
      forward: [0.2, 0.38, BALANCE_M.full],
      reachUp: [0, 0.995],
      elbowToward: { out: 0.6, up: -1, forward: [0.2, -0.6] },
    }),
    form(getsAbove('head', 'hands', 0.1), bendsTo('lean', 85), straightensTo('elbow')),
  ],
};
