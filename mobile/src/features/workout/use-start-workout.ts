import { router } from 'expo-router';

import { startWorkout } from '../../actions/workouts/start-workout';
import type { WorkoutOutline } from '../../domain/workouts/outline';
import { useAction, type Action } from '../shell/use-action';

/** Starts a workout and opens it. */
export function useStartWorkout(): Action<[WorkoutOutline]> {
  return useAction('Couldn’t start the workout', async (services, outline: WorkoutOutline) => {
    await startWorkout(services, outline);
    router.navigate('/workout/active');
  });
}
