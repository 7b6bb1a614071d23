import type { DraftExercise, DraftSet } from './draft';
import { ghostsOf, previousSets } from './ghosts';
import {
  bestsOfSet,
  improvementsOn,
  mergeBests,
  NO_BESTS,
  type Bests,
  type Improvement,
} from './records';
import { NO_VALUES, withoutWarmUps, type LoggedSet, type SetKind, type SetValues } from './workout';

/** What earlier workouts say about an exercise. */
export interface ExercisePast {
  lastSets: LoggedSet[];
  bests: Bests;
}

export const NO_PAST: ExercisePast = { lastSets: [], bests: NO_BESTS };

/** All that one row of the set table shows. */
export interface SetLine {
  set: DraftSet;
  mark: string;
  previous: LoggedSet | null;
  ghost: SetValues;
  records: Improvement[];
}

const KIND_MARKS: Partial<Record<SetKind, string>> = { warmup: 'W', drop: 'D', failure: 'F' };

/** A working set's number, which warm-ups do not advance, or the letter of another kind. */
export function markOf(set: LoggedSet, setsAbove: LoggedSet[]): string {
  return KIND_MARKS[set.kind] ?? String(withoutWarmUps(setsAbove).length + 1);
}

export function setLinesOf(
  exercise: DraftExercise,
  past: ExercisePast,
  bodyWeightKg: number | null,
): SetLine[] {
  const previous = previousSets(exercise.sets, past.lastSets);
  const ghosts = ghostsOf(exercise.sets, past.lastSets);
  let standing = past.bests;
  return exercise.sets.map((set, index) => {
    const bests = set.isDone ? bestsOfSet(set, exercise, bodyWeightKg) : NO_BESTS;
    // An exercise's first workout sets its records without a badge.
    const records = improvementsOn(standing, bests).filter(({ kind }) => past.bests[kind] !== null);
    standing = mergeBests(standing, bests);
    return {
      set,
      mark: markOf(set, exercise.sets.slice(0, index)),
      previous: previous[index] ?? null,
      ghost: ghosts[index] ?? NO_VALUES,
      records,
    };
  });
}
