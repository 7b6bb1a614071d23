import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { saveTemplate } from '../../../actions/templates/templates';
import type { Exercise } from '../../../domain/exercises/exercise';
import { templateNameSchema, toEditable, toTemplateItems } from '../../../domain/templates/editing';
import { supersetLetter } from '../../../domain/workouts/arrangement';
import { MAX_TITLE_LENGTH } from '../../../domain/workouts/workout';
import type { TemplateWithExercises } from '../../../storage/log/library/templates';
import { FormField } from '../../../ui/form-field';
import { Header } from '../../../ui/header';
import { HeaderButton } from '../../../ui/header-button';
import { Text } from '../../../ui/text';
import { useServices } from '../../shell/services-context';
import { useAction } from '../../shell/use-action';
import { AddExerciseButton } from '../../workout/table/add-exercise-button';
import { useUnsavedExercises } from '../../workout/table/use-unsaved-exercises';
import { PlannedExercise } from './planned-exercise';

const SAVE_FAILED = 'Couldn’t save the template';

/** Without a template, it makes a new one. */
export function TemplateForm({ template }: { template?: TemplateWithExercises }): ReactNode {
  const { dialogs, newId } = useServices();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(templateNameSchema),
    defaultValues: { name: template?.name ?? '' },
  });
  const { exercises, editor, isLeaving, leave } = useUnsavedExercises(
    () => template?.items.map((item) => toEditable(item.exercise, newId, item)) ?? [],
    formState.isDirty,
  );

  function add(picked: Exercise[]): void {
    const added = picked.map((exercise) => toEditable(exercise, newId));
    editor.changeExercises((current) => [...current, ...added]);
  }

  const save = useAction(SAVE_FAILED, async (services, name: string) => {
    await saveTemplate(services, { name, items: toTemplateItems(exercises) }, template?.id);
    leave();
  });
  const submit = handleSubmit(
    ({ name }) => save.run(name),
    // The name may be scrolled out of view.
    () => dialogs.tell(SAVE_FAILED, 'Give it a name at the top first.'),
  );
  return (
    <>
      <Header
        title={template ? 'Edit template' : 'New template'}
        right={
          <HeaderButton label="Save" isDisabled={save.isRunning || isLeaving} onPress={submit} />
        }
      />
      <FormField control={control} name="name" label="Template name" maxLength={MAX_TITLE_LENGTH} />
      {exercises.map((exercise, index) => (
        <PlannedExercise
          key={exercise.id}
          exercise={exercise}
          supersetLetter={supersetLetter(exercises, exercise)}
          index={index}
          isLast={index === exercises.length - 1}
          editor={editor}
        />
      ))}
      <AddExerciseButton onPick={add} />
      {exercises.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          Leave a field empty to use what you did last time.
        </Text>
      )}
    </>
  );
}
