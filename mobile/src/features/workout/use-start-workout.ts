import { router } from 'expo-router';

import { discardWorkout } from '../../actions/workouts/finish-workout';
import { startWorkout } from '../../actions/workouts/start-workout';
import type { WorkoutOutline } from '../../domain/workouts/outline';
import { useServices } from '../shell/services-context';
import { useAction, type Action } from '../shell/use-action';

export function openActiveWorkout(): void {
  router.navigate('/workout/active');
}

/** Starts a workout and opens it. If one is running, the user chooses between the two. */
export function useStartWorkout(): Action<[WorkoutOutline]> {
  const { activeWorkout, dialogs } = useServices();
  const start = useAction(
    'Couldn’t start the workout',
    async (services, outline: WorkoutOutline, isReplacing: boolean) => {
      if (isReplacing) await discardWorkout(services);
      await startWorkout(services, outline);
      openActiveWorkout();
    },
  );

  function run(outline: WorkoutOutline): void {
    if (start.isRunning) return;
    if (!activeWorkout.getState().workout) return start.run(outline, false);

    dialogs.showMenu({
      title: 'A workout is already running',
      message: 'Starting another discards its sets.',
      items: [
        { label: 'Resume it', onPress: openActiveWorkout },
        {
          label: 'Discard it and start',
          isDestructive: true,
          onPress: () => start.run(outline, true),
        },
      ],
    });
  }
  return { run, isRunning: start.isRunning };
}
