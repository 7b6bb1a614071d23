import type { Value } from '../body/pose';
import { bench, chestPad, seat } from '../gear/benches';
import { station } from '../gear/gear';
import { dipBars, pullUpBar } from '../gear/handholds';
import { roller } from '../gear/supports';
import { armsHanging } from './holds';
import { adjustLegs, feet, hands, lean, legs, neck, pin, spine } from './joints';
import { changePose, follow, STANDING_STILL } from './recipe';
import type { Recipe } from './recipe';
import { left, oneLeg, right } from './sides';

// Positions on the feet, on a bench or on bars. Start a recipe with one, or with none to stand.

/** Makes several pieces of equipment one station, so that a later station replaces them all. */
export function stationOf(name: string, ...pieces: Recipe[]): Recipe {
  const { gear } = follow(pieces);
  return station(name, (view) => gear.flatMap(({ draw }) => draw(view)));
}

/** Back to the pose that every recipe starts from: for a phase that follows another position. */
export const standing = changePose(() => STANDING_STILL.poses[0]);

/** `width` is between the ankles. */
export const stance = (width: number, toeOut = 10): Recipe =>
  adjustLegs({ out: width / 2, toeOut });

/** The right foot a short step ahead, as for cable presses. */
export const staggered: Recipe = [
  right(feet({ forward: 0.24, knee: 20 })),
  left(feet({ forward: -0.28, heel: 16, knee: 12 })),
  lean({ pitch: 8 }),
];

/** A flat-backed hinge, `pitch` degrees from upright, with the arms hanging. */
export function bentOver(pitch = 65, knee = 30): Recipe {
  return [
    adjustLegs({ knee }),
    lean({ pitch: pitch + 4 }),
    spine({ bend: -8 }),
    neck({ bend: -pitch / 6 }),
    armsHanging,
  ];
}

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
export function onBench(incline = 0): Recipe {
  const trunk = [
    lean({ pitch: incline - 86 }),
    spine({ bend: -8 }),
    neck({ bend: incline < 60 ? -11 : 4 }),
  ];
  if (incline < 0) {
    const hookedLegs = legs({ plumb: true, hip: 108, spread: 3, knee: 85 });
    return [
      trunk,
      pin('hips', { up: 0.76 }),
      hookedLegs,
      stationOf('decline bench', bench(incline), roller('shin', 'front')),
    ];
  }
  const out = incline < 60 ? 0.26 : 0.18;
  return [
    trunk,
    pin('hips', { up: 0.55 }),
    feet({ out, forward: 0.46, toeOut: 14 }),
    bench(incline),
  ];
}

/** Face down on a bench `incline` degrees up from level. A flat one is high enough to row from. */
export function chestOnBench(incline = 35): Recipe {
  const trunk = [
    lean({ pitch: 90 - incline }),
    spine({ bend: 0 }),
    neck({ bend: -8 }),
    armsHanging,
  ];
  if (incline < 15) {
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

/** From a bar, overhand. Move the hands from the shoulders and the body moves instead. */
export const hanging: Recipe = [
  pin('leftHand', { up: 2.36 }),
  hands({ out: 0.3, forward: 0.03, reachUp: 1, thumb: 'in', flare: 60 }),
  legs({ hip: 4, knee: 8, ankle: 25, spread: -1 }),
  pullUpBar,
];

/** On straight arms between dip bars `height` metres up. */
export function onDipBars(height = 1.2): Recipe {
  return [
    pin('hands', { up: height }),
    hands({ out: 0.3, forward: 0.02, reachUp: -1, thumb: 'forward', flare: 15 }),
    legs({ hip: 12, knee: 75, ankle: 25, spread: -1 }),
    dipBars,
  ];
}

/** The right foot lifted behind, with the weight over the left. */
export function onOneLeg(knee: Value = 8): Recipe {
  return [left(feet({ out: 0.04, knee })), right(legs({ hip: 8, knee: 70, ankle: 20 })), oneLeg];
}
