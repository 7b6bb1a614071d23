import { groupBy, omit } from 'es-toolkit';

import type { LocalDate } from '../../../domain/calendar';
import type { LoggedExercise, Workout } from '../../../domain/workouts/workout';
import type { Log } from '../log';
import type { WorkoutExerciseRow, WorkoutRow } from './tables';

/** Two workouts can start at the same time, so the id breaks the tie. */
export type WorkoutCursor = Pick<Workout, 'startedAtMs' | 'id'>;

export function toLoggedExercise(row: WorkoutExerciseRow): LoggedExercise {
  const { exerciseId, logging, bodyWeightShare, notes, restSeconds, superset } = row;
  return {
    exerciseId,
    logging,
    bodyWeightShare,
    notes,
    restSeconds,
    superset,
    sets: JSON.parse(row.sets),
  };
}

async function withExercises(log: Log, rows: WorkoutRow[]): Promise<Workout[]> {
  const workoutIds = rows.map((row) => row.id);
  const exerciseRows = await log
    .selectFrom('workoutExercises')
    .selectAll()
    .where('workoutId', 'in', workoutIds)
    .orderBy('workoutId')
    .orderBy('position')
    .execute();
  const byWorkout = groupBy(exerciseRows, (row) => row.workoutId);
  return rows.map((row) => ({
    ...omit(row, ['liftLoad']),
    exercises: (byWorkout[row.id] ?? []).map(toLoggedExercise),
  }));
}

export async function readWorkout(log: Log, id: string): Promise<Workout | null> {
  const rows = await log.selectFrom('workouts').selectAll().where('id', '=', id).execute();
  const [workout] = await withExercises(log, rows);
  return workout ?? null;
}

/** Oldest first. */
export async function readWorkoutsOn(log: Log, date: LocalDate): Promise<Workout[]> {
  const rows = await log
    .selectFrom('workouts')
    .selectAll()
    .where('date', '=', date)
    .orderBy('startedAtMs')
    .execute();
  return withExercises(log, rows);
}

/** A page of workouts, newest first. For the next page, pass its last workout as `before`. */
export async function readWorkouts(
  log: Log,
  limit: number,
  before?: WorkoutCursor,
): Promise<Workout[]> {
  let query = log.selectFrom('workouts').selectAll();
  if (before) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startedAtMs', 'id'), '<', tuple(before.startedAtMs, before.id)),
    );
  }
  const rows = await query
    .orderBy('startedAtMs', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return withExercises(log, rows);
}

export async function removeWorkout(log: Log, id: string): Promise<void> {
  await log.deleteFrom('workouts').where('id', '=', id).execute();
}
