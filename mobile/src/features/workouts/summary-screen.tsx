import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { readMilestonesEarnedBy } from '../../storage/log/progress/milestones';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { HeaderButton } from '../../ui/header-button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useStored } from '../shell/use-stored';
import { LoadedWorkout } from './loaded-workout';
import { UpdateTemplateButton } from './update-template-button';
import { useSaveAsTemplate } from './use-save-as-template';
import { WorkoutExercises } from './workout-exercises';
import { WorkoutOverview } from './workout-overview';
import { WorkoutRecords } from './workout-records';

function NewMilestones({ workoutId }: { workoutId: string }): ReactNode {
  const { data: milestones } = useStored({
    key: ['milestones-earned-by', workoutId],
    topics: ['workouts'],
    read: ({ log }) => readMilestonesEarnedBy(log, workoutId),
  });
  return milestones?.map(({ key, title }) => (
    <Notice key={key} tone="positive" icon="ribbon" title={`Milestone: ${title}`} />
  ));
}

function SaveAsTemplateButton({ workoutId }: { workoutId: string }): ReactNode {
  const save = useSaveAsTemplate(workoutId);
  return (
    <Button
      label="Save as template"
      variant="secondary"
      isBusy={save.isRunning}
      onPress={save.run}
    />
  );
}

export function SummaryScreen(): ReactNode {
  return (
    <Screen>
      <Header
        title="Workout saved"
        right={<HeaderButton label="Done" onPress={() => router.dismissTo('/workouts')} />}
      />
      <LoadedWorkout>
        {(workout) => (
          <>
            <WorkoutOverview workout={workout} />
            <NewMilestones workoutId={workout.id} />
            <WorkoutRecords workout={workout} />
            {workout.templateId !== null && (
              <UpdateTemplateButton templateId={workout.templateId} workout={workout} />
            )}
            <WorkoutExercises workout={workout} />
            <SaveAsTemplateButton workoutId={workout.id} />
          </>
        )}
      </LoadedWorkout>
    </Screen>
  );
}
