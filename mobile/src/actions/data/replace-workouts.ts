import { chunk, isEqual } from 'es-toolkit';

import { toRestoredWorkout } from '../../domain/backup/restored-workout';
import type { Workout } from '../../domain/workouts/workout';
import type { Clock } from '../../ports/clock';
import type { Log } from '../../storage/log/log';
import {
  cancelDeletionsOfRestored,
  readAllWorkouts,
  removeAllWorkouts,
} from '../../storage/log/workouts/all-workouts';
import { insertWorkouts } from '../../storage/log/workouts/insert-workouts';
import { queueWorkout } from '../coaching/queue-workout';

const WORKOUTS_PER_STEP = 100;

function byId(workouts: Workout[]): Map<string, Workout> {
  return new Map(workouts.map((workout) => [workout.id, workout]));
}

/** For sharing, a workout that the restore removed or changed counts as deleted or edited. */
async function queueForCoaches(
  log: Log,
  clock: Clock,
  former: Workout[],
  restored: Workout[],
): Promise<void> {
  const restoredById = byId(restored);
  for (const step of chunk(former, WORKOUTS_PER_STEP)) {
    for (const before of step) {
      const after = restoredById.get(before.id) ?? null;
      if (!isEqual(before, after)) await queueWorkout(log, { before, after });
    }
    await clock.pause(0);
  }
}

/** Call it in the restore's transaction. */
export async function replaceWorkouts(
  log: Log,
  clock: Clock,
  workouts: Workout[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  const former = await readAllWorkouts(log, clock);
  const formerById = byId(former);
  const restored = workouts.map((workout) =>
    toRestoredWorkout(workout, formerById.get(workout.id)),
  );

  await removeAllWorkouts(log);
  const steps = chunk(restored, WORKOUTS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    await insertWorkouts(log, step);
    onProgress((index + 1) / steps.length);
    await clock.pause(0);
  }
  await cancelDeletionsOfRestored(log);
  await queueForCoaches(log, clock, former, restored);
}
