import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { soleOf } from '../../body/leg';
import { band, bandShapes } from '../../gear/bands';
import { BENCH_TOP_M, chestPad, flatBenchShapes } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { load, station } from '../../gear/gear';
import { dumbbellShapes } from '../../gear/hand-weights';
import { between, LEFT, moved, point, towards } from '../../space';
import { allFours, palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { holdingPole } from '../../vocabulary/free-hand';
import { handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, lean, legs, neck, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg } from '../../vocabulary/sides';
import { kickbackLever, smithBarOnSole } from './glute-machines';
import { holdingAnkleCableTower, holdingRail, onRightLeg } from './shared-setups';

const kickbackForm: Recipe = [
  oneLeg,
  form(moves('leftAnkle', 0.35), staysStill('chest'), keeps('spine', 0, 15)),
  camera(106, 14),
];

/** Leaning by `pitchDegrees`, the left thigh sweeps from in front to a little behind the line of the trunk. */
function standingKickback(pitchDegrees: number): Recipe {
  return [
    onRightLeg,
    lean({ pitch: pitchDegrees }),
    neck({ bend: -pitchDegrees / 3 }),
    left(legs({ plumb: true, hip: [16, -pitchDegrees - 18], knee: [40, 6] })),
    kickbackForm,
  ];
}

const machineKickback: Recipe = [
  standingKickback(52),
  left(adjustLegs({ hip: [28, -58], knee: [100, 14] })),
  holdingRail(0.76, 1.06),
  chestPad(),
  kickbackLever,
];

const benchKickback: Recipe = [
  allFours,
  palmsDown({ out: 0.08, left: -0.12, up: -0.545, forward: 0.1 }),
  restOn(['rightKnee', 0.43], ['rightHand', 0.43]),
  left(legs({ plumb: true, hip: [8, -92], knee: [75, 10], spread: 3 })),
  station('bench', () => flatBenchShapes(point(-0.13, BENCH_TOP_M, 0.17), 1.25)),
  kickbackForm,
];

const donkeyKick: Recipe = [
  allFours,
  left(adjustLegs({ hip: [-4, -92], ankle: [45, 0] })),
  kickbackForm,
];

/** From each hand, past the side of the left knee, to that sole. */
const bandRoundFoot = load('band round the foot', ({ body }) =>
  SIDES.map((side) => {
    const beside = (spot: Vector3): Vector3 => moved(spot, LEFT, OUTWARD[side] * 0.06);
    const sole = soleOf(body.legs.left);
    return bandShapes(gripOf(body.arms[side]), beside(body.legs.left.middle), beside(sole), sole);
  }),
);

const dumbbellBehindKnee = load('dumbbell behind the knee', ({ body }) => {
  const { root, middle, end } = body.legs.left;
  return dumbbellShapes(moved(middle, towards(middle, between(root, end)), 0.16), LEFT);
});

export const movements: Movements = {
  'cable-glute-kickback': [standingKickback(32), holdingAnkleCableTower],
  'machine-glute-kickback': machineKickback,
  'band-glute-kickback': [
    standingKickback(20),
    handsOnHips,
    holdingPole(0.55),
    band('front', 'low', 'ankle'),
  ],
  'kneeling-cable-glute-kickback': [benchKickback, cable('front', 'low', 'ankle')],
  'standing-hip-extension': [standingKickback(12), handsOnHips, holdingPole(0.5)],
  'quadruped-hip-extension': [
    allFours,
    left(legs({ plumb: true, hip: [-66, -94], knee: 3, ankle: 15 })),
    kickbackForm,
  ],
  'donkey-kick': donkeyKick,
  'band-donkey-kick': [donkeyKick, bandRoundFoot],
  'dumbbell-donkey-kick': [donkeyKick, left(adjustLegs({ knee: 100 })), dumbbellBehindKnee],
  'smith-machine-donkey-kick': [
    donkeyKick,
    left(feet({ from: 'hips', out: 0.11, up: [0.14, 0.55], forward: -0.44, tilt: [-155, -175] })),
    smithBarOnSole,
    camera(128, 14),
  ],
};
