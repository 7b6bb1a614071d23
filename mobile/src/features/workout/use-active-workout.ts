import { useStore } from 'zustand';

import type { ActiveWorkoutState } from '../../actions/workouts/active-workout-state';
import { useServices } from '../shell/services-context';

/** The component is drawn again only when the part that it selects changes. */
export function useActiveWorkout<Part>(select: (state: ActiveWorkoutState) => Part): Part {
  return useStore(useServices().activeWorkout, select);
}
