import { sql } from 'kysely';

import type { LoggedExercise } from '../../../domain/workouts/workout';
import type { Log } from '../log';
import type { WorkoutExerciseRow } from './tables';
import { toLoggedExercise } from './workouts';

/**
 * Each exercise as it was done in the latest workout before that time that had it. An exercise that
 * was in that workout twice comes twice, in order.
 */
export async function readLastTimes(
  log: Log,
  exerciseIds: string[],
  beforeMs: number,
): Promise<LoggedExercise[]> {
  // A cross join fixes the order of the loops, which makes this two index look-ups an exercise.
  const { rows } = await sql<WorkoutExerciseRow>`
    select done.*
    from (select distinct value as id from json_each(${JSON.stringify(exerciseIds)})) as wanted
    cross join workoutExercises as done
    where done.exerciseId = wanted.id and done.startedAtMs = (
      select max(startedAtMs) from workoutExercises
      where exerciseId = wanted.id and startedAtMs < ${beforeMs}
    )
    order by done.position`.execute(log);
  return rows.map(toLoggedExercise);
}
