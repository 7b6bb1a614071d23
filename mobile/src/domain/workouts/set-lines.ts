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
import { isWarmUp, NO_VALUES, type LoggedSet, type SetKind, type SetValues } from './workout';

/** What earlier workouts say about an exercise. */
export interface ExercisePast {
  lastSets: LoggedSet[];
  lastNotes: string;
  bests: Bests;
}

export const NO_PAST: ExercisePast = { lastSets: [], lastNotes: '', bests: NO_BESTS };

/** All that one row of the set table shows. */
export interface SetLine {
  set: DraftSet;
  mark: string;
  /** As in "set 2" or "warm-up 1". */
  label: string;
  previous: LoggedSet | null;
  ghost: SetValues;
  records: Improvement[];
}

const KIND_MARKS: Partial<Record<SetKind, string>> = { warmup: 'W', drop: 'D', failure: 'F' };

/** Warm-ups are counted apart from the other sets. */
function numberOf(set: LoggedSet, setsAbove: LoggedSet[]): number {
  return setsAbove.filter((other) => isWarmUp(other) === isWarmUp(set)).length + 1;
}

/** A working set's number, or the letter of another kind. */
export function markOf(set: LoggedSet, setsAbove: LoggedSet[]): string {
  return KIND_MARKS[set.kind] ?? String(numberOf(set, setsAbove));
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
    const setsAbove = exercise.sets.slice(0, index);
    return {
      set,
      mark: markOf(set, setsAbove),
      label: `${isWarmUp(set) ? 'warm-up' : 'set'} ${numberOf(set, setsAbove)}`,
      previous: previous[index] ?? null,
      ghost: ghosts[index] ?? NO_VALUES,
      records,
    };
  });
}
