import { union } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import type { DatedValue } from '../daily-series';
import { MS_PER_SECOND } from '../durations';
import type { Exercise } from '../exercises/exercise';
import { dropLoneSupersets } from '../workouts/arrangement';
import type { LoggedExercise, Workout } from '../workouts/workout';
import type { FileExercise } from './file-workout';
import { liftFor } from './matches';
import type { PlacedWorkout } from './place-workouts';

export interface ImportContext {
  importId: string;
  exercisesByName: Map<string, Exercise>;
  bodyWeightsKg: Map<LocalDate, number | undefined>;
}

/** For each of the dates, the series' latest value on or before it. */
export function carryForward(
  series: DatedValue[],
  dates: LocalDate[],
): Map<LocalDate, number | undefined> {
  const values = new Map<LocalDate, number | undefined>(series.map((day) => [day.date, day.value]));
  let latest: number | undefined;
  for (const date of union([...values.keys()], dates).sort()) {
    latest = values.get(date) ?? latest;
    values.set(date, latest);
  }
  return values;
}

function toLoggedExercise(done: FileExercise, { exercisesByName }: ImportContext): LoggedExercise {
  const { name, notes, restSeconds, superset, sets } = done;
  const exercise = exercisesByName.get(name);
  if (!exercise) throw new Error(`No exercise was chosen for ${name}.`);

  const { logging, bodyWeightShare } = liftFor(exercise, sets);
  return { exerciseId: exercise.id, logging, bodyWeightShare, notes, restSeconds, superset, sets };
}

export function toWorkout(workout: PlacedWorkout, context: ImportContext): Workout {
  const { id, title, notes, startedAtMs, date, zone } = workout;
  return {
    id,
    title,
    notes,
    startedAtMs,
    endedAtMs: startedAtMs + Math.round(workout.durationSeconds * MS_PER_SECOND),
    date,
    zone,
    bodyWeightKg: context.bodyWeightsKg.get(date) ?? null,
    templateId: null,
    planId: null,
    importId: context.importId,
    version: 1,
    healthStoreId: null,
    exercises: dropLoneSupersets(workout.exercises.map((done) => toLoggedExercise(done, context))),
  };
}
