import type { Side } from '../body/body';
import type { Muscle } from '../catalogue/schema';
import { LABEL_MUSCLES, RIGHT_SIDE, UNDER_SHORTS } from '../figure/bake/muscle-outlines';
import type { Material } from '../gear/shapes';
import type { PosedExercise } from '../scene/scene';

/** Raise this after any change to how a scene is drawn or encoded, to render every loop again. */
export const LOOK_VERSION = 1;

export type Colour = [red: number, green: number, blue: number];
type Emphasis = 'primary' | 'secondary' | 'resting';

export const OUTLINE: Colour = [72, 75, 85];
const SKIN: Record<Emphasis, Colour> = {
  primary: [232, 44, 40],
  secondary: [242, 168, 156],
  resting: [217, 218, 222],
};
const SHORTS: Record<Emphasis, Colour> = {
  primary: [204, 36, 38],
  secondary: [192, 126, 124],
  resting: [104, 113, 130],
};

export const MATERIAL_COLOURS: Record<Material, Colour> = {
  steel: [169, 175, 184],
  frame: [139, 147, 158],
  iron: [61, 66, 75],
  trim: [85, 91, 102],
  wood: [196, 178, 150],
  wall: [252, 252, 255],
  mat: [190, 202, 214],
  pad: [48, 52, 60],
  ball: [128, 160, 192],
  cord: [52, 56, 64],
  band: [36, 132, 178],
};

const LEG_MUSCLES: Muscle[] = [
  'hip_flexors',
  'glutes',
  'abductors',
  'adductors',
  'quads',
  'hamstrings',
  'calves',
  'shins',
];
const MIDLINE_MUSCLES: Muscle[] = ['neck', 'abs', 'obliques', 'lower_back'];

function emphasisOf(
  { exercise, movement }: PosedExercise,
  muscles: Muscle[],
  side: Side,
): Emphasis {
  const working = muscles.filter((muscle) => {
    if (movement.timing.isBothSides || MIDLINE_MUSCLES.includes(muscle)) return true;
    return (LEG_MUSCLES.includes(muscle) ? movement.workingLegs : movement.workingArms).includes(
      side,
    );
  });
  if (working.some((muscle) => exercise.primaryMuscles.includes(muscle))) return 'primary';
  return working.some((muscle) => exercise.secondaryMuscles.includes(muscle))
    ? 'secondary'
    : 'resting';
}

/** The colour of every label on the muscle map. */
export function labelColours(posed: PosedExercise): Colour[] {
  return Array.from({ length: UNDER_SHORTS * 2 }, (_, label) => {
    const emphasis = emphasisOf(
      posed,
      LABEL_MUSCLES[label % RIGHT_SIDE] ?? [],
      label & RIGHT_SIDE ? 'right' : 'left',
    );
    return (label & UNDER_SHORTS ? SHORTS : SKIN)[emphasis];
  });
}
