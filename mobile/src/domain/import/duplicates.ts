import { groupBy, sumBy } from 'es-toolkit';

import { MS_PER_DAY, MS_PER_HOUR } from '../durations';
import type { Matches } from './matches';
import type { PlacedWorkout } from './place-workouts';
import type { SkippedRow } from './row-problem';

/** How far a start moves when the file is exported in another zone, or has no clock times. */
const MAX_SHIFT_MS = 14 * MS_PER_HOUR;

/** Enough of a workout in the log to know it again. */
export interface WorkoutPrint {
  id: string;
  startedAtMs: number;
  firstExerciseId: string | undefined;
  setCount: number;
  repsAndSeconds: number;
}

function printOf({ id, startedAtMs, exercises }: PlacedWorkout, matches: Matches): WorkoutPrint {
  const sets = exercises.flatMap((exercise) => exercise.sets);
  return {
    id,
    startedAtMs,
    firstExerciseId: exercises[0] && matches.get(exercises[0].name)?.id,
    setCount: sets.length,
    repsAndSeconds: sumBy(sets, (set) => (set.reps ?? 0) + (set.seconds ?? 0)),
  };
}

function areTwins(first: WorkoutPrint, second: WorkoutPrint): boolean {
  return (
    Math.abs(first.startedAtMs - second.startedAtMs) <= MAX_SHIFT_MS &&
    first.firstExerciseId === second.firstExerciseId &&
    first.setCount === second.setCount &&
    first.repsAndSeconds === second.repsAndSeconds
  );
}

function dayOf({ startedAtMs }: { startedAtMs: number }): number {
  return Math.floor(startedAtMs / MS_PER_DAY);
}

export interface Sifted {
  fresh: PlacedWorkout[];
  /** For workouts that have gained sets since they were imported. */
  skippedRows: SkippedRow[];
}

/** Leaves out what the log has under the same id, or as the same workout at another hour. */
export function siftOutKnown(
  workouts: PlacedWorkout[],
  matches: Matches,
  stored: WorkoutPrint[],
): Sifted {
  const storedById = new Map(stored.map((print) => [print.id, print]));
  const idsInFile = new Set(workouts.map((workout) => workout.id));
  const othersByDay = groupBy(
    stored.filter((print) => !idsInFile.has(print.id)),
    dayOf,
  );
  const hasTwin = (workout: PlacedWorkout): boolean =>
    [-1, 0, 1]
      .flatMap((shift) => othersByDay[dayOf(workout) + shift] ?? [])
      .some((other) => areTwins(printOf(workout, matches), other));
  const hasGrown = (workout: PlacedWorkout): boolean => {
    const known = storedById.get(workout.id);
    return known !== undefined && printOf(workout, matches).setCount > known.setCount;
  };

  return {
    fresh: workouts.filter((workout) => !storedById.has(workout.id) && !hasTwin(workout)),
    skippedRows: workouts.filter(hasGrown).map((workout) => ({
      line: workout.firstLine,
      reason: 'Your log has this workout with fewer sets. Delete it there to import it afresh.',
    })),
  };
}
