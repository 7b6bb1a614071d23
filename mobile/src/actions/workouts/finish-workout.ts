import { toFinished } from '../../domain/workouts/finish';
import { removeActiveWorkout } from '../../storage/log/workouts/active-workout';
import { readBodyWeightKgOn } from '../body/read-body-weight';
import type { Services } from '../services';
import { setSavedWorkout } from './edit-active-workout';
import { followHistoryChange, writeHistoryChange } from './history-change';

/**
 * Moves the running workout's ticked sets into the history. A second call finds nothing to move.
 * `onSaved` lets a screen move on while scores and the health store catch up.
 */
export async function finishWorkout(
  services: Services,
  onSaved?: (workoutId: string) => void,
): Promise<void> {
  await services.inTurn('activeWorkout', async () => {
    const { workout } = services.activeWorkout.getState();
    if (!workout) return;

    // That morning's weighing may have synced since the workout began.
    const bodyWeightKg = (await readBodyWeightKgOn(services, workout.date)) ?? workout.bodyWeightKg;
    const finished = toFinished({ ...workout, bodyWeightKg }, services.clock.nowMs());
    await services.log.transaction().execute(async (log) => {
      await removeActiveWorkout(log);
      await writeHistoryChange(log, { before: null, after: finished });
    });
    setSavedWorkout(services, null);
    onSaved?.(workout.id);
  });
  await followHistoryChange(services);
}

export function discardWorkout(services: Services): Promise<void> {
  return services.inTurn('activeWorkout', async () => {
    await removeActiveWorkout(services.log);
    setSavedWorkout(services, null);
  });
}
