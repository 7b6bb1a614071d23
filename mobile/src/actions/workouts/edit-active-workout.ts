import type { ActiveWorkout } from '../../domain/workouts/draft';
import { readActiveWorkout, updateActiveWorkout } from '../../storage/log/workouts/active-workout';
import type { Services } from '../services';
import { savedState } from './active-workout-state';

/**
 * Makes the notification and the Lock Screen agree with the timer. Nothing waits for this, since it
 * may be asking for permission, and the timer works without either of them.
 */
function mirrorRest({ activeWorkout, restAlerts, restActivity, inTurn }: Services): void {
  void inTurn('restMirror', () => {
    const rest = activeWorkout.getState().workout?.rest;
    return Promise.allSettled(
      rest
        ? [restAlerts.schedule(rest.endsAtMs, rest.nextUp), restActivity.show(rest)]
        : [restAlerts.cancel(), restActivity.end()],
    );
  });
}

/** Shows a workout that the log already holds, or none. */
export function setSavedWorkout(services: Services, workout: ActiveWorkout | null): void {
  services.activeWorkout.setState(savedState(workout));
  mirrorRest(services);
}

/** For after the log was replaced or emptied. */
export function reloadActiveWorkout(services: Services): Promise<void> {
  return services.inTurn('activeWorkout', async () => {
    setSavedWorkout(services, await readActiveWorkout(services.log));
  });
}

/** Writes whatever is not saved yet. After a failure the edits stay on screen, under a warning. */
export function saveActiveWorkout({ activeWorkout, log, inTurn }: Services): Promise<void> {
  return inTurn('activeWorkout', async () => {
    const { workout, saved } = activeWorkout.getState();
    if (!workout || !saved || workout === saved) return;

    try {
      await log
        .transaction()
        .execute((transaction) => updateActiveWorkout(transaction, saved, workout));
      activeWorkout.setState({ saved: workout, hasSaveFailed: false });
    } catch {
      activeWorkout.setState({ hasSaveFailed: true });
    }
  });
}

/** Shows the edit at once, and then saves it. */
export async function editActiveWorkout(
  services: Services,
  edit: (workout: ActiveWorkout) => Partial<ActiveWorkout>,
): Promise<void> {
  const { workout } = services.activeWorkout.getState();
  if (!workout) return;

  const edited = { ...workout, ...edit(workout) };
  services.activeWorkout.setState({ workout: edited });
  if (edited.rest !== workout.rest) mirrorRest(services);
  await saveActiveWorkout(services);
}
