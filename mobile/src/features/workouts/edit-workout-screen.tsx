import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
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
import { FormField } from '../../ui/form-field';
import { Header } from '../../ui/header';
import { HeaderButton } from '../../ui/header-button';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { confirmLeavingOut } from '../workout/confirm-leaving-out';
import { ExerciseBlocks } from '../workout/table/exercise-blocks';
import { useUnsavedExercises } from '../workout/table/use-unsaved-exercises';
import { LoadedWorkout } from './loaded-workout';
import { StartFields } from './start-fields';

const SAVE_FAILED = 'Couldn’t save the workout';

function WorkoutForm({ workout }: { workout: NamedWorkout }): ReactNode {
  const { dialogs, newId } = useServices();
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
  const { exercises, editor, isLeaving, leave } = useUnsavedExercises(
    () => workout.exercises.map((exercise) => reopenExercise(exercise, newId)),
    formState.isDirty,
  );

  const save = useAction(SAVE_FAILED, async (services, details: WorkoutDetails) => {
    if (!(await confirmLeavingOut(dialogs, exercises, 'Save'))) return;
    await reviseWorkout(services, workout.id, { ...details, exercises }, leave);
  });
  const submit = handleSubmit(
    (details) => save.run(details),
    // The field at fault may be scrolled out of view.
    () => dialogs.tell(SAVE_FAILED, 'Correct the marked field at the top first.'),
  );
  return (
    <>
      <Header
        title="Edit workout"
        right={
          <HeaderButton label="Save" isDisabled={save.isRunning || isLeaving} onPress={submit} />
        }
      />
      <FormField control={control} name="title" label="Workout name" maxLength={MAX_TITLE_LENGTH} />
      <StartFields control={control} />
      <FormField
        control={control}
        name="durationMin"
        label="Duration"
        unit="min"
        inputMode="numeric"
        enterKeyHint="done"
      />
      <ExerciseBlocks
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
