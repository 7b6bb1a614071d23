import { sql } from 'kysely';

import type { WorkoutPrint } from '../../../domain/import/duplicates';
import type { Log } from '../log';

export async function readWorkoutPrints(log: Log): Promise<WorkoutPrint[]> {
  // Beside min(), SQLite takes the plain columns from the row that has the minimum.
  const { rows } = await sql<WorkoutPrint>`
    select workoutId as id, startedAtMs, min(position) as position, exerciseId as firstExerciseId,
      count(*) as setCount,
      total(value ->> 'reps') + total(value ->> 'seconds') as repsAndSeconds
    from workoutExercises, json_each(sets)
    group by workoutId`.execute(log);
  return rows;
}

export async function readImportedIds(log: Log): Promise<Set<string>> {
  const rows = await log
    .selectFrom('workouts')
    .select('id')
    .where('importId', 'is not', null)
    .execute();
  return new Set(rows.map((row) => row.id));
}
