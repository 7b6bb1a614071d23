import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '../../actions/services';
import { deleteWorkout } from '../../actions/workouts/revise-workout';
import { outlineToRepeat } from '../../domain/workouts/outline';
import type { Workout } from '../../domain/workouts/workout';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { useStartWorkout } from '../workout/use-start-workout';
import { LoadedWorkout } from './loaded-workout';
import { useSaveAsTemplate } from './use-save-as-template';
import { WorkoutExercises } from './workout-exercises';
import { WorkoutOverview } from './workout-overview';
import { WorkoutRecords } from './workout-records';

async function askToDelete(services: Services, workout: Workout): Promise<void> {
  const copyNote =
    workout.importId === null ? ` Its copy in ${services.healthStore.name} goes too.` : '';
  const isConfirmed = await services.dialogs.confirm({
    title: 'Delete this workout?',
    message: `Records, streaks and Strain will be worked out without it.${copyNote}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await deleteWorkout(services, workout.id, router.back);
}

function WorkoutMenu({ workout }: { workout: Workout }): ReactNode {
  const { dialogs } = useServices();
  const start = useStartWorkout();
  const saveAsTemplate = useSaveAsTemplate(workout.id);
  const remove = useAction('Couldn’t delete the workout', askToDelete);
  const showMenu = (): void =>
    dialogs.showMenu({
      title: workout.title,
      items: [
        { label: 'Repeat', onPress: () => start.run(outlineToRepeat(workout)) },
        { label: 'Edit', onPress: () => router.navigate(`/workout/${workout.id}/edit`) },
        { label: 'Save as template', onPress: () => saveAsTemplate.run() },
        { label: 'Delete', isDestructive: true, onPress: () => remove.run(workout) },
      ],
    });
  return <IconButton icon="ellipsis-horizontal" label="Workout options" onPress={showMenu} />;
}

export function WorkoutScreen(): ReactNode {
  return (
    <Screen>
      <LoadedWorkout>
        {(workout) => (
          <>
            <Header title="Workout" right={<WorkoutMenu workout={workout} />} />
            <WorkoutOverview workout={workout} />
            <WorkoutExercises workout={workout} />
            <WorkoutRecords workout={workout} />
          </>
        )}
      </LoadedWorkout>
    </Screen>
  );
}
