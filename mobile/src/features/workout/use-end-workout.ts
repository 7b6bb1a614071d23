import { router } from 'expo-router';

import type { Services } from '../../actions/services';
import { discardWorkout, finishWorkout } from '../../actions/workouts/finish-workout';
import { doneExercises } from '../../domain/workouts/finish';
import { useAction, type Action } from '../shell/use-action';
import { confirmLeavingOut } from './confirm-leaving-out';

async function askToDiscard(services: Services, message: string): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Discard this workout?',
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await discardWorkout(services);
  router.dismissTo('/workouts');
}

async function askToFinish(services: Services): Promise<void> {
  const { workout } = services.activeWorkout.getState();
  if (!workout) return;

  if (doneExercises(workout.exercises).length === 0) {
    await askToDiscard(services, 'No set is ticked, so there is nothing to save.');
  } else if (await confirmLeavingOut(services.dialogs, workout.exercises, 'Finish')) {
    await finishWorkout(services, (id) => router.replace(`/workout/${id}/summary`));
  }
}

export function useFinishWorkout(): Action<[]> {
  return useAction('Couldn’t finish the workout', askToFinish);
}

export function useDiscardWorkout(): Action<[]> {
  return useAction('Couldn’t discard the workout', (services) =>
    askToDiscard(services, 'None of its sets will be saved.'),
  );
}
