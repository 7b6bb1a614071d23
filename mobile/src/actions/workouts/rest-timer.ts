import { MS_PER_SECOND } from '../../domain/durations';
import type { Rest } from '../../domain/workouts/draft';
import { lengthenRest, restAfterSet } from '../../domain/workouts/rest';
import type { Services } from '../services';
import { editActiveWorkout } from './edit-active-workout';

/** Any later, the app was not in front at zero, and the notification has done the telling. */
const LATEST_BUZZ_MS = 3 * MS_PER_SECOND;

/** Call it when a set of that exercise of the running workout has been ticked. */
export function startRest(services: Services, draftExerciseId: string): Promise<void> {
  const nowMs = services.clock.nowMs();
  return editActiveWorkout(services, ({ exercises }) => ({
    lastSetAtMs: nowMs,
    rest: restAfterSet(exercises, draftExerciseId, nowMs),
  }));
}

export function adjustRest(services: Services, seconds: number): Promise<void> {
  return editActiveWorkout(services, ({ rest }) => ({
    rest: rest && lengthenRest(rest, seconds, services.clock.nowMs()),
  }));
}

export function stopRest(services: Services): Promise<void> {
  return editActiveWorkout(services, () => ({ rest: null }));
}

export function completeRest(services: Services, rest: Rest): Promise<void> {
  if (services.clock.nowMs() - rest.endsAtMs <= LATEST_BUZZ_MS) services.haptics.alert();
  return stopRest(services);
}
