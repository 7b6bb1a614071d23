import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { saveCustomExercise } from '../../actions/exercises/custom-exercises';
import {
  BLANK_EXERCISE,
  exerciseDraftSchema,
  type ExerciseDraft,
} from '../../domain/exercises/custom-exercise';
import type { Exercise } from '../../domain/exercises/exercise';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { confirmDiscard } from '../shell/use-discard-guard';
import { BorrowedLoopField } from './borrowed-loop-field';
import { ExerciseFactsFields } from './exercise-facts-fields';

interface ExerciseEditorProps {
  /** A custom exercise or, without an id, what is known of a new one. */
  exercise: Partial<Exercise>;
  /** Sets that are already logged would not fit another way of logging. */
  hasHistory?: boolean;
  onSaved?(exercise: Exercise): void;
  onClose(): void;
}

export function ExerciseEditor({
  exercise,
  hasHistory,
  onSaved,
  onClose,
}: ExerciseEditorProps): ReactNode {
  const { dialogs } = useServices();
  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = useForm<ExerciseDraft>({
    resolver: zodResolver(exerciseDraftSchema),
    defaultValues: { ...BLANK_EXERCISE, ...exercise },
  });
  const save = useAction('Couldn’t save the exercise', async (services, draft: ExerciseDraft) => {
    const saved = await saveCustomExercise(services, draft, exercise.id);
    onClose();
    onSaved?.(saved);
  });

  async function closeOnceConfirmed(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) onClose();
  }

  return (
    <Sheet title={exercise.id ? 'Edit exercise' : 'New exercise'} onClose={closeOnceConfirmed}>
      <Screen>
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <ExerciseFactsFields control={control} hasHistory={hasHistory} />
        <BorrowedLoopField control={control} />
      </Screen>
      <ActionBar>
        {Object.keys(errors).length > 0 && (
          <Text variant="caption" color="negative" align="center">
            Correct the marked fields above.
          </Text>
        )}
        <Button
          label="Save exercise"
          isBusy={save.isRunning}
          onPress={handleSubmit((draft) => save.run(draft))}
        />
      </ActionBar>
    </Sheet>
  );
}
