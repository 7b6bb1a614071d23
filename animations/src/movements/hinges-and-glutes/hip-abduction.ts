import { SIDES } from '../../body/body';
import { soleOf } from '../../body/leg';
import type { Value } from '../../body/pose';
import { loopBand } from '../../gear/bands';
import { seat } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { prop } from '../../gear/gear';
import { leverPad } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { beams, box } from '../../gear/shapes';
import { woodenStep } from '../../gear/underfoot';
import { moved, point, turned } from '../../space';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { armsCrossed, handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { bridgeThrough } from './glute-bridge';
import { holdingRail, onRightLeg, restingOnSide } from './shared-setups';

const swingingFootrests = prop('footrests', ({ body }) =>
  SIDES.flatMap((side) => {
    const leg = body.legs[side];
    const hanger = [0.5, 1.16].map((along) =>
      offSkin(body, { segment: 'shin', face: 'back', along }, side, 0.09),
    );
    return [
      box(
        moved(soleOf(leg), turned(point(0, -0.012, -0.05), leg.tip)),
        [0.14, 0.02, 0.36],
        'trim',
        leg.tip,
      ),
      beams(...hanger),
    ];
  }),
);

/** In a machine's seat with the thighs level, swinging through these angles from straight ahead. */
export function seatedThighSwing(spread: Value): Recipe {
  return [
    onBench(78),
    pin('hips', { up: 0.66 }),
    swingingFootrests,
    legs({ plumb: true, hip: 90, knee: 85, spread }),
    form(moves('leftKnee', 0.2), staysStill('hips')),
  ];
}

/** The straight left leg swings sideways through these angles, a little ahead of the right. */
export function standingLegSwing(spread: Value, hip: Value = 0): Recipe {
  return [
    onRightLeg,
    left(legs({ plumb: true, hip, spread, knee: 6, ankle: -6 })),
    handsOnHips,
    form(moves('leftAnkle', 0.35), keeps('knee', 0, 25), keeps('lean', 0, 12)),
  ];
}

const machineAbduction: Recipe = [
  seatedThighSwing([2, 40]),
  armsCrossed,
  leverPad('thigh', 'outer'),
  camera(66, 34),
];
const standingAbduction: Recipe = [standingLegSwing([2, 38]), camera(160)];

const kneesPressedOut: Recipe = [
  adjustLegs({ kneeOut: [-8, 34] }),
  loopBand('knees'),
  form(moves('leftKnee', 0.15), staysStill('ankles'), staysStill('hips')),
];

/** Stands on the left leg, whose hip does the work of tilting the pelvis. */
const hipHike: Recipe = [
  left(feet({ out: 0.1, up: 0.15, knee: 4 })),
  right(legs({ plumb: true, knee: 4, spread: 2 })),
  lean({ roll: [-13, 12] }),
  spine({ side: [19, -17] }),
  neck({ side: [-6, 5] }),
  handsOnHips,
  woodenStep(point(0.22, 0.15, 0.06), 0.42),
  oneLeg,
  form(moves('rightAnkle', 0.07), keeps('knee', 0, 10)),
  camera(165),
];

export const movements: Movements = {
  'machine-hip-abduction': machineAbduction,
  'forward-lean-machine-hip-abduction': [
    machineAbduction,
    lean({ pitch: 36 }),
    holdingRail(0.78, 0.95),
    seat,
    camera(125, 22),
  ],
  'seated-band-hip-abduction': [seated, armsCrossed, kneesPressedOut, camera(58, 24)],
  'band-glute-bridge-abduction': [bridgeThrough(27), kneesPressedOut, camera(48, 22)],
  'cable-hip-abduction': [
    standingLegSwing([-4, 38], [14, 4]),
    cable('right', 'low', 'ankle'),
    camera(160),
  ],
  'standing-band-hip-abduction': [standingLegSwing([4, 30]), loopBand('ankles'), camera(160)],
  'standing-machine-hip-abduction': [
    standingAbduction,
    holdingRail(),
    leverPad('thigh', 'outer'),
    camera(42),
  ],
  'standing-side-leg-raise': standingAbduction,
  'side-lying-hip-abduction': [
    restingOnSide,
    left(legs({ spread: [-6, 40] })),
    oneLeg,
    form(moves('leftAnkle', 0.5), keeps('knee', 0, 10)),
    camera(80, 30),
  ],
  'hip-hike': hipHike,
};
