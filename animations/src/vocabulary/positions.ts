import type { Value } from '../body/pose';
import { station } from '../gear/gear';
import { dipBars } from '../gear/handholds';
import { PULL_UP_BAR_M, pullUpBar } from '../gear/hanging-bars';
import { armsHanging } from './holds';
import { adjustLegs, feet, hands, lean, legs, neck, pin, spine } from './joints';
import { follow } from './recipe';
import type { Recipe } from './recipe';
import { left, oneLeg, right } from './sides';

// Positions on the feet or on bars. Start a recipe with one, or with none to stand.

/** `widthM` is between the ankles. */
export const stance = (widthM: number, toeOutDegrees = 10): Recipe =>
  adjustLegs({ out: widthM / 2, toeOut: toeOutDegrees });

/** The right foot a short step ahead, as for cable presses. */
export const staggered: Recipe = [
  right(feet({ forward: 0.24, knee: 20 })),
  left(feet({ forward: -0.28, heel: 16, knee: 12 })),
  lean({ pitch: 8 }),
];

/** A flat-backed hinge, `pitchDegrees` from upright, with the arms hanging. */
export function bentOver(pitchDegrees = 65, kneeDegrees = 30): Recipe {
  return [
    adjustLegs({ knee: kneeDegrees }),
    lean({ pitch: pitchDegrees + 4 }),
    spine({ bend: -8 }),
    neck({ bend: -pitchDegrees / 6 }),
    armsHanging,
  ];
}

/** From a bar, overhand. Move the hands from the shoulders and the body moves instead. */
export const hanging: Recipe = [
  pin('leftHand', { up: PULL_UP_BAR_M }),
  hands({ out: 0.3, forward: 0.03, reachUp: 1, thumb: 'in', flare: 60 }),
  legs({ hip: 4, knee: 8, ankle: 25, spread: -1 }),
  pullUpBar,
];

/** On straight arms between dip bars `heightM` up. */
export function onDipBars(heightM = 1.2): Recipe {
  return [
    pin('hands', { up: heightM }),
    hands({ out: 0.3, forward: 0.02, reachUp: -1, thumb: 'forward', flare: 15 }),
    legs({ hip: 12, knee: 75, ankle: 25, spread: -1 }),
    dipBars,
  ];
}

/** The right foot lifted behind, with the weight over the left. */
export function onOneLeg(kneeDegrees: Value = 8): Recipe {
  return [
    left(feet({ out: 0.04, knee: kneeDegrees })),
    right(legs({ hip: 8, knee: 70, ankle: 20 })),
    oneLeg,
  ];
}

/** Makes several pieces of equipment one station, so that a later station replaces them all. */
export function stationOf(name: string, ...pieces: Recipe[]): Recipe {
  const { gear } = follow(pieces);
  return station(name, (view) => gear.flatMap(({ draw }) => draw(view)));
}
