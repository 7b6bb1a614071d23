import { compact, uniq } from 'es-toolkit';

import type { Exercise } from '../../../domain/exercises/exercise';
import type { Log } from '../log';
import { readCustomExercises, readExercisesById } from './exercises';

const RECENT_WORKOUT_COUNT = 100;

/** What the user has done lately, the most frequent first, and then their other custom exercises. */
export async function readOwnExercises(log: Log): Promise<Exercise[]> {
  const recentWorkouts = log
    .selectFrom('workouts')
    .select('id')
    .orderBy('startedAtMs', 'desc')
    .limit(RECENT_WORKOUT_COUNT);
  const removed = log.selectFrom('customExercises').select('id').where('isRemoved', '=', 1);
  const done = await log
    .selectFrom('workoutExercises')
    .select('exerciseId as id')
    .where('workoutId', 'in', recentWorkouts)
    .where('exerciseId', 'not in', removed)
    .groupBy('exerciseId')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy(({ fn }) => fn.avg('position'))
    .execute();

  const ids = uniq([...done, ...(await readCustomExercises(log))].map(({ id }) => id));
  const exercises = await readExercisesById(log, ids);
  return compact(ids.map((id) => exercises.get(id)));
}
