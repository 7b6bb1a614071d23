import { omit } from 'es-toolkit';

import { MS_PER_HOUR, MS_PER_SECOND } from '../durations';
import { UserError } from '../user-error';
import { dropLoneSupersets } from './arrangement';
import type { ActiveWorkout, DraftExercise } from './draft';
import { hasInvalidText } from './set-edits';
import type { LoggedExercise, Workout } from './workout';

export const UNTITLED = 'Workout';

const FORGOTTEN_AFTER_MS = 12 * MS_PER_HOUR;
const LONGEST_COOL_DOWN_MS = MS_PER_HOUR;

export function isForgotten(workout: ActiveWorkout, nowMs: number): boolean {
  return nowMs - workout.startedAtMs > FORGOTTEN_AFTER_MS;
}

/** The ticked sets, and the exercises that have any. */
export function doneExercises(exercises: DraftExercise[]): LoggedExercise[] {
  const logged = exercises.map((exercise) => ({
    ...omit(exercise, ['id', 'name', 'equipment']),
    sets: exercise.sets
      .filter((set) => set.isDone)
      .map((set) => omit(set, ['id', 'isDone', 'planned', 'invalidTexts'])),
  }));
  return dropLoneSupersets(logged.filter((exercise) => exercise.sets.length > 0));
}

/** Like `doneExercises`, but it refuses what must not enter the history. */
export function exercisesToKeep(exercises: DraftExercise[]): LoggedExercise[] {
  const faulty = exercises.find(({ sets }) =>
    sets.some((set) => set.isDone && hasInvalidText(set)),
  );
  if (faulty) throw new UserError(`Correct the marked value in ${faulty.name} first.`);

  const done = doneExercises(exercises);
  if (done.length === 0) throw new UserError('Tick at least one set first.');
  return done;
}

/** Someone who taps Finish long after their last set was not training all that time. */
function endOf({ startedAtMs, lastSetAtMs }: ActiveWorkout, nowMs: number): number {
  const isLate = lastSetAtMs !== null && nowMs - lastSetAtMs > LONGEST_COOL_DOWN_MS;
  // Health stores refuse a workout with no length, and the phone's clock can be set back.
  return Math.max(isLate ? lastSetAtMs : nowMs, startedAtMs + MS_PER_SECOND);
}

export function toFinished(workout: ActiveWorkout, nowMs: number): Workout {
  return {
    ...omit(workout, ['lastSetAtMs', 'rest']),
    title: workout.title.trim() || UNTITLED,
    endedAtMs: endOf(workout, nowMs),
    importId: null,
    version: 1,
    healthStoreId: null,
    exercises: exercisesToKeep(workout.exercises),
  };
}
