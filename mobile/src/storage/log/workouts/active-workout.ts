import { omit } from 'es-toolkit';

import type { ActiveWorkout } from '../../../domain/workouts/draft';
import { insertRows } from '../../insert-rows';
import type { Log } from '../log';

function detailsOf(workout: ActiveWorkout): string {
  return JSON.stringify(omit(workout, ['id', 'exercises']));
}

export async function readActiveWorkout(log: Log): Promise<ActiveWorkout | null> {
  const row = await log.selectFrom('activeWorkout').select(['id', 'details']).executeTakeFirst();
  if (!row) return null;

  const exerciseRows = await log
    .selectFrom('activeExercises')
    .select('exercise')
    .orderBy('position')
    .execute();
  const exercises = exerciseRows.map(({ exercise }) => JSON.parse(exercise));
  return { id: row.id, ...JSON.parse(row.details), exercises };
}

/** Call it in a transaction. It fails if a workout is already running. */
export async function insertActiveWorkout(log: Log, workout: ActiveWorkout): Promise<void> {
  const exerciseRows = workout.exercises.map((exercise, position) => ({
    workoutId: workout.id,
    position,
    exercise: JSON.stringify(exercise),
  }));
  await insertRows(log, 'activeWorkout', [{ id: workout.id, details: detailsOf(workout) }]);
  await insertRows(log, 'activeExercises', exerciseRows);
}

/** Call it in a transaction. It writes only the parts that differ from what was saved. */
export async function updateActiveWorkout(
  log: Log,
  saved: ActiveWorkout,
  workout: ActiveWorkout,
): Promise<void> {
  const details = detailsOf(workout);
  if (details !== detailsOf(saved)) {
    await log.updateTable('activeWorkout').set({ details }).execute();
  }

  for (const [position, exercise] of workout.exercises.entries()) {
    if (exercise === saved.exercises[position]) continue;
    await log
      .replaceInto('activeExercises')
      .values({ workoutId: workout.id, position, exercise: JSON.stringify(exercise) })
      .execute();
  }
  if (workout.exercises.length < saved.exercises.length) {
    await log
      .deleteFrom('activeExercises')
      .where('position', '>=', workout.exercises.length)
      .execute();
  }
}

export async function removeActiveWorkout(log: Log): Promise<void> {
  await log.deleteFrom('activeWorkout').execute();
}
