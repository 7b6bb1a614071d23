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

/** The muscles that were worked, the most worked first. */
export function setsPerMuscle(done: ExerciseSets[]): MuscleSets[] {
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
