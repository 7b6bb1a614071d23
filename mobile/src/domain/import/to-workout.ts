import { sortedLastIndexBy } from 'es-toolkit/compat';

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
  /** Oldest first. */
  bodyWeightsKg: DatedValue[];
}

function latestValueOn(date: LocalDate, series: DatedValue[]): number | null {
  const countUpToDate = sortedLastIndexBy(series, { date, value: 0 }, (day) => day.date);
  return series[countUpToDate - 1]?.value ?? null;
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
    bodyWeightKg: latestValueOn(date, context.bodyWeightsKg),
    templateId: null,
    planId: null,
    importId: context.importId,
    version: 1,
    healthStoreId: null,
    exercises: dropLoneSupersets(workout.exercises.map((done) => toLoggedExercise(done, context))),
  };
}
