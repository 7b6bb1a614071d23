import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import type { Services } from '../../actions/services';
import { editActiveWorkout } from '../../actions/workouts/edit-active-workout';
import { startRest } from '../../actions/workouts/rest-timer';
import { MAX_NOTES_LENGTH } from '../../domain/workouts/workout';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useServices } from '../shell/services-context';
import { createEditor, type Editor } from './table/editor';
import { ExerciseList } from './table/exercise-list';
import { useActiveWorkout } from './use-active-workout';
import { useDiscardWorkout, useFinishWorkout } from './use-end-workout';
import { WorkoutDock } from './workout-dock';
import { WorkoutHeading } from './workout-heading';

function createActiveEditor(services: Services): Editor {
  const editor = createEditor((change) =>
    editActiveWorkout(services, ({ exercises }) => ({ exercises: change(exercises) })),
  );
  return { ...editor, startRest: (draftExerciseId) => startRest(services, draftExerciseId) };
}

function FinishButton(): ReactNode {
  const finish = useFinishWorkout();
  return (
    <Button label="Finish" variant="plain" isDisabled={finish.isRunning} onPress={finish.run} />
  );
}

function Logger(): ReactNode {
  const services = useServices();
  const editor = useMemo(() => createActiveEditor(services), [services]);
  const discard = useDiscardWorkout();
  const workout = useActiveWorkout((state) => state.workout);
  if (!workout) {
    return (
      <EmptyState
        icon="barbell-outline"
        title="No workout is running"
        message="Start one from Workouts."
      >
        <Button label="Go to Workouts" onPress={() => router.dismissTo('/workouts')} />
      </EmptyState>
    );
  }
  return (
    <>
      <WorkoutHeading workout={workout} />
      <ExerciseList
        exercises={workout.exercises}
        startedAtMs={workout.startedAtMs}
        bodyWeightKg={workout.bodyWeightKg}
        editor={editor}
      />
      <TextField
        label="Workout notes"
        value={workout.notes}
        onChangeText={(notes) => editActiveWorkout(services, () => ({ notes }))}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
      <Button label="Discard workout" variant="destructive" onPress={discard.run} />
    </>
  );
}

export function ActiveWorkoutScreen(): ReactNode {
  const isRunning = useActiveWorkout((state) => state.workout !== null);
  return (
    <>
      <Header title="Workout" right={isRunning && <FinishButton />} />
      <Screen>
        <Logger />
      </Screen>
      <WorkoutDock />
    </>
  );
}
