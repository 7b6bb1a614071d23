import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { readWorkoutReport, type WorkoutReport } from '../../storage/log/workouts/workout-reports';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';

function WorkoutGone(): ReactNode {
  return (
    <EmptyState icon="barbell-outline" title="Workout not found" message="It has been deleted.">
      <Button label="Go to Workouts" onPress={() => router.dismissTo('/workouts')} />
    </EmptyState>
  );
}

/** Reads the finished workout that the route names. */
export function LoadedWorkout({
  children,
}: {
  children(workout: WorkoutReport): ReactNode;
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStored({
    key: ['workout', id],
    topics: ['workouts', 'exercises'],
    read: ({ log }) => readWorkoutReport(log, id),
  });
  return (
    <Loaded query={query}>{(workout) => (workout ? children(workout) : <WorkoutGone />)}</Loaded>
  );
}
