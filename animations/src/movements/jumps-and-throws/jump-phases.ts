import { bendsTo, form, moves, straightensTo } from '../../vocabulary/form';
import { adjustLegs, arms, feet, lean, legs, neck, pin } from '../../vocabulary/joints';
import type { Recipe, Step } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';

// The poses that jumps pass through. `travel` puts each where it happens.

function armsSwungTo(raise: number, elbow = 12): Step {
  return arms({ plumb: true, raise, elbow, out: 0.29, hand: 'relaxed' });
}

export const armsSwungBack = armsSwungTo(-62);
export const armsSwungUp = arms({ raise: 165, plane: 20, hand: 'flat' });

/** On both feet, leaning as far as balance needs for knees bent so far. */
export function crouched(knee: number): Recipe {
  return [
    feet({ out: 0.16, toeOut: 12, knee }),
    lean({ pitch: knee * 0.45 }),
    neck({ bend: -knee / 4 }),
  ];
}

export const upright: Recipe = [crouched(6), armsSwungTo(2)];
export const loaded: Recipe = [crouched(82), lean({ pitch: 50 }), armsSwungBack];
export const onTiptoe: Recipe = [crouched(5), adjustLegs({ heel: 34 })];
export const springingUp: Recipe = [onTiptoe, armsSwungTo(105, 40)];
export const landed: Recipe = [crouched(85), armsSwungTo(58, 30)];
export const tucked: Recipe = [
  crouched(112),
  lean({ pitch: 26 }),
  adjustLegs({ heel: 10 }),
  armsSwungTo(70, 40),
];

/** Leaving the floor with the whole body slanted `degrees` forward. */
export function springingForward(degrees: number): Recipe {
  return [
    springingUp,
    adjustLegs({ heel: 34 + degrees / 2 }),
    lean({ pitch: degrees + 4 }),
    pin('hips', { forward: 0.08 + degrees * 0.014 }),
  ];
}

/** Follows the phases of a jump to make it a hop on the left leg. */
export const onLeftLeg: Recipe = [
  left(adjustLegs({ out: 0.05, toeOut: 5 })),
  right(legs({ plumb: true, hip: 22, knee: 108, ankle: 20 })),
  oneLeg,
];

/** The feet travel at least `metres`, from knees that bend and then straighten fully. */
export function jumpForm(metres: number): Step {
  return form(moves('leftAnkle', metres), bendsTo('knee', 55), straightensTo('knee'));
}
