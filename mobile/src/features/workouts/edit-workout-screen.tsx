import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { reviseWorkout } from '../../actions/workouts/revise-workout';
import {
  reopenExercise,
  startMinuteOf,
  detailsSchemaFor,
  type WorkoutDetails,
} from '../../domain/workouts/revision';
import { durationMinOf, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/workouts/workout';
import type { NamedWorkout } from '../../storage/log/workouts/workout-reports';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { useDiscardGuard } from '../shell/use-discard-guard';
import { confirmLeavingOut } from '../workout/confirm-leaving-out';
import { createEditor } from '../workout/table/editor';
import { ExerciseList } from '../workout/table/exercise-list';
import { LoadedWorkout } from './loaded-workout';
import { StartFields } from './start-fields';

const SAVE_FAILED = 'Couldn’t save the workout';

function WorkoutForm({ workout }: { workout: NamedWorkout }): ReactNode {
  const { dialogs, newId } = useServices();
  const [original] = useState(() =>
    workout.exercises.map((exercise) => reopenExercise(exercise, newId)),
  );
  const [exercises, setExercises] = useState(original);
  const [editor] = useState(() => createEditor(setExercises));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchemaFor(workout)),
    mode: 'onTouched',
    defaultValues: {
      title: workout.title,
      notes: workout.notes,
      date: workout.date,
      startMinuteOfDay: startMinuteOf(workout),
      durationMin: String(durationMinOf(workout) ?? ''),
    },
  });

  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(SAVE_FAILED, async (services, details: WorkoutDetails) => {
    if (!(await confirmLeavingOut(dialogs, exercises, 'Save'))) return;
    await reviseWorkout(services, workout.id, { ...details, exercises }, () => setIsSaved(true));
  });
  useDiscardGuard((formState.isDirty || exercises !== original) && !isSaved);
  // Leaving has to wait for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  const submit = handleSubmit(
    (details) => save.run(details),
    // The field at fault may be scrolled out of view.
    () => dialogs.tell(SAVE_FAILED, 'Correct the marked field at the top first.'),
  );
  return (
    <>
      <Header
        title="Edit workout"
        right={<Button label="Save" variant="plain" isDisabled={save.isRunning} onPress={submit} />}
      />
      <FormField control={control} name="title" label="Workout name" maxLength={MAX_TITLE_LENGTH} />
      <StartFields control={control} />
      <FormField
        control={control}
        name="durationMin"
        label="Duration"
        unit="min"
        inputMode="numeric"
      />
      <ExerciseList
        exercises={exercises}
        startedAtMs={workout.startedAtMs}
        bodyWeightKg={workout.bodyWeightKg}
        editor={editor}
      />
      <FormField
        control={control}
        name="notes"
        label="Workout notes"
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}

export function EditWorkoutScreen(): ReactNode {
  return (
    <Screen>
      <LoadedWorkout>{(workout) => <WorkoutForm workout={workout} />}</LoadedWorkout>
    </Screen>
  );
}
