import { kneeRollerFrame } from '../gear/angled-benches';
import { bench, BENCH_TOP_M, benchUnder, chestPad, flatBenchShapes, seat } from '../gear/benches';
import { station } from '../gear/gear';
import { fixedHandles } from '../gear/handholds';
import { ballUnder, roller } from '../gear/supports';
import { FORWARD, point } from '../space';
import { sideLying } from './floor-positions';
import { armsHanging, handsBesideSeat } from './holds';
import { adjustLegs, arms, feet, hands, lean, legs, neck, pin, spine } from './joints';
import { stationOf } from './positions';
import type { Recipe } from './recipe';
import { right } from './sides';

/** Upright on a stool or the end of a bench. */
export const seated: Recipe = [
  pin('hips', { up: 0.55 }),
  lean({ pitch: 0 }),
  spine({ bend: 0 }),
  neck({ bend: 0 }),
  feet({ out: 0.17, forward: 0.45, toeOut: 8 }),
  seat,
];

/** On the back on a bench: 0 is flat, 30 to 45 an incline, 80 a seat with a back, -20 a decline. */
export function onBench(inclineDegrees = 0): Recipe {
  const trunk = [
    lean({ pitch: inclineDegrees - 86 }),
    spine({ bend: -8 }),
    neck({ bend: inclineDegrees < 60 ? -11 : 4 }),
  ];
  if (inclineDegrees < 0) {
    const hookedLegs = legs({ plumb: true, hip: 108, spread: 3, knee: 85 });
    return [
      trunk,
      pin('hips', { up: 0.76 }),
      hookedLegs,
      stationOf('decline bench', bench(inclineDegrees), roller('shin', 'front')),
    ];
  }
  const out = inclineDegrees < 60 ? 0.26 : 0.18;
  return [
    trunk,
    pin('hips', { up: 0.55 }),
    feet({ out, forward: 0.46, toeOut: 14 }),
    bench(inclineDegrees),
  ];
}

/** Face down on a bench `inclineDegrees` up from level. A flat one is high enough to row from. */
export function chestOnBench(inclineDegrees = 35): Recipe {
  const trunk = [
    lean({ pitch: 90 - inclineDegrees }),
    spine({ bend: 0 }),
    neck({ bend: -8 }),
    armsHanging,
  ];
  if (inclineDegrees < 15) {
    return [
      trunk,
      pin('hips', { up: 0.92 }),
      legs({ hip: 3, ankle: 35 }),
      stationOf('prone bench', chestPad(-0.6, 0.5)),
    ];
  }
  return [
    trunk,
    pin('hips', { up: 0.8 }),
    feet({ out: 0.2, forward: -0.52, heel: 40 }),
    stationOf('prone bench', chestPad(0.04, 0.5)),
  ];
}

export const onDeclineBench: Recipe = [onBench(-20), kneeRollerFrame];

/** On the right side along a flat bench, with the lower arm folded under the head. */
export const onSideOnBench: Recipe = [
  sideLying,
  pin('hips', { up: 0.62 }),
  adjustLegs({ hip: 12, knee: 28 }),
  right(arms({ raise: 150, plane: 5, elbow: 110, hand: 'relaxed' })),
  station('bench', () => flatBenchShapes(point(0, BENCH_TOP_M, 0), 1.8, FORWARD, 0.4)),
];

/** Leaning on the back pad of a machine's seat, which is too high for the feet to reach the floor. */
export const inMachineSeat: Recipe = [
  onBench(76),
  pin('hips', { up: 0.66 }),
  handsBesideSeat,
  fixedHandles,
];

/** On the end of a flat bench, leaning back on hands that grip its edges. */
export const onBenchEnd: Recipe = [
  pin('hips', { up: 0.67 }),
  lean({ pitch: -12 }),
  hands({
    from: 'room',
    out: 0.19,
    up: 0.55,
    forward: -0.22,
    thumb: 'forward',
    elbowToward: { out: 0.3, forward: -1 },
  }),
  benchUnder('seat', 'along', point(0, 0, -0.25)),
];

/** The upper back on a stability ball, with the hips held level. */
export const bridgedOnBall: Recipe = [
  lean({ pitch: -80 }),
  neck({ bend: -8 }),
  pin('hips', { up: 0.56 }),
  feet({ out: 0.2, forward: 0.47, toeOut: 10 }),
  ballUnder('ribs'),
];
