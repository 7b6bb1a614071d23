import { sql } from 'kysely';

import type { LocalDate } from '../../../domain/calendar';
import { RECORD_KINDS, type Bests, type WorkoutBests } from '../../../domain/workouts/records';
import type { LoggedExercise } from '../../../domain/workouts/workout';
import type { Log } from '../log';
import { toLoggedExercise } from './workouts';

/** An exercise as it was done in one workout. */
export interface PastExercise extends LoggedExercise {
  workoutId: string;
  /** Tells the two apart when a workout has the exercise twice. */
  position: number;
  title: string;
  date: LocalDate;
}

const BEST_OF_EACH_KIND = RECORD_KINDS.map((kind) =>
  sql<number | null>`max(${sql.ref(kind)})`.as(kind),
);

/** One row for each workout with the exercise, oldest first: for its chart and `recordHistory`. */
export function readBestsPerWorkout(log: Log, exerciseId: string): Promise<WorkoutBests[]> {
  return log
    .selectFrom('workoutExercises')
    .innerJoin('workouts', 'workouts.id', 'workoutId')
    .select(['workoutId', 'date', ...BEST_OF_EACH_KIND])
    .where('exerciseId', '=', exerciseId)
    .groupBy(['workoutExercises.startedAtMs', 'workoutId'])
    .orderBy('workoutExercises.startedAtMs')
    .execute();
}

/** The records that stood at that time, by exercise id. An exercise never done is left out. */
export async function readBestsBefore(
  log: Log,
  exerciseIds: string[],
  beforeMs: number,
): Promise<Record<string, Bests>> {
  const rows = await log
    .selectFrom('workoutExercises')
    .select(['exerciseId', ...BEST_OF_EACH_KIND])
    .where('exerciseId', 'in', exerciseIds)
    .where('startedAtMs', '<', beforeMs)
    .groupBy('exerciseId')
    .execute();
  return Object.fromEntries(rows.map(({ exerciseId, ...bests }) => [exerciseId, bests]));
}

/** A page of the times that the exercise was done, newest first. */
export async function readPastExercises(
  log: Log,
  exerciseId: string,
  page: { offset: number; limit: number },
): Promise<PastExercise[]> {
  const rows = await log
    .selectFrom('workoutExercises')
    .innerJoin('workouts', 'workouts.id', 'workoutId')
    .selectAll('workoutExercises')
    .select(['title', 'date'])
    .where('exerciseId', '=', exerciseId)
    .orderBy('workoutExercises.startedAtMs', 'desc')
    .orderBy('position')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  return rows.map((row) => {
    const { workoutId, position, title, date } = row;
    return { ...toLoggedExercise(row), workoutId, position, title, date };
  });
}
