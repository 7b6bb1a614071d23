import { uniq } from 'es-toolkit';

import { MUSCLES, type Exercise, type Muscle } from '../exercises/exercise';

const SECONDARY_SHARE = 0.5;

export interface ExerciseSets {
  exercise: Exercise;
  /** Warm-ups are not among them. */
  sets: number;
}

export interface MuscleSets {
  muscle: Muscle;
  sets: number;
}

export interface WeekOfSets {
  /** The muscles that were worked, the most worked first. */
  muscles: MuscleSets[];
  /** An import makes such exercises, as its file names no muscles. */
  withoutMuscles: Exercise[];
}

function setsPerMuscle(done: ExerciseSets[]): MuscleSets[] {
  const totals = new Map<Muscle, number>();
  const add = (muscles: Muscle[], sets: number): void =>
    muscles.forEach((muscle) => totals.set(muscle, (totals.get(muscle) ?? 0) + sets));
  for (const { exercise, sets } of done) {
    add(exercise.primaryMuscles, sets);
    add(exercise.secondaryMuscles, sets * SECONDARY_SHARE);
  }
  return MUSCLES.map((muscle) => ({ muscle, sets: totals.get(muscle) ?? 0 }))
    .filter(({ sets }) => sets > 0)
    .sort((first, second) => second.sets - first.sets);
}

export function sumUpWeek(done: ExerciseSets[]): WeekOfSets {
  const exercises = uniq(done.map(({ exercise }) => exercise));
  return {
    muscles: setsPerMuscle(done),
    withoutMuscles: exercises.filter((exercise) => exercise.primaryMuscles.length === 0),
  };
}
