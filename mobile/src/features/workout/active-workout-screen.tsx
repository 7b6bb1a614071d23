import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import type { Services } from '../../actions/services';
import { editActiveWorkout } from '../../actions/workouts/edit-active-workout';
import { startRest } from '../../actions/workouts/rest-timer';
import { MAX_NOTES_LENGTH } from '../../domain/workouts/workout';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { HeaderButton } from '../../ui/header-button';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { useServices } from '../shell/services-context';
import { createEditor, type Editor } from './table/editor';
import { ExerciseBlocks } from './table/exercise-blocks';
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

function NoWorkout(): ReactNode {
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

function Logger({ onDiscard }: { onDiscard(): void }): ReactNode {
  const services = useServices();
  const editor = useMemo(() => createActiveEditor(services), [services]);
  const workout = useActiveWorkout((state) => state.workout);
  if (!workout) return null;
  return (
    <>
      <WorkoutHeading workout={workout} />
      <ExerciseBlocks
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
      <Button label="Discard workout" variant="destructive" onPress={onDiscard} />
    </>
  );
}

export function ActiveWorkoutScreen(): ReactNode {
  const hasWorkout = useActiveWorkout((state) => state.workout !== null);
  const isEmpty = useActiveWorkout((state) => state.workout?.exercises.length === 0);
  const [dockHeight, setDockHeight] = useState(0);
  const finish = useFinishWorkout();
  const discard = useDiscardWorkout();
  // The workout is gone a moment before the screen is, and the empty state must not flash by.
  const isEnding = finish.isRunning || discard.isRunning;
  const finishButton = (
    <HeaderButton label="Finish" isDisabled={isEmpty || isEnding} onPress={finish.run} />
  );
  return (
    <>
      <Header title="Workout" right={hasWorkout && finishButton} />
      <Screen dockHeight={dockHeight}>
        {hasWorkout || isEnding ? <Logger onDiscard={discard.run} /> : <NoWorkout />}
      </Screen>
      <WorkoutDock onResize={setDockHeight} />
    </>
  );
}
