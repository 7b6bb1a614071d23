import { memoize } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { SECONDS_PER_DAY } from '../durations';
import { UNTITLED } from '../workouts/finish';
import { DEFAULT_REST_SECONDS } from '../workouts/workout';
import type { CellReader } from './cell-reader';
import type { WallTime } from './dates';
import type { FileExercise, FileWorkout } from './file-workout';
import type { Row } from './parse-rows';
import { readRowKind } from './read-row-kind';
import { readSet } from './read-set';
import { RowProblem } from './row-problem';

/** A workout can be left running for months, but a longer one has a mistyped end. */
const MAX_DURATION_SECONDS = 3650 * SECONDS_PER_DAY;

export interface WorkoutCollector {
  /** Throws a `RowProblem` for a row that has to be left out. */
  add(row: Row): void;
  workouts(): FileWorkout[];
}

function durationSecondsOf(read: CellReader, row: Row, start: WallTime): number {
  if (read.text(row, 'end') === '') {
    return read.number(row, 'durationSeconds') ?? read.duration(row, 'duration') ?? 0;
  }
  const end = read.wallTime(row, 'end');
  const wholeDaysSeconds = daysBetween(start.date, end.date) * SECONDS_PER_DAY;
  return wholeDaysSeconds + (end.secondOfDay ?? 0) - (start.secondOfDay ?? 0);
}

function beginWorkout(read: CellReader, row: Row, latestDate: LocalDate): FileWorkout {
  const start = read.wallTime(row, 'start');
  if (start.date > latestDate) throw new RowProblem('Its date is in the future.');
  const durationSeconds = Math.max(0, durationSecondsOf(read, row, start));
  if (durationSeconds > MAX_DURATION_SECONDS) {
    throw new RowProblem('Its workout lasts over ten years.');
  }
  return {
    ...start,
    firstLine: row.line,
    title: read.text(row, 'title') || UNTITLED,
    notes: '',
    durationSeconds,
    exercises: [],
  };
}

/** A file that numbers its sets lists an exercise twice only if it was done twice. */
function exerciseIn(workout: FileWorkout, name: string, read: CellReader, row: Row): FileExercise {
  const hasSetOrder = read.layout.places.kind !== undefined;
  const current = hasSetOrder
    ? workout.exercises.at(-1)
    : workout.exercises.find((exercise) => exercise.name === name);
  if (current?.name === name) return current;

  const superset = read.number(row, 'superset');
  const exercise = { name, notes: '', restSeconds: DEFAULT_REST_SECONDS, superset, sets: [] };
  workout.exercises.push(exercise);
  return exercise;
}

/** Hevy repeats a note on every row, while FitNotes has one for each set. */
function withNote(notes: string, cell: string): string {
  if (cell === '') return notes;
  // Strong and Hevy write a line break as a backslash and an n.
  const note = cell.replaceAll('\\n', '\n');
  if (`\n${notes}\n`.includes(`\n${note}\n`)) return notes;
  return notes === '' ? note : `${notes}\n${note}`;
}

function restSecondsOf(read: CellReader, row: Row): number {
  return Math.max(0, read.number(row, 'seconds') ?? DEFAULT_REST_SECONDS);
}

function asAssisted(name: string): string {
  return /assisted/i.test(name) ? name : `${name} (Assisted)`;
}

export function createWorkoutCollector(read: CellReader, latestDate: LocalDate): WorkoutCollector {
  const workouts = new Map<string, FileWorkout>();
  const workoutOf = memoize((row: Row) => beginWorkout(read, row, latestDate), {
    cache: workouts,
    getCacheKey: (row) => `${read.text(row, 'start')} ${read.text(row, 'title').toLowerCase()}`,
  });
  const firstSpellingOf = memoize((name: string) => name, {
    getCacheKey: (name) => name.toLowerCase(),
  });

  function add(row: Row): void {
    const workout = workoutOf(row);
    let name = read.exerciseName(row);
    if (name === '') throw new RowProblem('It names no exercise.');
    // The notes come first, so that they are kept even if this row's set is not.
    workout.notes = withNote(workout.notes, read.text(row, 'workoutNotes'));
    if (read.weight(row).amount < 0) name = asAssisted(name);
    const exercise = exerciseIn(workout, firstSpellingOf(name), read, row);
    exercise.notes = withNote(exercise.notes, read.text(row, 'notes'));

    const kind = readRowKind(read, row);
    if (kind === 'rest') exercise.restSeconds = restSecondsOf(read, row);
    else if (kind !== 'note') exercise.sets.push(readSet(read, row, kind));
  }

  return { add, workouts: () => [...workouts.values()] };
}
