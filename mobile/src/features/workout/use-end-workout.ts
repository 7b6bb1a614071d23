import { router } from 'expo-router';

import type { Services } from '../../actions/services';
import { discardWorkout, finishWorkout } from '../../actions/workouts/finish-workout';
import { formatCount } from '../../ui/format-number';
import { useAction, type Action } from '../shell/use-action';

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
  const sets = services.activeWorkout
    .getState()
    .workout?.exercises.flatMap((exercise) => exercise.sets);
  if (!sets) return;

  const untickedCount = sets.filter((set) => !set.isDone).length;
  if (untickedCount === sets.length)
    {return askToDiscard(services, 'No set is ticked, so there is nothing to save.');}

  const isConfirmed =
    untickedCount === 0 ||
    (await services.dialogs.confirm({
      title: 'Finish this workout?',
      message: `${formatCount(untickedCount, 'set')} without a tick will be left out.`,
      confirmLabel: 'Finish',
      cancelLabel: 'Keep going',
    }));
  if (isConfirmed) await finishWorkout(services, (id) => router.replace(`/workout/${id}/summary`));
}

export function useFinishWorkout(): Action<[]> {
  return useAction('Couldn’t finish the workout', askToFinish);
}

export function useDiscardWorkout(): Action<[]> {
  return useAction('Couldn’t discard the workout', (services) =>
    askToDiscard(services, 'None of its sets will be saved.'),
  );
}
